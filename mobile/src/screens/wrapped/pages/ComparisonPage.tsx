import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Rect } from 'react-native-svg';
import { useFormat } from '../../../hooks/useFormat';
import { FESTIVE, SCHEMES } from '../../../theme/artwork';
import DropTower from '../../share/art/DropTower';
import Box from '../../share/poster/Box';
import { COLUMN, MARGIN, usePick, WIDTH } from '../../share/poster/frame';
import Poster from '../../share/poster/Poster';
import Print from '../../share/poster/Print';
import Rise from '../../share/poster/Rise';
import Tallies from '../../share/poster/Tallies';
import { usePeriodName } from '../../stats/usePeriodName';
import Masthead from './Masthead';
import type { PageProps } from './page';

const scheme = SCHEMES.violet;
/** By the sign of the change, from down to up. */
const TRENDS = ['fewer', 'same', 'more'] as const;
const SIGNS = '−±+';

export default function ComparisonPage({
  wrapped: { period, stats, before },
}: PageProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const periodName = usePeriodName();
  const pick = usePick();
  const gain = stats.days - before.days;
  const pairs = [
    ['days', stats.days, before.days],
    ['rides', stats.rides, before.rides],
    ['parks', stats.parks.length, before.parks.length],
  ] as const;
  const tallies = pairs.map(([name, count, earlier]) => ({
    value: count,
    label: t(`tally.${name}`, { count }),
    change: SIGNS[Math.sign(count - earlier) + 1] + format.number(Math.abs(count - earlier)),
  }));
  const towers = [
    { x: 102, name: periodName(before.period), days: before.days, color: FESTIVE[1] },
    { x: 258, name: periodName(period), days: stats.days, color: scheme.pop },
  ];
  const horizon = pick(572, 316);
  const art = (
    <>
      {towers.map(({ x, days, color }) => (
        <DropTower
          key={x}
          x={x}
          y={horizon}
          scale={pick(0.98, 0.48)}
          level={days / Math.max(stats.days, before.days)}
          color={color}
        />
      ))}
      <Rect y={horizon} width={WIDTH} height={WIDTH} fill={scheme.deep} />
    </>
  );
  return (
    <Poster scheme={scheme} art={art}>
      <Masthead period={period} />
      <Box
        top={pick(88, 50)}
        height={pick(220, 136)}
        left={MARGIN}
        gap={pick(6, 1)}
        justifyContent="center">
        <Print
          caps
          text={t('wrapped.comparison.lead', { period: periodName(before.period) })}
          size={pick(13, 11)}
          color={scheme.pop}
        />
        <Print
          text={t(`wrapped.comparison.${TRENDS[Math.sign(gain) + 1]}`, { count: Math.abs(gain) })}
          size={pick(40, 24)}
          lines={pick(2, 1)}
        />
        <Rise>
          <Box marginTop={pick(12, 6)}>
            <Tallies tallies={tallies} size={pick(38, 28)} width={COLUMN} />
          </Box>
        </Rise>
      </Box>
      {towers.map(({ x, name, days }) => (
        <Box
          key={x}
          top={horizon}
          bottom={0}
          left={x - 75}
          width={150}
          alignItems="center"
          justifyContent="center">
          <Print text={t('stats.dayCount', { count: days })} size={pick(18, 13)} />
          <Print light text={name} size={pick(12, 10)} />
        </Box>
      ))}
    </Poster>
  );
}
