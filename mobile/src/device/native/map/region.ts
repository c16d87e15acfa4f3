import type { BoundingBox, Region } from 'react-native-maps';
import type { Bounds } from '../../map';

function wrap(longitude: number): number {
  return Math.abs(longitude) > 180 ? longitude - 360 * Math.round(longitude / 360) : longitude;
}

export function toRegion({ west, south, east, north }: Bounds): Region {
  const longitudeDelta = east - west + (west > east ? 360 : 0);
  return {
    latitude: (south + north) / 2,
    longitude: wrap(west + longitudeDelta / 2),
    latitudeDelta: north - south,
    // Google's map takes a box whose sides meet for one with no width.
    longitudeDelta: Math.min(longitudeDelta, 359),
  };
}

/** Across the 180th meridian Google's map wraps its longitudes, while Apple's may run past it. */
export function toBounds({ southWest, northEast }: BoundingBox): Bounds {
  const wholeWorld = northEast.longitude - southWest.longitude >= 360;
  return {
    west: wholeWorld ? -180 : wrap(southWest.longitude),
    south: southWest.latitude,
    east: wholeWorld ? 180 : wrap(northEast.longitude),
    north: northEast.latitude,
  };
}
