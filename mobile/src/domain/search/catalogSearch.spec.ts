import { createCatalogSearch } from './catalogSearch';

const entry = (name, closed) => ({ name, nameJa: null, reading: null, aliases: [], closed });
const park = (id, country, closed = false) => ({ ...entry(id, closed), id, country });
const ride = (parkId, name, closed = false) => ({ ...entry(name, closed), parkId });

const PARKS = [
  park('Gone', 'JP', true),
  park('Orlando', 'US'),
  park('Small', 'JP'),
  park('Osaka', 'JP'),
  park('Jaws', 'JP'),
];
const RIDES = [
  ride('Gone', 'Jaws'),
  ride('Orlando', 'Jaws'),
  ride('Small', 'Jaws'),
  ride('Osaka', 'Jaws Junior'),
  ride('Osaka', 'Jaws'),
  ride('Unknown', 'Jaws'),
];

const found = (query, options) =>
  createCatalogSearch(PARKS, RIDES)
    .search(query, options)
    .map(({ item }) =>
      item.kind === 'park' ? item.park.id : `${item.park.id}/${item.attraction.name}`,
    );

describe('createCatalogSearch', () => {
  it('settles ties by open, Japan, park and size, in that order', () => {
    expect(found('jaws')).toEqual([
      'Jaws',
      'Osaka/Jaws',
      'Small/Jaws',
      'Orlando/Jaws',
      'Gone/Jaws',
      'Osaka/Jaws Junior',
    ]);
  });

  it.each(['orlando jaws', 'jaws orl', 'jaws at orlando', 'orlando jwas'])(
    'lets the park qualify the ride in %j',
    query => {
      expect(found(query)).toEqual(['Orlando/Jaws']);
    },
  );

  it("does not list a park's rides for its name alone", () => {
    expect(found('osaka')).toEqual(['Osaka']);
  });

  it("filters rides by their park's facts", () => {
    expect(found('jaws', { where: hit => hit.park.country === 'US' })).toEqual(['Orlando/Jaws']);
  });

  it('gets ready in steps', () => {
    const search = createCatalogSearch(PARKS, RIDES);
    expect([search.prepare(), search.prepare(), search.prepare()]).toEqual([false, true, true]);
  });
});
