import { aVisit } from '../../../../test/support/visits';
import { minutesWaited, spreadOverVisit, timelineOf, wasLoggedAfterExit } from './timeline';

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

it('spreads what was logged at home over the visit, in order, and a meal’s photo with it', () => {
  const at = time => `2027-01-07T${time}:00.000Z`;
  const visit = aVisit(DAY, {
    exitAt: at('04:00'),
    meals: [{ id: 'lunch', photoId: 'plate', at: at('13:01') }],
    notes: [{ id: 'note', at: at('13:00') }],
    photos: ['plate', 'wheel', 'gate'].map(id => ({ id, takenAt: at('13:02') })),
  });
  const spread = spreadOverVisit(visit);
  expect([visit, spread, aVisit(DAY)].map(wasLoggedAfterExit)).toEqual([true, false, false]);
  expect([spread.notes[0].at, spread.meals[0].at]).toEqual(['01:00', '02:00'].map(at));
  expect(spread.photos.map(photo => photo.takenAt)).toEqual(['02:00', '03:00', '03:00'].map(at));
});

it('counts a record’s wait once, and tells no wait from a wait of zero', () => {
  const waited = rides => minutesWaited(aVisit(DAY, { rides }));
  expect([waited([{ count: 3, waitMin: 45 }, {}]), waited([{ waitMin: 0 }]), waited([{}])]).toEqual(
    [45, 0, null],
  );
});
