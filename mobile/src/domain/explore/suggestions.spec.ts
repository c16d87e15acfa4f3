import { range } from 'es-toolkit';
import { anAttraction, aPark, explored, idsOf } from '../../../../test/support/places';
import { nearlyCompletePrefectures, suggestParks } from './suggestions';

test('a prefecture is nearly complete once begun and close, and no longer when done', () => {
  const visitedOfTotal = {
    'JP-01': [3, 6],
    'JP-02': [1, 2],
    'JP-03': [0, 1],
    'JP-04': [2, 2],
    'JP-05': [1, 9],
  };
  const parks = [];
  const visits = {};
  for (const [region, [visited, total]] of Object.entries(visitedOfTotal)) {
    parks.push(...range(total).map(n => aPark(region + n, { region })));
    parks.push(aPark(`${region}-gone`, { region, closed: true }));
    range(visited).forEach(n => (visits[region + n] = 1));
  }
  expect(nearlyCompletePrefectures(parks, visits)).toMatchObject([
    { region: 'JP-02', visited: 1, total: 2 },
    { region: 'JP-01', visited: 3, total: 6 },
  ]);
});

describe('parks to visit', () => {
  const { places } = explored({
    parks: [
      aPark('usual'),
      aPark('once', { lat: 40 }),
      aPark('gone', { closed: true }),
      aPark('near', { lat: 35.2 }),
      aPark('nearer', { lat: 35.1 }),
      aPark('small', { lat: 40.1 }),
      aPark('big', { lat: 33 }),
    ],
    attractions: [anAttraction('big.jet')],
    own: { parks: [{ id: 'own:1', name: 'Fair', timeZone: 'Asia/Tokyo' }] },
  });

  test('are open and unvisited, near the usual park first, and each is offered once', () => {
    const { around, largest } = suggestParks(places, { once: 1, usual: 3, 'own:1': 9 });
    expect(around.park.id).toBe('usual');
    expect(around.nearby.map(({ park }) => park.id)).toEqual(['nearer', 'near']);
    expect(idsOf(largest)).toEqual(['big', 'small']);
  });

  test('start from the largest on a fresh install', () => {
    const { around, largest } = suggestParks(places, {});
    expect([around, largest[0].id]).toEqual([null, 'big']);
  });
});
