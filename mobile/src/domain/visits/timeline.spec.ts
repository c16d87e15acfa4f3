import { aVisit, DISNEYSEA, FUJI_Q } from '../../../../test/support/visits';
import { earlierCompanions, earlierMeals } from './suggestions';
import { minutesWaited, timelineOf } from './timeline';

const DAY = '2027-01-07T09:00+09:00';

it('groups photos taken together, and shows a meal’s photo with the meal', () => {
  const at = time => `2027-01-07T${time}:00.000Z`;
  const photos = ['01:00', '01:05', '02:00', '03:00'].map((time, id) => ({
    id,
    takenAt: at(time),
  }));
  const visit = aVisit(DAY, { photos, meals: [{ id: 'lunch', photoId: 3, at: at('03:00') }] });
  expect(timelineOf(visit)).toMatchObject([
    { kind: 'photos', photos: [{ id: 0 }, { id: 1 }] },
    { kind: 'photos', photos: [{ id: 2 }] },
    { kind: 'meal', photo: { id: 3 } },
  ]);
});

it('counts a record’s wait once, and tells no wait from a wait of zero', () => {
  const waited = rides => minutesWaited(aVisit(DAY, { rides }));
  expect([waited([{ count: 3, waitMin: 45 }, {}]), waited([{ waitMin: 0 }]), waited([{}])]).toEqual(
    [45, 0, null],
  );
});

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
