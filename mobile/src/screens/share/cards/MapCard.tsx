import { keyBy, range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Path } from 'react-native-svg';
import { PREFECTURES } from '../../../components/charts/prefectures';
import PrefectureShapes from '../../../components/charts/PrefectureShapes';
import { JAPAN } from '../../../domain/places/places';
import { completionByPrefecture, completionOf } from '../../../domain/progress/completion';
import { SCHEMES } from '../../../theme/artwork';
import { useCompletion } from '../../stats/useCompletion';
import { usePeriodName } from '../../stats/usePeriodName';
import { place } from '../art/geometry';
import Amount from '../poster/Amount';
import Box from '../poster/Box';
import { MARGIN, TOP, useFrame, usePick } from '../poster/frame';
import Poster from '../poster/Poster';
import Print from '../poster/Print';
import Wordmark from '../poster/Wordmark';
import { recolored, type CardProps } from './card';

/** One row of seigaiha, the pattern of waves. Each row covers the foot of the one behind it. */
function wavesAt(y: number, offset: number): string {
  return range(offset, 400, 48)
    .flatMap(x => [24, 17, 10].map(r => `M${x - r} ${y}a${r} ${r} 0 0 1 ${2 * r} 0`))
    .join('');
}

export default function MapCard({ material: { stats, period }, options }: CardProps): ReactElement {
  const { t } = useTranslation();
  const pick = usePick();
  const { isSquare } = useFrame();
  const periodName = usePeriodName();
  const { parks, fractionOf } = useCompletion();
  const scheme = recolored(SCHEMES.sand, options);
  const visited = keyBy(stats.parks, park => park.id);
  const progress = completionByPrefecture(parks, visited);
  const reached = Object.values(progress).filter(prefecture => prefecture.visited > 0).length;
  const colors = {
    land: scheme.soft,
    visited: scheme.pop,
    sea: scheme.ground,
    outline: scheme.ink,
  };
  const art = (
    <>
      {range(isSquare ? 0 : 4).map(row => (
        <Path
          key={row}
          d={wavesAt(614 + 13 * row, row % 2 ? 0 : -24)}
          fill={scheme.ground}
          stroke={scheme.pop}
          strokeOpacity={0.5}
          strokeWidth={1.2}
        />
      ))}
      <G transform={place(pick({ x: -16, y: 186 }, { x: 24, y: 12 }))}>
        <PrefectureShapes side={pick(388, 336)} progress={progress} colors={colors} />
      </G>
    </>
  );
  return (
    <Poster scheme={scheme} art={art}>
      <Box row top={pick(TOP.tall, TOP.square)} left={MARGIN} gap={10}>
        <Wordmark size={14} />
        <Print light text={periodName(period)} size={12} />
      </Box>
      <Box top={pick(92, 48)} left={MARGIN}>
        <Print text={t('cards.map.title')} size={pick(34, 20)} />
        <Amount value={reached} unit={`/ ${PREFECTURES.length}`} size={pick(112, 68)} />
        <Print caps text={t('cards.map.prefectures')} size={pick(12, 10)} />
        <Box marginTop={pick(20, 10)}>
          <Print
            text={fractionOf(completionOf(parks, visited, JAPAN.country))}
            size={pick(20, 15)}
          />
          <Print caps text={t('cards.map.parks')} size={pick(12, 10)} />
        </Box>
      </Box>
    </Poster>
  );
}
