import { range } from 'es-toolkit';
import { nearbyParks, parksNextDoor } from './nearby';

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

it('finds the open parks within a walk of another', () => {
  const parks = [north(0), north(2.5), north(1.5), north(0.5, true), north(0.9)];
  expect(parksNextDoor(parks, parks[0]).map(({ id }) => id)).toEqual(['0.9', '1.5']);
  expect(parksNextDoor(parks, { id: 'own', lat: null, lng: null })).toEqual([]);
});

it('stops at 50 km, and skips a park with no point', () => {
  expect(ids([north(50.5), north(49.5), { id: 'own', lat: null, lng: null }])).toEqual(['49.5']);
});
