import { expect, test } from './support';
import { changeShop } from './support/shop';
import { button, checkIn, openTab, paywallOf } from './support/steps';

const now = '2026-05-02T09:00+09:00';

const adOf = page => page.getByRole('complementary', { name: 'Advertisement' });

test('a cancelled or refused purchase changes nothing, and one that succeeds carries on', async ({
  app,
  page,
}) => {
  await app.open({ now, log: 'newcomer' });
  await button(page, /^Apr 24 /).click();
  await changeShop(page, { mode: 'unreachable' });
  await button(page, 'Note for the day').click();
  await expect(paywallOf(page)).toContainText('could not be reached');
  await changeShop(page, { mode: 'cancelled' });
  await button(page, 'Try again').click();
  await expect(paywallOf(page)).toContainText('¥2,900 now, then every year');
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await expect(paywallOf(page)).toContainText('¥380 now, then every month');

  const subscribe = button(page, 'Subscribe');
  for (const mode of ['cancelled', 'refused']) {
    await changeShop(page, { mode });
    await subscribe.click();
    await expect(page.getByRole('alert')).toContainText(mode);
  }
  await changeShop(page, { mode: 'succeed' });
  await subscribe.click();
  await expect(page.getByRole('dialog', { name: 'Note for the day' })).toBeVisible();
});

test('Pro is bought, lapses and is restored, and the theme colour with it', async ({
  app,
  page,
}) => {
  await app.open({ now });
  await openTab(page, 'Profile');
  await button(page, /^Theme color/).click();
  await page.getByRole('radio', { name: 'Sunset' }).click();
  await button(page, 'Use this color').click();
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await button(page, 'Subscribe').click();
  const xp = page.getByText('0 XP', { exact: true });
  await expect(xp).toHaveCSS('color', 'rgb(180, 71, 11)');
  await expect(button(page, /Paid until 1 Jun 2026/)).toBeVisible();

  await app.setClock('2026-06-01T10:00+09:00');
  await app.restart();
  await openTab(page, 'Profile');
  await expect(button(page, /Pro has ended/)).toBeVisible();
  await expect(button(page, /^Theme color Blue/)).toBeVisible();

  await changeShop(page, { receipt: { expiresAt: '2027-06-01T00:00:00Z', isOnThisPhone: false } });
  await button(page, 'Restore purchases').click();
  await app.signIn();
  await expect(button(page, /Paid until 1 Jun 2027/)).toBeVisible();
  await expect(xp).toHaveCSS('color', 'rgb(180, 71, 11)');
});

test('a draft survives the Paywall, and the sign-in that restoring asks for', async ({
  app,
  page,
}) => {
  await app.open({ now });
  await checkIn(page);
  await button(page, /^Entry and exit/).click();
  await button(page, /^Entry date/).click();
  await app.pickDateTime('2026-04-20');
  await button(page, 'Save').click();
  await expect(paywallOf(page).getByRole('heading')).toHaveText(/past date/);

  await changeShop(page, { receipt: { expiresAt: null, isOnThisPhone: false } });
  await button(page, 'Restore purchases').click();
  await app.signIn();
  await expect(button(page, 'Entry date: Mon 20 Apr 2026')).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByText('Added later')).toBeVisible();
});

test('several past visits are added in a row, one at a closed park', async ({ app, page }) => {
  await app.open({ now, plan: 'pro' });
  await openTab(page, 'Profile');
  await button(page, 'Add past visit').click();
  await page.getByRole('searchbox').fill('toshimaen');
  await button(page, /^Toshimaen/).click();
  for (const date of ['1998-08-15', '1999-08-14']) {
    await button(page, /^Entry date/).click();
    await app.pickDateTime(date);
    await page.getByRole('checkbox', { name: 'Cyclone', exact: true }).click();
    await button(page, 'Save and add another').click();
    await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);
  }
  await expect(page.getByText('2 visits added')).toBeVisible();
  await button(page, 'Close').click();
  await expect(page.getByText('270 XP', { exact: true })).toBeVisible();
});

test('a past visit from history opens once it is saved', async ({ app, page }) => {
  await app.open({ now, log: 'newcomer' });
  await button(page, /^All visits/).click();
  await button(page, 'Add past visit Needs Pro').click();
  await button(page, 'Subscribe').click();
  await page.getByRole('searchbox').fill('fuji-q');
  await button(page, /^Fuji-Q Highland/).click();
  await page.getByRole('checkbox', { name: 'Snow' }).click();
  await button(page, 'Save').click();
  await expect(button(page, 'Weather: Snow')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /^May 1 Fuji-Q Highland/)).toBeVisible();
});

test('an ad moves nothing by arriving, and is gone offline', async ({ app, page }) => {
  await app.open();
  const before = await adOf(page).boundingBox();
  await expect(adOf(page)).toContainText('Placeholder ad');
  expect(await adOf(page).boundingBox()).toMatchObject({ height: before.height });
  await app.setOffline(true);
  await expect(adOf(page)).toBeHidden();
});

test('a subscriber’s first launch never shows an ad', async ({ app, page }) => {
  await page.addInitScript(() => {
    window.sawAd = false;
    new MutationObserver(() => {
      window.sawAd ||= document.querySelector('[aria-label=Advertisement]') !== null;
    }).observe(document, { childList: true, subtree: true });
  });
  await app.open({ log: 'newcomer', plan: 'pro' });
  await openTab(page, 'Profile');
  await expect(button(page, /Paid until/)).toBeVisible();
  expect(await page.evaluate(() => window.sawAd)).toBe(false);
});

test('a subscriber is sent to the store to cancel', async ({ app, page }) => {
  await app.open({ plan: 'pro' });
  await page.evaluate(() => (window.open = url => void (window.opened = url)));
  await openTab(page, 'Profile');
  await button(page, /Paid until/).click();
  await button(page, 'Change or cancel').click();
  expect(await page.evaluate(() => window.opened)).toMatch(/^https:.*\/account\/subscriptions$/);
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('the panel steers the billing of the running app', async ({ app, page }) => {
    await app.open({ log: 'newcomer', plan: 'pro' });
    const phone = page.frameLocator('iframe');
    await openTab(phone, 'Profile');
    await expect(button(page, 'Pro')).toHaveAttribute('aria-pressed', 'true');
    await button(page, 'Expired').click();
    await button(phone, /Pro has ended/).click();
    await button(page, 'Refused').click();
    await button(phone, 'Subscribe').click();
    await expect(phone.getByRole('alert')).toContainText('refused');
  });
});
