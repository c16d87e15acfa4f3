import { existsSync } from 'node:fs';
import { PATHS } from '@hanken/contract';
import { range } from 'es-toolkit';
import { MediaService } from '../src/media/media.service';
import { ModerationService } from '../src/moderation/moderation.service';
import { SweepService } from '../src/sweep/sweep.service';
import { outcome, type User } from './support/client';
import { eventually } from './support/eventually';
import { useStage } from './support/stage';

const stage = useStage();
let moderation: ModerationService;
let author: User;
let reporters: User[];
let id: string;
let key: string;

beforeEach(async () => {
  moderation = new ModerationService(stage.prisma, stage.api.app.get(MediaService));
  [author, ...reporters] = await Promise.all(range(4).map(() => stage.api.signIn()));
  ({ id, key } = await stage.api.share(author));
});

async function reportAs(...users: (User | undefined)[]) {
  for (const user of users) {
    await stage.api.report(key, user).expect(204);
  }
}

it('hides a photo at the third account, however many other reports it has', async () => {
  const [first, second, third] = reporters;
  await reportAs(first, first, first, second, undefined, undefined, undefined);
  expect(await stage.api.dailyKeys()).toEqual([key]);

  await reportAs(third);
  expect(await stage.api.dailyKeys()).toEqual([]);
  await stage.api.image(key).expect(404);
});

it('lists what waits for review, hidden photos first, with a file to look at', async () => {
  const other = await stage.api.share(author);
  await stage.api.share(author);
  await stage.api.report(other.key);
  await reportAs(...reporters, undefined);

  const listed = await moderation.listReported();
  expect(listed).toMatchObject([
    { key, hidden: true, reports: 4, accounts: 3, reasons: ['spam'] },
    { key: other.key, hidden: false, reports: 1, accounts: 0 },
  ]);
  expect(existsSync(listed[0].path)).toBe(true);
});

it("restores a photo, which the same accounts can't hide again", async () => {
  await reportAs(...reporters);
  await moderation.restore(key);
  await eventually(async () => expect(await stage.api.dailyKeys()).toEqual([key]));

  await reportAs(...reporters);
  await stage.api.image(key).expect(200);
  expect(await moderation.listReported()).toEqual([]);
});

it('removes a photo for good', async () => {
  await moderation.remove(key);
  await stage.api.image(key).expect(404);
  expect(outcome(await stage.api.upload(author, { id }))).toBe('photo_withdrawn');
  expect(outcome(await stage.api.report(key))).toBe('not_found');
  await stage.api.app.get(SweepService).sweep();
  expect(await stage.files()).toEqual([]);
});

it('bans an account, which can delete itself but not escape the ban that way', async () => {
  const other = await stage.api.share(reporters[0]);
  await stage.api.share(author);
  expect(await moderation.ban(key)).toBe(2);
  await stage.api.image(other.key).expect(200);
  expect(outcome(await stage.api.report(other.key, author))).toBe('account_banned');

  await stage.api.http.delete(PATHS.account).set(author.headers).expect(204);
  const again = await stage.api.signIn(author.email);
  expect(outcome(await stage.api.upload(again))).toBe('account_banned');
  expect(await stage.files()).toHaveLength(2);

  await moderation.unban(author.email.toUpperCase());
  expect(outcome(await stage.api.upload(again))).toBe(201);
});

it('finds an account by the id in the list', async () => {
  await reportAs(undefined);
  const [{ accountId }] = await moderation.listReported();
  expect(await moderation.ban(accountId)).toBe(1);
});

it('says when there is nothing to act on', async () => {
  await expect(moderation.restore('p/00')).rejects.toThrow('No photo');
  await expect(moderation.remove('p/00')).rejects.toThrow('No photo');
  await expect(moderation.ban('p/00')).rejects.toThrow('No account');
  await expect(moderation.ban('nobody@example.jp')).rejects.toThrow('No account');
  await expect(moderation.unban(author.email)).rejects.toThrow('not banned');
});
