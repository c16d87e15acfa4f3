import { sum } from 'es-toolkit';
import type { ReactElement } from 'react';
import { widthOf } from '../../../domain/share/fit';
import { useFormat } from '../../../hooks/useFormat';
import Box from './Box';
import Print from './Print';
import Tally, { LABEL_SIZE, type Tallied } from './Tally';

interface TalliesProps {
  tallies: Tallied[];
  /** Small print below them. */
  note?: string;
  width: number;
  size: number;
  labelColor?: string;
}

const COLUMNS = 3;
/** Any closer, and two numerals read as one. */
const GAP = 14;

/** Up to three figures in a row, at one size and with equal space between them. */
export default function Tallies({
  tallies,
  note,
  width,
  size,
  labelColor,
}: TalliesProps): ReactElement {
  const format = useFormat();
  const widthsAt = (numeral: number): number[] =>
    tallies.map(
      ({ value, label }) =>
        GAP +
        Math.max(
          widthOf(format.number(value)) * numeral,
          widthOf(label.toUpperCase()) * LABEL_SIZE,
        ),
    );
  let fitted = size;
  while (fitted > LABEL_SIZE && sum(widthsAt(fitted)) > width) {
    fitted -= 1;
  }
  const widths = widthsAt(fitted);
  const spare = (width - sum(widths)) / COLUMNS;
  return (
    <Box gap={3}>
      <Box row alignItems="flex-start">
        {tallies.map((tally, index) => (
          <Tally
            key={tally.label}
            {...tally}
            size={fitted}
            width={widths[index] + spare}
            labelColor={labelColor}
          />
        ))}
      </Box>
      {note ? <Print light text={note} size={8} width={width} color={labelColor} /> : null}
    </Box>
  );
}
