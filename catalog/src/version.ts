import { createHash } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { readBuiltFile, type BuiltFile } from './files';
import { VERSION_FILE } from './paths';
import type { CatalogContent } from './sources';

const stampSchema = z.object({ version: z.int().positive(), hash: z.hash('sha256') });

/** Ties a version to its content, so that one number never means two catalogs. */
export type Stamp = z.infer<typeof stampSchema>;

/** Covers what a phone receives, so saving the files another way or citing a page changes nothing. */
export function hashContent({ parks, attractions }: CatalogContent): string {
  return createHash('sha256').update(JSON.stringify({ parks, attractions })).digest('hex');
}

export function readStamp(dir: string): Promise<BuiltFile<Stamp>> {
  return readBuiltFile(path.join(dir, VERSION_FILE), stampSchema);
}

export function writeStamp(dir: string, stamp: Stamp): Promise<void> {
  return writeFile(path.join(dir, VERSION_FILE), `${JSON.stringify(stamp, null, 2)}\n`);
}
