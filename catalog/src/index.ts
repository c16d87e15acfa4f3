export { buildCatalog } from './build';
export { checkCatalog } from './check';
export { runBuild, runCheck, type Report } from './commands';
export { findBrokenPromises } from './continuity';
export { formatFault, type Fault } from './fault';
export { CATALOG_DIR, SNAPSHOT_FILE, type CatalogPaths } from './paths';
export { readCatalog, type CatalogReading } from './read';
export { readSnapshot } from './snapshot';
export { hashContent } from './version';
