import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';
import { usePalette } from '../../theme/usePalette';
import { around } from './artwork/shapes';

const SIZE = 72;
const BURST = { duration: 900, easing: Easing.out(Easing.quad) };

/** One small firework, from the centre of its parent. */
export default function Sparks(): ReactElement {
  const { accent, text } = usePalette();
  const spread = useSharedValue(0);
  useEffect(() => spread.set(withTiming(1, BURST)), [spread]);
  const motion = useAnimatedStyle(() => ({
    opacity: 1 - spread.value ** 3,
    transform: [{ scale: 0.4 + 0.6 * spread.value }],
  }));
  return (
    <Animated.View testID="sparks" style={[styles.sparks, motion]}>
      <Svg width={SIZE} height={SIZE} viewBox="0 0 48 48">
        <G strokeWidth={1.3} strokeLinecap="round">
          <Path d={around(10, at => `M${at(18)}L${at(23)}`)} stroke={accent} />
          <Path d={around(10, at => `M${at(16, 0.5)}L${at(18, 0.5)}`)} stroke={text} />
        </G>
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sparks: { position: 'absolute', width: SIZE, height: SIZE },
});
