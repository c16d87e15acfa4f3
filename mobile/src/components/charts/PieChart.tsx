import { sum } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { G, Path } from 'react-native-svg';
import { shareOf } from '../../domain/stats/shares';
import { radius, space } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import Text from '../Text';
import ChartSurface from './ChartSurface';
import { polar } from './polar';
import Readout, { type Reading } from './Readout';

interface Slice extends Reading {
  amount: number;
  color: string;
}

interface PieChartProps {
  title: string;
  slices: Slice[];
}

const RADIUS = 64;

/** In two arcs, because one can't draw a whole circle. */
function sectorPath(from: number, to: number, reach: number): string {
  const arcs = [(from + to) / 2, to].map(end => `A${reach} ${reach} 0 0 1 ${polar(end, reach)}`);
  return `M${polar(from, reach)}${arcs.join('')}${to - from < 1 ? 'L0 0' : ''}Z`;
}

export default function PieChart({ title, slices }: PieChartProps): ReactElement {
  const palette = usePalette();
  const [tapped, setTapped] = useState<string>();
  const chosen = slices.find(slice => slice.name === tapped) ?? slices[0];
  const amounts = slices.map(slice => slice.amount);
  const turnsBefore = (index: number): number => sum(amounts.slice(0, index)) / sum(amounts);

  function sliceAt(x: number, y: number): number {
    const turns = (Math.atan2(x - RADIUS, RADIUS - y) / (2 * Math.PI) + 1) % 1;
    return slices.findIndex((_, index) => turns <= turnsBefore(index + 1));
  }

  return (
    <>
      <View style={styles.chart}>
        <ChartSurface
          title={title}
          count={slices.length}
          chosen={slices.indexOf(chosen)}
          reading={chosen}
          markAt={sliceAt}
          onChoose={index => setTapped(slices[index].name)}
          style={styles.pie}>
          {() => (
            <G
              transform={`translate(${RADIUS} ${RADIUS})`}
              stroke={palette.card}
              strokeWidth={2}
              strokeLinejoin="round">
              {slices.map((slice, index) => {
                const reach = slice === chosen ? RADIUS : RADIUS - 5;
                const outline = sectorPath(turnsBefore(index), turnsBefore(index + 1), reach);
                return <Path key={slice.name} d={outline} fill={slice.color} />;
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
