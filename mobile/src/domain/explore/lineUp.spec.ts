import { anAttraction, aPark, explored, idsOf } from '../../../../test/support/places';
import { commonAttractionsAt } from '../places/commonAttractions';
import { lineUpOf, shelve } from './lineUp';

const [open, gone, bare] = [aPark('a'), aPark('b', { closed: true }), aPark('c')];
const world = explored({
  parks: [open, gone, bare],
  attractions: [
    anAttraction('a.lost', { closed: true }),
    anAttraction('a.missed', { closed: true }),
    anAttraction('a.parade', { genre: 'show' }),
    anAttraction('a.marked'),
    anAttraction('a.logged'),
    anAttraction('b.one', { closed: true }),
    anAttraction('b.two', { closed: true }),
    anAttraction('c.lost', { closed: true }),
  ],
  own: { attractions: [{ id: 'own:1', parkId: 'c', name: '観覧車', genre: 'flat' }] },
  rode: { a: ['a.logged', 'a.lost', 'a.from-a-later-catalog'] },
  marked: ['a.marked', 'a.logged', 'b.one'],
});

test('a ride counts once, logged or marked, and a closed one only if it was ridden', () => {
  const { ridden, unridden } = lineUpOf(world, open);
  expect(idsOf(ridden)).toEqual(['a.logged', 'a.from-a-later-catalog', 'a.marked', 'a.lost']);
  expect(idsOf(unridden)).toEqual(['a.parade']);
});

test('at a closed park the whole line-up counts', () => {
  const { ridden, unridden } = lineUpOf(world, gone);
  expect([idsOf(ridden), idsOf(unridden)]).toEqual([['b.one'], ['b.two']]);
});

test('closed attractions come last, unless the whole park has closed', () => {
  const shelvesOf = park => shelve(lineUpOf(world, park).all, park).map(([shelf]) => shelf);
  expect(shelvesOf(open)).toEqual(['coaster', 'show', 'other', 'closed']);
  expect(shelvesOf(gone)).toEqual(['coaster']);
});

test('common attractions are offered where none is running, less those added in any language', () => {
  const offeredAt = park =>
    commonAttractionsAt(park, world.places.attractionsOf(park.id)).map(({ name }) => name);
  expect([offeredAt(open), offeredAt(gone)]).toEqual([[], []]);
  expect(offeredAt(bare)).toContain('Go-karts');
  expect(offeredAt(bare)).not.toContain('Ferris wheel');
});
