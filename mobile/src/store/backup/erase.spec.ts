import { launch } from '../../../../test/support/app';
import { backupOf, contentsOf, usedApp } from '../../../../test/support/backups';
import { atEveryWrite, MISHAPS } from '../../../../test/support/mishaps';
import { run, setOnline, signIn, withFakeTime, withShared } from '../../../../test/support/online';
import { DISNEYSEA, ride } from '../../../../test/support/visits';

withFakeTime();

async function fullPhone() {
  const app = await usedApp();
  await signIn(app);
  await app.snapshots.refresh();
  await backupOf(app);
  app.device.storage.values.set('visit/unreadable', 'not JSON');
  return Object.assign(app, { before: await contentsOf(app) });
}

async function expectAsNew(device) {
  await launch(device);
  // It stays until the server has confirmed the sign-out.
  device.storage.values.delete('revocations');
  expect(device.storage.values).toEqual((await launch()).device.storage.values);
  expect([...device.documents.paths(), ...device.cache.paths()]).toEqual([]);
  expect(await device.keychain.read()).toBeNull();
}

it('leaves the phone as a new installation would, and what is logged next stays', async () => {
  const app = await fullPhone();

  await app.eraseEverything();

  expect(app.restart).toHaveBeenCalledTimes(1);
  await expectAsNew(app.device);
  await (await launch(app.device)).visits.checkIn(DISNEYSEA);
  expect((await launch(app.device)).log.history()).toHaveLength(1);
});

it('lets nothing that was under way put the log back', async () => {
  const app = await fullPhone();
  await ride(app, app.visitId);

  await Promise.all([app.snapshots.refresh(), app.eraseEverything()]);
  await launch(app.device);
  await app.snapshots.refresh();
  await expect(ride(app, app.visitId)).rejects.toThrow('storage.writeFailed');

  await expectAsNew(app.device);
});

it('still withdraws the shared photos, once the phone is back online', async () => {
  const { app } = await withShared(2);
  await setOnline(app, false);
  await app.eraseEverything();
  const erased = await run(app.device);
  expect(app.backend.photos.size).toBe(2);

  await setOnline(erased, true);

  expect(app.backend.photos.size).toBe(0);
});

it('puts a snapshot back when it could not begin', async () => {
  const app = await usedApp();
  await app.snapshots.refresh();
  app.device.storage.failWrites();

  await expect(app.eraseEverything()).rejects.toThrow('storage.writeFailed');

  expect(await app.device.documents.list('snapshots')).toHaveLength(1);
  expect(app.restart).not.toHaveBeenCalled();
});

it.each(MISHAPS)('erases all or nothing, snapshots first, when %s at any write', async mishap => {
  const writes = await atEveryWrite(mishap, {
    prepare: fullPhone,
    work: app => app.eraseEverything(),
    async check({ device, before, visitId }, hasSucceeded) {
      if (!device.storage.values.has(`visit/${visitId}`)) {
        expect(await device.documents.list('snapshots')).toEqual([]);
      }
      if (hasSucceeded) {
        await expectAsNew(device);
      } else {
        expect(await contentsOf(await launch(device))).toEqual(before);
      }
    },
  });
  expect(writes).toBeGreaterThan(5);
});
