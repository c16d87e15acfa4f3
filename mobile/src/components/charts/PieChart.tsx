import { arc, pie } from 'd3-shape';
import { sum } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { G, Path } from 'react-native-svg';
import { shareOf } from '../../domain/stats/shares';
import { radius, space } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import Text from '../Text';
import ChartSurface from './ChartSurface';
import Readout, { inWords, type Reading } from './Readout';

interface Slice extends Reading {
  amount: number;
  color: string;
}

interface PieChartProps {
  title: string;
  slices: Slice[];
}

const RADIUS = 64;
const TURN = 2 * Math.PI;

export default function PieChart({ title, slices }: PieChartProps): ReactElement {
  const palette = usePalette();
  const [tapped, setTapped] = useState<string>();
  const chosen = slices.find(slice => slice.name === tapped) ?? slices[0];
  const amounts = slices.map(slice => slice.amount);
  const sectors = pie().sortValues(null)(amounts);

  function handleTap(x: number, y: number): void {
    const angle = (Math.atan2(x - RADIUS, RADIUS - y) + TURN) % TURN;
    setTapped(slices.find((_, index) => angle <= sectors[index].endAngle)?.name);
  }

  return (
    <>
      <View style={styles.chart}>
        <ChartSurface label={inWords(title, slices)} onTap={handleTap} style={styles.pie}>
          {() => (
            <G
              transform={`translate(${RADIUS} ${RADIUS})`}
              stroke={palette.card}
              strokeWidth={2}
              strokeLinejoin="round">
              {slices.map((slice, index) => {
                const outerRadius = slice === chosen ? RADIUS : RADIUS - 5;
                const outline = arc()({ ...sectors[index], innerRadius: 0, outerRadius });
                return <Path key={slice.name} d={outline ?? ''} fill={slice.color} />;
              })}
            </G>
          )}
        </ChartSurface>
        <View style={styles.legend}>
          {slices.map(slice => (
            <View key={slice.name} accessible style={styles.entry}>
              <View style={[styles.dot, { backgroundColor: slice.color }]} />
              <Text variant={slice === chosen ? 'label' : 'detail'} style={styles.name}>
                {slice.name}
              </Text>
              <Text variant="label">{shareOf(slice.amount, sum(amounts))}</Text>
            </View>
          ))}
        </View>
      </View>
      <Readout name={chosen.name} value={chosen.value} />
    </>
  );
}

const styles = StyleSheet.create({
  chart: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
  },
  pie: { width: 2 * RADIUS, height: 2 * RADIUS },
  legend: { flexGrow: 1, flexBasis: 160, gap: 6 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
  name: { flex: 1 },
});
