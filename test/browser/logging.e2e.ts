import { expect, test } from './support';
import { button, checkIn, chip, openTab, shown, ticket } from './support/steps';

const MORNING = '2027-01-07T09:00+09:00';

test('Nearby lists the closest parks first, and picks none', async ({ app, page }) => {
  await app.open({ position: { lat: 35.6329, lng: 139.8804 } });
  await button(page, 'Check in').click();
  const rows = page.getByRole('button', { name: / km$/ });
  await expect(rows).toHaveCount(10);
  await expect(rows.nth(0)).toContainText('Tokyo Disneyland');
  await expect(rows.nth(1)).toContainText('Tokyo DisneySea');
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

test('a usual ride keeps its place when it is logged, and its row opens its fields', async ({
  app,
  page,
}) => {
  await app.open({ log: 'fan', now: MORNING });
  await checkIn(page, 'Tokyo Disneyland');
  await button(page, 'Back').click();
  const last = button(page, /^Ride again/).last();
  const name = await last.getAttribute('aria-label');
  await last.click();
  await expect(shown(page, /in all$/)).toHaveText([/^\d+ in/, /^\d+ in/, /^1 today/]);
  await expect(last).toHaveAccessibleName(name);

  await button(page, / 1 today/).click();
  await chip(page, '15').click();
  await button(page, 'Save').click();
  await expect(shown(page, /^2 today/)).toBeVisible();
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
  await button(page, 'Add and check in').click();
  await button(page, 'Ride').click();
  await page.getByRole('searchbox').fill('Panda car');
  await button(page, /^Add “Panda car”/).click();
  await page.getByRole('radio', { name: 'Kids' }).click();
  await button(page, 'Add').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Panda car logged')).toBeVisible();

  await app.restart();
  await expect(shown(page, '<b>Rooftop</b> Fun')).toBeVisible();
  await expect(button(page, 'Ride again: Panda car +1')).toBeVisible();
});

test('the language follows the phone until Profile changes it', async ({ app, page }) => {
  await app.open({ lang: 'ja' });
  await openTab(page, 'マイページ');
  await button(page, /^言語/).click();
  await button(page, 'English').click();
  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
  await app.restart();
  await expect(shown(page, 'No visits yet')).toBeVisible();
});
