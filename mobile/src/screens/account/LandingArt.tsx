import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useEntrance } from '../../components/feedback/useEntrance';
import { usePalette } from '../../theme/usePalette';
import LandingTicket from './LandingTicket';

/** Wider than any phone, so that the skyline runs off both edges at every height. */
const SCENE = '-400 0 1190 360';
const TICKET = '0 0 390 360';
const WHEEL = { x: 262, y: 132, radius: 108, cars: 12 };
const TRACK =
  'M-400 250C-330 250-320 150-260 150S-190 260-120 260C-40 260-20 84 44 84S110 290 200 290S380 290 440 230S520 150 570 190S680 280 790 240';
const POSTS = [
  [-290, 163],
  [-260, 150],
  [-230, 164],
  [-40, 193],
  [-12, 137],
  [16, 95],
  [44, 84],
  [72, 100],
  [440, 230],
  [480, 191],
  [520, 171],
  [560, 183],
];
const STARS = [
  [36, 30, 1],
  [112, 52, 0.6],
  [372, 22, 0.7],
];

/** A ticket and its torn stub, in front of a park at night. */
export default function LandingArt(): ReactElement {
  const { accent, border, ground, secondary, text } = usePalette();
  const shown = useEntrance();
  const rise = useAnimatedStyle(() => ({ transform: [{ translateY: (1 - shown.value) * 32 }] }));
  return (
    <View aria-hidden style={styles.art}>
      <Svg
        width="100%"
        height="100%"
        viewBox={SCENE}
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id="dusk" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={ground} stopOpacity="0" />
            <Stop offset="0.85" stopColor={ground} />
          </LinearGradient>
        </Defs>
        {STARS.map(([x, y, scale]) => (
          <Path
            key={x}
            d="M0-8Q1-1 8 0Q1 1 0 8Q-1 1-8 0Q-1-1 0-8Z"
            fill={text}
            transform={`translate(${x} ${y}) scale(${scale})`}
          />
        ))}
        <G fill="none" stroke={border} strokeWidth={2} strokeLinecap="round">
          <Path d={POSTS.map(([x, y]) => `M${x} ${y}V360`).join('')} />
          <Path d={TRACK} stroke={secondary} strokeWidth={2.5} />
          <G transform={`translate(${WHEEL.x} ${WHEEL.y})`}>
            <Path d="M-76 228L0 0L76 228" strokeWidth={4} />
            <Circle r={WHEEL.radius * 0.62} />
            <Circle r={WHEEL.radius} stroke={secondary} />
            {range(WHEEL.cars).map(car => (
              <G key={car} transform={`rotate(${((car + 0.3) * 360) / WHEEL.cars})`}>
                <Path d={`M0 0V${WHEEL.radius}`} />
                <Circle
                  cy={WHEEL.radius}
                  r={10}
                  fill={car % 2 === 1 ? accent : ground}
                  stroke={car % 2 === 1 ? accent : text}
                />
              </G>
            ))}
            <Circle r={7} fill={ground} stroke={text} />
          </G>
        </G>
        <Rect x={-400} y={220} width={1190} height={142} fill="url(#dusk)" />
      </Svg>
      <Animated.View style={[StyleSheet.absoluteFill, rise]}>
        <Svg width="100%" height="100%" viewBox={TICKET}>
          <G transform="translate(36 184) rotate(-7)">
            <LandingTicket />
          </G>
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  art: { flexGrow: 1, minHeight: 130, overflow: 'hidden' },
});
