import { clamp } from 'es-toolkit';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';
import type { Reading } from './Readout';

interface ChartSurfaceProps {
  title: string;
  /** How many marks it has. */
  count: number;
  chosen: number;
  /** The chosen mark in words. */
  reading: Reading;
  /** Marks are often smaller than a thumb, so the whole chart takes the tap and finds the mark. */
  markAt: (x: number, y: number, width: number) => number;
  onChoose: (mark: number) => void;
  style: StyleProp<ViewStyle>;
  children: (width: number) => ReactNode;
}

const STEPS = [{ name: 'increment' }, { name: 'decrement' }];

/** To a screen reader a chart is a slider, whose swipes step through the marks. */
export default function ChartSurface({
  title,
  count,
  chosen,
  reading,
  markAt,
  onChoose,
  style,
  children,
}: ChartSurfaceProps): ReactElement {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const choose = (mark: number): void => onChoose(clamp(mark, 0, count - 1));
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={title}
      aria-valuenow={chosen}
      aria-valuemax={count - 1}
      aria-valuetext={`${reading.name}: ${reading.value}`}
      accessibilityActions={STEPS}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        choose(chosen + (actionName === 'increment' ? 1 : -1))
      }
      onLayout={event => setSize(event.nativeEvent.layout)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent: tap }) =>
        choose(markAt(tap.locationX, tap.locationY, width))
      }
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
