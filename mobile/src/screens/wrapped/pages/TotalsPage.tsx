import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FESTIVE, SCHEMES } from '../../../theme/artwork';
import Cloud from '../../share/art/Cloud';
import FerrisWheel from '../../share/art/FerrisWheel';
import Box from '../../share/poster/Box';
import Count from '../../share/poster/Count';
import { MARGIN, usePick } from '../../share/poster/frame';
import Poster from '../../share/poster/Poster';
import Print from '../../share/poster/Print';
import Rise from '../../share/poster/Rise';
import Tallies from '../../share/poster/Tallies';
import Tally from '../../share/poster/Tally';
import Masthead from './Masthead';
import type { PageProps } from './page';

const scheme = SCHEMES.blue;

export default function TotalsPage({ wrapped: { period, stats } }: PageProps): ReactElement {
  const { t } = useTranslation();
  const pick = usePick();
  const totals = [
    ['rides', stats.rides],
    ['parks', stats.parks.length],
    ['coasters', stats.coasters],
  ] as const;
  const tallies = totals
    .filter(([, count]) => count > 0)
    .map(([name, count]) => ({ value: count, label: t(`tally.${name}`, { count }) }));
  const wheel = pick({ x: 304, y: 490, scale: 1.22 }, { x: 352, y: 200, scale: 1.08 });
  const art = (
    <>
      {pick(<Cloud x={292} y={132} scale={1.3} />, null)}
      <Cloud {...pick({ x: -14, y: 622, scale: 1.5 }, { x: 286, y: 66, scale: 0.9 })} />
      <FerrisWheel {...wheel} steel={scheme.ink} sky={scheme.ground} gondolas={FESTIVE} />
    </>
  );
  return (
    <Poster scheme={scheme} art={art}>
      <Masthead period={period} />
      <Box top={pick(108, 70)} left={MARGIN}>
        <Print text={t('wrapped.totals.lead')} size={pick(22, 18)} />
        <Count value={stats.days} size={pick(148, 112)} width={pick(300, 196)} color={scheme.pop} />
        <Rise>
          <Print
            text={t('wrapped.totals.days', { count: stats.days })}
            size={pick(30, 22)}
            width={pick(312, 196)}
          />
        </Rise>
      </Box>
      <Box top={pick(364, 284)} left={MARGIN} gap={14}>
        {pick<ReactNode>(
          tallies.map((tally, index) => (
            <Rise key={tally.label} order={index + 2}>
              <Tally {...tally} size={40} width={116} />
            </Rise>
          )),
          <Tallies tallies={tallies} size={32} width={236} />,
        )}
      </Box>
    </Poster>
  );
}
