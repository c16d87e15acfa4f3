import { mapValues } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useFrame } from './frame';

interface BoxProps extends ViewStyle {
  row?: boolean;
  /** In degrees, clockwise. */
  tilt?: number;
  children?: ReactNode;
}

const UNITLESS = new Set(['flex', 'flexGrow', 'flexShrink', 'opacity']);

/** A view whose props are its style, in poster units. One with a `top` or `bottom` is pinned there. */
export default function Box({ row, tilt, children, ...layout }: BoxProps): ReactElement {
  const { unit } = useFrame();
  const inPoints = mapValues(layout, (value, key) =>
    typeof value === 'number' && !UNITLESS.has(key) ? value * unit : value,
  ) as ViewStyle;
  return (
    <View
      style={[
        row && styles.row,
        (layout.top ?? layout.bottom) !== undefined && styles.pinned,
        tilt !== undefined && { transform: [{ rotate: `${tilt}deg` }] },
        inPoints,
      ]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  pinned: { position: 'absolute' },
});
