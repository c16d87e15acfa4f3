import { v4 as uuid } from 'uuid';
import { proBilling } from '../../../../test/doubles/testBilling';
import { launch, setClock } from '../../../../test/support/app';
import { backupOf, restoreInto } from '../../../../test/support/backups';
import { pastDay, run } from '../../../../test/support/pro';
import { aVisit, FUJI_Q, FUJIYAMA, ride, seed, xp } from '../../../../test/support/visits';
import { checkPastVisit, suggestedEntry } from '../../domain/pro/pastVisit';
import { DAY, HOUR } from '../../domain/time';

const ENTRY = '2026-05-02T09:00+09:00';
const EDGE = Date.parse(ENTRY) + 168 * HOUR;

const photo = (id = uuid()) => ({ id, localUri: `photos/${id}.jpg`, width: 4, height: 3 });

const EDITS = {
  'add a ride': (app, { id }) => ride(app, id),
  'add a meal': (app, { id }) =>
    app.timeline.saveMeal(id, uuid(), { item: 'Udon', priceYen: null, photo: null, time: null }),
  'add a note': (app, { id }) => app.timeline.saveNote(id, uuid(), { text: 'Fog', time: null }),
  'add a photo': (app, { id }) => app.timeline.addPhotos(id, [photo()]),
  'delete a photo': (app, { id, photos }) => app.timeline.removePhoto(id, photos[0].id),
  'delete a ride': (app, { id, rides }) => app.timeline.remove(id, 'rides', rides[0].id),
  'set the weather': (app, { id }) => app.visits.setDetails(id, { weather: 'rain' }),
  'move the entry into the window': (app, { id }) =>
    app.visits.setTimes(id, { entry: '2026-05-02T23:00', exit: null }),
  'delete the visit': (app, { id }) => app.visits.remove(id),
};

async function withVisit(billing?) {
  setClock(EDGE - DAY);
  const app = await run(billing);
  const visit = aVisit(ENTRY, { rides: [FUJIYAMA] });
  await seed(app, [visit]);
  await app.timeline.addPhotos(visit.id, [photo()]);
  return { app, visit: app.log.visit(visit.id) };
}

describe.each(Object.entries(EDITS))('to %s', (_, edit) => {
  it.each([
    ['free at 168 hours', undefined, EDGE],
    ['open to Pro years later', proBilling(), EDGE + 999 * DAY],
  ])('is %s', async (_name, billing, now) => {
    const { app, visit } = await withVisit(billing);
    setClock(now);
    await edit(app, visit);
    expect(app.log.visit(visit.id)).not.toBe(visit);
  });

  it('needs Pro a millisecond after 168 hours', async () => {
    const { app, visit } = await withVisit();
    setClock(EDGE + 1);
    await expect(edit(app, visit)).rejects.toMatchObject({ feature: 'history' });
    expect((await launch(app.device)).log.visit(visit.id)).toEqual(visit);
  });
});

describe('back-filling', () => {
  const dayBefore = { entry: '2026-05-01T09:00', exit: null };

  it('needs Pro, for a new visit or another date', async () => {
    const { app, visit } = await withVisit();
    const lock = { feature: 'backfill' };
    await expect(app.visits.setTimes(visit.id, dayBefore)).rejects.toMatchObject(lock);
    await expect(
      app.addPastVisit(uuid(), FUJI_Q, pastDay('2026-05-08T08:00')),
    ).rejects.toMatchObject(lock);
    expect(app.log.history()).toEqual([visit]);
  });

  it('flags a visit that Pro moves to another date', async () => {
    const { app, visit } = await withVisit(proBilling());
    await app.visits.setTimes(visit.id, dayBefore);
    expect(app.log.visit(visit.id)).toMatchObject({ date: '2026-05-01', isBackfilled: true });
  });

  it('adds one closed visit, at a closed park too, and leaves the active one alone', async () => {
    const app = await run(proBilling());
    await app.visits.checkIn(FUJI_Q);
    const { active } = app.log.getState();
    const id = uuid();
    const day = pastDay('1998-08-15T10:00', { attractionIds: ['toshimaen.cyclone'] });
    await Promise.all([1, 2].map(() => app.addPastVisit(id, 'toshimaen', day)));

    const at = '1998-08-15T01:00:00.000Z';
    expect(app.log.visit(id)).toMatchObject({
      status: 'closed',
      isBackfilled: true,
      entryAt: at,
      rides: [{ at, count: 1 }],
    });
    expect(app.log.getState().active).toBe(active);
    expect(xp(app)).toBe(310);
  });

  it('refuses the future, and an exit before the entry', async () => {
    const { app } = await withVisit(proBilling());
    await expect(app.addPastVisit(uuid(), FUJI_Q, pastDay('2026-05-08T09:01'))).rejects.toThrow(
      'rules.future',
    );
    const park = app.catalog.getState().places.park(FUJI_Q);
    expect(checkPastVisit(park, { ...dayBefore, exit: '2026-05-01T08:00' }, EDGE)).toEqual({
      exit: 'rules.exitBeforeEntry',
    });
  });

  it('starts from yesterday at the park, or from its last year', () => {
    const park = { id: 'a', timeZone: 'America/Los_Angeles', closedYear: null };
    expect(suggestedEntry(park, EDGE)).toBe('2026-05-07T10:00');
    expect(suggestedEntry({ ...park, closedYear: 2006 }, EDGE)).toBe('2006-01-01T10:00');
  });
});

describe('what is no edit', () => {
  it('lets a free user restore old visits, which brings no Pro', async () => {
    const visit = aVisit('2020-05-02T09:00+09:00', { isBackfilled: true });
    const source = await run(proBilling());
    await seed(source, [visit]);
    const app = await run();
    await restoreInto(app, await backupOf(source));
    expect(app.log.visit(visit.id)).toEqual(visit);
    expect([app.pro.getState().isPro, app.settings.getState().isPro]).toEqual([false, false]);
  });

  it('lets a free user merge the park of an old visit into the catalog', async () => {
    const app = await run();
    const parkId = await app.catalog.addPark('Fujikyu');
    const visit = aVisit('2020-05-02T09:00+09:00', { parkId });
    await seed(app, [visit]);
    await app.ownEntries.merge(parkId, FUJI_Q);
    expect(app.log.visit(visit.id)).toEqual({ ...visit, parkId: FUJI_Q });
  });
});
