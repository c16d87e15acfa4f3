import type { CoreStores, Feature } from '../coreStores';
import type { ProStores } from '../pro/proFeature';

export type ExploreStores = object;

export function createExplore(_stores: CoreStores & ProStores): Feature<ExploreStores> {
  return { stores: {} };
}
