import { randomUUID } from 'node:crypto';
import { LIMITS, PATHS } from '@hanken/contract';
import { countBy, range } from 'es-toolkit';
import type { Response } from 'supertest';
import { maintain } from '../src/commands/maintenance';
import { newEmail, outcome, type Client, type User } from './support/client';
import { eventually } from './support/eventually';
import { holdWrites } from './support/hold';
import { useStage } from './support/stage';

const stage = useStage();
let second: Client;
beforeAll(async () => {
  second = await stage.addServer();
});

/** Sends all at once, to the two instances in turn, and counts each outcome. */
async function race(count: number, send: (api: Client, index: number) => Promise<Response>) {
  const sent = range(count).map(index => send(index % 2 ? second : stage.api, index));
  return countBy(await Promise.all(sent), outcome);
}

describe('two instances', () => {
  it('accept a code once', async () => {
    const { email, code } = await stage.api.askForCode();
    expect(await race(12, api => api.login(email, code))).toEqual({ 200: 1, expired_code: 11 });
  });

  it('allow a code five tries in all', async () => {
    const { email, code, wrong } = await stage.api.askForCode();
    expect(await race(12, api => api.login(email, wrong))).toEqual({
      wrong_code: 5,
      expired_code: 7,
    });
    await second.login(email, code).expect(400);
  });

  it("share an address's limit", async () => {
    const email = newEmail();
    expect(await race(12, api => api.register(email))).toEqual({ 200: 5, too_many_codes: 7 });
    expect(stage.mail.inbox.filter(({ to }) => to === email)).toHaveLength(5);
  });

  it("share an account's limit", async () => {
    const user = await stage.api.signIn();
    for (let left = LIMITS.photosPerAccountPerDay; left > 2; left--) {
      await stage.api.share(user);
    }
    expect(await race(8, api => api.upload(user))).toEqual({ 201: 2, too_many_photos: 6 });
  });

  it('store one photo once', async () => {
    const [user, id] = [await stage.api.signIn(), randomUUID()];
    expect(await race(8, api => api.upload(user, { id }))).toEqual({ 201: 8 });
    const photos = await stage.prisma.photo.findMany();
    expect(photos).toHaveLength(1);
    expect(await stage.files()).toHaveLength(2);
    await second.image(photos[0].key).expect(200);
  });

  it('hide a photo that three accounts report at once', async () => {
    const users = await Promise.all(range(3).map(() => second.signIn()));
    const { key } = await stage.api.share(await stage.api.signIn());
    expect(await race(3, (api, index) => api.report(key, users[index]))).toEqual({ 204: 3 });
    await second.image(key).expect(404);
  });

  it("follow each other's uploads, withdrawals and logouts", async () => {
    const user = await stage.api.signIn();
    const { id, key } = await stage.api.share(user);
    await eventually(async () => expect(await second.dailyKeys()).toEqual([key]));

    await stage.api.withdraw(id);
    await second.image(key).expect(404);
    await eventually(async () => expect(await second.dailyKeys()).toEqual([]));

    await stage.api.logout(user);
    await second.logout(user).expect(401);
  });
});

it.each<[string, (user: User, id: string) => Promise<unknown>]>([
  ['a withdrawal', (_user, id) => second.withdraw(id).expect(204)],
  ['deleting the account', user => second.http.delete(PATHS.account).set(user.headers).expect(204)],
  ['a ban', user => maintain(({ moderation }) => moderation.ban(user.email), stage.settings)],
])('an upload in mid-commit does not outlive %s', async (_name, takeDown) => {
  const [user, id] = [await stage.api.signIn(), randomUUID()];
  const hold = await holdWrites(stage.settings.DATABASE_URL, 'Photo');
  const upload = stage.api.upload(user, { id });
  await hold.waiting(1);
  await Promise.all([upload, takeDown(user, id), hold.waiting(2).finally(hold.release)]);

  expect(outcome(await upload)).toBe(201);
  expect(await stage.prisma.photo.count()).toBe(0);
});
