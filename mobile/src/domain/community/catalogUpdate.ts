import type { Catalog } from '@hanken/contract';
import { isTimeZone } from '../time';

type Entries = readonly { id: string }[];

function keepsEachOnce(current: Entries, next: Entries): boolean {
  const ids = new Set(next.map(({ id }) => id));
  return ids.size === next.length && current.every(({ id }) => ids.has(id));
}

/** Ids are never removed, so a catalog that lacks one is cut short or is not ours. */
export function canReplace(current: Catalog, next: Catalog): boolean {
  const parkIds = new Set(next.parks.map(({ id }) => id));
  return (
    next.version > current.version &&
    keepsEachOnce(current.parks, next.parks) &&
    keepsEachOnce(current.attractions, next.attractions) &&
    next.attractions.every(({ parkId }) => parkIds.has(parkId)) &&
    next.parks.every(({ timeZone }) => isTimeZone(timeZone))
  );
}
