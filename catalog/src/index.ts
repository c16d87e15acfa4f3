export { runBuild, runCheck, type Report } from './commands';
export { findBrokenPromises } from './continuity';
export { formatFault } from './fault';
export { CATALOG_DIR, type CatalogPaths } from './paths';
export { readCatalog, type CatalogReading } from './read';
export { hashContent } from './version';
