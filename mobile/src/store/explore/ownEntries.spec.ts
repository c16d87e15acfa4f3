import { range } from 'es-toolkit';
import { createTestDevice } from '../../../../test/doubles/testDevice';
import { launch } from '../../../../test/support/app';
import {
  aVisit,
  DISNEYSEA,
  FUJI_Q,
  FUJIYAMA,
  ride,
  seed,
  xp,
} from '../../../../test/support/visits';
import { BADGES } from '../../domain/badges/badges';
import { countCoasterCredits } from '../../domain/progress/credits';
import { totalsOf } from '../../domain/progress/totals';
import { DAY, toInstant } from '../../domain/time';

const LONG_AGO = '2015-05-01T01:00:00.000Z';
const coaster = name => ({ name, genre: 'coaster' });
const tallies = app => app.log.getState().ledger.parks;
const coasterCredits = app =>
  countCoasterCredits(
    app.log.getState().ledger,
    app.credits.getState(),
    app.catalog.getState().places,
  );

describe('merging', () => {
  test('a park takes its attractions along, and nothing counts twice', async () => {
    const app = await launch();
    const parkId = await app.catalog.addPark('Fujikyu');
    const [listed, unlisted, twin] = await Promise.all([
      app.catalog.addAttraction(parkId, coaster('フジヤマ')),
      app.catalog.addAttraction(parkId, coaster('Brand New')),
      app.catalog.addAttraction(FUJI_Q, coaster('Brand New')),
    ]);
    await seed(app, [
      aVisit(LONG_AGO, { parkId, rides: [listed, unlisted] }),
      aVisit(LONG_AGO, { rides: [FUJIYAMA, twin] }),
    ]);
    await app.ownEntries.merge(parkId, FUJI_Q);

    const { parks, attractions } = app.catalog.own.getState();
    expect([parks, attractions]).toMatchObject([[], [{ name: 'Brand New', parkId: FUJI_Q }]]);
    expect(tallies(app)).toEqual({
      [FUJI_Q]: {
        visits: 2,
        meals: 0,
        rides: 4,
        attractions: { [FUJIYAMA]: 2, [attractions[0].id]: 2 },
      },
    });
    expect([xp(app), coasterCredits(app)]).toEqual([100 + 50 + 40, 2]);
  });

  test('is no edit: a free user merges in old visits, which keep their edit time', async () => {
    const app = await launch();
    const id = await app.catalog.addAttraction(FUJI_Q, coaster('The tall one'));
    const visit = aVisit(LONG_AGO, { rides: [id] });
    await seed(app, [visit]);
    await app.credits.update(() => ({ [id]: { addedAt: LONG_AGO } }));
    await Promise.all([app.ownEntries.merge(id, FUJIYAMA), app.ownEntries.merge(id, FUJIYAMA)]);

    expect(app.log.visit(visit.id)).toEqual({
      ...visit,
      rides: [{ ...visit.rides[0], attractionId: FUJIYAMA }],
    });
    expect(app.credits.getState()).toEqual({ [FUJIYAMA]: { addedAt: LONG_AGO } });
    expect(coasterCredits(app)).toBe(1);
  });

  test('an attraction stays within its park', async () => {
    const app = await launch();
    const id = await app.catalog.addAttraction(DISNEYSEA, coaster('Fujiyama'));
    await expect(app.ownEntries.merge(id, FUJIYAMA)).rejects.toThrow('ownEntries.cannotMerge');
  });

  test.each([0, 1, 2, 3])(
    'killed after %i writes, it is whole or not begun at launch',
    async after => {
      const device = createTestDevice();
      const app = await launch(device);
      const parkId = await app.catalog.addPark('Fujikyu');
      const days = range(250).map(day => toInstant(Date.parse(LONG_AGO) + day * DAY));
      await seed(
        app,
        days.map(at => aVisit(at, { parkId })),
      );
      device.storage.failWrites({ after });
      await expect(app.ownEntries.merge(parkId, FUJI_Q)).rejects.toThrow();
      device.storage.heal();

      const next = await launch(device);
      const expected = after === 0 ? parkId : FUJI_Q;
      expect(tallies(next)).toEqual({ [expected]: expect.objectContaining({ visits: 250 }) });
      await next.log.loadAll();
      expect(next.log.history().filter(visit => visit.parkId === expected)).toHaveLength(250);
    },
  );

  test('no badge is earned for the moment when the visits are under both ids', async () => {
    const badge = BADGES.find(each => each.conditionType === 'parkCount' && each.threshold > 2);
    const app = await launch();
    const parkId = await app.catalog.addPark('Fujikyu');
    await seed(app, [
      ...range(150).map(() => aVisit(LONG_AGO, { parkId })),
      ...range(badge.threshold - 2).map(n => aVisit(LONG_AGO, { parkId: `park-${n}` })),
    ]);
    const earned = () => app.badges.getState().earnedBadges.map(({ badgeId }) => badgeId);
    const stop = app.start();
    await app.ownEntries.merge(parkId, FUJI_Q);
    const afterMerge = earned();
    await app.badges.batch(() => seed(app, [aVisit(LONG_AGO, { parkId: DISNEYSEA })]));
    stop();

    expect(afterMerge).not.toContain(badge.id);
    expect(earned()).toContain(badge.id);
  });

  test('the queue follows, and so does a ride saved later under the old id', async () => {
    const app = await launch();
    const stop = app.start();
    const id = await app.catalog.addAttraction(FUJI_Q, coaster('The tall one'));
    const visitId = await app.visits.checkIn(FUJI_Q);
    await app.timeline.startWaiting(visitId, id);
    await app.ownEntries.merge(id, FUJIYAMA);
    expect(app.log.visit(visitId).queue.attractionId).toBe(FUJIYAMA);

    const rewritten = new Promise(resolve =>
      app.log.subscribe(() => tallies(app)[FUJI_Q].attractions[FUJIYAMA] && resolve()),
    );
    await ride(app, visitId, { attractionId: id });
    await rewritten;
    stop();
    expect(tallies(app)[FUJI_Q].attractions).toEqual({ [FUJIYAMA]: 1 });
  });

  test('once finished, it makes a launch read no more visits and write nothing', async () => {
    const app = await launch();
    const parkId = await app.catalog.addPark('Fujikyu');
    await seed(
      app,
      range(30).map(() => aVisit(LONG_AGO, { parkId })),
    );
    const readBefore = (await launch(app.device)).log.history().length;
    await app.ownEntries.merge(parkId, FUJI_Q);

    app.device.storage.writes = [];
    expect((await launch(app.device)).log.history()).toHaveLength(readBefore);
    expect(app.device.storage.writes).toEqual([]);
  });
});

test('renaming keeps the id, and refuses a blank name or one that is taken', async () => {
  const app = await launch();
  const id = await app.catalog.addAttraction(FUJI_Q, { name: 'Jte', genre: 'other' });
  await app.catalog.addAttraction(FUJI_Q, coaster('Loop'));
  await expect(app.ownEntries.rename(id, coaster(' Loop '))).rejects.toThrow(
    'ownEntries.nameTaken',
  );
  await expect(app.ownEntries.rename(id, coaster(' '))).rejects.toThrow('rules.nameMissing');
  await app.ownEntries.rename(id, coaster('Jet'));

  const { places } = (await launch(app.device)).catalog.getState();
  expect(places.attraction(id)).toMatchObject(coaster('Jet'));
});

test('only an entry that nothing uses can be deleted', async () => {
  const app = await launch();
  const [used, unused] = [await app.catalog.addPark('Used'), await app.catalog.addPark('Unused')];
  const [ridden, awaited] = await Promise.all(
    [
      [used, 'Ridden'],
      [used, 'Awaited'],
      [unused, 'Idle'],
    ].map(([parkId, name]) => app.catalog.addAttraction(parkId, coaster(name))),
  );
  const visitId = await app.visits.checkIn(used);
  await ride(app, visitId, { attractionId: ridden });
  await app.timeline.startWaiting(visitId, awaited);

  for (const id of [used, ridden, awaited]) {
    await expect(app.ownEntries.remove(id)).rejects.toThrow('ownEntries.inUse');
  }
  await app.ownEntries.remove(unused);
  const { parks, attractions } = app.catalog.own.getState();
  expect([...parks, ...attractions].map(entry => entry.name)).toEqual([
    'Used',
    'Ridden',
    'Awaited',
  ]);
});

describe('ridden before', () => {
  test('needs Pro', async () => {
    const app = await launch();
    await expect(app.setRiddenBefore(FUJIYAMA, true)).rejects.toMatchObject({
      feature: 'riddenBefore',
    });
    expect(coasterCredits(app)).toBe(0);
  });

  test('is a credit with no ride or XP, and stays one credit once logged', async () => {
    const billing = { getStatus: async () => ({ isPro: true, expiresAt: null }) };
    const app = await launch(undefined, { billing });
    await app.pro.check();
    await app.setRiddenBefore(FUJIYAMA, true);
    expect([coasterCredits(app), totalsOf(app.log.getState().ledger).rides, xp(app)]).toEqual([
      1, 0, 0,
    ]);

    await seed(app, [aVisit(LONG_AGO, { rides: [FUJIYAMA] })]);
    expect(coasterCredits(app)).toBe(1);
    await app.setRiddenBefore(FUJIYAMA, false);
    expect([app.credits.getState(), coasterCredits(app)]).toEqual([{}, 1]);
  });
});
