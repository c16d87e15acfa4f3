import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { surfaces } from '../theme/palette';
import { usePalette } from '../theme/usePalette';

interface TearLineProps {
  vertical?: boolean;
  /** The notches' radius. */
  notch?: number;
  /** The colour behind the ticket, which shows through the notches. */
  behind?: string;
}

/** Where a ticket tears: a dashed line between two notches. */
export default function TearLine({
  vertical,
  notch = 12,
  behind = surfaces.dark.ground,
}: TearLineProps): ReactElement {
  const { border } = usePalette();
  const [from, to] = ['0%', '100%'].map(end =>
    vertical ? { x: notch, y: end } : { x: end, y: notch },
  );
  return (
    <View
      aria-hidden
      style={[styles.line, vertical ? { width: notch * 2 } : { height: notch * 2 }]}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Line
          x1={from.x}
          y1={from.y}
          x2={to.x}
          y2={to.y}
          stroke={border}
          strokeWidth={2}
          strokeDasharray="6 5"
        />
        <Circle cx={from.x} cy={from.y} r={notch} fill={behind} />
        <Circle cx={to.x} cy={to.y} r={notch} fill={behind} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { alignSelf: 'stretch' },
});
