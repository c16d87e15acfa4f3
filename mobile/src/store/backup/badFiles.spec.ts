import { mapKeys } from 'es-toolkit';
import { launch, setClock } from '../../../../test/support/app';
import {
  backupOf,
  contentsOf,
  edited,
  filesIn,
  restoreInto,
  usedApp,
  zipOf,
} from '../../../../test/support/backups';
import { BACKUP_LIMITS } from '../../domain/backup/layout';

const MANIFEST = 'hanken.json';
const PAGE = 'visits-1.json';
const bytes = text => new Uint8Array(Buffer.from(text));
const inFolder = (folder, zip) => mapKeys(filesIn(zip), (_, name) => `${folder}/${name}`);

let source;
let file;

beforeEach(async () => {
  setClock('2026-05-04T12:00+09:00');
  source = await usedApp();
  file = await backupOf(source);
});

const editing = edit => () => edited(file, edit);

function withFlippedPhotoByte() {
  const zip = Buffer.from(zipOf(filesIn(file)));
  zip[zip.indexOf('the second photo')] += 1;
  return zip;
}

function claimingToBeHuge() {
  const zip = Buffer.from(zipOf(filesIn(file)));
  zip.writeUInt32LE(BACKUP_LIMITS.fileBytes + 1, zip.lastIndexOf('PK\x01\x02') + 24);
  return zip;
}

it.each([
  ['an empty file', () => bytes(''), 'foreign'],
  ['a spreadsheet', () => bytes('date,ride\n2025-05-01,FUJIYAMA\n'), 'foreign'],
  ['some other zip', () => zipOf({ 'notes.txt': bytes('hello') }), 'foreign'],
  ["another app's manifest", editing(files => (files[MANIFEST] = { version: 1 })), 'foreign'],
  ['half a backup', () => file.slice(0, file.length / 2), 'damaged'],
  ['a backup without its last bytes', () => file.slice(0, -22), 'damaged'],
  ['a flipped byte in a photo', withFlippedPhotoByte, 'damaged'],
  ['a missing page', editing(files => delete files[PAGE]), 'damaged'],
  ['a page that is no JSON', editing(files => (files[PAGE] = bytes('[{"id'))), 'damaged'],
  ['a page that is no list', editing(files => (files[PAGE] = null)), 'damaged'],
  ['a missing visit', editing(files => files[PAGE].pop()), 'damaged'],
  ['a visit held twice', editing(files => files[PAGE].push(files[PAGE][0])), 'damaged'],
  ['endless pages', editing(files => (files[MANIFEST].pages = 2 ** 40)), 'damaged'],
  ['broken credits', editing(files => (files[MANIFEST].extras.credits = [1])), 'damaged'],
  [
    'a later version',
    editing(files => (files[MANIFEST] = { format: 'hanken-backup', version: 2 })),
    'tooNew',
  ],
  ['a file past the limit', claimingToBeHuge, 'tooLarge'],
  ['two backups', () => zipOf({ ...inFolder('a', file), ...inFolder('b', file) }), 'several'],
  ...['../a.jpg', 'a/../../a.jpg', '/a.jpg', '..\\a.jpg', 'C:\\a.jpg'].map(path => [
    `the path ${path}`,
    editing(files => (files[path] = bytes('x'))),
    'unsafe',
  ]),
])('refuses %s, and changes nothing', async (_, make, reason) => {
  const app = await launch();
  const { storage, documents, cache } = app.device;
  storage.writes = [];

  await expect(restoreInto(app, make())).rejects.toThrow(`backupFile.${reason}`);
  await app.restore.close();

  expect([...storage.writes, ...documents.paths(), ...cache.paths()]).toEqual([]);
});

it.each([
  [BACKUP_LIMITS.bytes + 1, 'tooLarge'],
  [2e9, 'noRoom'],
])('refuses a file of %d bytes without copying it', async (size, reason) => {
  const app = await launch();
  app.device.diskSpace.freeBytes = async () => 1e9;

  await expect(app.restore.inspect({ uri: 'file:///nowhere', size })).rejects.toThrow(reason);
});

it.each([
  ['an impossible count', visit => (visit.rides[0].count = 700)],
  ["another visit's ride", visit => (visit.rides[0].visitId = visit.rides[0].id)],
  ['one id for two rides', visit => (visit.rides[1].id = visit.rides[0].id)],
  ['a photo outside its folder', visit => (visit.photos[0].localUri = '../a.jpg')],
  ["another photo's file", visit => (visit.photos[0].localUri = visit.photos[1].localUri)],
  ['a park id that no tally can hold', visit => (visit.parkId = '__proto__')],
])('reports a visit with %s, and restores the others', async (_, harm) => {
  const app = await launch();

  const preview = await restoreInto(
    app,
    edited(file, files => harm(files[PAGE].at(-1))),
  );

  expect(preview.gaps.records).toBe(1);
  expect(app.log.history()).toEqual(source.log.history().slice(1));
  expect(app.device.documents.paths()).toEqual([]);
});

it('takes no Pro from a file that was edited to claim it', async () => {
  const app = await launch();
  const claim = { isPro: true, sharePhotosOptIn: true };

  await restoreInto(
    app,
    edited(file, files => Object.assign(files[MANIFEST].extras.settings, claim)),
  );

  expect(app.settings.getState()).toMatchObject({ isPro: false, sharePhotosOptIn: false });
});

it.each([
  [
    'unpacked and zipped again by a Mac',
    () =>
      zipOf({
        ...inFolder('半券 2026', file),
        '半券 2026/.DS_Store': bytes('x'),
        '__MACOSX/半券 2026/._hanken.json': bytes('x'),
      }),
  ],
  [
    'saved by a Windows editor',
    editing(files => {
      const text = JSON.stringify(files[PAGE], null, 2).replace(/\n/g, '\r\n');
      files[PAGE] = bytes(`\uFEFF${text}\r\n`);
    }),
  ],
])('restores a backup that was %s', async (_, make) => {
  const app = await launch();
  await restoreInto(app, make());

  expect(await contentsOf(app)).toEqual(await contentsOf(source));
});
