import L from 'leaflet';
import { coastlines, worldSize } from 'virtual:coastlines';

/** The world is there three times over, so that the Pacific can be crossed. */
const SHIFTS = [-worldSize, 0, worldSize];
/** How much is drawn beyond each edge, as a share of the map's size. */
const MARGIN = 1;

function pathIn(from: L.Point, to: L.Point, shift: number): string {
  const near = coastlines.filter(
    ({ box: [left, top, right, bottom] }) =>
      left + shift < to.x && right + shift > from.x && top < to.y && bottom > from.y,
  );
  return `<path transform="translate(${shift})" d="${near.map(coast => coast.path).join('')}"/>`;
}

/** One picture of the coasts near the view. Leaflet's own shapes project each point at each zoom. */
export function drawLand(map: L.Map): void {
  const svg = document.createElementNS('http://www.w3.org/2000/svg', 'svg');
  const overlay = L.svgOverlay(svg, [[0, 0]], { className: 'map-land' });
  const zoom = L.CRS.EPSG3857.zoom(worldSize);
  map.on('moveend', () => {
    const near = map.getBounds().pad(MARGIN);
    const from = map.project(near.getNorthWest(), zoom);
    const to = map.project(near.getSouthEast(), zoom);
    svg.setAttribute('viewBox', `${from.x} ${from.y} ${to.x - from.x} ${to.y - from.y}`);
    svg.innerHTML = SHIFTS.map(shift => pathIn(from, to, shift)).join('');
    overlay.setBounds(near).addTo(map);
  });
}
