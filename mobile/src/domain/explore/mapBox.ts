import type { Park } from '../places/places';

export interface Point {
  lat: number;
  lng: number;
}

/** `west` is above `east` when the box crosses the 180th meridian. */
export type Box = Record<'west' | 'south' | 'east' | 'north', number>;

export type LocatedPark = Park & Point;

/** The user's own parks have no point. */
export function isLocated(park: Park): park is LocatedPark {
  return park.lat !== null && park.lng !== null;
}

/** Where the map starts, for everyone: starting at the user's position would reveal it. */
export const JAPAN_BOX: Box = { west: 124.5, south: 24, east: 146, north: 45.8 };

/** At zoom 0 the world is this many points wide. */
export const TILE = 256;

function eastward(from: number, to: number): number {
  return to >= from ? to - from : to - from + 360;
}

function wrapped(lng: number): number {
  return ((lng + 540) % 360) - 180;
}

/** How many degrees of latitude are drawn as long as one of longitude. */
export function squashAt(lat: number): number {
  return Math.cos((lat * Math.PI) / 180);
}

/** The degrees of longitude across a map that is `width` points wide. */
export function spanAt(zoom: number, width: number): number {
  return (360 * width) / (TILE * 2 ** zoom);
}

export function zoomOf({ west, east }: Box, width: number): number {
  return Math.log2(spanAt(0, width) / eastward(west, east));
}

export function contains({ west, south, east, north }: Box, { lat, lng }: Point): boolean {
  return lat >= south && lat <= north && eastward(west, lng) <= eastward(west, east);
}

/** A wide, low box, so that `span` alone decides the zoom on any phone. */
export function boxAround({ lat, lng }: Point, span: number): Box {
  const rise = (span * squashAt(lat)) / 8;
  return {
    west: wrapped(lng - span / 2),
    south: lat - rise,
    east: wrapped(lng + span / 2),
    north: lat + rise,
  };
}

/** With `margin` of its own size added on every side. */
export function widened({ west, south, east, north }: Box, margin: number): Box {
  const span = eastward(west, east);
  const rise = (north - south) * margin;
  const isWholeWorld = span * (1 + 2 * margin) >= 360;
  return {
    west: isWholeWorld ? -180 : wrapped(west - span * margin),
    south: south - rise,
    east: isWholeWorld ? 180 : wrapped(east + span * margin),
    north: north + rise,
  };
}
