import { aVisit, DISNEYSEA, FUJIYAMA, TAKABISHA } from '../../../../test/support/visits';
import { firstRidesOf } from './firstRides';
import { ledgerOf } from './ledger';
import { earlierVisits, totalsOf } from './totals';
import { levelOf, xpForLevel, xpOf, xpOfVisit } from './xp';

const visits = [
  aVisit('2027-01-05T09:00+09:00', { rides: [{ count: 3 }, FUJIYAMA] }),
  aVisit('2027-01-05T15:00+09:00', { meals: [{}] }),
  aVisit('2027-01-06T09:00+09:00', { rides: [FUJIYAMA, TAKABISHA] }),
  aVisit('2027-01-06T17:00+09:00', { parkId: DISNEYSEA }),
];
const ledger = ledgerOf(visits);

it('shares the XP out among the visits', () => {
  expect(visits.map(visit => xpOfVisit(visit, earlierVisits(ledger.entries, visit)))).toEqual([
    190, 5, 120, 150,
  ]);
  expect(xpOf(totalsOf(ledger))).toBe(465);
});

it('starts each level on a square', () => {
  expect([0, 99, 100, 300, 399, 400].map(levelOf)).toEqual([1, 1, 2, 2, 2, 3]);
  expect([levelOf(xpForLevel(12) - 1), levelOf(xpForLevel(12))]).toEqual([11, 12]);
});

it('marks only the first ride ever, and not one that was ridden before the log began', () => {
  const find = id => visits.find(visit => visit.id === id);
  const firsts = (visit, credits = {}) => [...firstRidesOf(visit, ledger, credits, find)];
  expect(firsts(visits[0])).toEqual([visits[0].rides[0].id]);
  expect(firsts(visits[2])).toEqual([visits[2].rides[1].id]);
  expect(firsts(visits[2], { [TAKABISHA]: {} })).toEqual([]);
});
