import { remove } from 'es-toolkit';
import L, { type LatLngTuple } from 'leaflet';
import coastlines from 'virtual:coastlines';

const STYLE = {
  fillColor: '#212121',
  fillOpacity: 1,
  color: '#3A3A3A',
  weight: 1,
  interactive: false,
};

/** The world is there three times over, so that the Pacific can be crossed. */
const SHIFTS = [-360, 0, 360];
/** How much is drawn beyond each edge, as a share of the map's size. */
const MARGIN = 0.5;

/** Adds each coast when it first comes near the view: Leaflet projects all it has at every zoom. */
export function drawLand(map: L.Map): void {
  const renderer = L.svg({ padding: MARGIN });
  const waiting = SHIFTS.flatMap(shift => coastlines.map(coast => ({ coast, shift })));
  map.on('moveend', () => {
    const near = map.getBounds().pad(MARGIN);
    const arrived = remove(waiting, ({ coast, shift }) => {
      const [west, south, east, north] = coast.box;
      return near.intersects(L.latLngBounds([south, west + shift], [north, east + shift]));
    });
    for (const { coast, shift } of arrived) {
      const points: LatLngTuple[] = JSON.parse(coast.points);
      const outline = points.map(([lat, lng]) => L.latLng(lat, lng + shift));
      L.polygon(outline, { ...STYLE, renderer }).addTo(map);
    }
  });
}
