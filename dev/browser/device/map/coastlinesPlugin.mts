import { createRequire } from 'node:module';
import { round } from 'es-toolkit';
import type { MultiPolygon, Polygon, Position } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import type { Coastline } from 'virtual:coastlines';
import type { Plugin } from 'vite';
import { longitudeNear } from './longitude.mts';

const JAPAN = '392';
const ANTARCTICA = '010';

function outlinesOf(scale: string, wanted: (country: unknown) => boolean): Position[][] {
  const atlas: Topology<{ countries: GeometryCollection }> = createRequire(import.meta.url)(
    `world-atlas/countries-${scale}.json`,
  );
  return feature(atlas, atlas.objects.countries)
    .features.filter(country => wanted(country.id))
    .map(country => country.geometry as Polygon | MultiPolygon)
    .flatMap(shape => (shape.type === 'Polygon' ? [shape.coordinates] : shape.coordinates))
    .map(([outline]) => outline);
}

function toCoastline(outline: Position[], digits: number): Coastline {
  const lats = outline.map(([, lat]) => round(lat, digits));
  const lngs = outline.map(([lng]) => round(longitudeNear(lng, outline[0][0]), digits));
  return {
    box: [Math.min(...lngs), Math.min(...lats), Math.max(...lngs), Math.max(...lats)],
    points: JSON.stringify(lats.map((lat, at) => [lat, lngs[at]])),
  };
}

/** Takes Japan in detail and the rest coarsely out of the atlases, which are too large for a page. */
export function coastlines(): Plugin {
  return {
    name: 'coastlines',
    resolveId: { filter: { id: /^virtual:coastlines$/ }, handler: id => `\0${id}` },
    load: {
      filter: { id: /virtual:coastlines$/ },
      handler() {
        const japan = outlinesOf('10m', country => country === JAPAN);
        const rest = outlinesOf('50m', country => country !== JAPAN && country !== ANTARCTICA);
        return `export default ${JSON.stringify([
          ...japan.map(outline => toCoastline(outline, 3)),
          ...rest.map(outline => toCoastline(outline, 2)),
        ])}`;
      },
    },
  };
}
