import type { Places } from '../places/places';
import { byScore, type Counted, type Rankable } from './ranking';

export const MEASURES = ['speedKmh', 'heightM', 'lengthM'] as const;
export type Measure = (typeof MEASURES)[number];

type Holder = Rankable & { value: number };

/** What the catalog's figures say about the rides. Many attractions have none. */
export interface Thrills {
  /** `rides` is how many rides have a known length, and so are in the sum. */
  distance: { metres: number; rides: number };
  records: Record<Measure, Holder | null>;
}

const byValue = byScore<Holder>(holder => holder.value);

export function thrillsOf(ridden: readonly Counted[], places: Places): Thrills {
  const distance = { metres: 0, rides: 0 };
  const records: Thrills['records'] = { speedKmh: null, heightM: null, lengthM: null };
  for (const { id, lastAt, count } of ridden) {
    const attraction = places.attraction(id);
    if (attraction.lengthM !== null) {
      distance.metres += attraction.lengthM * count;
      distance.rides += count;
    }
    for (const measure of MEASURES) {
      const value = attraction[measure];
      const holder = records[measure];
      if (value !== null && (!holder || byValue({ id, lastAt, value }, holder) < 0)) {
        records[measure] = { id, lastAt, value };
      }
    }
  }
  return { distance, records };
}
