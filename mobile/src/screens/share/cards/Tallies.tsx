import type { ReactElement } from 'react';
import { widthOf } from '../../../domain/share/fit';
import { useFormat } from '../../../hooks/useFormat';
import { PAPER } from '../../../theme/artwork';
import Box from '../poster/Box';
import Print from '../poster/Print';
import Tally, { GAP } from '../poster/Tally';
import type { Summary } from './useSummaries';

interface TalliesProps {
  summary: Summary;
  width: number;
  size: number;
}

/** Three figures in a row, all at the size that the longest allows. */
export default function Tallies({ summary, width, size }: TalliesProps): ReactElement {
  const format = useFormat();
  const sizes = summary.tallies.map(
    ({ value }) => (width / 3 - GAP) / widthOf(format.number(value)),
  );
  return (
    <Box gap={3}>
      <Box row alignItems="flex-end">
        {summary.tallies.map(tally => (
          <Tally
            key={tally.label}
            {...tally}
            size={Math.min(size, ...sizes)}
            width={width / 3}
            labelColor={PAPER.faint}
          />
        ))}
      </Box>
      {summary.coverage ? (
        <Print light text={summary.coverage} size={8} width={width} color={PAPER.faint} />
      ) : null}
    </Box>
  );
}
