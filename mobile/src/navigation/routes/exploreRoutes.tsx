import type { OwnEntry } from '../../domain/explore/likelyMatches';
import AttractionDetailScreen from '../../screens/attraction/AttractionDetailScreen';
import MergeScreen from '../../screens/ownEntries/MergeScreen';
import OwnEntriesScreen from '../../screens/ownEntries/OwnEntriesScreen';
import ParkDetailScreen from '../../screens/park/ParkDetailScreen';
import { RISING, Stack } from '../stack';

export type ExploreParams = {
  ParkDetail: { parkId: string };
  AttractionDetail: { attractionId: string };
  OwnEntries: undefined;
  Merge: { entry: OwnEntry };
};

export const exploreRoutes = (
  <>
    <Stack.Screen name="ParkDetail" component={ParkDetailScreen} />
    <Stack.Screen name="AttractionDetail" component={AttractionDetailScreen} />
    <Stack.Screen name="OwnEntries" component={OwnEntriesScreen} />
    <Stack.Screen name="Merge" component={MergeScreen} options={RISING} />
  </>
);
