import type { CoreStores, Feature } from '../coreStores';

export type ProEnvironment = object;

export type ProStores = object;

export function createPro(_core: CoreStores, _environment: ProEnvironment): Feature<ProStores> {
  return { stores: {} };
}
