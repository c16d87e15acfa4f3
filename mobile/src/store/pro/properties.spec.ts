import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { v4 as uuid } from 'uuid';
import { setClock } from '../../../../test/support/app';
import { pastDay, run, settle, stopApps } from '../../../../test/support/pro';
import { DISNEYSEA, FUJI_Q, ride, xp } from '../../../../test/support/visits';
import { BADGES } from '../../domain/badges/badges';
import { Refusal } from '../../domain/refusal';
import { DAY, HOUR, wallTimeOf } from '../../domain/time';

const PARKS = [FUJI_Q, DISNEYSEA, 'yomiuriland'];
const PRO_BADGES = BADGES.filter(badge => badge.proOnly).map(badge => badge.id);

const daysAgo = n => wallTimeOf(Date.now() - (n % 12) * DAY, 'Asia/Tokyo');

/** Each takes the app, one of its visits, and a number from 1 to 50. */
const ON_A_VISIT = {
  ride: (app, { id }, n) => ride(app, id, { count: n }),
  marathon: (app, { id }) =>
    Promise.all([1, 2, 3, 4, 5, 6].map(() => ride(app, id, { count: 50 }))),
  recount: (app, { id, rides: [first] }, n) =>
    first && app.timeline.saveRide(id, first.id, { ...first, count: n, time: null }),
  unride: (app, { id, rides }) => app.timeline.remove(id, 'rides', rides[0]?.id),
  eat: (app, { id }) =>
    app.timeline.saveMeal(id, uuid(), { item: 'Udon', priceYen: 0, photo: null, time: null }),
  uneat: (app, { id, meals }) => app.timeline.remove(id, 'meals', meals[0]?.id),
  move: (app, { id }, n) => app.visits.setTimes(id, { entry: daysAgo(n), exit: null }),
  remove: (app, { id }) => app.visits.remove(id),
};
const ANY_TIME = {
  checkIn: (app, n) => app.visits.checkIn(PARKS[n % 3], { leaving: app.log.getState().active?.id }),
  backfill: (app, n) => app.addPastVisit(uuid(), PARKS[n % 3], pastDay(daysAgo(n))),
  wait: (_app, n) => setClock(Date.now() + n * 5 * HOUR),
  buy: app => app.pro.purchase('pro.yearly'),
  lapse(app) {
    app.billing.receipt = null;
    return app.pro.check();
  },
  async restart(app) {
    stopApps();
    Object.assign(app, await run(app.billing, app.device));
    await app.log.loadAll();
  },
};

const steps = fc.array(
  fc.tuple(
    fc.constantFrom(...Object.keys({ ...ON_A_VISIT, ...ANY_TIME })),
    fc.integer({ min: 1, max: 50 }),
  ),
  { minLength: 20, maxLength: 60, size: 'max' },
);

const snapshot = app => ({
  visits: app.log.history(),
  earned: app.badges.getState().earnedBadges,
  xp: xp(app),
  isPaid: app.billing.receipt !== null,
});

/** Plays random histories, and shows `check` both sides of every step. */
function overRandomSteps(check) {
  const property = fc.asyncProperty(steps, async plan => {
    setClock('2026-05-02T09:00+09:00');
    const app = await run();
    for (const [name, n] of plan) {
      await app.log.closeOverdue();
      const before = snapshot(app);
      const visit = before.visits[n % before.visits.length];
      try {
        await (name in ANY_TIME
          ? ANY_TIME[name](app, n)
          : visit && ON_A_VISIT[name](app, visit, n));
      } catch (error) {
        expect(error).toBeInstanceOf(Refusal);
      }
      await settle();
      check(before, snapshot(app));
    }
  });
  return fc.assert(property.afterEach(stopApps), { seed: 168, numRuns: 60 });
}

jest.setTimeout(60_000);

it('keeps XP equal to the formula', () =>
  overRandomSteps((_, { visits, xp: actual }) => {
    expect(actual).toBe(
      100 * new Set(visits.map(visit => `${visit.parkId} ${visit.date}`)).size +
        50 * new Set(visits.map(visit => visit.parkId)).size +
        10 * sumBy(visits, visit => sumBy(visit.rides, ({ count }) => count)) +
        5 * sumBy(visits, visit => visit.meals.length),
    );
  }));

it('never loses an earned badge or changes its date', async () => {
  let falls = 0;
  await overRandomSteps((before, after) => {
    falls += Number(after.xp < before.xp);
    expect(after.earned).toEqual(expect.arrayContaining(before.earned));
  });
  expect(falls).toBeGreaterThan(50);
});

it('never lets a free user change a locked visit or back-fill', async () => {
  let locks = 0;
  const backfilled = ({ visits }) =>
    visits.filter(visit => visit.isBackfilled).map(({ id, date }) => id + date);
  await overRandomSteps((before, after) => {
    if (!after.isPaid) {
      const locked = before.visits.filter(
        ({ entryAt }) => Date.now() - Date.parse(entryAt) > 168 * HOUR,
      );
      locks += locked.length;
      expect(after.visits).toEqual(expect.arrayContaining(locked));
      expect(backfilled(before)).toEqual(expect.arrayContaining(backfilled(after)));
    }
  });
  expect(locks).toBeGreaterThan(50);
});

it('gives Pro badges to Pro users only', async () => {
  let given = 0;
  const proBadges = ({ earned }) =>
    earned.filter(({ badgeId }) => PRO_BADGES.includes(badgeId)).length;
  await overRandomSteps((before, after) => {
    if (proBadges(after) > proBadges(before)) {
      given += 1;
      expect(after.isPaid).toBe(true);
    }
  });
  expect(given).toBeGreaterThan(5);
});
