import type { Catalog } from '@hanken/contract';
import type { Transaction } from '../prisma/prisma.service';

export interface Release {
  catalog: Catalog;
  hash: string;
}

/** Until something is published, that is an empty version 0. */
export async function readLatestRelease(tx: Transaction): Promise<Release> {
  const row = await tx.catalogRelease.findFirst({ orderBy: { version: 'desc' } });
  return row
    ? { catalog: JSON.parse(row.document) as Catalog, hash: row.hash }
    : { catalog: { version: 0, parks: [], attractions: [] }, hash: '' };
}
