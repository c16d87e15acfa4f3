import type { CatalogPark } from '@hanken/contract';
import { groupBy, mapValues } from 'es-toolkit';
import { memoByIdentity } from '../memo';
import { JAPAN } from '../places/places';

export const WORLD = 'world';

/** `WORLD`, a country's code (`JP`) or a prefecture's (`JP-13`). */
export type Scope = string;

/** A closed park counts, on both sides of the fraction, only when it was visited. */
export interface Completion {
  visited: number;
  total: number;
  /** The open parks that are not visited yet. */
  remaining: CatalogPark[];
}

/** Anything that has the visited parks' ids as its keys, as a ledger's `parks` does. */
type Visited = Readonly<Record<string, unknown>>;

export function isInScope(park: Pick<CatalogPark, 'country' | 'region'>, scope: Scope): boolean {
  return scope === WORLD || park.country === scope || park.region === scope;
}

export function completionOf(
  parks: readonly CatalogPark[],
  visited: Visited,
  scope: Scope = WORLD,
): Completion {
  const counted = parks.filter(
    park => isInScope(park, scope) && (!park.closed || park.id in visited),
  );
  const remaining = counted.filter(park => !(park.id in visited));
  return { visited: counted.length - remaining.length, total: counted.length, remaining };
}

const parksByPrefecture = memoByIdentity((parks: readonly CatalogPark[]) =>
  groupBy(
    parks.filter(park => park.country === JAPAN.country),
    park => park.region,
  ),
);

export function completionByPrefecture(
  parks: readonly CatalogPark[],
  visited: Visited,
): Record<string, Completion> {
  return mapValues(parksByPrefecture(parks), local => completionOf(local, visited));
}

/** Rounded down, so that 100 means all of them. */
export function percentOf({ visited, total }: Pick<Completion, 'visited' | 'total'>): number {
  return total === 0 ? 0 : Math.floor((100 * visited) / total);
}
