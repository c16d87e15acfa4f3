import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { findBrokenPromises } from './continuity';
import { measureCoverage, type Measure } from './coverage';
import { RUN_BUILD } from './fault';
import { CATALOG_DIR, SNAPSHOT_FILE, type CatalogPaths } from './paths';
import { withVersion, type CatalogReading } from './read';
import { readSnapshot } from './snapshot';
import { readSources } from './sources';

/** Finds all that `readCatalog` does, and holds the files against the bundled snapshot. */
export async function checkCatalog({
  dir = CATALOG_DIR,
  snapshot = SNAPSHOT_FILE,
}: CatalogPaths = {}): Promise<CatalogReading & { coverage: Measure[] }> {
  const [sources, bundled] = await Promise.all([readSources(dir), readSnapshot(snapshot)]);
  const reading = await withVersion(sources, dir);
  const faults = [
    ...reading.faults,
    ...bundled.faults,
    ...(bundled.value ? findBrokenPromises(bundled.value, sources.content, sources) : []),
  ];
  const comparable = sources.faults.length === 0 && bundled.faults.length === 0;
  if (comparable && !isDeepStrictEqual(bundled.value, reading.catalog)) {
    const message = `${bundled.value ? 'is out of date' : 'is missing'}; ${RUN_BUILD}`;
    faults.push({ file: path.basename(snapshot), row: null, message });
  }
  const coverage = measureCoverage(sources.parks.entries, sources.attractions.entries);
  return { ...reading, faults, coverage };
}
