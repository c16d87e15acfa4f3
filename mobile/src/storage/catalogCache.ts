import type { Catalog } from '@hanken/contract';
import { chunk } from 'es-toolkit';
import type { KeyValueStorage } from '../device/keyValueStorage';
import { BATCH_KEYS, type Records } from './records';

const POINTER = 'catalogVersion';
const PREFIX = 'catalog/';

const keyOf = (version: number): string => `${PREFIX}${version}/entries`;

/** Null unless the cache is whole and above that version. It was validated on the way in. */
export async function readCachedCatalog(records: Records, above: number): Promise<Catalog | null> {
  const [pointer] = await records.read([POINTER]);
  const version = pointer.state === 'ok' ? Number(pointer.data) : 0;
  if (version <= above) {
    return null;
  }
  const [stored] = await records.read([keyOf(version)]);
  const catalog = stored.state === 'ok' ? (stored.data as Catalog) : null;
  return catalog?.version === version ? catalog : null;
}

/** Until the pointer moves, a launch still finds the catalog before this one. */
export async function cacheCatalog(records: Records, catalog: Catalog): Promise<void> {
  await records.write({ [keyOf(catalog.version)]: catalog });
  await records.write({ [POINTER]: catalog.version });
}

/** Frees what older versions and interrupted downloads left, parts and all. */
export async function dropOtherCatalogs(storage: KeyValueStorage, version: number): Promise<void> {
  const keys = await storage.getAllKeys();
  const others = keys.filter(key => key.startsWith(PREFIX) && !key.startsWith(keyOf(version)));
  for (const batch of chunk(others, BATCH_KEYS)) {
    await storage.removeMany(batch);
  }
}
