import { anAttraction, aPark, explored } from '../../../../test/support/places';
import { filterChoicesOf } from './filterChoices';
import { browsePlaces, findPlaces, NO_FILTERS } from './filters';

const world = explored({
  parks: [
    aPark('star-gone', { closed: true }),
    aPark('star-abroad', { country: 'US', region: 'Ohio' }),
    aPark('star-pool', { region: 'JP-27', genreTags: ['water'] }),
    aPark('star-land'),
  ],
  attractions: [
    anAttraction('star-land.star-old', { closed: true }),
    anAttraction('star-land.star-jet'),
    anAttraction('star-land.star-loop'),
    anAttraction('star-land.star-flume', { genre: 'water' }),
    anAttraction('star-abroad.star-force'),
  ],
  own: { parks: [{ id: 'own:1', name: 'Moon Fair', timeZone: 'Asia/Tokyo' }] },
  rode: { 'star-land': ['star-land.star-jet'] },
  marked: ['star-abroad.star-force'],
});
const COASTER = { of: 'attraction', value: 'coaster' };
const namesOf = hits => hits.map(hit => (hit.attraction ?? hit.park).name);

test.each([
  [{ visited: true }, ['star-land']],
  [{ visited: false }, ['star-pool', 'Moon Fair', 'star-abroad', 'star-gone']],
  [{ scope: 'JP-13', visited: false }, ['star-gone']],
  [{ scope: 'US' }, ['star-abroad']],
  [{ genre: { of: 'park', value: 'water' } }, ['star-pool']],
  [{ genre: { of: 'attraction', value: 'water' } }, ['star-flume']],
  [{ genre: { of: 'attraction', value: 'show' } }, []],
  [{ genre: COASTER, visited: true }, ['star-jet', 'star-force']],
  [{ genre: COASTER, visited: false, scope: 'JP' }, ['star-loop', 'star-old']],
])('with nothing typed, %j lists %j', (filters, names) => {
  expect(namesOf(browsePlaces(world, { ...NO_FILTERS, ...filters }))).toEqual(names);
});

test('filters narrow what is typed, and a park passes for the genres that it has', () => {
  const filters = { scope: 'JP', genre: COASTER, visited: true };
  expect(namesOf(findPlaces(world, 'star', filters, 50))).toEqual(['star-land', 'star-jet']);
});

test('the limit counts only what passes the filters', () => {
  const hits = findPlaces(world, 'star', { ...NO_FILTERS, scope: 'US' }, 1);
  expect(namesOf(hits)).toEqual(['star-abroad']);
});

test("the user's own parks are found", () => {
  expect(namesOf(findPlaces(world, 'moon', NO_FILTERS, 50))).toEqual(['Moon Fair']);
});

test('the choices are those that some listed park has', () => {
  expect(filterChoicesOf(world.places)).toEqual({
    prefectures: [
      ['kanto', ['JP-13']],
      ['kinki', ['JP-27']],
    ],
    countries: ['US'],
    parkGenres: ['amusement', 'water'],
  });
});
