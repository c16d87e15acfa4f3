import path from 'node:path';

export const CATALOG_DIR = path.resolve(__dirname, '..');
export const SNAPSHOT_FILE = path.resolve(CATALOG_DIR, '../mobile/assets/catalog.json');

export const PARKS_FILE = 'parks.csv';
export const ATTRACTIONS_FILE = 'attractions.csv';
export const VERSION_FILE = 'version.json';

export interface CatalogPaths {
  /** The folder with the two CSV files and the version file. */
  dir?: string;
  /** The snapshot that the app bundles. */
  snapshot?: string;
}
