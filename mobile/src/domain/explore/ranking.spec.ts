import { anAttraction, aPark, explored } from '../../../../test/support/places';
import { rankInJapan } from './ranking';

const { places } = explored({
  parks: [aPark('jp'), aPark('us', { country: 'US' })],
  attractions: [
    anAttraction('us.giant', { heightM: 130 }),
    anAttraction('jp.wheel', { heightM: 120, genre: 'flat' }),
    anAttraction('jp.lost', { heightM: 100, closed: true }),
    anAttraction('jp.tall', { heightM: 80 }),
    anAttraction('jp.twin', { heightM: 80 }),
    anAttraction('jp.small', { heightM: 20 }),
    anAttraction('jp.unknown', { speedKmh: 50 }),
  ],
});

test.each([
  ['jp.tall', { place: 1, among: 3, share: 1 }],
  ['jp.twin', { place: 1, among: 3, share: 1 }],
  ['jp.small', { place: 3, among: 3, share: 0.25 }],
  ['jp.lost', { place: 1, among: 4, share: 1 }],
  ['jp.wheel', null],
  ['jp.unknown', null],
  ['us.giant', null],
])('by height, %s ranks %j', (id, rank) => {
  expect(rankInJapan(places, places.attraction(id), 'heightM')).toEqual(rank);
});
