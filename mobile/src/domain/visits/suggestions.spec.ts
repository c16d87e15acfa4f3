import { aVisit, DISNEYSEA, FUJI_Q } from '../../../../test/support/visits';
import { earlierCompanions, earlierMeals, usualRides } from './suggestions';

const DAY = '2027-01-07T09:00+09:00';

it('offers earlier companions and meals, the latest first', () => {
  const history = [
    aVisit(DAY, { companions: ['Sister', '母'], meals: [{ item: 'Udon', priceYen: 950 }] }),
    aVisit(DAY, { parkId: DISNEYSEA, companions: ['父', '母'], meals: [{ item: 'Gyoza dog' }] }),
    aVisit(DAY, { meals: [{ item: 'Udon', priceYen: 800 }] }),
  ];
  expect(earlierCompanions(history, ['母'], '')).toEqual(['Sister', '父']);
  expect(earlierCompanions(history, [], 'sis')).toEqual(['Sister']);
  expect(earlierMeals(history, FUJI_Q, '')).toEqual([{ item: 'Udon', priceYen: 950 }]);
  expect(earlierMeals(history, FUJI_Q, 'gyo')).toEqual([{ item: 'Gyoza dog' }]);
});

it.each(['ちゅ', 'ちゆろ', 'ちゅｒ', 'ﾁｭﾛ'])(
  'offers チュロス for %s, before it is converted',
  typed => {
    const history = [aVisit(DAY, { meals: [{ item: 'カレー' }, { item: 'チュロス' }] })];
    expect(earlierMeals(history, FUJI_Q, typed)).toEqual([{ item: 'チュロス' }]);
  },
);

it('keeps the usual rides in their order, whatever is ridden today', () => {
  const places = { attractionsOf: () => [...'abcde'].map(id => ({ id, closed: id === 'e' })) };
  const before = { a: 2, b: 5, c: 3, d: 1, e: 9 };
  const rides = [{ attractionId: 'd', count: 20 }];
  expect(usualRides(aVisit(DAY), before, places)).toEqual(['b', 'c', 'a']);
  expect(usualRides(aVisit(DAY, { rides }), { ...before, d: 21 }, places)).toEqual(['b', 'c', 'a']);
  expect(usualRides(aVisit(DAY, { rides }), { d: 20 }, places)).toEqual([]);
});
