import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { TIMELINE, timelinePages } from '../../../domain/share/timelinePages';
import { PAPER, SCHEMES } from '../../../theme/artwork';
import FerrisWheel from '../art/FerrisWheel';
import Box from '../poster/Box';
import { COLUMN, MARGIN, TOP, usePick } from '../poster/frame';
import Poster from '../poster/Poster';
import Print from '../poster/Print';
import Snapshot from '../poster/Snapshot';
import Wordmark from '../poster/Wordmark';
import { recolored, type CardProps } from './card';
import TimelineLine from './TimelineLine';
import { useSummaries } from './useSummaries';

/** A short day's page is filled out with a drawing, if there is this much room for it. */
const DRAWING = 170;
/** With less to spare, the records move apart by up to this much. */
const SPREAD = 18;

export default function TimelineCard({
  material: { visit },
  options,
  index,
}: CardProps): ReactElement {
  const pick = usePick();
  const { kicker, title, subtitle } = useSummaries().ofVisit(visit);
  const pages = timelinePages(visit, options.format, options.showsNotes);
  const rows = pages[index];
  const room = TIMELINE.room[options.format];
  const spare = room - sumBy(rows, row => row.height);
  const spread = spare >= DRAWING ? 0 : Math.min(SPREAD, spare / rows.length);
  const scheme = recolored(SCHEMES.black, options);
  const art = (
    <FerrisWheel
      x={318}
      y={pick(124, 76)}
      scale={pick(0.95, 0.6)}
      steel={scheme.soft}
      sky={scheme.ground}
      gondolas={[scheme.soft]}
    />
  );
  return (
    <Poster scheme={scheme} art={art}>
      <Box
        flex={1}
        paddingHorizontal={MARGIN}
        paddingTop={pick(TOP.tall - 10, 2)}
        justifyContent="center">
        <Print caps text={kicker} size={pick(11, 9)} color={scheme.pop} />
        <Print text={title} size={pick(28, 22)} lines={2} leading={1.2} />
        <Print light text={subtitle} size={pick(12, 10)} />
      </Box>
      <Box
        paddingHorizontal={MARGIN}
        paddingTop={pick(18, 14)}
        borderTopLeftRadius={22}
        borderTopRightRadius={22}
        backgroundColor={PAPER.white}>
        <Box height={room}>
          {rows.map((row, line) => (
            <TimelineLine
              key={line}
              row={rows[line + 1]?.item ? { ...row, height: row.height + spread } : row}
              zone={visit.timeZone}
              isLast={row === pages.at(-1)?.at(-1)}
            />
          ))}
          {spare >= DRAWING && (
            <Snapshot photo={undefined} width={COLUMN} height={spare - 4} borderRadius={14} />
          )}
        </Box>
        <Box row height={pick(38, 28)} paddingBottom={pick(8, 6)} justifyContent="space-between">
          <Wordmark size={pick(14, 11)} colors={{ ink: PAPER.ink, ground: PAPER.white }} />
          {pages.length > 1 && (
            <Print text={`${index + 1} / ${pages.length}`} size={11} color={PAPER.faint} />
          )}
        </Box>
      </Box>
    </Poster>
  );
}
