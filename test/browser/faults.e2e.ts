import { expect, test } from './support';
import { button, checkIn, field, shown, ticket } from './support/steps';
import { breakStorage, spoilVisits } from './support/storageFaults';

test.beforeEach(async ({ app, page }) => {
  await app.open({ now: '2027-01-07T09:00+09:00' });
  await checkIn(page);
});

test('a full phone says so and keeps the draft', async ({ page }) => {
  await button(page, 'Note').click();
  await field(page, 'Note').fill('Worth keeping');
  await page.evaluate(breakStorage, ['put', 'database or disk is full']);
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('out of space');
  await expect(field(page, 'Note')).toHaveValue('Worth keeping');

  await page.evaluate('heal()');
  await button(page, 'Save').click();
  await expect(button(page, 'Worth keeping')).toBeVisible();
});

test('storage that can’t be read is not shown as an empty log', async ({ app, page }) => {
  await page.addInitScript(breakStorage, ['get', 'disk I/O error']);
  await app.restart();
  await expect(shown(page, 'Your log could not be opened')).toBeVisible();
  await app.expectAccessible();
  await page.evaluate('heal()');
  await button(page, 'Try again').click();
  await expect(ticket(page)).toBeVisible();
});

test('an unreadable record is reported, and logging goes on', async ({ app, page }) => {
  await spoilVisits(page, '"rides"', '');
  await app.restart();
  await expect(shown(page, '1 record could not be opened')).toBeVisible();
  await app.expectAccessible();
  await checkIn(page, 'Yomiuriland');
});

test('a screen that fails to render says so, and the app carries on', async ({ app, page }) => {
  await spoilVisits(page, '"note":""', '"note":{}');
  await app.restart();
  await ticket(page).click();
  await expect(shown(page, 'Something went wrong')).toBeVisible();
  await button(page, 'Try again').click();
  await expect(ticket(page)).toBeVisible();
});
