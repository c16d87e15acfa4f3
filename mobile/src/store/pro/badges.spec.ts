import { range } from 'es-toolkit';
import { proBilling } from '../../../../test/doubles/testBilling';
import { launch } from '../../../../test/support/app';
import { earnedIds, run, settle } from '../../../../test/support/pro';
import {
  aVisit,
  DISNEYSEA,
  FUJI_Q,
  FUJIYAMA,
  seed,
  TAKABISHA,
  xp,
} from '../../../../test/support/visits';
import { measure } from '../../domain/badges/measure';

const DAY = '2020-05-02T09:00+09:00';
const manyRides = () => aVisit(DAY, { rides: range(10).map(() => ({ count: 50 })) });
const celebration = app => app.badges.celebration.getState().current;
const counts = ({ catalog, log, credits }) =>
  measure({ ...catalog.getState(), ...log.getState(), credits: credits.getState() });
const parksOf = (app, region) =>
  app.catalog.getState().catalog.parks.filter(park => park.region === region);

describe('conditions', () => {
  it('count park days, all rides, and distinct parks and coasters, closed ones too', async () => {
    const app = await run(proBilling());
    await seed(app, [
      aVisit(DAY, { rides: [{ count: 3 }] }),
      aVisit('2020-05-02T15:00+09:00', { rides: [FUJIYAMA] }),
      aVisit(DAY, { parkId: 'toshimaen', rides: ['toshimaen.cyclone'] }),
    ]);
    const logged = { visitCount: 2, rideCount: 5, parkCount: 2, regionComplete: 0 };
    expect(counts(app)).toEqual({ ...logged, coasterCount: 2 });

    await app.setRiddenBefore(FUJIYAMA, true);
    await app.setRiddenBefore(TAKABISHA, true);
    expect(counts(app)).toEqual({ ...logged, coasterCount: 3 });
  });

  it('complete a prefecture by its open parks alone', async () => {
    const app = await run();
    const nara = parksOf(app, 'JP-29');
    expect(nara.some(park => park.closed)).toBe(true);
    await seed(
      app,
      nara.filter(park => !park.closed).map(({ id }) => aVisit(DAY, { parkId: id })),
    );
    expect(await earnedIds(app)).toContain('homeTurf');
  });

  it('follow a catalog update, and never complete a prefecture with no open park', async () => {
    const app = await run();
    await seed(app, [aVisit(DAY)]);
    expect(await earnedIds(app)).not.toContain('homeTurf');
    const { catalog } = app.catalog.getState();
    const parks = catalog.parks.map(park => ({ ...park, closed: park.id !== FUJI_Q }));
    app.catalog.adopt({ ...catalog, parks, version: catalog.version + 1 });
    expect(counts(app).regionComplete).toBe(1);
    expect(await earnedIds(app)).toContain('homeTurf');
  });
});

describe('an earned badge', () => {
  it('that needs Pro comes with the upgrade, and stays when Pro ends', async () => {
    const app = await run();
    await seed(app, [manyRides()]);
    expect(await earnedIds(app)).not.toContain('freeFall');
    await app.pro.purchase('pro.monthly');
    expect(await earnedIds(app)).toContain('freeFall');
    expect(await earnedIds(await run(undefined, app.device))).toContain('freeFall');
  });

  it('comes quietly at the next launch after a kill before its write', async () => {
    const app = await run();
    app.device.storage.failWrites({ after: 1 });
    await app.visits.checkIn(FUJI_Q);
    expect(await earnedIds(app)).toEqual([]);
    app.device.storage.heal();
    const next = await run(undefined, app.device);
    expect(await earnedIds(next)).toEqual(['firstStub']);
    expect(celebration(next)).toBeNull();
  });

  it('outlives a failed write and then the deletion of its visit', async () => {
    const app = await run();
    app.device.storage.failWrites({ after: 1 });
    const id = await app.visits.checkIn(FUJI_Q);
    await settle();
    app.device.storage.heal();
    await app.visits.remove(id);
    await settle();
    expect(await earnedIds(await launch(app.device))).toEqual(['firstStub']);
  });
});

describe('a celebration', () => {
  it('shows the level, then the badge, and neither again for adding the same twice', async () => {
    const app = await run();
    const id = await app.visits.checkIn(FUJI_Q);
    expect(celebration(app)).toMatchObject({ level: 2, badges: [{ id: 'firstStub' }] });
    app.badges.advanceCelebration();
    expect(celebration(app)).toMatchObject({ level: null, badges: [{ id: 'firstStub' }] });
    app.badges.advanceCelebration();

    await app.visits.remove(id);
    const leaving = await app.visits.checkIn(FUJI_Q);
    expect([xp(app), celebration(app)]).toEqual([150, null]);
    await app.visits.checkIn(DISNEYSEA, { leaving });
    expect([xp(app), celebration(app).level]).toEqual([300, null]);
  });

  it('comes once for a batch, even one that fails halfway', async () => {
    const app = await run();
    const heard = jest.fn();
    app.badges.celebration.subscribe(heard);
    const work = app.badges.batch(async () => {
      await seed(app, [aVisit(DAY, { parkId: DISNEYSEA })]);
      await seed(app, [manyRides()]);
      throw new Error('Stopped');
    });
    await expect(work).rejects.toThrow('Stopped');
    expect(heard).toHaveBeenCalledTimes(1);
    expect(celebration(app).badges.map(({ id }) => id)).toEqual(await earnedIds(app));
  });
});
