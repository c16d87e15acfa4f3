import type { CoreStores, Feature } from '../coreStores';
import type { ProStores } from '../pro/proFeature';

export type TransferStores = object;

export function createTransfer(_stores: CoreStores & ProStores): Feature<TransferStores> {
  return { stores: {} };
}
