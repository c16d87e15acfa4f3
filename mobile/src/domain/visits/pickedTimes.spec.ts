import { aVisit } from '../../../../test/support/visits';
import { laterInVisit, withEntryTime, withExitTime } from './pickedTimes';

const wall = short => short && `2027-01-${short}`;

it.each([
  ['at bedtime stays on its date', '07T10:00', '07T22:00', '07T10:00'],
  ['just after midnight is yesterday’s', '08T10:00', '08T00:30', '07T10:00'],
  ['that is itself after midnight stays', '08T00:45', '08T00:30', '08T00:45'],
  ['later today stays, to be refused', '08T10:00', '08T09:00', '08T10:00'],
  ['of an older visit stays, whenever it is edited', '05T10:00', '08T00:30', '05T10:00'],
])('an entry time %s', (_, picked, clock, entry) => {
  const times = { entry: wall(clock), exit: null };
  expect(withEntryTime(times, wall(picked), wall(clock)).entry).toBe(wall(entry));
});

it.each([
  ['past midnight is the night that follows', '07T18:00', null, '07T00:30', '08T00:30'],
  ['comes back from a check-out after midnight', '07T10:00', '08T00:10', '08T16:00', '07T16:00'],
  ['before the entry stays, to be refused', '07T09:00', null, '07T08:00', '07T08:00'],
  ['before an entry after midnight stays too', '08T00:30', null, '08T00:10', '08T00:10'],
  ['of an all-night event keeps its morning', '07T20:00', '08T03:00', '08T06:00', '08T06:00'],
  ['of a two-day stay keeps its date', '07T10:00', '08T15:00', '08T16:00', '08T16:00'],
])('an exit time %s', (_, entry, before, picked, exit) => {
  expect(withExitTime({ entry: wall(entry), exit: wall(before) }, wall(picked)).exit).toBe(
    wall(exit),
  );
});

it('steps a record’s time on as far as the exit, the present or the end of the park day', () => {
  const at = short => new Date(`${wall(short)}+09:00`).toISOString();
  const later = (from, exit, now) =>
    laterInVisit(
      aVisit(at('07T10:00'), { exitAt: exit && at(exit) }),
      at(from),
      30,
      Date.parse(at(now)),
    );
  expect(later('07T15:30', '07T16:00', '07T22:00')).toBe('16:00');
  expect(later('07T15:31', '07T16:00', '07T22:00')).toBeNull();
  expect(later('07T21:45', null, '07T22:00')).toBeNull();
  expect(later('07T23:45', null, '09T12:00')).toBe('00:15');
  expect(later('08T03:45', null, '09T12:00')).toBeNull();
});
