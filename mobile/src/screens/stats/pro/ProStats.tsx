import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ledger } from '../../../domain/progress/ledger';
import type { Period } from '../../../domain/stats/period';
import type { Stats } from '../../../domain/stats/stats';
import { useFormat } from '../../../hooks/useFormat';
import RankingCard from '../RankingCard';
import MilestonesCard from './MilestonesCard';
import MonthsCard from './MonthsCard';
import RecordsCard from './RecordsCard';
import SeatsCard from './SeatsCard';
import TotalCard from './TotalCard';
import WaitsCard from './WaitsCard';

interface ProStatsProps {
  stats: Stats;
  ledger: Ledger;
  period: Period;
}

export default function ProStats({ stats, ledger, period }: ProStatsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { distance, spending } = stats;
  return (
    <>
      <RankingCard name="attractions" stats={stats} period={period} />
      <MonthsCard ledger={ledger} period={period} />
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
