import { GENRES } from '@hanken/contract';
import type { Attraction } from './places';

/** The user's usual rides first, then the rest by genre, and closed ones last. */
export function inPickerOrder(
  attractions: readonly Attraction[],
  counts: Readonly<Record<string, number>>,
): Attraction[] {
  return [...attractions].sort(
    (a, b) =>
      Number(a.closed) - Number(b.closed) ||
      (counts[b.id] ?? 0) - (counts[a.id] ?? 0) ||
      GENRES.indexOf(a.genre) - GENRES.indexOf(b.genre),
  );
}
