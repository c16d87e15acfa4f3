import type { Catalog } from '@hanken/contract';
import { RUN_BUILD, type Fault } from './fault';
import { CATALOG_DIR, VERSION_FILE } from './paths';
import { readSources, type Sources } from './sources';
import { hashContent, readStamp } from './version';

export interface CatalogReading {
  /** Fit to publish only when there are no faults. */
  catalog: Catalog;
  hash: string;
  faults: Fault[];
}

/** Reads a catalog folder. Content that has changed since its version was given is a fault. */
export async function readCatalog(dir: string = CATALOG_DIR): Promise<CatalogReading> {
  return withVersion(await readSources(dir), dir);
}

export async function withVersion(sources: Sources, dir: string): Promise<CatalogReading> {
  const { value: stamp, faults: stampFaults } = await readStamp(dir);
  const hash = hashContent(sources.content);
  const faults = [...sources.faults, ...stampFaults];
  if (faults.length === 0 && stamp?.hash !== hash) {
    const problem = stamp ? `the content has changed since version ${stamp.version}` : 'is missing';
    faults.push({ file: VERSION_FILE, row: null, message: `${problem}; ${RUN_BUILD}` });
  }
  return { catalog: { version: stamp?.version ?? 0, ...sources.content }, hash, faults };
}
