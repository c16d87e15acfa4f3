import type { ReactElement } from 'react';
import Box from './Box';
import Count from './Count';
import { useScheme } from './frame';
import Print from './Print';

export interface Tallied {
  value: number;
  label: string;
  /** Since the period before. */
  change?: string;
}

interface TallyProps extends Tallied {
  size: number;
  width: number;
  labelColor?: string;
}

export const LABEL_SIZE = 10.5;

/** A heavy numeral over its label. */
export default function Tally({
  value,
  label,
  change,
  size,
  width,
  labelColor,
}: TallyProps): ReactElement {
  const { pop } = useScheme();
  return (
    <Box width={width}>
      <Count value={value} size={size} width={width} />
      <Print caps text={label} size={LABEL_SIZE} width={width} color={labelColor} />
      {change ? <Print text={change} size={size * 0.44} width={width} color={pop} /> : null}
    </Box>
  );
}
