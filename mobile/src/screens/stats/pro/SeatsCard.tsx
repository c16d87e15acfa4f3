import { sum } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import BarChart from '../../../components/charts/BarChart';
import { shareOf } from '../../../domain/stats/shares';
import type { Stats } from '../../../domain/stats/stats';
import { isSeat } from '../../../domain/visits/visit';
import StatCard from '../StatCard';

export default function SeatsCard({ stats }: { stats: Stats }): ReactElement {
  const { t } = useTranslation();
  const title = t('statCards.seats.title');
  const known = sum(Object.values(stats.seats));
  if (known === 0) {
    return <StatCard title={title} note={t('statCards.seats.empty')} />;
  }
  const bars = Object.entries(stats.seats)
    .filter(([, count]) => count > 0)
    .map(([id, count]) => ({
      id,
      amount: count,
      name: isSeat(id) ? t(`seats.${id}`) : t('statCards.seats.other'),
      value: shareOf(count, known),
      detail: t('units.rides', { count }),
    }))
    .sort((a, b) => b.amount - a.amount);
  return (
    <StatCard title={title} note={t('statCards.seats.note', { known, count: stats.rides })}>
      <BarChart title={title} bars={bars} />
    </StatCard>
  );
}
