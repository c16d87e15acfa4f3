// The fixtures stand for what users already have, and are never edited or made again. A change that
// fails here needs a migration, and new fixtures beside these.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createTestDevice } from './doubles/testDevice';
import log from './fixtures/backup-v1/log.json';
import laterValues from './fixtures/storage-v1/later-values.json';
import values from './fixtures/storage-v1/values.json';
import { launch } from './support/app';
import { contentsOf, restoreInto } from './support/backups';
import { pass, run, sent, signIn, states, withFakeTime } from './support/online';
import { ride, xp } from './support/visits';

const DOCUMENTS = path.join(__dirname, 'fixtures/storage-v1/documents');

withFakeTime('2026-05-04T09:00+09:00');

function phoneWith(folders: string[], stored = {}) {
  const device = createTestDevice();
  for (const folder of folders) {
    for (const name of readdirSync(path.join(DOCUMENTS, folder))) {
      const bytes = new Uint8Array(readFileSync(path.join(DOCUMENTS, folder, name)));
      device.disk.set(device.documents.uriOf(`${folder}/${name}`), bytes);
    }
  }
  Object.entries(stored).forEach(([key, value]) => device.storage.values.set(key, value));
  return device;
}

async function expectWholeLog(app) {
  const { photos } = await contentsOf(await launch(phoneWith(['photos'])));
  // Five days at three parks, with seven rides and two meals.
  expect(xp(app)).toBe(730);
  expect(await contentsOf(app)).toMatchObject({ ...log, photos });
  expect(app.faults.getState()).toEqual({});
  await ride(app, app.log.getState().active.id);
}

describe('version 1', () => {
  test('storage opens with the whole log, and takes a save', async () => {
    await expectWholeLog(await launch(phoneWith(['photos'], values)));
  });

  test('storage opens with every other kind of record', async () => {
    const device = phoneWith(['photos'], values);
    device.setOnline(false);
    const app = await run(device);
    await Promise.all([app.log.loadAll(), app.photoSharing.load(), app.importer.receipts.open()]);

    expect(app.pro.getState().isPro).toBe(true);
    expect(app.catalog.getState().catalog.version).toBe(1_000_000);
    expect(app.mealDraft.getState().kept.draft.item).toBe('チュロス');
    expect(app.importer.receipts.getState().receipts).toMatchObject([{ fileName: 'rides.csv' }]);
    expect(app.dailyPhotos.getState().blockedTags).toHaveLength(1);
    expect(app.session.installation.getState().ownTags).toHaveLength(1);
    expect(app.backupStatus.getState().lastBackup.at).toBe('2026-05-04T00:00:00.000Z');
    const withPhotos = log.visits.find(({ photos }) => photos.length > 0);
    expect(states(app, withPhotos)).toEqual(['shared', 'withdrawing', 'waiting: signIn']);

    device.setOnline(true);
    await signIn(app);
    await pass();
    expect(sent(app, 'withdraw')).toEqual([[[withPhotos.photos[1].id]]]);
    expect(app.faults.getState()).toEqual({});
  });

  test('storage finishes the deletion of a photo that a kill cut short', async () => {
    const device = phoneWith(['photos'], values);
    const file = `photos/${Object.keys(values)
      .find(key => key.startsWith('trash/'))
      .slice(6)}.jpg`;
    await device.documents.writeText(file, 'deleted');

    await (await launch(device)).log.loadAll();

    expect(await device.documents.sizeOf(file)).toBeNull();
  });

  test('storage opens with a takedown, a pending sign-out and a picture never saved', async () => {
    const device = phoneWith(['photos'], { ...values, ...laterValues });
    const unsaved = 'photos/7d0c6c1e-3b0a-4f55-9a57-2f6f0f4f8c11.jpg';
    await device.documents.writeText(unsaved, 'picked');
    const app = await run(device);
    const withPhotos = log.visits.find(({ photos }) => photos.length > 0);
    await Promise.all([app.log.loadAll(), app.photoSharing.check(withPhotos.photos[0])]);
    await pass();

    expect(states(app, withPhotos)[0]).toBe('removed');
    expect(sent(app, 'signOut')).toEqual([['header.claims.']]);
    expect(await device.documents.sizeOf(unsaved)).toBeNull();
    expect(app.faults.getState()).toEqual({});
  });

  test('a snapshot fills a new phone', async () => {
    await expectWholeLog(await launch(phoneWith(['photos', 'snapshots'])));
  });

  test("a backup, as Android's zip library packs it, restores", async () => {
    const app = await launch();
    await restoreInto(app, readFileSync(path.join(__dirname, 'fixtures/backup-v1/backup.zip')));
    await expectWholeLog(app);
  });
});
