import type { CoreStores, Feature } from '../coreStores';

export type AccountEnvironment = object;

export type AccountStores = object;

export function createAccount(
  _core: CoreStores,
  _environment: AccountEnvironment,
): Feature<AccountStores> {
  return { stores: {} };
}
