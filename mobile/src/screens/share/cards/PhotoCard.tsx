import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PAPER, SCHEMES } from '../../../theme/artwork';
import Rays from '../art/Rays';
import Barcode from '../poster/Barcode';
import Box from '../poster/Box';
import { useFrame, usePick } from '../poster/frame';
import Poster from '../poster/Poster';
import Print from '../poster/Print';
import Snapshot from '../poster/Snapshot';
import Tallies from '../poster/Tallies';
import Ticket from '../poster/Ticket';
import { recolored, type CardProps } from './card';
import Centrepiece from './Centrepiece';
import { useSummaries } from './useSummaries';

const PHOTO_WIDTH = 284;
const BORDER = 10;
const INSET = 8;
const TEXT_WIDTH = PHOTO_WIDTH - 2 * INSET;

export default function PhotoCard({
  material: { visit },
  options,
  index,
}: CardProps): ReactElement {
  const { t } = useTranslation();
  const pick = usePick();
  const { isSquare } = useFrame();
  const summary = useSummaries().ofVisit(visit);
  const scheme = recolored(SCHEMES.red, options);
  const photo = visit.photos.at(index);
  // The ticket takes the photo's shape, so that little is cropped. A tall one leaves no room for figures.
  const height = clamp(
    (PHOTO_WIDTH * (photo?.height ?? 1)) / (photo?.width ?? 1),
    190,
    pick(364, 200),
  );
  const hasFigures = !isSquare && height <= PHOTO_WIDTH && summary.tallies.length > 0;
  const stub = (
    <Box paddingHorizontal={INSET} paddingBottom={pick(6, 0)} gap={pick(10, 0)}>
      <Box>
        <Print
          caps
          text={summary.kicker}
          size={pick(10.5, 9)}
          width={TEXT_WIDTH}
          color={scheme.deep}
        />
        <Print
          text={summary.title}
          size={pick(26, 19)}
          width={TEXT_WIDTH}
          lines={2}
          leading={1.2}
        />
      </Box>
      {hasFigures && (
        <Tallies
          tallies={summary.tallies}
          note={summary.coverage}
          labelColor={PAPER.faint}
          width={TEXT_WIDTH}
          size={28}
        />
      )}
      {!isSquare && (
        <Box row justifyContent="space-between">
          <Box>
            <Print caps text={t('cards.admitOne')} size={10.5} />
            <Print light text={summary.subtitle} size={10.5} width={150} color={PAPER.faint} />
          </Box>
          <Barcode code={summary.kicker} width={110} height={26} />
        </Box>
      )}
    </Box>
  );
  return (
    <Poster scheme={scheme} art={<Rays x={180} y={pick(280, 160)} />}>
      <Centrepiece>
        <Box tilt={-2}>
          <Ticket width={PHOTO_WIDTH + 2 * BORDER} padding={BORDER} stub={stub}>
            <Snapshot photo={photo} width={PHOTO_WIDTH} height={height} borderRadius={12} />
          </Ticket>
        </Box>
      </Centrepiece>
    </Poster>
  );
}
