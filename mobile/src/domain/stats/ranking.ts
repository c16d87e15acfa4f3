import { compareText } from '../text';
import type { Instant } from '../time';

export interface Rankable {
  id: string;
  lastAt: Instant;
}

export interface Counted extends Rankable {
  count: number;
}

/** The highest first. Ties go to the most recent, then to the id. */
export function byScore<T extends Rankable>(score: (entry: T) => number): (a: T, b: T) => number {
  return (a, b) =>
    score(b) - score(a) || compareText(b.lastAt, a.lastAt) || compareText(a.id, b.id);
}

export const byCount = byScore<Counted>(entry => entry.count);
