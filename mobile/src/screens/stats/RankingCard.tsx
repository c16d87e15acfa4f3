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
  const { entries, barAt } = useRanking(name, stats);
  const title = t(`statCards.${name}.title`);
  if (entries.length === 0) {
    return <StatCard title={title} note={t(`statCards.${name}.empty`)} />;
  }
  return (
    <StatCard title={title}>
      <BarChart
        key={period}
        title={title}
        bars={entries.slice(0, SHOWN).map((_, index) => barAt(index))}
      />
      {entries.length > SHOWN && (
        <CardLink
          label={t('stats.showAll')}
          figure={format.number(entries.length)}
          onPress={() => navigation.navigate('Ranking', { name, period })}
        />
      )}
    </StatCard>
  );
}
