import { rename, writeFile } from 'node:fs/promises';
import { catalogSchema, type Catalog } from '@hanken/contract';
import { readBuiltFile, type BuiltFile } from './files';

export function readSnapshot(file: string): Promise<BuiltFile<Catalog>> {
  return readBuiltFile(file, catalogSchema);
}

/** One entry a line, so that a change to the catalog is a small diff. */
export async function writeSnapshot(file: string, catalog: Catalog): Promise<void> {
  const lines = (entries: object[]): string =>
    entries.map(entry => JSON.stringify(entry)).join(',\n');
  const json = [
    `{"version":${catalog.version},"parks":[`,
    lines(catalog.parks),
    '],"attractions":[',
    lines(catalog.attractions),
    ']}\n',
  ].join('\n');
  // A running bundler watches this file, and must not see half of it.
  await writeFile(`${file}.tmp`, json);
  await rename(`${file}.tmp`, file);
}
