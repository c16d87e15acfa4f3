import type { CoreStores, Feature } from '../coreStores';
import type { ProStores } from '../pro/proFeature';
import type { AccountStores } from '../account/accountFeature';

export type BackupStores = object;

export function createBackup(
  _stores: CoreStores & ProStores & AccountStores,
  _restart: () => void,
): Feature<BackupStores> {
  return { stores: {} };
}
