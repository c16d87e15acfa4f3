import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { FESTIVE, PAPER, SCHEMES } from '../../../theme/artwork';
import Confetti from '../../share/art/Confetti';
import Box from '../../share/poster/Box';
import { MARGIN, useFrame, usePick } from '../../share/poster/frame';
import Poster from '../../share/poster/Poster';
import Print from '../../share/poster/Print';
import Rise from '../../share/poster/Rise';
import Snapshot from '../../share/poster/Snapshot';
import Masthead from './Masthead';
import type { PageProps } from './page';

const scheme = SCHEMES.sand;

/** For each number of photos: each one's centre and long edge. */
// prettier-ignore
const TALL = [
  [[180, 380, 296]],
  [[146, 270, 210], [214, 492, 210]],
  [[118, 250, 176], [244, 380, 176], [124, 516, 176]],
  [[102, 250, 156], [258, 300, 156], [102, 462, 156], [256, 516, 156]],
  [[100, 236, 150], [262, 254, 150], [98, 518, 150], [262, 532, 150], [180, 384, 160]],
];
// prettier-ignore
const SQUARE = [
  [[180, 222, 210]],
  [[104, 206, 156], [256, 240, 156]],
  [[76, 184, 120], [284, 190, 120], [180, 264, 130]],
  [[66, 170, 106], [218, 168, 106], [140, 278, 106], [292, 276, 106]],
  [[66, 168, 100], [180, 162, 100], [294, 170, 100], [118, 282, 104], [244, 282, 104]],
];
const TILTS = [-5, 4, 3, -4, -2];
const TAPES = [0, 1, 2, 4, 5].map(index => FESTIVE[index]);
const BORDER = 6;

export default function PhotosPage({
  wrapped: { period, collage, photoCount },
}: PageProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const pick = usePick();
  const spots = pick(TALL, SQUARE)[collage.length - 1];
  // A date that is half covered looks like a fault.
  const overlap = collage.length > 2;
  return (
    <Poster
      scheme={scheme}
      art={<Confetti kind="paper" colors={[scheme.soft]} height={useFrame().height} />}>
      <Masthead period={period} />
      <Box top={pick(90, 46)} left={MARGIN}>
        <Print text={t('wrapped.photos')} size={pick(32, 22)} />
        <Print
          text={t('units.photos', { count: photoCount })}
          size={pick(15, 12)}
          color={scheme.pop}
        />
      </Box>
      {collage.map(({ photo, visit }, index) => {
        const [x, y, edge] = spots[index];
        const [width, height] =
          photo.width >= photo.height ? [edge, edge * 0.76] : [edge * 0.76, edge];
        return (
          <Box key={photo.id} top={y - height / 2 - 2 * BORDER} left={x - width / 2 - BORDER}>
            <Rise order={index + 1}>
              <Box
                tilt={TILTS[index]}
                padding={BORDER}
                paddingBottom={4}
                gap={3}
                alignItems="center"
                backgroundColor={PAPER.white}
                borderWidth={0.7}
                borderColor={scheme.soft}>
                <Snapshot photo={photo} width={width} height={height} />
                <Print
                  text={overlap ? '' : format.date(visit.date, 'short')}
                  size={9}
                  width={width}
                  color={PAPER.faint}
                />
                <Box
                  top={-7}
                  width={42}
                  height={14}
                  opacity={0.85}
                  backgroundColor={TAPES[index]}
                />
              </Box>
            </Rise>
          </Box>
        );
      })}
    </Poster>
  );
}
