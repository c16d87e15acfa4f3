import { range } from 'es-toolkit';
import { nearbyParks } from './nearby';

const HERE = { lat: 35, lng: 139 };
const north = (km, closed = false) => ({ id: `${km}`, lat: 35 + km / 111.32, lng: 139, closed });
const ids = parks => nearbyParks(parks, HERE).map(({ park }) => park.id);

it('drops closed parks before it takes the ten closest', () => {
  const parks = [
    ...range(1, 6).map(km => north(km, true)),
    ...range(30, 10, -1).map(km => north(km)),
  ];
  expect(ids(parks)).toEqual(range(11, 21).map(String));
});

it('stops at 50 km, and skips a park with no point', () => {
  expect(ids([north(50.5), north(49.5), { id: 'own', lat: null, lng: null }])).toEqual(['49.5']);
});
