import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import PieChart from '../../components/charts/PieChart';
import type { Overview } from '../../domain/stats/overview';
import { GENRE_COLORS } from '../../theme/artwork';
import StatCard from './StatCard';

export default function GenreCard({ genres }: Pick<Overview, 'genres'>): ReactElement {
  const { t } = useTranslation();
  const title = t('statCards.genres.title');
  if (genres.length === 0) {
    return <StatCard title={title} note={t('statCards.genres.empty')} />;
  }
  const slices = genres.map(({ genre, rides }) => ({
    name: t(`genres.${genre}`),
    value: t('units.rides', { count: rides }),
    amount: rides,
    color: GENRE_COLORS[genre],
  }));
  return (
    <StatCard title={title}>
      <PieChart title={title} slices={slices} />
    </StatCard>
  );
}
