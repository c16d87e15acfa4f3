import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import BarChart from '../../components/charts/BarChart';
import type { Period } from '../../domain/stats/period';
import { useFormat } from '../../hooks/useFormat';
import CardLink from './CardLink';
import StatCard from './StatCard';
import { useRanking, type Ranked, type RankingName } from './useRanking';

interface RankingCardProps {
  name: RankingName;
  stats: Ranked;
  period: Period;
}

const SHOWN = 5;

export default function RankingCard({ name, stats, period }: RankingCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const bars = useRanking(name, stats);
  const title = t(`statCards.${name}.title`);
  if (bars.length === 0) {
    return <StatCard title={title} note={t(`statCards.${name}.empty`)} />;
  }
  return (
    <StatCard title={title}>
      <BarChart title={title} bars={bars.slice(0, SHOWN)} />
      {bars.length > SHOWN && (
        <CardLink
          label={t('stats.showAll')}
          figure={format.number(bars.length)}
          onPress={() => navigation.navigate('Ranking', { name, period })}
        />
      )}
    </StatCard>
  );
}
