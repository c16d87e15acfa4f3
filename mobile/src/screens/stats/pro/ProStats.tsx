import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Period } from '../../../domain/stats/period';
import { statsOf, type WholeLog } from '../../../domain/stats/stats';
import { useFormat } from '../../../hooks/useFormat';
import RankingCard from '../RankingCard';
import MilestonesCard from './MilestonesCard';
import MonthsCard from './MonthsCard';
import RecordsCard from './RecordsCard';
import SeatsCard from './SeatsCard';
import TotalCard from './TotalCard';
import WaitsCard from './WaitsCard';

interface ProStatsProps {
  log: WholeLog;
  period: Period;
}

export default function ProStats({ log, period }: ProStatsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const stats = useMemo(() => statsOf(log, period), [log, period]);
  const { distance, spending } = stats;
  return (
    <>
      <RankingCard name="attractions" stats={stats} period={period} />
      <MonthsCard ledger={log.ledger} period={period} />
      <WaitsCard stats={stats} />
      {stats.waited.waits > 0 && (
        <>
          <RankingCard name="waitsByPark" stats={stats} period={period} />
          <RankingCard name="waitsByAttraction" stats={stats} period={period} />
        </>
      )}
      <TotalCard
        title={t('statCards.distance.title')}
        total={distance.rides > 0 ? `${format.number(distance.metres / 1000)} km` : null}
        coverage={t('statCards.distance.note', { known: distance.rides, count: stats.rides })}
      />
      <RecordsCard stats={stats} />
      <SeatsCard stats={stats} />
      <RankingCard name="companions" stats={stats} period={period} />
      <TotalCard
        title={t('statCards.spending.title')}
        total={spending.meals > 0 ? format.yen(spending.yen) : null}
        coverage={t('statCards.spending.note', { known: spending.meals, count: stats.meals })}
      />
      <MilestonesCard stats={stats} />
    </>
  );
}
