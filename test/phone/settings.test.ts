import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { readBuildSettings } from '../../mobile/scripts/build-settings';
import { MOBILE, run, scratchFolder, SLOW_MS } from './project';

jest.setTimeout(SLOW_MS);

const root = scratchFolder();
writeFileSync(
  path.join(root, '.env'),
  [
    'JWT_SECRET=server-secret',
    'API_URL=https://file.example',
    'ANDROID_KEYSTORE_FILE=keys/upload.jks',
    'ANDROID_KEY_PASSWORD="a #b=c" # quoted',
    'IOS_DEVELOPMENT_TEAM=ABCDE12345',
  ].join('\r\n'),
);

test('the environment wins over .env, a blank is unset, and paths start at the root', () => {
  const environment = { API_URL: 'https://ci.example', IOS_DEVELOPMENT_TEAM: '' };
  const settings = readBuildSettings(environment, root);

  expect(settings).toMatchObject({
    API_URL: 'https://ci.example',
    IOS_DEVELOPMENT_TEAM: 'ABCDE12345',
    signing: {
      ANDROID_KEYSTORE_FILE: path.join(root, 'keys/upload.jks'),
      ANDROID_KEY_ALIAS: '',
      ANDROID_KEY_PASSWORD: 'a #b=c',
    },
  });
  expect(JSON.stringify(settings)).not.toContain('server-secret');
});

test('Gradle and CocoaPods get JSON, with a version that both stores accept', async () => {
  const { stdout } = await run(process.execPath, [path.join(MOBILE, 'scripts/build-settings.js')]);
  const { version, buildNumber } = JSON.parse(stdout);
  expect(version).toMatch(/^\d{1,3}\.\d{1,3}\.\d{1,3}$/);
  expect(buildNumber).toBeGreaterThanOrEqual(1_000_000);
});

describe('Babel, started beside a .env', () => {
  async function compile(source: string) {
    const options = { configFile: path.join(MOBILE, 'babel.config.js'), filename: 'leak.js' };
    const script = `require(process.argv[1]).transformSync(...JSON.parse(process.argv[2])).code`;
    const args = ['-p', script, require.resolve('@babel/core'), JSON.stringify([source, options])];
    return (await run(process.execPath, args, { cwd: root })).stdout;
  }

  test('refuses to import a server secret', async () => {
    await expect(compile("import { JWT_SECRET } from '@env'; use(JWT_SECRET);")).rejects.toThrow(
      'not present in allowlist',
    );
  });

  test('does not inline one from process.env', async () => {
    expect(await compile('use(process.env.JWT_SECRET);')).toContain('process.env.JWT_SECRET');
  });
});
