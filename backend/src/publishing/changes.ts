import type { Catalog } from '@hanken/contract';
import { isEqual } from 'es-toolkit';

type Entry = { id: string; name: string } & Record<string, unknown>;

/** A line for each entry added (+) or removed (-), and for each field changed (~). */
export function listChanges(before: Catalog, after: Catalog): string[] {
  return [
    ...compare('park', before.parks, after.parks),
    ...compare('attraction', before.attractions, after.attractions),
  ];
}

function compare(kind: string, before: Entry[], after: Entry[]): string[] {
  const unmatched = new Map(before.map(entry => [entry.id, entry]));
  const lines = after.flatMap(entry => {
    const old = unmatched.get(entry.id);
    unmatched.delete(entry.id);
    if (!old) {
      return `+ ${kind} ${entry.id}: ${entry.name}`;
    }
    return Object.keys(entry)
      .filter(field => !isEqual(old[field], entry[field]))
      .map(field => {
        const [from, to] = [old, entry].map(side => JSON.stringify(side[field]));
        return `~ ${kind} ${entry.id}: ${field} ${from} → ${to}`;
      });
  });
  return [...lines, ...[...unmatched.values()].map(({ id, name }) => `- ${kind} ${id}: ${name}`)];
}
