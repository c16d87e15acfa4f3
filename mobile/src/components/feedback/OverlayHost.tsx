import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOverlays } from './overlays';

interface OverlayHostProps {
  children: ReactNode;
}

/** Only the top layer is left for a screen reader to find. */
export default function OverlayHost({ children }: OverlayHostProps): ReactElement {
  const stack = useOverlays(state => state.stack);
  useEffect(() => () => useOverlays.setState({ stack: [] }), []);
  return (
    <>
      <View aria-hidden={stack.length > 0} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {stack.map(({ key, element }, index) => (
        <View
          key={key}
          aria-hidden={index < stack.length - 1}
          collapsable={false}
          style={styles.layer}>
          {element}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  layer: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
