import type { ReactElement } from 'react';
import type { Counted } from '../../../domain/stats/ranking';
import Box from '../../share/poster/Box';
import Entry from '../../share/poster/Entry';
import { COLUMN, useScheme } from '../../share/poster/frame';
import Print from '../../share/poster/Print';
import Rise from '../../share/poster/Rise';

interface RunnersUpProps {
  /** From second place on. */
  ranked: Counted[];
  nameOf: (id: string) => string;
  figureOf: (count: number) => string;
  width?: number;
}

const RANK = 20;

export default function RunnersUp({
  ranked,
  nameOf,
  figureOf,
  width = COLUMN,
}: RunnersUpProps): ReactElement {
  const { pop } = useScheme();
  return (
    <Rise order={4}>
      {ranked.map(({ id, count }, index) => (
        <Box key={id} row>
          <Box width={RANK}>
            <Print text={String(index + 2)} size={14} color={pop} />
          </Box>
          <Entry name={nameOf(id)} value={figureOf(count)} size={14} width={width - RANK} />
        </Box>
      ))}
    </Rise>
  );
}
