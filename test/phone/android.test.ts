import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { difference, partition, uniq } from 'es-toolkit';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { autolink, MOBILE, read, SLOW_MS } from './project';

jest.setTimeout(SLOW_MS);

const APP = path.join(MOBILE, 'android/app');
const MAIN = path.join(APP, 'src/main');
const files = readdirSync(MAIN, { recursive: true, encoding: 'utf8' });
const xmlFiles = files.filter(file => file.endsWith('.xml'));
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: tag => ['uses-permission', 'include'].includes(tag),
});
const xml = (file: string) => parser.parse(read(MAIN, file));

test.each(xmlFiles)('%s is well formed, and the resources that it names exist', file => {
  const text = read(MAIN, file);
  const resources = files.map(name => name.replace(/^res.(\w+)[^/\\]*.(\w+)\..*/, '@$1/$2'));
  // `abc_` resources are AppCompat's.
  const named = text.match(/@(xml|mipmap|drawable)\/(?!abc_)\w+/g) ?? [];

  expect(XMLValidator.validate(text)).toBe(true);
  expect(difference(named, resources)).toEqual([]);
});

test('with its libraries, the app asks only for the network and a rough position', async () => {
  const manifests = Object.values(await autolink())
    .map(({ platforms }) => path.join(platforms.android!.sourceDir, 'src/main/AndroidManifest.xml'))
    .filter(existsSync);
  const entries: { name: string; node?: string }[] = ['AndroidManifest.xml', ...manifests].flatMap(
    file => xml(file).manifest['uses-permission'] ?? [],
  );
  const [removed, asked] = partition(entries, entry => entry.node === 'remove').map(group =>
    group.map(entry => entry.name.replace('android.permission.', '')),
  );

  expect(uniq(difference(asked, removed)).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'INTERNET',
  ]);
});

test('the cloud takes only the snapshots, and a transfer the photos too', () => {
  const snapshots = { domain: 'file', path: 'snapshots/' };
  const photos = { domain: 'file', path: 'photos/' };

  expect(xml('AndroidManifest.xml').manifest.application).toMatchObject({
    allowBackup: 'true',
    dataExtractionRules: '@xml/data_extraction_rules',
    fullBackupContent: '@xml/backup_rules',
  });
  expect(xml('res/xml/data_extraction_rules.xml')['data-extraction-rules']).toEqual({
    'cloud-backup': { include: [snapshots] },
    'device-transfer': { include: [snapshots, photos] },
  });
  expect(xml('res/xml-v28/backup_rules.xml')['full-backup-content']).toEqual({
    include: [snapshots, { ...photos, requireFlags: 'deviceToDeviceTransfer' }],
  });
  expect(xml('res/xml/backup_rules.xml')['full-backup-content']).toEqual({ include: [snapshots] });
});

test.each(['app/build.gradle', 'settings.gradle'])('every path in %s exists', name => {
  const file = path.join(MOBILE, 'android', name);
  const text = read(file);
  const nodeModules = text.match(/nodeModules = file\("(.+)"\)/)?.[1] ?? '';
  const paths = text
    .replaceAll('$nodeModules', nodeModules)
    .replace('%OS-BIN%', 'linux64-bin')
    // The autolinking command runs one folder up.
    .replace('"node", "../', '"node", "../../')
    .match(/(?<=["'])\.\.\/[^"']+/g)!;

  expect(paths.filter(target => !existsSync(path.resolve(file, '..', target)))).toEqual([]);
});

test('only the debug build is signed with the debug key', () => {
  const uses = read(APP, 'build.gradle').matchAll(/(\w+) \{[^{}]*signingConfigs\.debug/g);
  expect([...uses].map(([, buildType]) => buildType)).toEqual(['debug']);
});
