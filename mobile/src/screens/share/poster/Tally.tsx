import type { ReactElement } from 'react';
import Box from './Box';
import Count from './Count';
import Print from './Print';

export interface Tallied {
  value: number;
  label: string;
}

interface TallyProps extends Tallied {
  size: number;
  width: number;
  labelColor?: string;
}

/** Left clear after the numeral. */
export const GAP = 10;

/** A heavy numeral over its label. */
export default function Tally({ value, label, size, width, labelColor }: TallyProps): ReactElement {
  return (
    <Box width={width}>
      <Count value={value} size={size} width={width - GAP} />
      <Print caps text={label} size={10.5} width={width - 2} color={labelColor} />
    </Box>
  );
}
