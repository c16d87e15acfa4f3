import type { MultiPolygon, Polygon, Position } from 'geojson';
import type { LatLngTuple } from 'leaflet';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import detailedAtlas from 'world-atlas/countries-10m.json?raw';
import coarseAtlas from 'world-atlas/countries-50m.json?raw';

const JAPAN = '392';
const ANTARCTICA = '010';

/** The same meridian, in the copy of the world that is nearest to `reference`. */
export function longitudeNear(lng: number, reference: number): number {
  return lng + 360 * Math.round((reference - lng) / 360);
}

function outlinesOf(atlas: string, wanted: (country: unknown) => boolean): Position[][] {
  const topology: Topology<{ countries: GeometryCollection }> = JSON.parse(atlas);
  return feature(topology, topology.objects.countries)
    .features.filter(country => wanted(country.id))
    .map(country => country.geometry as Polygon | MultiPolygon)
    .flatMap(shape => (shape.type === 'Polygon' ? [shape.coordinates] : shape.coordinates))
    .map(([outline]) => outline);
}

const outlines = [
  ...outlinesOf(detailedAtlas, country => country === JAPAN),
  ...outlinesOf(coarseAtlas, country => country !== JAPAN && country !== ANTARCTICA),
];

/** Japan in detail and the rest coarsely, three times over so that the Pacific can be crossed. */
export const LAND = [-360, 0, 360].flatMap(shift =>
  outlines.map(outline =>
    outline.map(([lng, lat]): LatLngTuple => [lat, longitudeNear(lng, outline[0][0] + shift)]),
  ),
);
