import { launch } from '../../../../test/support/app';
import { places, riddenBefore, wholeLog } from '../../../../test/support/statsLogs';
import {
  aVisit,
  DISNEYSEA,
  FUJI_Q,
  FUJIYAMA,
  seed,
  TAKABISHA,
} from '../../../../test/support/visits';
import { hourReaderFor } from './parkClock';
import { ALL_TIME, periodBefore } from './period';
import { averageWait } from './rides';
import { shareOf } from './shares';
import { statsOf } from './stats';

const MORNING = '2026-05-02T09:00+09:00';
const EVENING = '2026-05-02T18:00+09:00';
const allTime = (visits, credits?) => statsOf(wholeLog(visits, credits), ALL_TIME);
const ids = entries => entries.map(entry => entry.id);

test('two parks on one day are one day and two bars', () => {
  const stats = allTime([aVisit(MORNING), aVisit(EVENING, { parkId: DISNEYSEA })]);
  expect(stats).toMatchObject({ days: 1, parks: [{ count: 1 }, { count: 1 }] });
});

test('park bars count visits, and the genre pie sums ride counts', () => {
  const stats = allTime([aVisit(MORNING, { rides: [{ count: 3 }, TAKABISHA] }), aVisit(EVENING)]);
  expect(stats.parks).toMatchObject([{ id: FUJI_Q, count: 2 }]);
  expect(stats.genres).toEqual([{ genre: 'coaster', rides: 4 }]);
});

test('a ride with count 3 and wait 45 is one wait; a blank stays out and a zero counts', () => {
  const rides = [{ count: 3, waitMin: 45 }, { waitMin: null }, { waitMin: 0 }];
  const { waited } = allTime([aVisit(MORNING, { rides })]);
  expect(waited).toEqual({ waits: 2, minutes: 45 });
  expect(averageWait(waited)).toBe(22.5);
});

test('a ride at 00:30 belongs to the year of its entry, and to hour 0', () => {
  const visit = aVisit('2025-12-31T20:00+09:00', { rides: [{ waitMin: 30 }] });
  const log = wholeLog([
    { ...visit, rides: [{ ...visit.rides[0], at: '2025-12-31T15:30:00.000Z' }] },
  ]);
  expect(statsOf(log, '2026').rides).toBe(0);
  expect(statsOf(log, '2025').waitsByHour[0]).toEqual({ waits: 1, minutes: 30 });
});

test('the hour follows the park’s clock through daylight saving, in either direction', () => {
  const [before, after] = ['2026-03-08T09:59:59.000Z', '2026-03-08T10:00:00.000Z'];
  expect([before, after, before].map(hourReaderFor('America/Los_Angeles'))).toEqual([1, 3, 1]);
});

test('ties go to the most recent, then to the id', () => {
  const stats = allTime([
    aVisit(MORNING, { rides: [TAKABISHA, FUJIYAMA] }),
    aVisit(EVENING, { parkId: DISNEYSEA }),
  ]);
  expect(ids(stats.parks)).toEqual([DISNEYSEA, FUJI_Q]);
  expect(ids(stats.attractions)).toEqual([FUJIYAMA, TAKABISHA]);
});

describe('"ridden before"', () => {
  test('is a credit, and no day, ride or part of a period', () => {
    expect(allTime([], riddenBefore(FUJIYAMA))).toMatchObject({ coasters: 1, days: 0, rides: 0 });
    expect(statsOf(wholeLog([aVisit(MORNING)], riddenBefore(FUJIYAMA)), '2026').coasters).toBe(0);
  });

  test('stays one credit when that coaster is logged, and is not new then', () => {
    const stats = allTime([aVisit(MORNING, { rides: [FUJIYAMA] })], riddenBefore(FUJIYAMA));
    expect(stats).toMatchObject({ coasters: 1, newCoasters: [] });
  });

  test('counts toward the 100th coaster', () => {
    const others = places.attractions.filter(
      ({ genre, id }) => genre === 'coaster' && id !== FUJIYAMA,
    );
    const stats = allTime(
      [aVisit(MORNING, { rides: [FUJIYAMA] })],
      riddenBefore(...ids(others.slice(0, 99))),
    );
    expect(stats.milestones[0]).toMatchObject({
      kind: 'coaster',
      number: 100,
      id: FUJIYAMA,
      date: '2026-05-02',
    });
  });
});

test('the user’s own entries count like any other, and once when merged', async () => {
  const app = await launch();
  const parkId = await app.catalog.addPark('Fujikyu');
  const own = await app.catalog.addAttraction(parkId, { name: 'フジヤマ', genre: 'coaster' });
  await seed(app, [
    aVisit('2025-05-02T09:00+09:00', { parkId, rides: [{ attractionId: own, waitMin: 10 }] }),
    aVisit(MORNING, { rides: [{ waitMin: 30 }] }),
  ]);
  const shown = () =>
    statsOf(
      {
        history: app.log.history(),
        ledger: app.log.getState().ledger,
        credits: app.credits.getState(),
        places: app.catalog.getState().places,
      },
      ALL_TIME,
    );
  expect(shown()).toMatchObject({
    coasters: 2,
    parks: [{ id: FUJI_Q }, { id: parkId }],
    genres: [{ genre: 'coaster', rides: 2 }],
    distance: { rides: 1 },
  });

  await app.ownEntries.merge(parkId, FUJI_Q);
  expect(shown()).toMatchObject({
    coasters: 1,
    parks: [{ id: FUJI_Q, count: 2 }],
    attractions: [{ id: FUJIYAMA, count: 2, minutes: 40 }],
    newCoasters: [{ id: FUJIYAMA, date: '2025-05-02' }],
    distance: { rides: 2 },
  });
});

test('records whose ids the catalog lacks still count, under "other"', () => {
  const stats = allTime([aVisit(MORNING, { parkId: 'new-land', rides: ['new-land.comet'] })]);
  expect(stats).toMatchObject({
    parks: [{ id: 'new-land', count: 1 }],
    attractions: [{ id: 'new-land.comet', count: 1 }],
    genres: [{ genre: 'other', rides: 1 }],
    records: { speedKmh: null },
  });
});

test('the distance says how many rides it covers', () => {
  const stats = allTime([aVisit(MORNING, { rides: [{ count: 2 }, `${FUJI_Q}.unmeasured`] })]);
  expect(stats.rides).toBe(3);
  expect(stats.distance).toEqual({ rides: 2, metres: 2 * places.attraction(FUJIYAMA).lengthM });
});

test('the period before January is in the year before', () => {
  expect(['2026-01', '2026-10', '2026'].map(periodBefore)).toEqual(['2025-12', '2026-09', '2025']);
});

test('a share is never rounded to nothing or to everything', () => {
  expect([0, 1, 456, 999, 1000].map(part => shareOf(part, 1000))).toEqual([
    '0%',
    '<1%',
    '46%',
    '99%',
    '100%',
  ]);
});
