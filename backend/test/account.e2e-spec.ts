import { PATHS } from '@hanken/contract';
import { outcome } from './support/client';
import { useStage } from './support/stage';

const stage = useStage();
const submit = (form: object) =>
  stage.api.http.post(PATHS.accountDeletionPage).type('form').send(form);

it("deletes an account with its tokens, photos and files, and no one else's", async () => {
  const [leaver, other] = [await stage.api.signIn(), await stage.api.signIn()];
  const tablet = await stage.api.signIn(leaver.email);
  const [gone, kept] = [await stage.api.share(leaver), await stage.api.share(other)];

  await stage.api.http.delete(PATHS.account).set(leaver.headers).expect(204);

  await stage.api.logout(tablet).expect(401);
  await stage.api.image(gone.key).expect(404);
  expect(await stage.api.dailyKeys()).toEqual([kept.key]);
  expect(await stage.files()).toHaveLength(2);
  expect(await stage.prisma.account.count({ where: { email: leaver.email } })).toBe(0);
  expect((await stage.api.signIn(leaver.email)).tag).not.toBe(leaver.tag);
});

describe('the deletion page', () => {
  it('speaks the language of the browser', async () => {
    await stage.api.http
      .get(PATHS.accountDeletionPage)
      .set('Accept-Language', 'ja')
      .expect('Content-Type', 'text/html; charset=utf-8')
      .expect('Content-Security-Policy', /frame-ancestors 'self'/)
      .expect(200, /アカウントの削除/);
  });

  it('deletes an account once the mailed code is right', async () => {
    const user = await stage.api.signIn();
    const { email } = user;
    await stage.api.share(user);

    await submit({ email }).expect(200, /name="code"/);
    expect(stage.api.mailTo(email).subject).toContain('delete');
    await submit({ email, code: '12' }).expect(400, /name="code"[^]*isn't the code/);
    expect(await stage.files()).toHaveLength(2);

    await submit({ email, code: stage.api.codeOf(email) }).expect(200, /Account deleted/);
    await stage.api.logout(user).expect(401);
    expect(await stage.files()).toEqual([]);
    await submit({ email, code: stage.api.codeOf(email) }).expect(400, /Ask for a new one/);
  });

  it('takes no code that was mailed for signing in', async () => {
    const user = await stage.api.signIn();
    const { email, code } = await stage.api.askForCode(user.email);
    await submit({ email, code }).expect(400);
    expect(outcome(await stage.api.upload(user))).toBe(201);
  });

  it('shows what was typed as text', async () => {
    const { text } = await submit({ email: '"><b id="typed">' }).expect(400, /Check the address/);
    expect(text).toContain('value="&quot;&gt;&lt;b id=&quot;typed&quot;&gt;"');
  });
});
