import type { ReactElement } from 'react';
import { PAPER } from '../../../theme/artwork';
import Box from '../poster/Box';
import Print from '../poster/Print';
import Tally from '../poster/Tally';
import type { Summary } from './useSummaries';

interface TalliesProps {
  summary: Summary;
  width: number;
  size: number;
}

export default function Tallies({ summary, width, size }: TalliesProps): ReactElement {
  return (
    <Box gap={3}>
      <Box row alignItems="flex-end">
        {summary.tallies.map(tally => (
          <Tally
            key={tally.label}
            {...tally}
            size={size}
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
