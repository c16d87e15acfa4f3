import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { abridge } from '../../../domain/share/abridge';
import { PAPER } from '../../../theme/artwork';
import Barcode from '../poster/Barcode';
import Box from '../poster/Box';
import Entry from '../poster/Entry';
import { usePick } from '../poster/frame';
import Print from '../poster/Print';
import Tallies from '../poster/Tallies';
import Ticket from '../poster/Ticket';
import type { Summary } from './useSummaries';

interface SummaryTicketProps {
  summary: Summary;
  width: number;
  /** How many rides are named. */
  rows: number;
  /** The user's own words, at the foot. */
  remarks?: { text: string; lines: number }[];
}

export default function SummaryTicket({
  summary,
  width,
  rows,
  remarks = [],
}: SummaryTicketProps): ReactElement {
  const { t } = useTranslation();
  const pick = usePick();
  const padding = pick(20, 16);
  const inner = width - 2 * padding;
  const { kicker, title, subtitle, tallies, coverage, rides } = summary;
  const { shown, more } = abridge(rides, rows);
  const stub = (
    <>
      {rides.length === 0 && <Barcode code={kicker + title} width={inner} height={pick(40, 30)} />}
      {shown.map(({ id, ...ride }) => (
        <Entry key={id} {...ride} width={inner} size={pick(14, 12)} />
      ))}
      {more > 0 && (
        <Print
          light
          text={t('cards.more', { count: more })}
          size={pick(12, 10)}
          color={PAPER.faint}
        />
      )}
      {remarks.map((remark, index) => (
        <Box key={index} marginTop={pick(8, 3)}>
          <Print light {...remark} size={pick(13, 11)} smallest={pick(11, 9)} width={inner} />
        </Box>
      ))}
    </>
  );
  return (
    <Ticket width={width} padding={padding} stub={stub}>
      <Box gap={pick(4, 1)} marginBottom={tallies.length > 0 ? pick(16, 8) : 0}>
        <Print caps text={kicker} size={pick(11, 10)} width={inner} color={PAPER.faint} />
        <Print text={title} size={pick(32, 26)} width={inner} lines={pick(3, 2)} />
        <Print
          light
          text={subtitle}
          size={pick(13, 11)}
          width={inner}
          lines={2}
          color={PAPER.faint}
        />
      </Box>
      <Tallies
        tallies={tallies}
        note={coverage}
        labelColor={PAPER.faint}
        width={inner}
        size={pick(34, 28)}
      />
    </Ticket>
  );
}
