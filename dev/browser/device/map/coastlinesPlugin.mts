import { createRequire } from 'node:module';
import type { MultiPolygon, Polygon, Position } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import type { Coastline } from 'virtual:coastlines';
import type { Plugin } from 'vite';
import { longitudeNear } from './longitude.mts';

const JAPAN = '392';
const ANTARCTICA = '010';
/** A unit is then about 60 metres in Japan. */
const WORLD_SIZE = 2 ** 19;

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

function toCoastline(outline: Position[]): Coastline {
  const toUnits = (turns: number): number => Math.round(WORLD_SIZE * (0.5 + turns));
  const xs = outline.map(([lng]) => toUnits(longitudeNear(lng, outline[0][0]) / 360));
  // Mercator, by hand because Leaflet loads only in a browser.
  const ys = outline.map(([, lat]) =>
    toUnits(-Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI)),
  );
  const steps = xs.slice(1).map((x, at) => [x - xs[at], ys[at + 1] - ys[at]]);
  return {
    box: [Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys)],
    path: `M${xs[0]},${ys[0]}l${steps.join()}z`,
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
        return `export const worldSize = ${WORLD_SIZE};
          export const coastlines = ${JSON.stringify([...japan, ...rest].map(toCoastline))};`;
      },
    },
  };
}
