import { range } from 'es-toolkit';
import { PhoneStorage } from '../../../../test/doubles/phoneStorage';
import { createTestDevice } from '../../../../test/doubles/testDevice';
import { launch } from '../../../../test/support/app';
import { contentsOf, edited, filesIn, usedApp } from '../../../../test/support/backups';
import { atEveryWrite, MISHAPS } from '../../../../test/support/mishaps';
import { pass, run, signIn, withFakeTime } from '../../../../test/support/online';
import { DISNEYSEA, ride } from '../../../../test/support/visits';
import { DAY } from '../../domain/time';
import { SNAPSHOT_DELAY } from './snapshotStore';

const [A, B] = ['snapshots/a.zip', 'snapshots/b.zip'];

jest.setTimeout(120_000);
withFakeTime();

const snapshotsOn = ({ documents }) =>
  documents.paths().filter(path => path.startsWith('snapshots/'));
const read = ({ disk, documents }, path) => disk.get(documents.uriOf(path));
const replace = (device, path, change) =>
  device.disk.set(device.documents.uriOf(path), change(read(device, path)));

/** A phone set up from the old one's cloud backup. */
function newPhone(old) {
  const device = createTestDevice({ keychain: old.keychain });
  snapshotsOn(old).forEach(path => replace(device, path, () => read(old, path)));
  return device;
}

async function logOn(device) {
  const { visits, extras } = await contentsOf(await launch(device));
  return { visits, extras };
}

/** Its older snapshot is in A, and has one ride fewer than the one in B. */
async function withTwoSnapshots(pastVisits?) {
  const app = await usedApp(pastVisits);
  await app.snapshots.refresh();
  const older = await logOn(app.device);
  await ride(app, app.visitId);
  await app.snapshots.refresh();
  return Object.assign(app, { older, newer: await logOn(app.device) });
}

it('brings the log to a new phone with no action by the user, but not Pro or the account', async () => {
  const { device } = await usedApp();
  const app = await run(device);
  const { accessToken } = await signIn(app);
  await app.settings.set({ isPro: true, sharePhotosOptIn: true });
  await pass(2 * SNAPSHOT_DELAY);

  const moved = await launch(newPhone(device));

  expect(await logOn(moved.device)).toEqual(await logOn(device));
  expect(moved.settings.getState()).toMatchObject({ isPro: false, sharePhotosOptIn: false });
  expect(moved.session.getState().account).toBeNull();
  expect(JSON.stringify(filesIn(read(device, A)))).not.toContain(accessToken);
});

it('stays out of the launch and the save, and is taken when the app is put away', async () => {
  const { device, visitId } = await withTwoSnapshots();
  const calls = ['pack', 'list'].map(name => jest.spyOn(device.archiver, name));
  const app = await run(device);
  await ride(app, visitId);
  await pass();
  calls.forEach(call => expect(call).not.toHaveBeenCalled());

  device.setForeground(false);
  await pass();

  expect(await logOn(newPhone(device))).toEqual(await logOn(device));
});

it('takes none of an empty log, or of one that has not changed since the last launch', async () => {
  const empty = await launch();
  await empty.snapshots.refresh();
  expect(snapshotsOn(empty.device)).toEqual([]);

  const { device } = await withTwoSnapshots();
  const pack = jest.spyOn(device.archiver, 'pack');
  await (await launch(device)).snapshots.refresh();
  expect(pack).not.toHaveBeenCalled();
});

it('catches up after a kill, over the older file, even with the clock set back', async () => {
  const app = await withTwoSnapshots();
  const newest = read(app.device, B);
  jest.setSystemTime(Date.now() - DAY);
  await app.visits.setDetails(app.visitId, { companions: ['けん'] });

  await (await launch(app.device)).snapshots.refresh();

  expect(read(app.device, B)).toBe(newest);
  expect(await logOn(newPhone(app.device))).toEqual(await logOn(app.device));
});

it('writes out only the visits near a change, unless the system has emptied the cache', async () => {
  const app = await withTwoSnapshots(50);
  const writeText = jest.spyOn(app.device.cache, 'writeText');
  await ride(app, app.visitId);
  await app.snapshots.refresh();
  expect(writeText.mock.calls.map(([path]) => path)).toEqual([
    'snapshot/visits-3.json',
    'snapshot/hanken.json',
  ]);

  await app.device.cache.remove('');
  await ride(app, app.visitId);
  await app.snapshots.refresh();
  expect(await logOn(newPhone(app.device))).toEqual(await logOn(app.device));
});

it("keeps one file alone when two would pass Android's quota", async () => {
  const app = await withTwoSnapshots();
  jest.spyOn(app.device.documents, 'sizeOf').mockResolvedValue(13e6);
  await ride(app, app.visitId);
  await app.snapshots.refresh();

  expect(snapshotsOn(app.device)).toEqual([A]);
});

it.each([
  [
    'a record that will not open',
    ({ storage }, id) => storage.values.set(`visit/${id}`, '{'),
    'isPaused',
  ],
  ['a failed read', ({ storage }) => storage.failReads(), 'hasFailed'],
])('takes none after %s', async (_, harm, flag) => {
  const { device, log, visitId, newer } = await withTwoSnapshots(10);
  const app = await launch(device);
  await ride(app, visitId);
  harm(device, log.history().at(-1).id);

  await app.snapshots.refresh();

  expect(app.snapshots.getState()[flag]).toBe(true);
  expect(await logOn(newPhone(device))).toEqual(newer);
});

it('brings back a visit that the phone can no longer read, and then carries on', async () => {
  const { device, log, newer } = await withTwoSnapshots();
  device.storage.values.set(`visit/${log.history().at(-1).id}`, '{');
  const app = await launch(device);
  await app.snapshots.refresh();

  await app.restore.inspect(app.snapshots.getState().repair);
  await app.restore.apply();
  await app.snapshots.refresh();

  expect(await logOn(device)).toEqual(newer);
  expect(app.snapshots.getState()).toMatchObject({ isPaused: false, repair: null });
});

it.each(['visit/in-no-snapshot', 'backupStatus'])('carries on past an unreadable %s', async key => {
  const { device, visitId } = await withTwoSnapshots();
  device.storage.values.set(key, '{');
  const app = await launch(device);
  await ride(app, visitId);

  await app.snapshots.refresh();

  expect(await logOn(newPhone(device))).toEqual(await logOn(device));
});

it('never fills storage that has been in use, even one that is now empty', async () => {
  const old = await withTwoSnapshots();
  const emptied = (await launch()).device.storage;
  const unmarked = await launch();
  await unmarked.visits.checkIn(DISNEYSEA);
  unmarked.device.storage.values.delete('storage');

  const visitsWith = async storage => (await logOn({ ...newPhone(old.device), storage })).visits;

  expect(await visitsWith(emptied)).toEqual([]);
  expect(await visitsWith(unmarked.device.storage)).toMatchObject([{ parkId: DISNEYSEA }]);
  expect(await visitsWith(new PhoneStorage())).toEqual(old.newer.visits);
});

it('does not take storage that fails to be read for a new phone', async () => {
  const { device } = await withTwoSnapshots();
  device.storage.writes = [];
  device.storage.failReads({ times: 1 });

  await expect(launch(device)).rejects.toThrow('storage.readFailed');
  expect(device.storage.writes).toEqual([]);
});

it.each([
  ['cut short', zip => zip.slice(0, 200)],
  ['missing a visit', zip => edited(zip, files => files['visits-1.json'].shift())],
  ['of a later version', zip => edited(zip, files => (files['hanken.json'].version = 2))],
])(
  'falls back on the older file when the newer is %s, and never overwrites that',
  async (_, harm) => {
    const old = await withTwoSnapshots();
    const device = newPhone(old.device);
    replace(device, B, harm);
    const harmed = read(device, B);

    expect(await logOn(device)).toEqual(old.older);

    const app = await launch(device);
    await ride(app, old.visitId);
    await app.snapshots.refresh();
    const { stranded } = app.snapshots.getState();
    expect(read(device, stranded.path)).toEqual(harmed);
  },
);

it.each([2, 3, 8])('takes no snapshot for damaged after %i failed writes in a row', async times => {
  const old = await withTwoSnapshots();
  const device = newPhone(old.device);
  const writeText = jest.spyOn(device.cache, 'writeText');
  range(times).forEach(() => writeText.mockRejectedValueOnce(new Error('EIO')));

  await expect(launch(device)).rejects.toThrow('storage.writeFailed');
  writeText.mockRestore();

  expect(await logOn(device)).toEqual(old.newer);
});

it('lets the user restore a snapshot that would not open at first', async () => {
  const old = await usedApp();
  await old.snapshots.refresh();
  const device = newPhone(old.device);
  const list = jest.spyOn(device.archiver, 'list').mockRejectedValue(new Error('EIO'));
  const app = await launch(device);
  list.mockRestore();
  await app.snapshots.refresh();
  const { stranded } = app.snapshots.getState();

  await app.restore.inspect(stranded);
  await app.restore.apply();
  await app.snapshots.discard(stranded);

  expect(await logOn(device)).toEqual(await logOn(old.device));
  expect(app.snapshots.getState().stranded).toBeNull();
});

it.each(MISHAPS)('always leaves a whole snapshot when %s at any write', async mishap => {
  const writes = await atEveryWrite(mishap, {
    async prepare() {
      const app = await withTwoSnapshots();
      await ride(app, app.visitId);
      return { ...app, ...(await launch(app.device)) };
    },
    work: app => app.snapshots.refresh(),
    async check({ device, newer }) {
      const current = await logOn(device);
      expect([newer, current]).toContainEqual(await logOn(newPhone(device)));
      await (await launch(device)).snapshots.refresh();
      expect(await logOn(newPhone(device))).toEqual(current);
    },
  });
  expect(writes).toBeGreaterThan(5);
});

it.each(MISHAPS)('opens a new phone whole when its first launch %s at any write', async mishap => {
  const old = await withTwoSnapshots(25);
  const writes = await atEveryWrite(mishap, {
    prepare: () => ({ device: newPhone(old.device) }),
    work: ({ device }) => launch(device),
    check: async ({ device }) => expect(await logOn(device)).toEqual(old.newer),
  });
  expect(writes).toBeGreaterThan(10);
});
