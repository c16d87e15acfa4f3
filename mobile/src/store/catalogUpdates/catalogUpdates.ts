import { canReplace } from '../../domain/community/catalogUpdate';
import { HOUR } from '../../domain/time';
import { cacheCatalog, dropOtherCatalogs, readCachedCatalog } from '../../storage/catalogCache';
import type { Online } from '../account/online';

const CHECK_EVERY = 6 * HOUR;

/** Starts from the newer of the bundle and the cache. A cache is never a reason not to launch. */
export async function openCachedCatalog({ records, catalog }: Online): Promise<void> {
  const { version } = catalog.getState().catalog;
  const cached = await readCachedCatalog(records, version).catch(() => null);
  if (cached) {
    catalog.adopt(cached);
  }
}

export function keepCatalogFresh({ background, backend, catalog, records, device }: Online): void {
  background.add(async () => {
    const current = catalog.getState().catalog;
    const next = await backend.catalog(current.version);
    if (canReplace(current, next)) {
      await cacheCatalog(records, next);
      catalog.adopt(next);
      await dropOtherCatalogs(device.storage, next.version);
    }
    return CHECK_EVERY;
  });
}
