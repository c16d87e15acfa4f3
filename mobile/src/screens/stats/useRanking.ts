import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Bar } from '../../components/charts/BarRow';
import type { Overview } from '../../domain/stats/overview';
import type { Counted, Rankable } from '../../domain/stats/ranking';
import { averageWait, type Waits } from '../../domain/stats/rides';
import { shareOf } from '../../domain/stats/shares';
import type { Stats } from '../../domain/stats/stats';
import { useFormat } from '../../hooks/useFormat';
import { usePlaces } from '../../hooks/useLog';

export type RankingName =
  'parks' | 'attractions' | 'waitsByPark' | 'waitsByAttraction' | 'companions';

/** Only the parks are ranked before the visits are read. */
export type Ranked = Overview & Partial<Stats>;

interface Subject {
  name: string;
  where?: string;
  onOpen?: () => void;
}

export function useRanking(name: RankingName, stats: Ranked | null): Bar[] {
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

  const barOf = (
    id: string,
    amount: number,
    subjectOf: (id: string) => Subject,
    words: () => [value: string, detail: string],
  ): Bar => ({
    id,
    amount,
    describe() {
      const { where, ...subject } = subjectOf(id);
      const [value, detail] = words();
      return { ...subject, value, detail: format.line(where, detail) };
    },
  });
  const counted = ({ id, count }: Counted, subjectOf: typeof park, detail: () => string): Bar =>
    barOf(id, count, subjectOf, () => [format.number(count), detail()]);
  const waited = (entry: Rankable & Waits, subjectOf: typeof park): Bar =>
    barOf(entry.id, averageWait(entry), subjectOf, () => [
      t('units.minutes', { minutes: format.number(averageWait(entry)) }),
      t('stats.waitCount', { count: entry.waits }),
    ]);

  if (!stats) {
    return [];
  }
  const { attractions = [], waitsByPark = [], waitsByAttraction = [], companions = [] } = stats;
  switch (name) {
    case 'parks':
      return stats.parks.map(entry =>
        counted(entry, park, () =>
          format.line(
            t('units.visits', { count: entry.count }),
            t('units.rides', { count: entry.rides }),
          ),
        ),
      );
    case 'attractions':
      return attractions.map(entry =>
        counted(entry, attraction, () => t('units.rides', { count: entry.count })),
      );
    case 'waitsByPark':
      return waitsByPark.map(entry => waited(entry, park));
    case 'waitsByAttraction':
      return waitsByAttraction.map(entry => waited(entry, attraction));
    case 'companions':
      return companions.map(entry =>
        counted(
          entry,
          id => ({ name: id }),
          () => t('stats.shareOfVisits', { share: shareOf(entry.count, stats.visits) }),
        ),
      );
  }
}
