import { findBrokenPromises } from './continuity';
import { CATALOG_DIR, SNAPSHOT_FILE, type CatalogPaths } from './paths';
import type { CatalogReading } from './read';
import { readSnapshot, writeSnapshot } from './snapshot';
import { readSources } from './sources';
import { hashContent, readStamp, writeStamp, type Stamp } from './version';

/**
 * Writes the version file and the bundled snapshot, raising the version if the content has changed.
 * With any fault it writes nothing.
 */
export async function buildCatalog({
  dir = CATALOG_DIR,
  snapshot = SNAPSHOT_FILE,
}: CatalogPaths = {}): Promise<CatalogReading> {
  const [sources, stamp, bundled] = await Promise.all([
    readSources(dir),
    readStamp(dir),
    readSnapshot(snapshot),
  ]);
  const faults = [...sources.faults, ...stamp.faults, ...bundled.faults];
  const given = stamp.value ? [stamp.value] : [];
  if (bundled.value) {
    faults.push(...findBrokenPromises(bundled.value, sources.content, sources));
    given.push({ version: bundled.value.version, hash: hashContent(bundled.value) });
  }

  const hash = hashContent(sources.content);
  const catalog = { version: chooseVersion(hash, given), ...sources.content };
  if (faults.length === 0) {
    await writeStamp(dir, { version: catalog.version, hash });
    await writeSnapshot(snapshot, catalog);
  }
  return { catalog, hash, faults };
}

/** After a merge the two built files can disagree, so the number must be free in both. */
function chooseVersion(hash: string, given: Stamp[]): number {
  const latest = Math.max(1, ...given.map(stamp => stamp.version));
  const taken = given.some(stamp => stamp.version === latest && stamp.hash !== hash);
  return taken ? latest + 1 : latest;
}
