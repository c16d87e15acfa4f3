import { expect, test } from './support';
import { DISPLAYS } from './support/phone';
import { answer, button, checkIn, openTab } from './support/steps';

const storedToken = page =>
  page.evaluate(async () => JSON.parse(await window.device.keychain.read())?.accessToken);

test('Sign-in shows once, and Skip leads to Home', async ({ app, page }) => {
  await app.open({ welcome: true });
  await expect(page.getByText('not official for any park')).toBeVisible();
  await expect(page.getByText('An account is no backup')).toBeVisible();
  await button(page, 'Skip').click();
  await expect(page.getByText('No visits yet')).toBeVisible();
  await app.restart();
  await expect(page.getByText('No visits yet')).toBeVisible();
});

test('a mailed code signs in, past a typing slip and a wrong code', async ({ app, page }) => {
  const email = `${crypto.randomUUID()}@example.com`;
  const enter = async (field, text) => {
    await page.getByRole('textbox', { name: field }).fill(text);
    await page.keyboard.press('Enter');
  };
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.open({ welcome: true });
  await button(page, 'Create account').click();
  await enter('Email address', 'mika@example');
  await expect(page.getByRole('alert')).toHaveText('Enter an address like name@example.com.');
  await button(page, 'Back').click();
  await button(page, 'Create account').click();
  await expect(page.getByRole('textbox')).toHaveValue('mika@example');

  await enter('Email address', ` ${email.toUpperCase().replace('@', '＠')} `);
  const code = await app.codeFor(email);
  await enter('Code', code === '000000' ? '000001' : '000000');
  await expect(page.getByRole('alert')).toContainText('That code isn’t right');
  await button(page, 'Back').click();
  await button(page, 'Send code').click();
  await expect(page.getByRole('textbox', { name: 'Code' })).toBeEmpty();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await button(page, 'Send a new code').click();
  await expect(page.getByText('A new code is on its way')).toBeVisible();
  const fullWidth = [...(await app.codeFor(email))].map(digit => '０１２３４５６７８９'[digit]);
  await enter('Code', fullWidth.join(''));
  await expect(page.getByText('No visits yet')).toBeVisible();

  await app.restart();
  await openTab(page, 'Profile');
  await expect(page.getByText(email)).toBeVisible();
});

test('the code comes in Japanese to someone who uses the app in it', async ({ app, page }) => {
  const email = `${crypto.randomUUID()}@example.com`;
  await app.open({ welcome: true, lang: 'ja' });
  await button(page, 'サインイン').click();
  await page.getByRole('textbox', { name: 'メールアドレス' }).fill(email);
  await button(page, 'コードを送信').click();
  expect((await app.mailTo(email))[0].subject).toContain('確認コード');
});

test('the field, its error and both buttons fit above the keyboard of the smallest phone', async ({
  app,
  page,
}) => {
  await app.open({ welcome: true });
  await button(page, 'Sign in').click();
  await page.getByRole('textbox').fill('mika@');
  await app.setDisplay({ ...DISPLAYS.narrow, height: DISPLAYS.narrow.height / 2 });
  await button(page, 'Send code').click();
  for (const part of [page.getByRole('textbox'), page.getByRole('alert'), button(page, 'Back')]) {
    await expect(part).toBeInViewport({ ratio: 0.99 });
  }
});

test('a server that never answers gets a retry message, and logging works', async ({
  app,
  page,
}) => {
  await page.route(
    url => url.pathname.startsWith('/api/'),
    () => {},
  );
  await app.open({ welcome: true });
  await button(page, 'Sign in').click();
  await page.getByRole('textbox').fill('mika@example.com');
  await button(page, 'Send code').click();
  await expect(page.getByRole('alert')).toContainText('try again', { timeout: 40_000 });
  await button(page, 'Back').click();
  await button(page, 'Skip').click();
  await checkIn(page, 'Yomiuriland');
  await expect(page.getByText('Nothing logged yet')).toBeVisible();
});

for (const [action, path] of [
  ['Sign out', '/api/auth/logout'],
  ['Delete account', '/api/account'],
]) {
  test(`${action} in Profile ends the token on the phone and the server`, async ({ app, page }) => {
    await app.open();
    await openTab(page, 'Profile');
    await button(page, /^Sign in/).click();
    await expect(page.getByText(await app.signIn())).toBeVisible();
    const headers = { Authorization: `Bearer ${await storedToken(page)}` };

    const response = page.waitForResponse(`**${path}`);
    await button(page, action).click();
    await answer(page, action);
    expect((await response).status()).toBe(204);
    await expect(button(page, /^Sign in/)).toBeVisible();
    expect(await storedToken(page)).toBeUndefined();
    expect((await page.request.post('/api/auth/logout', { headers })).status()).toBe(401);
  });
}
