import { sumBy } from 'es-toolkit';
import { aPark, explored, idsOf } from '../../../../test/support/places';
import catalog from '../../../assets/catalog.json';
import { boxAround, contains, JAPAN_BOX, zoomOf } from './mapBox';
import { lostCoastersOf, parkMapOf, statusOf } from './parkMap';

const { places } = explored(catalog);
const WORLD = { west: -180, south: -85, east: 180, north: 85 };

/** A phone shows more above and below than it is asked to. This one's free area is square. */
function onPhone(box) {
  const [middle, rise] = [(box.north + box.south) / 2, box.north - box.south];
  return { ...box, south: middle - 2 * rise, north: middle + 2 * rise };
}

test('closed parks are on the map only with the toggle on', () => {
  const drawn = showsClosed =>
    sumBy(parkMapOf(places, showsClosed).spotsIn(WORLD, 390), spot => spot.count ?? 1);
  expect(drawn(false)).toBe(catalog.parks.filter(park => !park.closed).length);
  expect(drawn(true)).toBe(catalog.parks.length);
});

test('a closed park is closed even if visited', () => {
  const statuses = [aPark('a', { closed: true }), aPark('a'), aPark('b')].map(park =>
    statusOf(park, { a: 1 }),
  );
  expect(statuses).toEqual(['closed', 'visited', 'unvisited']);
});

test('a park has lost its closed coasters, and no open one', () => {
  const lost = idsOf(lostCoastersOf(places, 'fuji-q-highland'));
  expect(lost).toContain('fuji-q-highland.do-dodonpa');
  expect(lost).not.toContain('fuji-q-highland.fujiyama');
});

test('the first view holds every park in Japan', () => {
  const outside = catalog.parks.filter(park => park.country === 'JP' && !contains(JAPAN_BOX, park));
  expect(outside).toEqual([]);
});

test.each([320, 430])('tapping clusters always zooms in and reaches every park, %i wide', width => {
  const map = parkMapOf(places, true);
  const reached = new Set();
  const tapped = new Set();
  const views = [WORLD];
  for (const view of views) {
    for (const spot of map.spotsIn(view, width).filter(each => contains(view, each))) {
      if (!spot.count) {
        reached.add(spot.id);
        continue;
      }
      const opened = map.open(spot.id, width);
      if (Array.isArray(opened)) {
        opened.forEach(park => reached.add(park.id));
        continue;
      }
      expect(zoomOf(opened, width)).toBeGreaterThan(zoomOf(view, width));
      expect(idsOf(map.spotsIn(onPhone(opened), width))).not.toContain(spot.id);
      if (!tapped.has(spot.id)) {
        tapped.add(spot.id);
        views.push(onPhone(opened));
      }
    }
  }
  expect(idsOf(catalog.parks).filter(id => !reached.has(id))).toEqual([]);
});

test('parks on one point stay a cluster at any zoom, which opens as a list', () => {
  const map = parkMapOf(explored({ parks: [aPark('a'), aPark('b')] }).places, false);
  const spots = map.spotsIn(boxAround(aPark('a'), 0.0001), 390);
  expect(spots).toMatchObject([{ count: 2 }]);
  expect(idsOf(map.open(spots[0].id, 390))).toEqual(['a', 'b']);
});

test('a view across the 180th meridian has the parks on both sides', () => {
  const parks = [aPark('tokyo'), aPark('anaheim', { lng: -118 }), aPark('paris', { lng: 2 })];
  const map = parkMapOf(explored({ parks }).places, false);
  const pacific = { west: 130, south: 0, east: -110, north: 60 };
  expect(idsOf(map.parksIn(pacific))).toEqual(['tokyo', 'anaheim']);
  expect(idsOf(map.spotsIn(pacific, 390))).toEqual(['tokyo', 'anaheim']);
});
