import { sumBy, uniq } from 'es-toolkit';
import fc from 'fast-check';
import { arbitraryLog, places, wholeLog } from '../../../../test/support/statsLogs';
import { referenceStats } from '../../../../test/support/statsReference';
import catalog from '../../../assets/catalog.json';
import { measure } from '../badges/measure';
import { materialOf } from '../share/material';
import { minutesWaited, rideCountOf } from '../visits/timeline';
import { wrappedOf } from '../wrapped/wrapped';
import { daysByMonth, overviewOf, yearsVisited } from './overview';
import { ALL_TIME, monthOf, monthsOf, periodBefore, yearOf } from './period';
import { figuresOf, statsOf } from './stats';

const TODAY = '2027-01-09';
const forAnyLog = (check, numRuns = 80) =>
  fc.assert(fc.property(arbitraryLog, check), { seed: 6, numRuns });
const periodsOf = log => uniq(log.history.flatMap(({ date }) => [yearOf(date), monthOf(date)]));

function expectReferenceFigures(log, period) {
  const stats = statsOf(log, period);
  expect({
    ...stats,
    genres: new Set(stats.genres),
    milestones: new Set(stats.milestones),
  }).toEqual(referenceStats(log.history, log.credits, places, period));
}

test('every figure of every period equals the plain reference', () => {
  forAnyLog(log =>
    [ALL_TIME, '1999', ...periodsOf(log)].forEach(period => expectReferenceFigures(log, period)),
  );
});

test('what is remembered never outlives a check-in, an edit or a deletion', () => {
  forAnyLog(({ history, credits }) => {
    const check = visits => expectReferenceFigures(wholeLog(visits, credits), ALL_TIME);
    history.forEach((_, index) => check(history.slice(-1 - index)));
    for (const visit of uniq([...history.slice(0, 2), ...history.slice(-1)])) {
      const others = history.filter(other => other !== visit);
      check([...others, { ...visit, rides: visit.rides.slice(1), companions: [], meals: [] }]);
      check(history);
      check(others);
      check(history);
    }
  }, 30);
});

test('the months sum to their year, and the years to all time', () => {
  const SUMS = [
    stats => stats.days,
    stats => stats.visits,
    stats => stats.rides,
    stats => stats.meals,
    stats => stats.waited.minutes,
    stats => stats.spending.yen,
    stats => stats.distance.rides,
    stats => stats.newParks.length,
    stats => stats.newCoasters.length,
  ];
  forAnyLog(log => {
    const totalOver = periods => {
      const parts = periods.map(period => statsOf(log, period));
      return SUMS.map(figure => sumBy(parts, figure));
    };
    const years = yearsVisited(log.ledger.entries);
    expect(totalOver(years)).toEqual(totalOver([ALL_TIME]));
    years.forEach(year => expect(totalOver(monthsOf(year))).toEqual(totalOver([year])));
  });
});

test('Stats, its heat map, Wrapped and the cards agree on every period', () => {
  forAnyLog(log => {
    for (const period of periodsOf(log)) {
      const stats = statsOf(log, period);
      const {
        stats: told,
        before: { period: earlier, ...before },
      } = wrappedOf(log, period, TODAY);
      const card = materialOf(log, [], { period }, TODAY);
      const cells = Object.entries(daysByMonth(log.ledger.entries));
      expect(told).toEqual(stats);
      expect(earlier).toBe(periodBefore(period));
      expect(statsOf(log, earlier)).toMatchObject(before);
      expect(card.stats).toEqual(stats);
      expect(card.coasters).toHaveLength(stats.coasters);
      expect(sumBy(cells, ([month, days]) => (month.startsWith(period) ? days : 0))).toBe(
        stats.days,
      );
    }
  });
});

test('all time agrees with the figures shown before the log is read, the badges and the passport', () => {
  forAnyLog(log => {
    const stats = statsOf(log, ALL_TIME);
    expect(stats).toMatchObject(overviewOf(log.ledger, log.credits, places));
    expect(measure({ ...log, catalog })).toMatchObject({
      rideCount: stats.rides,
      parkCount: stats.parks.length,
      coasterCount: stats.coasters,
    });
    for (const visit of log.history) {
      const { rides, waited } = figuresOf([visit], places);
      expect([rides, waited.minutes]).toEqual([rideCountOf(visit), minutesWaited(visit) ?? 0]);
      expect(materialOf(log, [], { visitId: visit.id }, TODAY).coasters).toHaveLength(
        stats.coasters,
      );
    }
  });
});
