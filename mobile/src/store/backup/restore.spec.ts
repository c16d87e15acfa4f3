import { proBilling } from '../../../../test/doubles/testBilling';
import { launch, setClock } from '../../../../test/support/app';
import {
  backupOf,
  contentsOf,
  FIRST_BADGE,
  previewOf,
  restoreInto,
  usedApp,
} from '../../../../test/support/backups';
import { atEveryWrite, MISHAPS } from '../../../../test/support/mishaps';
import { DISNEYSEA, FUJIYAMA, ride, TAKABISHA } from '../../../../test/support/visits';
import { thumbnailPath } from '../../domain/visits/photoPaths';
import { plainRide } from '../../domain/visits/records';

jest.setTimeout(120_000);
beforeEach(() => setClock('2026-05-04T12:00+09:00'));

/** Two phones with the same log, an hour later. */
async function twoPhones() {
  const [app, other] = [await usedApp(), await launch()];
  await restoreInto(other, await backupOf(app));
  setClock('2026-05-04T13:00+09:00');
  return { ...app, app, other };
}

it('previews what it will add, and writes nothing until told to', async () => {
  const source = await usedApp();
  const app = await launch();
  app.device.storage.writes = [];

  const preview = await previewOf(app, await backupOf(source));
  await app.restore.close();

  expect(preview).toEqual({
    createdAt: '2026-05-04T03:00:00.000Z',
    inFile: { visits: 3, photos: 2 },
    gains: {
      ...{ visits: 3, rides: 5, photos: 2, meals: 1, notes: 1, details: 0 },
      ...{ credits: 1, ownEntries: 1, settings: 3 },
      badges: source.badges.getState().earnedBadges.length,
    },
    conflicts: [],
    gaps: { records: 0, photos: 0, newer: 0 },
  });
  expect(app.device.storage.writes).toEqual([]);
  expect([...app.device.documents.paths(), ...app.device.cache.paths()]).toEqual([]);
});

it("keeps both sides' rides in a visit, and the phone's value in a conflict", async () => {
  const { app, other, visitId, rideId } = await twoPhones();
  const added = [await ride(app, visitId), await ride(other, visitId)];
  await other.timeline.saveRide(visitId, rideId, { ...plainRide(FUJIYAMA), count: 9 });
  await app.visits.setDetails(visitId, { weather: 'sunny' });
  await other.visits.setDetails(visitId, { weather: 'rain' });
  await other.settings.set({ language: 'en' });
  await other.ownEntries.rename(app.ownId, { name: 'Foot bath', genre: null });

  const { conflicts } = await restoreInto(app, await backupOf(other));

  expect(conflicts).toMatchObject([
    { kind: 'setting', field: 'language' },
    { kind: 'ownEntry', phone: { name: '足湯' }, backup: { name: 'Foot bath' } },
    { kind: 'visit', field: 'weather' },
    { kind: 'rides', phone: { count: 3 }, backup: { count: 9 } },
  ]);
  expect(app.log.visit(visitId)).toMatchObject({
    weather: 'sunny',
    rides: [{ id: rideId, count: 3 }, {}, ...added.map(id => ({ id }))],
  });
  expect(app.settings.getState().language).toBe('ja');
  expect(app.catalog.own.getState().attractions).toMatchObject([{ name: '足湯' }]);
});

it('fills a blank from a later edit, but not one that the user cleared since', async () => {
  const { app, other, visitId } = await twoPhones();
  await other.visits.setDetails(visitId, { note: 'A fine day' });
  await other.visits.checkOut(visitId);
  const file = await backupOf(other);
  setClock('2026-05-05T12:00+09:00');

  expect(await restoreInto(app, file)).toMatchObject({ gains: { details: 2 }, conflicts: [] });
  expect(app.log.visit(visitId)).toMatchObject({
    note: 'A fine day',
    exitAt: '2026-05-04T04:00:00.000Z',
  });

  await app.visits.setDetails(visitId, { note: '' });
  expect((await restoreInto(app, file)).conflicts).toMatchObject([{ field: 'note' }]);
  expect(app.log.visit(visitId).note).toBe('');
});

it("puts a backup's rides on the date that the phone moved their visit to", async () => {
  const { device, other, visitId } = await twoPhones();
  const rideId = await ride(other, visitId);
  const app = await launch(device, { billing: proBilling() });
  await app.pro.check();
  await app.visits.setTimes(visitId, { entry: '2026-05-01T12:00', exit: null });

  const { conflicts } = await restoreInto(app, await backupOf(other));

  expect(conflicts).toMatchObject([{ field: 'entryAt' }]);
  expect(app.log.visit(visitId).rides.at(-1)).toMatchObject({
    id: rideId,
    at: '2026-05-01T04:00:00.000Z',
  });
});

it('keeps the earlier date of a badge, whichever side has it', async () => {
  const app = await launch();
  await app.badges.batch(() => app.visits.checkIn(DISNEYSEA));
  const source = await usedApp();
  const [ours, theirs] = [await backupOf(app), await backupOf(source)];

  await restoreInto(app, theirs);
  await restoreInto(source, ours);

  for (const { badges } of [app, source]) {
    const firsts = badges.getState().earnedBadges.filter(({ badgeId }) => badgeId === 'firstStub');
    expect(firsts).toEqual([FIRST_BADGE]);
  }
});

it.each([
  ['the phone has its own', app => app.visits.checkIn(DISNEYSEA), DISNEYSEA],
  ['its day is over', () => setClock('2026-05-05T04:00+09:00'), undefined],
])("closes the backup's active visit when %s", async (_, prepare, activePark) => {
  const source = await usedApp();
  const file = await backupOf(source);
  const app = await launch();
  await prepare(app);

  await restoreInto(app, file);

  expect(app.log.visit(source.visitId)).toMatchObject({ status: 'closed', exitAt: null });
  expect(app.log.getState().active?.parkId).toBe(activePark);
});

it.each(['app', 'other'])('counts a ride once after its entry was merged on %s', async side => {
  const phones = await twoPhones();
  const { app, other, visitId, ownId } = phones;
  await ride(phones[side === 'app' ? 'other' : 'app'], visitId, { attractionId: ownId });
  await phones[side].ownEntries.merge(ownId, TAKABISHA);

  const { conflicts } = await restoreInto(app, await backupOf(other));

  expect(conflicts).toEqual([]);
  expect(app.catalog.own.getState().attractions).toEqual([]);
  const ridden = app.log.visit(visitId).rides.map(({ attractionId }) => attractionId);
  expect(ridden).toEqual([FUJIYAMA, TAKABISHA, TAKABISHA]);
});

it('makes one park of a name that was added on both phones', async () => {
  const phones = [await launch(), await launch()];
  for (const phone of phones) {
    await phone.visits.checkIn(await phone.catalog.addPark('屋上遊園地'));
  }

  await restoreInto(phones[0], await backupOf(phones[1]));

  const { parks } = phones[0].catalog.own.getState();
  expect(parks).toHaveLength(1);
  expect(phones[0].log.getState().ledger.parks).toMatchObject({ [parks[0].id]: { visits: 2 } });
});

it('counts the file as the last backup only of a log that came from it alone', async () => {
  const file = await backupOf(await usedApp());
  const phones = [await launch(), await launch()];
  setClock('2026-06-01T12:00+09:00');
  await phones[1].visits.checkIn(DISNEYSEA);

  await Promise.all(phones.map(phone => restoreInto(phone, file)));

  expect(phones.map(({ backupStatus }) => backupStatus.getState().lastBackup)).toEqual([
    { at: '2026-05-04T03:00:00.000Z', isComplete: true },
    null,
  ]);
});

it('leaves Pro and the consent to share as the phone has them', async () => {
  const app = await launch();
  await app.settings.set({ isPro: true, sharePhotosOptIn: true });

  await restoreInto(app, await backupOf(await usedApp()));

  expect(app.settings.getState()).toMatchObject({
    isPro: true,
    sharePhotosOptIn: true,
    language: 'ja',
  });
});

it.each([
  ['is missing', ({ documents }, { localUri }) => documents.remove(localUri)],
  ['is cut short', ({ documents }, { localUri }) => documents.writeText(localUri, 'the')],
  ['has no thumbnail', ({ documents }, { id }) => documents.remove(thumbnailPath(id))],
])('brings back the file of a known photo that %s', async (_, harm) => {
  const app = await usedApp();
  const before = await contentsOf(app);
  const file = await backupOf(app);
  await harm(app.device, app.photo);

  expect((await restoreInto(app, file)).gains).toMatchObject({ photos: 1, visits: 0 });
  expect(await contentsOf(app)).toEqual(before);
});

it("replaces a visit that can't be read and keeps its text, but leaves a newer version's alone", async () => {
  const source = await usedApp();
  const file = await backupOf(source);
  const [, broken, newer] = source.log.history();
  const { values } = source.device.storage;
  values.set(`visit/${broken.id}`, 'not JSON');
  values.set(`visit/${newer.id}`, '{"v":2,"data":{}}');
  const app = await launch(source.device);

  expect(await restoreInto(app, file)).toMatchObject({ gains: { visits: 1 }, gaps: { newer: 1 } });

  expect(app.log.visit(broken.id)).toEqual(broken);
  expect([...values.values()]).toContain('not JSON');
  expect(values.get(`visit/${newer.id}`)).toBe('{"v":2,"data":{}}');
  expect(Object.values(app.faults.getState())).toEqual(['newer']);
});

it.each([
  ['unpacking', false],
  ['merging', true],
  ['copying', true],
])('can be cancelled when it comes to %s, and run again', async (stage, isUnfinished) => {
  const source = await usedApp();
  const app = await launch();
  await previewOf(app, await backupOf(source));
  const { subscribe, cancel } = app.jobs;
  const unsubscribe = subscribe(({ progress }) => progress?.stage === stage && cancel());

  expect(await app.restore.apply()).toBe(false);
  expect(app.backupStatus.getState().isRestoring).toBe(isUnfinished);

  unsubscribe();
  expect(await app.restore.apply()).toBe(true);
  expect(await contentsOf(app)).toEqual(await contentsOf(source));
});

it.each(MISHAPS)('is finished by a second run when %s at any write', async mishap => {
  const source = await usedApp(102);
  const file = await backupOf(source);
  const expected = await contentsOf(source);

  const writes = await atEveryWrite(mishap, {
    prepare: launch,
    work: app => restoreInto(app, file),
    async check({ device }, hasSucceeded) {
      const app = await launch(device);
      app.start()();
      expect(app.faults.getState()).toEqual({});
      if (!hasSucceeded) {
        await app.snapshots.refresh();
        expect(await device.documents.list('snapshots')).toEqual([]);
        await restoreInto(app, file);
      }
      expect(await contentsOf(await launch(device))).toEqual(expected);
      expect(app.backupStatus.getState().isRestoring).toBe(false);
    },
  });
  expect(writes).toBeGreaterThan(20);
});
