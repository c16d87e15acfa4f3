import type { Places } from '../places/places';
import { byRecency, type Counted, type Rankable } from './ranking';

export const MEASURES = ['speedKmh', 'heightM', 'lengthM'] as const;
export type Measure = (typeof MEASURES)[number];

type Holder = Rankable & { value: number };

/** What the catalog's figures say about the rides. Many attractions have none. */
export interface Thrills {
  /** `rides` is how many rides have a known length, and so are in the sum. */
  distance: { metres: number; rides: number };
  records: Record<Measure, Holder | null>;
}

export function thrillsOf(ridden: readonly Counted[], places: Places): Thrills {
  const distance = { metres: 0, rides: 0 };
  const records: Thrills['records'] = { speedKmh: null, heightM: null, lengthM: null };
  for (const entry of ridden) {
    const { id, lastAt, count } = entry;
    const attraction = places.attraction(id);
    if (attraction.lengthM !== null) {
      distance.metres += attraction.lengthM * count;
      distance.rides += count;
    }
    for (let index = 0; index < MEASURES.length; index++) {
      const value = attraction[MEASURES[index]];
      if (value !== null) {
        const holder = records[MEASURES[index]];
        if (!holder || (holder.value - value || byRecency(entry, holder)) < 0) {
          records[MEASURES[index]] = { id, lastAt, value };
        }
      }
    }
  }
  return { distance, records };
}
