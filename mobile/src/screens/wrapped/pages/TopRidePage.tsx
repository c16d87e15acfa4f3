import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Rect } from 'react-native-svg';
import { useFormat } from '../../../hooks/useFormat';
import { usePlaces } from '../../../hooks/useLog';
import { SCHEMES } from '../../../theme/artwork';
import Coaster from '../../share/art/Coaster';
import Amount from '../../share/poster/Amount';
import Box from '../../share/poster/Box';
import { MARGIN, usePick, WIDTH } from '../../share/poster/frame';
import Poster from '../../share/poster/Poster';
import Print from '../../share/poster/Print';
import Rise from '../../share/poster/Rise';
import Masthead from './Masthead';
import type { PageProps } from './page';
import RunnersUp from './RunnersUp';

const scheme = SCHEMES.red;

export default function TopRidePage({ wrapped: { period, stats } }: PageProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const places = usePlaces();
  const pick = usePick();
  const [top, ...others] = stats.attractions;
  const nameOf = (id: string): string => format.name(places.attraction(id));
  const park = places.park(places.attraction(top.id).parkId);
  const horizon = pick(318, 184);
  const art = (
    <>
      <Circle cx={pick(232, 70)} cy={pick(176, 140)} r={pick(74, 58)} fill={scheme.soft} />
      <Coaster
        x={pick(0, 136)}
        y={horizon}
        scale={pick(1, 0.6)}
        track={scheme.ink}
        supports={scheme.deep}
        train={SCHEMES.sun.ground}
      />
      <Rect y={horizon} width={WIDTH} height={WIDTH} fill={scheme.deep} />
    </>
  );
  return (
    <Poster scheme={scheme} art={art}>
      <Masthead period={period} />
      <Box top={horizon} bottom={0} left={MARGIN} gap={pick(6, 1)} justifyContent="center">
        <Print caps text={t('wrapped.topRide')} size={13} color={scheme.pop} />
        <Rise>
          <Print text={nameOf(top.id)} size={pick(42, 32)} lines={2} />
          <Print light text={format.name(park)} size={pick(15, 13)} smallest={11} />
        </Rise>
        <Amount
          value={top.count}
          unit={t('wrapped.rides', { count: top.count })}
          size={pick(72, 44)}
        />
        <RunnersUp
          ranked={others.slice(0, pick(2, 0))}
          nameOf={nameOf}
          figureOf={count => `× ${format.number(count)}`}
        />
      </Box>
    </Poster>
  );
}
