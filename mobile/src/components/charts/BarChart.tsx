import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Bar } from './BarRow';
import { useBarRows } from './useBarRows';

interface BarChartProps {
  title: string;
  /** The longest first. */
  bars: readonly Bar[];
}

export default function BarChart({ title, bars }: BarChartProps): ReactElement {
  const renderBar = useBarRows();
  return (
    <View role="list" aria-label={title}>
      {bars.map(bar => renderBar(bar, bars[0]))}
    </View>
  );
}
