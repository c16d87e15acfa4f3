import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { appendFile, cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { CATALOG_DIR } from '@hanken/catalog';
import { catalogSchema, PATHS } from '@hanken/contract';
import { PROJECT_ROOT } from '../src/settings/settings';
import { outcome } from './support/client';
import { eventually } from './support/eventually';
import { canvas } from './support/fixtures';
import { holdWrites } from './support/hold';
import { serve } from './support/serve';
import { useStage } from './support/stage';

const stage = useStage({ published: false });
const AT_A_PARK = { parkId: 'fuji-q-highland' };

function run(program: string, args: string[], settings: Record<string, string> = {}) {
  const env = { ...process.env, ...settings };
  return promisify(execFile)(program, args, { cwd: PROJECT_ROOT, env });
}

const built = (entry: string) => ['--conditions=built', `backend/dist/${entry}.js`];

async function command(...args: string[]) {
  const { DATABASE_URL } = stage.settings;
  return (await run(process.execPath, [...built('cli'), ...args], { DATABASE_URL })).stdout;
}

beforeAll(async () => {
  await run('npm', ['run', 'build']);
  expect(await command('catalog', 'publish')).toMatch(/^Published version/);
});

describe('the built server', () => {
  it('refuses to start on bad settings, and names them all', async () => {
    const settings = { ...stage.settings, JWT_SECRET: 'secret', SMTP_URL: 'mail' };
    await expect(run(process.execPath, built('main'), settings)).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/^Fix these settings.*\n.*JWT_SECRET.*\n.*SMTP_URL.*\n$/),
    });
  });

  it('loses nothing that it acknowledged when it is killed in mid-upload', async () => {
    const { api, child, closed } = await serve(stage, built('main'));
    const [user, id] = [await api.signIn(), randomUUID()];
    const acknowledged = [];
    for (const format of ['jpeg', 'png', 'webp'] as const) {
      const file = await canvas(64, 48).toFormat(format).toBuffer();
      acknowledged.push((await api.share(user, AT_A_PARK, file)).key);
    }
    const hold = await holdWrites(stage.settings.DATABASE_URL, 'Photo');
    await Promise.all([
      expect(api.upload(user, { ...AT_A_PARK, id })).rejects.toMatchObject({ code: 'ECONNRESET' }),
      hold.waiting().then(() => child.kill('SIGKILL')),
      closed,
    ]);
    await hold.release();
    expect(await stage.api.dailyKeys()).toEqual(acknowledged);

    const retried = (await stage.api.upload(user, { ...AT_A_PARK, id })).body.key;
    await stage.sweepLooseFiles();
    expect(await stage.files()).toHaveLength(8);
    for (const key of [...acknowledged, retried]) {
      await stage.api.image(key).expect(200);
    }
  });

  it('finishes its requests when told to stop, and logs them with nothing private', async () => {
    const { api, child, closed, lines } = await serve(stage, built('main'));
    const [user, id] = [await api.signIn(), randomUUID()];
    await api.register('mika@nowhere.invalid').expect(400);
    await api.http.get(`/${user.email}?code=${api.codeOf(user.email)}`).expect(404);
    await api.http.post(PATHS.login).type('json').send(`{"email":${user.email}}`).expect(400);

    const hold = await holdWrites(stage.settings.DATABASE_URL, 'Photo');
    const upload = api.upload(user, { ...AT_A_PARK, id });
    await hold.waiting();
    child.kill('SIGTERM');
    await eventually(() => expect(fetch(`${api.url}/health`)).rejects.toBeDefined());
    await hold.release();
    expect(outcome(await upload)).toBe(201);
    expect(await closed).toEqual([0, null]);

    const entries = lines.map(line => ({ ...JSON.parse(line), pid: undefined }));
    expect(entries).toContainEqual(expect.objectContaining({ route: '/photos', status: 201 }));
    expect(entries).toContainEqual(expect.objectContaining({ error: 'invalid_email' }));
    expect(entries).toContainEqual(expect.objectContaining({ error: 'invalid_request' }));
    const token = user.headers.Authorization.split(' ')[1];
    for (const secret of [user.email, 'mika@', api.codeOf(user.email), token, id, '127.0.0.1']) {
      expect(JSON.stringify(entries)).not.toContain(secret);
    }
  });
});

describe('the built commands', () => {
  it('take a new park from a CSV file to a running server', async () => {
    const dir = await mkdtemp(path.join(tmpdir(), 'hanken-catalog-'));
    stage.closers.push(() => rm(dir, { recursive: true }));
    for (const file of ['parks.csv', 'attractions.csv', 'version.json']) {
      await cp(path.join(CATALOG_DIR, file), path.join(dir, file));
    }
    await appendFile(
      path.join(dir, 'parks.csv'),
      'stub-land,Stub Land,半券ランド,はんけんらんど,,JP,JP-13,35.7,139.6,Asia/Tokyo,theme,false,,sourced,wikidata\n',
    );
    await expect(command('catalog', 'publish', '--dir', dir)).rejects.toThrow(
      /Nothing was published/,
    );

    await command('catalog', 'build', '--dir', dir, '--snapshot', path.join(dir, 'bundled.json'));
    expect(await command('catalog', 'diff', '--dir', dir)).toMatch(
      /^\+ park stub-land: Stub Land\n/,
    );
    expect(await command('catalog', 'publish', '--dir', dir)).toMatch(/Changes: 1\./);

    await eventually(async () => {
      const { parks } = catalogSchema.parse((await stage.api.http.get(PATHS.catalog)).body);
      expect(parks.map(({ id }) => id)).toContain('stub-land');
    });
  });

  it('list a reported photo and remove it', async () => {
    const { key } = await stage.api.share(await stage.api.signIn(), AT_A_PARK);
    await stage.api.report(key);
    expect(await command('moderate', 'list')).toContain(`${key} (shown)`);
    await command('moderate', 'remove', key);
    await stage.api.image(key).expect(404);
  });
});
