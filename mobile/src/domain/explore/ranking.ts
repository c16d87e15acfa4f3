import { groupBy } from 'es-toolkit';
import { memoByIdentity } from '../memo';
import { JAPAN, type Attraction, type Places } from '../places/places';

export const MEASURES = ['speedKmh', 'heightM', 'lengthM'] as const;
export type Measure = (typeof MEASURES)[number];

export interface Rank {
  /** Equal figures share a place. */
  place: number;
  among: number;
  /** The figure as a fraction of the leader's. */
  share: number;
}

const measuredInJapan = memoByIdentity((places: Places) =>
  groupBy(
    places.attractions.filter(
      each =>
        (each.speedKmh ?? each.heightM ?? each.lengthM) !== null &&
        places.park(each.parkId).country === JAPAN.country,
    ),
    attraction => attraction.genre,
  ),
);

/**
 * Among Japan's attractions of the same genre whose figure is known, so that no Ferris wheel outranks
 * a coaster. An open one is ranked among the open, a closed one among all there have been. Null for
 * an unknown figure, overseas, and with no other to compare it with.
 */
export function rankInJapan(places: Places, attraction: Attraction, measure: Measure): Rank | null {
  const own = attraction[measure];
  const peers = measuredInJapan(places)[attraction.genre] ?? [];
  if (own === null || !peers.includes(attraction)) {
    return null;
  }
  const figures = peers
    .filter(peer => attraction.closed || !peer.closed)
    .flatMap(peer => peer[measure] ?? []);
  if (figures.length === 1) {
    return null;
  }
  const ahead = figures.filter(figure => figure > own);
  return { place: ahead.length + 1, among: figures.length, share: own / Math.max(own, ...ahead) };
}
