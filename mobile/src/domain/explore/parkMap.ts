import { clamp, memoize, once } from 'es-toolkit';
import Supercluster from 'supercluster';
import { memoByIdentity } from '../memo';
import type { Attraction, Park, Places } from '../places/places';
import { createMatcher } from '../search/matcher';
import {
  boxAround,
  contains,
  isLocated,
  spanAt,
  squashAt,
  TILE,
  widened,
  zoomOf,
  type Box,
  type LocatedPark,
  type Point,
} from './mapBox';
import { parksByProminence } from './prominence';
import type { VisitCounts } from './suggestions';

export interface Cluster extends Point {
  id: string;
  count: number;
}

interface ParkMap {
  /** The best known first, as is `parksIn`. */
  parks: readonly LocatedPark[];
  parksIn(box: Box): LocatedPark[];
  search(query: string): LocatedPark[];
  /** What to draw on a map `width` points wide, with a margin so that a pan finds pins waiting. */
  spotsIn(box: Box, width: number): (LocatedPark | Cluster)[];
  /** A view in which the cluster comes apart or, if its parks share a point, those parks. */
  open(clusterId: string, width: number): Box | LocatedPark[];
}

/** No park's id has a slash. */
const CLUSTER_PREFIX = 'cluster/';
/** Parks that still overlap here share a gate, and stay one cluster however far the map zooms. */
const MAX_ZOOM = 16;
/** In points: a little more than a thumb needs. */
const RADIUS = 54;
/** Clusters exist at whole zooms only. The next one is taken this early, while discs still clear. */
const ZOOM_LEAD = 0.4;
const MARGIN = 0.5;
/** The view is this much wider than an opened cluster. */
const ROOM = 1.5;

function extentOf(values: number[]): { middle: number; size: number } {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return { middle: (min + max) / 2, size: max - min };
}

function createParkMap(parks: LocatedPark[]): ParkMap {
  const matcher = createMatcher(parks);
  const index = once(() =>
    new Supercluster<LocatedPark, object>({ maxZoom: MAX_ZOOM, radius: RADIUS, extent: TILE }).load(
      parks.map(park => ({
        type: 'Feature',
        geometry: { type: 'Point', coordinates: [park.lng, park.lat] },
        properties: park,
      })),
    ),
  );

  return {
    parks,
    parksIn: box => parks.filter(park => contains(box, park)),
    search: query => matcher.search(query).map(match => match.item),

    spotsIn(box, width) {
      const { west, south, east, north } = widened(box, MARGIN);
      return index()
        .getClusters([west, south, east, north], Math.min(zoomOf(box, width) + ZOOM_LEAD, MAX_ZOOM))
        .map(({ geometry, properties }) => {
          const [lng, lat] = geometry.coordinates;
          return 'cluster' in properties
            ? {
                lat,
                lng,
                id: CLUSTER_PREFIX + properties.cluster_id,
                count: properties.point_count,
              }
            : properties;
        });
    },

    open(id, width) {
      const clusterId = Number(id.slice(CLUSTER_PREFIX.length));
      const members = index()
        .getLeaves(clusterId, Infinity)
        .map(leaf => leaf.properties);
      const partsAt = index().getClusterExpansionZoom(clusterId);
      if (partsAt > MAX_ZOOM) {
        return members;
      }
      const across = extentOf(members.map(park => park.lng));
      const up = extentOf(members.map(park => park.lat));
      const span = clamp(
        ROOM * Math.max(across.size, up.size / squashAt(up.middle)),
        spanAt(MAX_ZOOM, width),
        spanAt(partsAt, width),
      );
      return boxAround({ lat: up.middle, lng: across.middle }, span);
    },
  };
}

const mapsOf = memoByIdentity((places: Places) =>
  memoize((showsClosed: boolean) =>
    createParkMap(
      parksByProminence(places)
        .filter(isLocated)
        .filter(park => showsClosed || !park.closed),
    ),
  ),
);

export function parkMapOf(places: Places, showsClosed: boolean): ParkMap {
  return mapsOf(places)(showsClosed);
}

type ParkStatus = 'visited' | 'unvisited' | 'closed';

/** A closed park is closed even if it was visited. */
export function statusOf(park: Park, visits: VisitCounts): ParkStatus {
  if (park.closed) {
    return 'closed';
  }
  return park.id in visits ? 'visited' : 'unvisited';
}

export function lostCoastersOf(places: Places, parkId: string): Attraction[] {
  return places.attractionsOf(parkId).filter(({ closed, genre }) => closed && genre === 'coaster');
}
