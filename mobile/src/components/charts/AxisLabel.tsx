import type { ReactElement } from 'react';
import { Text } from 'react-native-svg';
import { fontFor } from '../../theme/fonts';
import { usePalette } from '../../theme/usePalette';
import { useAxis } from './useAxis';

interface AxisLabelProps {
  text: string;
  x: number;
  y: number;
  anchor?: 'start' | 'middle';
  strong?: boolean;
}

export default function AxisLabel({
  text,
  x,
  y,
  anchor = 'middle',
  strong = false,
}: AxisLabelProps): ReactElement {
  const fill = usePalette()[strong ? 'text' : 'secondary'];
  return (
    <Text
      x={x}
      y={y}
      fill={fill}
      fontSize={useAxis().fontSize}
      fontFamily={fontFor(text, strong)}
      textAnchor={anchor}>
      {text}
    </Text>
  );
}
