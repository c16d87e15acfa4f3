import type { Scope } from '../../domain/progress/completion';
import type { Period } from '../../domain/stats/period';
import RankingScreen from '../../screens/stats/RankingScreen';
import RemainingParksScreen from '../../screens/stats/RemainingParksScreen';
import type { RankingName } from '../../screens/stats/useRanking';
import { Stack } from '../stack';

export type StatsParams = {
  RemainingParks: { scope: Scope };
  Ranking: { name: RankingName; period: Period };
};

export const statsRoutes = (
  <>
    <Stack.Screen name="RemainingParks" component={RemainingParksScreen} />
    <Stack.Screen name="Ranking" component={RankingScreen} />
  </>
);
