import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Bar } from '../../components/charts/BarRow';
import type { Overview } from '../../domain/stats/overview';
import type { Counted, Rankable } from '../../domain/stats/ranking';
import { averageWait } from '../../domain/stats/rides';
import type { Waits } from '../../domain/stats/rideSums';
import { shareOf } from '../../domain/stats/shares';
import type { Stats } from '../../domain/stats/stats';
import { useFormat } from '../../hooks/useFormat';
import { usePlaces } from '../../hooks/useLog';

export type RankingName =
  'parks' | 'attractions' | 'waitsByPark' | 'waitsByAttraction' | 'companions';

/** An overview ranks the parks alone. */
export type Ranked = Overview & Partial<Stats>;

/** A ranking can have thousands of bars, so only those on show are put into words. */
interface Ranking {
  entries: readonly Rankable[];
  barAt(index: number): Bar;
}

interface Subject {
  name: string;
  where?: string;
  onOpen?: () => void;
}

type Figures = Pick<Bar, 'amount' | 'value' | 'detail'>;

export function useRanking(name: RankingName, stats: Ranked): Ranking {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const places = usePlaces();

  const park = (parkId: string): Subject => ({
    name: format.name(places.park(parkId)),
    onOpen: () => navigation.navigate('ParkDetail', { parkId }),
  });
  const attraction = (attractionId: string): Subject => ({
    name: format.name(places.attraction(attractionId)),
    where: park(places.attraction(attractionId).parkId).name,
    onOpen: () => navigation.navigate('AttractionDetail', { attractionId }),
  });

  const rankingOf = <T extends Rankable>(
    entries: readonly T[],
    subjectOf: (id: string) => Subject,
    figuresOf: (entry: T) => Figures,
  ): Ranking => ({
    entries,
    barAt(index) {
      const { id } = entries[index];
      const { where, ...subject } = subjectOf(id);
      const figures = figuresOf(entries[index]);
      return { id, ...subject, ...figures, detail: format.line(where, figures.detail) };
    },
  });
  const counted = ({ count }: Counted, detail: string): Figures => ({
    amount: count,
    value: format.number(count),
    detail,
  });
  const waited = (entry: Waits): Figures => ({
    amount: averageWait(entry),
    value: t('units.minutes', { minutes: format.number(averageWait(entry)) }),
    detail: t('stats.waitCount', { count: entry.waits }),
  });

  const { attractions = [], waitsByPark = [], waitsByAttraction = [], companions = [] } = stats;
  switch (name) {
    case 'parks':
      return rankingOf(stats.parks, park, entry =>
        counted(
          entry,
          format.line(
            t('units.visits', { count: entry.count }),
            t('units.rides', { count: entry.rides }),
          ),
        ),
      );
    case 'attractions':
      return rankingOf(attractions, attraction, entry =>
        counted(entry, t('units.rides', { count: entry.count })),
      );
    case 'waitsByPark':
      return rankingOf(waitsByPark, park, waited);
    case 'waitsByAttraction':
      return rankingOf(waitsByAttraction, attraction, waited);
    case 'companions':
      return rankingOf(
        companions,
        id => ({ name: id }),
        entry =>
          counted(entry, t('stats.shareOfVisits', { share: shareOf(entry.count, stats.visits) })),
      );
  }
}
