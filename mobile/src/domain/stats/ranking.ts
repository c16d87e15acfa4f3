import { compareText } from '../text';
import type { Instant } from '../time';

export interface Rankable {
  id: string;
  lastAt: Instant;
}

export interface Counted extends Rankable {
  count: number;
}

/** Settles a tie: the most recent comes first, and then the lowest id. */
export function byRecency(a: Rankable, b: Rankable): number {
  if (a.lastAt === b.lastAt) {
    return compareText(a.id, b.id);
  }
  return a.lastAt > b.lastAt ? -1 : 1;
}

export function byCount(a: Counted, b: Counted): number {
  return b.count - a.count || byRecency(a, b);
}
