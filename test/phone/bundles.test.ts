import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, statSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import path from 'node:path';
import { retry } from 'es-toolkit';
import { MOBILE, reactNative, read, ROOT, run, scratchFolder, SLOW_MS } from './project';

jest.setTimeout(SLOW_MS);

const SECRET = 'must-not-reach-a-phone';
const SETTINGS = {
  API_URL: 'https://api.hanken.example',
  PUBLISHER_EMAIL: 'contact@hanken.example',
  ANDROID_KEYSTORE_PASSWORD: SECRET,
  ANDROID_KEY_PASSWORD: SECRET,
  ANDROID_MAPS_API_KEY: SECRET,
  DATABASE_URL: SECRET,
  JWT_SECRET: SECRET,
  POSTGRES_PASSWORD: SECRET,
  SMTP_URL: SECRET,
};
const WORKERS = ['--max-workers', process.env.METRO_WORKERS ?? '2'];
const HERMESC = path.join(
  ROOT,
  'node_modules/hermes-compiler/hermesc',
  { darwin: 'osx-bin', win32: 'win64-bin' }[process.platform as string] ?? 'linux64-bin',
  'hermesc',
);
const scratch = scratchFolder();

function bundleRelease(platform: string, output: string, settings = SETTINGS) {
  return reactNative(
    [
      ...['bundle', '--entry-file', 'index.js', '--platform', platform, ...WORKERS],
      ...['--dev', 'false', '--minify', 'false', '--assets-dest', `${output}-assets`],
      ...['--bundle-output', output, '--sourcemap-output', `${output}.map`],
    ],
    settings,
  );
}

describe.each([
  ['android', path.join('drawable-xxhdpi', 'assets_pins_visited.png')],
  ['ios', path.join('assets', 'assets', 'pins', 'visited@3x.png')],
])('the %s release bundle', (platform, pin) => {
  const bundle = path.join(scratch, platform);
  beforeAll(() => bundleRelease(platform, bundle));

  test('compiles with Hermes', async () => {
    await run(HERMESC, ['-w', '-O', '-emit-binary', '-out', `${bundle}.hbc`, bundle]);
    expect(statSync(`${bundle}.hbc`).size).toBeGreaterThan(1_000_000);
  });

  test('holds the app and its libraries, and no stand-in, test or server code', () => {
    const ours = (JSON.parse(read(`${bundle}.map`)).sources as string[])
      .filter(source => path.isAbsolute(source) && !source.includes('node_modules'))
      .map(source => path.relative(ROOT, source).replaceAll(path.sep, '/'));

    expect(ours).toContain('mobile/App.tsx');
    expect(ours.filter(file => !/^(mobile|contract|sheets)\//.test(file))).toEqual([]);
    expect(ours.filter(file => /\/(dev|test|__tests__)\/|\.(test|spec)\./.test(file))).toEqual([]);
  });

  test("has its settings and none of the server's secrets", () => {
    const code = read(bundle);
    expect(code.includes(SETTINGS.API_URL)).toBe(true);
    expect(code.includes(SETTINGS.PUBLISHER_EMAIL)).toBe(true);
    expect(code.includes('hasAndroidMapsKey: true')).toBe(true);
    expect(code.includes(SECRET)).toBe(false);
  });

  test('comes with the pins', () => {
    expect(readdirSync(`${bundle}-assets`, { recursive: true })).toContain(pin);
  });
});

test('a release that would talk plain HTTP is refused', async () => {
  const settings = { ...SETTINGS, API_URL: 'http://api.hanken.example' };
  await expect(bundleRelease('ios', path.join(scratch, 'http'), settings)).rejects.toThrow(
    'A release needs an https:// API_URL',
  );
});

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return String(port);
}

test('Metro serves the dev entry where both debug builds ask for it', async () => {
  const android = read('android/app/src/main/java/app/hanken/MainApplication.kt');
  const [, entry] = android.match(/BuildConfig.DEBUG\) "(.+?)"/)!;
  expect(read('ios/Hanken/AppDelegate.swift')).toContain(`forBundleRoot: "${entry}"`);

  const port = await freePort();
  // Metro's own command, since React Native's also goes online for updates and its debugger.
  const command = [path.join(ROOT, 'node_modules/metro/src/cli.js'), 'start', ...WORKERS];
  const metro = spawn(process.execPath, [...command, '--host', '127.0.0.1', '--port', port], {
    cwd: MOBILE,
    env: { ...process.env, NODE_ENV: 'development', ...SETTINGS },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  try {
    const url = `http://127.0.0.1:${port}/${entry}.bundle?platform=android&dev=true`;
    const response = await retry(() => fetch(url), { retries: 120, delay: 1000 });
    const code = await response.text();

    expect(response.ok || code.slice(0, 2000)).toBe(true);
    expect(code.includes('dev/phone/index.js')).toBe(true);
    expect(code.includes(SECRET)).toBe(false);
  } finally {
    metro.kill();
  }
});
