import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { usePlaces } from '../../../hooks/useLog';
import { SCHEMES } from '../../../theme/artwork';
import Carousel from '../../share/art/Carousel';
import Rays from '../../share/art/Rays';
import Amount from '../../share/poster/Amount';
import Box from '../../share/poster/Box';
import { COLUMN, MARGIN, usePick } from '../../share/poster/frame';
import Poster from '../../share/poster/Poster';
import Print from '../../share/poster/Print';
import Rise from '../../share/poster/Rise';
import Masthead from './Masthead';
import type { PageProps } from './page';
import RunnersUp from './RunnersUp';

const scheme = SCHEMES.sun;

export default function TopParkPage({ wrapped: { period, stats } }: PageProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const places = usePlaces();
  const pick = usePick();
  const [top, ...others] = stats.parks;
  const nameOf = (id: string): string => format.name(places.park(id));
  const art = (
    <>
      <Rays x={180} y={pick(540, 320)} />
      <Carousel x={180} y={pick(640, 360)} scale={pick(1, 0.54)} />
    </>
  );
  return (
    <Poster scheme={scheme} art={art}>
      <Masthead period={period} />
      <Box
        top={pick(84, 46)}
        left={MARGIN}
        width={COLUMN}
        height={pick(304, 176)}
        gap={pick(8, 2)}
        alignItems="center"
        justifyContent="center">
        <Print caps text={t('wrapped.topPark')} size={13} color={scheme.pop} />
        <Rise>
          <Print text={nameOf(top.id)} size={pick(46, 38)} lines={pick(3, 2)} align="center" />
        </Rise>
        <Amount
          value={top.count}
          unit={t('wrapped.visits', { count: top.count })}
          size={pick(64, 44)}
        />
        <RunnersUp
          ranked={others.slice(0, pick(2, 0))}
          nameOf={nameOf}
          figureOf={count => t('wrapped.visitCount', { count })}
          width={280}
        />
      </Box>
    </Poster>
  );
}
