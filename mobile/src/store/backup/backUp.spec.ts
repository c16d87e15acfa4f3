import { proBilling } from '../../../../test/doubles/testBilling';
import { launch, setClock } from '../../../../test/support/app';
import {
  backupOf,
  contentsOf,
  filesIn,
  previewOf,
  restoreInto,
  usedApp,
} from '../../../../test/support/backups';
import { atEveryWrite, MISHAPS } from '../../../../test/support/mishaps';
import { signIn } from '../../../../test/support/online';
import { BACKUP_LIMITS } from '../../domain/backup/layout';

const NOW = '2026-05-04T03:00:00.000Z';
const accept = async () => true;

beforeEach(() => setClock(NOW));

it('offers one zip with the log and each photo, and remembers when', async () => {
  const app = await usedApp();
  const files = filesIn(await backupOf(app));

  expect(app.device.shared).toMatchObject([
    { uris: [expect.stringMatching(/\/hanken-backup-2026-05-04-1200\.zip$/)] },
  ]);
  const photos = app.log.visit(app.visitId).photos.map(({ id }) => `${id}.jpg`);
  expect(Object.keys(files)).toEqual(['hanken.json', 'visits-1.json', ...photos]);
  const { backupStatus } = await launch(app.device);
  expect(backupStatus.getState().lastBackup).toEqual({ at: NOW, isComplete: true });
});

it('carries neither Pro, nor the token, nor the consent to share', async () => {
  const app = await launch(undefined, { billing: proBilling() });
  await app.pro.check();
  const { accessToken, email } = await signIn(app);
  await app.photoSharing.setOptIn(true);

  const text = JSON.stringify(filesIn(await backupOf(app)));

  for (const secret of [accessToken, email, 'isPro', 'proExpiresAt', 'sharePhotosOptIn']) {
    expect(text).not.toContain(secret);
  }
});

it('leaves the photos to the archiver, and never reads one itself', async () => {
  const app = await usedApp();
  const { archiver, documents } = app.device;
  const reads = [jest.spyOn(documents, 'readBytes'), jest.spyOn(documents, 'readText')];
  const pack = jest.spyOn(archiver, 'pack').mockRejectedValue(new Error('stop here'));

  await expect(app.backUp(accept)).rejects.toThrow('storage.writeFailed');

  expect(pack.mock.calls[0][0]).toContainEqual(
    expect.objectContaining({ path: app.photo.localUri }),
  );
  reads.forEach(read => expect(read).not.toHaveBeenCalled());
});

it.each(['checking', 'writing', 'packing'])('can be cancelled while %s', async stage => {
  const app = await usedApp();
  app.jobs.subscribe(({ progress }) => progress?.stage === stage && app.jobs.cancel());

  expect(await app.backUp(accept)).toBe(false);

  expect(app.device.shared).toEqual([]);
  expect(app.device.cache.paths()).toEqual([]);
  expect(app.jobs.getState().progress).toBeNull();
});

it('does not count a file that no app took, but leaves it for one that did unreported', async () => {
  const app = await usedApp();
  app.device.nextShare('cancelled');

  expect(await app.backUp(accept)).toBe(false);
  expect(app.backupStatus.getState().lastBackup).toBeNull();
  expect(app.device.cache.paths()).toContainEqual(expect.stringMatching(/\.zip$/));
});

it('says what it lacks before it is shared, afterwards, and when it is restored', async () => {
  const { device, log, photo } = await usedApp();
  const [, second, first] = log.history().map(({ id }) => `visit/${id}`);
  const { values } = device.storage;
  values.set(second, '{"v":1,"da');
  values.set(first, values.get(first).replace('"count":1', '"count":700'));
  await device.documents.remove(photo.localUri);
  const app = await launch(device);

  const ask = jest.fn().mockResolvedValue(false);
  expect(await app.backUp(ask)).toBe(false);
  expect(ask).toHaveBeenCalledWith({ records: 2, photos: 1 });
  expect(device.shared).toEqual([]);

  const { gaps } = await previewOf(await launch(), await backupOf(app));
  expect(gaps).toEqual({ records: 2, photos: 1, newer: 0 });
  expect(app.backupStatus.getState().lastBackup.isComplete).toBe(false);
});

it('makes no file that a restore would refuse as too large', async () => {
  const app = await usedApp();
  jest.spyOn(app.device.documents, 'sizeOf').mockResolvedValue(BACKUP_LIMITS.fileBytes + 1);

  await expect(app.backUp(accept)).rejects.toThrow('backupFile.tooLarge');
});

it('says how much space it needs, before it fills the phone', async () => {
  const app = await usedApp();
  jest.spyOn(app.device.documents, 'sizeOf').mockResolvedValue(50e6);
  jest.spyOn(app.device.diskSpace, 'freeBytes').mockResolvedValue(30e6);

  await expect(app.backUp(accept)).rejects.toMatchObject({
    message: 'backupFile.noRoom',
    values: { megabytes: 81 },
  });
});

it('offers no zip from which the archiver dropped a file', async () => {
  const app = await usedApp();
  const { pack } = app.device.archiver;
  app.device.archiver.pack = (files, ...rest) => pack(files.slice(0, -1), ...rest);

  await expect(app.backUp(accept)).rejects.toThrow('storage.writeFailed');
  expect(app.device.shared).toEqual([]);
});

it.each(MISHAPS)('offers a whole file or none when %s at any write', async mishap => {
  const writes = await atEveryWrite(mishap, {
    prepare: usedApp,
    work: app => app.backUp(accept),
    async check(app) {
      const relaunched = await launch(app.device);
      const other = await launch();
      await restoreInto(other, app.device.shared[0]?.files[0] ?? (await backupOf(relaunched)));
      expect(await contentsOf(other)).toEqual(await contentsOf(app));
    },
  });
  expect(writes).toBeGreaterThan(3);
});
