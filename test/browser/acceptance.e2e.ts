import sharp from 'sharp';
import { PAPER, SCHEMES } from '../../mobile/src/theme/artwork';
import { expect, test } from './support';
import { coverage, difference } from './support/photos';
import {
  button,
  checkIn,
  dailyStrip,
  expectXp,
  field,
  find,
  group,
  logADay,
  openTab,
  paywallOf,
  shown,
  ticket,
} from './support/steps';

const MORNING = '2027-01-07T09:00+09:00';

/** The paths that the app asks of the backend from now on. */
function watchRequests(page) {
  const paths: string[] = [];
  page.on('request', request => {
    const { pathname } = new URL(request.url());
    if (pathname.startsWith('/api/')) {
      paths.push(pathname.slice('/api'.length));
    }
  });
  return paths;
}

test('1. a first check-in shows on Home with a running timer and 150 XP', async ({ app, page }) => {
  await app.open({ now: MORNING });
  await checkIn(page);
  await button(page, 'Back').click();
  await expect(ticket(page)).toContainText('Fuji-Q Highland');
  await app.setClock('2027-01-07T13:30+09:00');
  await expect(page.locator('[role=timer]')).toHaveText(/^4:\d\d:\d\d$/);
  await expectXp(page, 150);
});

test('2. the ride form refuses a wait of 700, and three rides earn 30 XP', async ({
  app,
  page,
}) => {
  await app.open({ now: MORNING });
  await checkIn(page);
  await button(page, 'Ride').click();
  await button(page, /^Fujiyama Coaster/).click();
  await field(page, 'Count').fill('３');
  await field(page, 'Wait minutes').fill('700');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(/from 0 to 600 minutes/);
  await expect(field(page, 'Wait minutes')).toHaveValue('700');
  await app.expectAccessible();

  await field(page, 'Wait minutes').fill('45');
  await button(page, 'Save').click();
  await expect(button(page, /^Fujiyama × 3.*45 min wait/)).toBeVisible();
  await button(page, 'Back').click();
  await expectXp(page, 180);
});

test('3. with location refused there is no Nearby list, and search works', async ({
  app,
  page,
}) => {
  await app.open();
  await button(page, 'Check in').click();
  await expect(shown(page, /^Allow location/)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Nearby' })).toBeHidden();
  await app.expectAccessible();
  for (const [query, park] of [
    ['ﾃﾞｨｽﾞﾆｰ', /^Tokyo Disneyland/],
    ['ＵＳＪ', /^Universal Studios Japan/],
    ['ひらパー', /^Hirakata Park/],
  ] as const) {
    await page.getByRole('searchbox').fill(query);
    await expect(button(page, park)).toBeVisible();
  }
});

test('4. an exit before the entry is blocked with a message', async ({ app, page }) => {
  await app.open({ now: MORNING });
  await checkIn(page);
  await button(page, /^Entry and exit times/).click();
  await button(page, /^Exit time/).click();
  await app.pickDateTime('08:00');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Exit time must be after entry time.');
  await app.expectAccessible();
  await app.restart();
  await expect(button(page, 'Check out')).toBeVisible();
});

test('5. editing a visit from 8 days ago opens the Paywall, by every way in', async ({
  app,
  page,
}) => {
  await app.open({ now: '2026-05-02T09:00+09:00', log: 'newcomer' });
  await button(page, /^Apr 24 /).click();
  const ways = ['Ride', 'Meal', 'Photo', 'Note', 'Delete visit', 'Note for the day'];
  for (const name of [...ways, /^Entry and exit/, /^Weather/, /^Companions/, /min wait/]) {
    await button(page, name).first().click();
    await expect(paywallOf(page).getByRole('heading')).toHaveText(/after 7 days/);
    await page.keyboard.press('Escape');
  }
  await app.expectAccessible();
});

test('6. a past visit added from Park Detail is saved as back-filled, and counts in the statistics', async ({
  app,
  page,
}) => {
  await app.open({ plan: 'pro' });
  await find(page, 'ふじきゅう', /^Fuji-Q Highland/);
  await app.expectAccessible();
  await button(page, 'Add past visit').click();
  await button(page, 'Save').click();
  await expect(page.getByText('Added later')).toBeVisible();

  const stored = await page.evaluate(async () => {
    const { storage } = window.device;
    const keys = (await storage.getAllKeys()).filter(key => key.startsWith('visit/'));
    return Object.values(await storage.getMany(keys)).map(text => JSON.parse(text).data);
  });
  expect(stored).toMatchObject([
    { parkId: 'fuji-q-highland', isBackfilled: true, status: 'closed' },
  ]);
  await app.restart();
  await openTab(page, 'Stats');
  await expect(group(page, 'Days visited 1')).toBeVisible();
});

test('7. offline, a meal and a ride are saved and the community strip is hidden', async ({
  app,
  page,
}) => {
  await app.open();
  await expect(dailyStrip(page)).toBeVisible();
  await app.setOffline(true);
  await expect(dailyStrip(page)).toBeHidden();
  await checkIn(page);
  await button(page, 'Meal').click();
  await page.getByRole('textbox', { name: 'Item name' }).fill('Yoshida udon');
  await button(page, 'Save').click();
  await button(page, 'Ride').click();
  await button(page, /^Log Fujiyama$/i).click();
  await button(page, 'Check out').click();
  await expect(page.getByRole('status')).toContainText('Checked out');

  await app.restart();
  await expect(page.getByText('1 ride · 1 meal')).toBeVisible();
  await expect(dailyStrip(page)).toBeHidden();
  await app.setOffline(false);
  await expect(dailyStrip(page)).toBeVisible();
});

test('8. two parks on the same day are one day visited and two bars', async ({ app, page }) => {
  const bars = group(page, 'Visits by park').getByRole('listitem');
  await logADay(app, page);
  await button(page, 'Check out').click();
  await button(page, 'Back').click();
  await openTab(page, 'Stats');
  await expect(bars).toHaveCount(1);

  await openTab(page, 'Home');
  await checkIn(page, 'Yomiuriland');
  await button(page, 'Back').click();
  await openTab(page, 'Stats');
  await expect(bars).toHaveText(['Yomiuriland1', 'Fuji-Q Highland1']);
  await expect(group(page, 'Days visited 1')).toBeVisible();
  await app.expectAccessible();

  await button(page, /^Average wait/).click();
  await expect(paywallOf(page)).toBeVisible();
});

test('9. with daily photos off, the strip goes and no request is made for it', async ({
  app,
  page,
}) => {
  await app.open();
  await expect(dailyStrip(page)).toBeVisible();
  await openTab(page, 'Profile');
  await page.getByRole('switch', { name: 'Daily photos' }).click();
  await expect(page.getByRole('switch', { name: 'Daily photos' })).not.toBeChecked();
  await openTab(page, 'Home');
  await expect(button(page, 'Check in')).toBeVisible();
  await expect(dailyStrip(page)).toBeHidden();

  const paths = watchRequests(page);
  for (const wake of [() => app.restart(), () => app.setForeground(true)]) {
    await Promise.all([page.waitForResponse('**/api/catalog*'), wake()]);
  }
  await expect(button(page, 'Check in')).toBeVisible();
  expect(new Set(paths)).toEqual(new Set(['/catalog']));
});

test('10. a summary card reaches the share sheet as a PNG, and Pro templates are locked', async ({
  app,
  page,
}) => {
  await logADay(app, page);
  // Leaves toasts and celebrations behind, which would be in the picture of the preview.
  await app.restart();
  await button(page, /^In the park/).click();
  await button(page, 'Share').click();
  const preview = group(page, 'Preview');
  await expect(preview).toContainText(
    /SAT 2 MAY 2026Fuji-Q Highland.*3RIDES130TOP KM\/H.*Fujiyama× 3/,
  );
  await app.expectAccessible();
  const onScreen = await preview.locator('> div').screenshot();

  await button(page, 'Share').click();
  const [{ name, buffer }] = await app.saveShared();
  expect(name).toBe('hanken-summary.png');
  expect(await sharp(buffer).metadata()).toMatchObject({
    format: 'png',
    width: 1080,
    height: 1920,
  });
  expect((await sharp(buffer).stats()).isOpaque).toBe(true);
  expect(await coverage(buffer, SCHEMES.blue.ground)).toBeGreaterThan(0.3);
  expect(await coverage(buffer, PAPER.ink)).toBeGreaterThan(0.005);
  expect(await difference(buffer, onScreen)).toBeLessThan(4);

  await page.getByRole('radio', { name: 'Square' }).click();
  await button(page, 'Share').click();
  const [square] = await app.saveShared();
  expect(await sharp(square.buffer).metadata()).toMatchObject({ width: 1080, height: 1080 });

  await expect(page.getByRole('radio', { name: 'Needs Pro' })).toHaveCount(5);
  await page.getByRole('radio', { name: 'Photo ticket' }).click();
  await expect(paywallOf(page)).toBeVisible();
});

test('11. closed parks have a grey pin only with the toggle on, and are never in the picker', async ({
  app,
  page,
}) => {
  const toggle = page.getByRole('switch', { name: 'Closed parks' });
  const pin = button(page, 'Toshimaen · Closed · Closed coasters');
  await app.open();
  await openTab(page, 'Map');
  await expect(toggle).not.toBeChecked();
  await page.getByRole('searchbox').fill('Studio Tour Tokyo');
  await button(page, /^Show Warner.* on the map/).click();
  await expect(button(page, /^Warner.*Tour Tokyo · Unvisited$/)).toBeVisible();
  await expect(page.locator('[data-status=closed]')).toHaveCount(0);

  await toggle.click();
  await expect(pin).toHaveAttribute('data-status', 'closed');
  await pin.click();
  await expect(page.getByRole('heading', { name: 'Toshimaen' })).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Show more of the list').click();
  await page.getByText(/^Closed coasters: .*Cyclone/).click({ trial: true });
  await app.expectAccessible();

  await openTab(page, 'Home');
  await button(page, 'Check in').click();
  await page.getByRole('searchbox').fill('Toshimaen');
  await expect(button(page, /^Add “Toshimaen”/)).toBeVisible();
  await expect(button(page, /^Toshimaen/)).toBeHidden();
});

test('12. a month’s Wrapped shows the right totals and ends on Share', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await logADay(app, page);
  await button(page, 'Back').click();
  await openTab(page, 'Stats');
  await button(page, /^Wrapped/).click();
  await expect(button(page, 'Apr')).toBeDisabled();
  await app.expectAccessible();
  await button(page, 'May').click();
  await expect(button(page, 'Play')).toBeVisible();
  await app.expectAccessible();

  for (const words of [
    'You spent1day at the parks3RIDES1PARK1COASTER',
    'YOUR TOP PARKFuji-Q Highland1visit',
    'YOUR TOP RIDEFujiyamaFuji-Q Highland3rides',
    'Your longest wait45minFujiyamaSat 2 May 2026',
    '1new parkFuji-Q Highland1new coasterFujiyama',
    'That’s a wrap!',
  ]) {
    // Only the page on show has buttons that can be reached.
    await expect(button(page, 'Next page').locator('..')).toContainText(words);
    await button(page, 'Next page').click();
  }
  await expect(page.getByRole('radio', { name: 'Wrapped page' })).toBeChecked();
  await expect(group(page, 'Preview')).toContainText('That’s a wrap!');
});
