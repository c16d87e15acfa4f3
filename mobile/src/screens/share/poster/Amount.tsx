import type { ReactElement } from 'react';
import Box from './Box';
import Count from './Count';
import { useScheme } from './frame';
import Print from './Print';

interface AmountProps {
  value: number;
  unit: string;
  size: number;
}

/** A page's main figure, with its unit beside it. */
export default function Amount({ value, unit, size }: AmountProps): ReactElement {
  const { pop } = useScheme();
  return (
    <Box row alignItems="baseline" gap={size / 12}>
      <Count value={value} size={size} width={230} color={pop} />
      <Print text={unit} size={Math.max(22, size / 4)} color={pop} />
    </Box>
  );
}
