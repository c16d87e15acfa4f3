import { getDistance } from 'geolib';
import type { Park } from './places';

export const NEARBY = { limit: 10, radiusKm: 50 } as const;

export interface NearbyPark {
  park: Park;
  km: number;
}

/** The closest open parks. Closed ones are dropped first, so that they never use up a place. */
export function nearbyParks(
  parks: readonly Park[],
  from: { lat: number; lng: number },
): NearbyPark[] {
  return parks
    .flatMap(park => {
      const { lat, lng, closed } = park;
      return closed || lat === null || lng === null
        ? []
        : { park, km: getDistance(from, { lat, lng }) / 1000 };
    })
    .filter(({ km }) => km <= NEARBY.radiusKm)
    .sort((a, b) => a.km - b.km)
    .slice(0, NEARBY.limit);
}
