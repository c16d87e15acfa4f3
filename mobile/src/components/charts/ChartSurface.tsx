import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';

interface ChartSurfaceProps {
  /** The chart in words. */
  label: string;
  style: StyleProp<ViewStyle>;
  /** Marks are often smaller than a thumb, so the whole chart takes the tap and finds the mark. */
  onTap: (x: number, y: number, width: number) => void;
  children: (width: number) => ReactNode;
}

export default function ChartSurface({
  label,
  style,
  onTap,
  children,
}: ChartSurfaceProps): ReactElement {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={event => setSize(event.nativeEvent.layout)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent: tap }) => onTap(tap.locationX, tap.locationY, width)}
      style={style}>
      <View style={styles.marks}>
        {width > 0 && (
          <Svg width={width} height={height}>
            {children(width)}
          </Svg>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { position: 'absolute', pointerEvents: 'none' },
});
