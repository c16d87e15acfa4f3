import { aVisit, FUJI_Q, FUJIYAMA, TAKABISHA } from '../../../../test/support/visits';
import { rideHistoryOf } from './rideHistory';

const fujiyama = { id: FUJIYAMA, parkId: FUJI_Q };
const on = (date, ...rides) => aVisit(`${date}T09:00+09:00`, { rides });

test('the first and last rides skip the visits without one', () => {
  const history = [
    on('2025-01-01', TAKABISHA),
    on('2024-01-01', FUJIYAMA),
    on('2024-01-01', FUJIYAMA),
    on('2023-01-01', FUJIYAMA),
    on('2022-01-01'),
  ];
  expect(rideHistoryOf(history, fujiyama)).toEqual({
    first: history[3],
    last: history[1],
    days: 2,
    usualSeat: null,
  });
  expect(rideHistoryOf([history[0]], fujiyama)).toBeNull();
});

test('the usual seat has the most rides, and between equals is the one used last', () => {
  const older = on('2023-01-01', { seat: 'front', count: 3 }, { count: 9 });
  const seatAfter = count =>
    rideHistoryOf([on('2024-01-01', { seat: 'back' }, { seat: 'back', count }), older], fujiyama)
      .usualSeat;
  expect([seatAfter(1), seatAfter(2)]).toEqual(['front', 'back']);
});
