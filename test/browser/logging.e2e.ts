import { expect, test } from './support';
import { button, checkIn, chip, expectXp, field, shown, ticket } from './support/steps';

const MORNING = '2027-01-07T09:00+09:00';

test('check 1: a first check-in shows on Home with a running timer and 150 XP', async ({
  app,
  page,
}) => {
  await app.open({ now: MORNING });
  await checkIn(page);
  await button(page, 'Back').click();
  await expect(ticket(page)).toContainText('Fuji-Q Highland');
  await app.setClock('2027-01-07T13:30+09:00');
  await expect(page.locator('[role=timer]')).toHaveText(/^4:\d\d:\d\d$/);
  await expectXp(page, 150);
});

test('check 2: the ride form refuses a wait of 700, and three rides earn 30 XP', async ({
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

test('check 3: with location refused there is no Nearby list, and search works', async ({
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

test('Nearby lists the closest parks first, and picks none', async ({ app, page }) => {
  await app.open({ position: { lat: 35.6329, lng: 139.8804 } });
  await button(page, 'Check in').click();
  const rows = page.getByRole('button', { name: / km$/ });
  await expect(rows).toHaveCount(10);
  await expect(rows.nth(0)).toContainText('Tokyo Disneyland');
  await expect(rows.nth(1)).toContainText('Tokyo DisneySea');
  await app.expectAccessible();
});

test('check 4: an exit before the entry is blocked with a message', async ({ app, page }) => {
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

test('from Home it takes 1 tap to check in, 2 for a ride, 1 to ride again and 5 with wait and seat', async ({
  app,
  page,
}) => {
  await app.open({ now: '2027-01-05T09:00+09:00' });
  await checkIn(page);
  await app.setClock(MORNING);
  await app.restart();

  await button(page, 'Check in at Fuji-Q Highland').click();

  await button(page, 'Ride').click();
  await button(page, 'Log Takabisha').click();

  await button(page, 'Ride again: Takabisha +1').click();
  await expect(shown(page, '2 today · 2 in all')).toBeVisible();

  await button(page, 'Ride').click();
  await button(page, /^Zokkon/).click();
  await chip(page, '30').click();
  await chip(page, 'Back').click();
  await button(page, 'Save').click();

  await ticket(page).click();
  await expect(button(page, /^Zokkon.*30 min wait · Back/)).toBeVisible();
  await expect(shown(page, 'Takabisha')).toHaveCount(2);
});

test('a double press logs one ride, and Undo takes it back', async ({ app, page }) => {
  await app.open({ now: MORNING });
  await checkIn(page);
  await button(page, 'Back').click();
  await button(page, 'Ride').click();
  const pressTwice = (name: string) =>
    button(page, name).evaluate((element: HTMLElement) => [element.click(), element.click()]);
  await pressTwice('Log Fujiyama');
  await pressTwice('Ride again: Fujiyama +1');
  await expect(shown(page, '2 today · 2 in all')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(shown(page, '1 today · 1 in all')).toBeVisible();
});

test('a park and a ride that the catalog lacks are added from their pickers', async ({
  app,
  page,
}) => {
  await app.open({ now: MORNING });
  await app.setOffline(true);
  await button(page, 'Check in').click();
  await page.getByRole('searchbox').fill('<b>Rooftop</b> Fun');
  await button(page, /^Add “<b>Rooftop/).click();
  await app.expectAccessible();
  await button(page, 'Add').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Check in' }).click();
  await button(page, 'Ride').click();
  await page.getByRole('searchbox').fill('Panda car');
  await button(page, /^Add “Panda car”/).click();
  await page.getByRole('radio', { name: 'Kids' }).click();
  await app.expectAccessible();
  await button(page, 'Add').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Panda car logged')).toBeVisible();

  await app.restart();
  await expect(shown(page, '<b>Rooftop</b> Fun')).toBeVisible();
  await expect(button(page, 'Ride again: Panda car +1')).toBeVisible();
});

test('the language follows the phone until Profile changes it', async ({ app, page }) => {
  await app.open({ lang: 'ja' });
  await page.getByRole('tab', { name: 'マイページ' }).click();
  await button(page, /^言語/).click();
  await button(page, 'English').click();
  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
  await app.restart();
  await expect(shown(page, 'No visits yet')).toBeVisible();
});
