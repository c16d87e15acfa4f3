import type { CatalogAttraction } from '@hanken/contract';
import type { Fault } from './fault';
import { ATTRACTIONS_FILE, PARKS_FILE } from './paths';
import type { CatalogContent, Sources } from './sources';
import type { SourceTable } from './table';

type Entry = Pick<CatalogAttraction, 'id' | 'name' | 'nameJa' | 'aliases'>;

/**
 * People's logs point at ids, and their spreadsheets hold names. So against the `previous` version
 * no id may go, and a renamed entry keeps its old name as an alias. `sources` adds row numbers.
 */
export function findBrokenPromises(
  previous: CatalogContent,
  next: CatalogContent,
  sources?: Sources,
): Fault[] {
  return [
    ...compare(PARKS_FILE, previous.parks, next.parks, sources?.parks),
    ...compare(ATTRACTIONS_FILE, previous.attractions, next.attractions, sources?.attractions),
  ];
}

function compare(
  file: string,
  previous: Entry[],
  next: Entry[],
  table?: SourceTable<unknown>,
): Fault[] {
  if (table?.unreadable) {
    return [];
  }
  const byId = new Map(next.map(entry => [entry.id, entry]));
  return previous.flatMap(old => {
    const row = table?.rowOf.get(old.id) ?? null;
    const entry = byId.get(old.id);
    if (!entry) {
      const message = `id "${old.id}" was removed; put its row back, and mark it closed if it is gone`;
      // A row that is there but unsound has been reported already.
      return row === null ? [{ file, row, message }] : [];
    }
    const kept = [entry.name, entry.nameJa, ...entry.aliases];
    return [...new Set([old.name, old.nameJa])]
      .filter(name => name !== null && !kept.includes(name))
      .map(name => ({
        file,
        row,
        message: `"${old.id}" was renamed; add "${name}" to its aliases`,
      }));
  });
}
