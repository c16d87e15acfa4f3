import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { LIMITS, PATHS } from '@hanken/contract';
import { MediaService } from '../src/media/media.service';
import { createPool } from '../src/prisma/pool';
import { SweepService } from '../src/sweep/sweep.service';
import { newEmail, outcome, type Client, type User } from './support/client';
import { eventually } from './support/eventually';
import { holdWrites } from './support/hold';
import { startProxy } from './support/proxy';
import { useStage } from './support/stage';

const stage = useStage();

async function serveThroughProxy(setting: 'DATABASE_URL' | 'SMTP_URL', { down = false } = {}) {
  const proxy = await startProxy(stage.settings[setting]);
  stage.closers.push(proxy.stop);
  if (down) {
    proxy.cut();
  }
  return { proxy, api: await stage.addServer({ [setting]: proxy.url }) };
}

async function tryEverything(api: Client, user: User) {
  const responses = await Promise.all([
    api.http.get('/health/ready'),
    api.http.get(PATHS.catalog),
    api.http.get(PATHS.dailyPhotos),
    api.register(newEmail()),
    api.upload(user),
    api.withdraw(randomUUID()),
  ]);
  return responses.map(outcome);
}
const ALL_WORK = [200, 200, 200, 200, 201, 204];
const NONE_WORK = ALL_WORK.map(() => 'database_unavailable');

describe('without PostgreSQL', () => {
  it('starts, answers 503, stores nothing and recovers each time', async () => {
    const user = await stage.api.signIn();
    const { proxy, api } = await serveThroughProxy('DATABASE_URL', { down: true });
    await api.http.get('/health').expect(200);
    expect(await tryEverything(api, user)).toEqual(NONE_WORK);
    expect(await stage.files()).toEqual([]);
    await api.app.get(SweepService).sweep();

    proxy.mend();
    expect(await tryEverything(api, user)).toEqual(ALL_WORK);
    proxy.cut();
    await api.logout(user).expect(503).expect('Retry-After', '5');
    proxy.mend();
    await eventually(async () => expect(await tryEverything(api, user)).toEqual(ALL_WORK));

    proxy.stop();
    await eventually(() => api.http.get(PATHS.catalog).expect(503));
    await eventually(() => api.http.get(PATHS.dailyPhotos).expect(503));
    expect(await tryEverything(api, user)).toEqual(NONE_WORK);
  });

  it.each(['cut', 'silence', 'shutdown'] as const)('survives a %s in mid-upload', async fault => {
    const [user, id] = [await stage.api.signIn(), randomUUID()];
    const { proxy, api } = await serveThroughProxy('DATABASE_URL');
    const hold = await holdWrites(stage.settings.DATABASE_URL, 'Photo');
    const upload = api.upload(user, { id });
    await hold.waiting();
    await (fault === 'shutdown' ? hold.terminateWaiting() : proxy[fault]());
    await hold.release();
    expect(outcome(await upload)).toBe('database_unavailable');
    expect(await stage.prisma.photo.count()).toBe(0);

    proxy.mend();
    const { key } = (await api.upload(user, { id })).body;
    await stage.sweepLooseFiles();
    expect(await stage.files()).toHaveLength(2);
    await stage.api.image(key).expect(200);
  });

  it('outlives a connection that is ended just as the pool hands it out', async () => {
    const pool = createPool(stage.settings.DATABASE_URL);
    const client = await pool.connect();
    await Promise.all([
      new Promise(resolve => client.once('end', resolve)),
      stage.prisma.$executeRaw`SELECT pg_terminate_backend(${client.processID}::int)`,
    ]);
    await eventually(() => expect(pool.totalCount).toBe(0));
  });

  it('loses neither a code nor its ten connections to transactions that are cut short', async () => {
    const { proxy, api } = await serveThroughProxy('DATABASE_URL');
    const { email, code } = await api.askForCode();
    for (let cuts = 0; cuts < 11; cuts++) {
      const hold = await holdWrites(stage.settings.DATABASE_URL, 'Session');
      await Promise.all([api.login(email, code).expect(503), hold.waiting().then(proxy.cut)]);
      await hold.release();
      proxy.mend();
    }
    await api.login(email, code).expect(200);
  });
});

describe('without SMTP', () => {
  it('answers 503, at no cost to the limit or the earlier code', async () => {
    const { proxy, api } = await serveThroughProxy('SMTP_URL');
    const { email, code } = await api.askForCode();
    proxy.cut();
    for (let asked = 0; asked <= LIMITS.codesPerAddressPerHour; asked++) {
      expect(outcome(await api.register(email))).toBe('mail_unavailable');
    }
    await api.http.get('/health/ready').expect(200);
    await api.login(email, code).expect(200);

    proxy.mend();
    await api.signIn(email);
  });

  it('gives up on a server that says nothing', async () => {
    const { proxy, api } = await serveThroughProxy('SMTP_URL');
    proxy.silence();
    expect(outcome(await api.register(newEmail()))).toBe('mail_unavailable');
  });
});

it("answers 503 while the media folder can't be written", async () => {
  const [user, id] = [await stage.api.signIn(), randomUUID()];
  const MEDIA_DIR = path.join(stage.settings.MEDIA_DIR, 'blocked');
  await writeFile(MEDIA_DIR, '');
  const api = await stage.addServer({ MEDIA_DIR });
  expect(outcome(await api.http.get('/health/ready'))).toBe('storage_unavailable');
  expect(outcome(await api.upload(user, { id }))).toBe('storage_unavailable');
  expect(await api.daily()).toEqual([]);

  await rm(MEDIA_DIR);
  await api.image((await api.upload(user, { id })).body.key).expect(200);
  await rm(MEDIA_DIR, { recursive: true });
});

it("goes on deleting withdrawn photos' files past one that won't go, and tries that again", async () => {
  const user = await stage.api.signIn();
  const [stuck, other] = [await stage.api.share(user), await stage.api.share(user)];
  const { file } = await stage.prisma.photo.findUnique({ where: { key: stuck.key } });
  const obstacle = stage.api.app.get(MediaService).pathOf(file, 'image');
  await stage.sweepLooseFiles();
  await rm(obstacle).then(() => mkdir(obstacle));

  await stage.api.withdraw(stuck.id, other.id).expect(204);
  expect(await stage.prisma.looseFile.findMany()).toMatchObject([{ file }]);

  await rm(obstacle, { recursive: true }).then(() => writeFile(obstacle, ''));
  await stage.sweepLooseFiles();
  expect([await stage.files(), await stage.prisma.looseFile.count()]).toEqual([[], 0]);
});
