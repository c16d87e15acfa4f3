import { getDistance } from 'geolib';
import type { Park } from './places';

export const NEARBY = { limit: 10, radiusKm: 50 } as const;

/** A short walk, as between the gates of one resort. */
const NEXT_DOOR_KM = 2;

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

/** The parks that a visitor may hop to. It needs no position: they are where they checked in. */
export function parksNextDoor(parks: readonly Park[], { id, region, lat, lng }: Park): Park[] {
  if (lat === null || lng === null) {
    return [];
  }
  const others = parks.filter(park => park.region === region && park.id !== id);
  return nearbyParks(others, { lat, lng }).flatMap(({ park, km }) =>
    km <= NEXT_DOOR_KM ? park : [],
  );
}
