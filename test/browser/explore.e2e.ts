import { expect, test } from './support';
import { answer, button, find, openTab } from './support/steps';

test('Add past visit opens the Paywall for a free user', async ({ app, page }) => {
  await app.open();
  await find(page, 'toshimaen', /^Toshimaen/);
  await expect(page.getByText('Closed in 2020', { exact: true })).toBeVisible();
  await expect(button(page, 'Check in')).toBeHidden();
  await button(page, /^Add past visit/).click();
  await expect(button(page, 'Restore purchases')).toBeVisible();
});

test('a cluster zooms in, and parks that share a point can each be reached', async ({
  app,
  page,
}) => {
  const inView = async () =>
    parseInt(await page.getByRole('heading', { name: /parks in view$/ }).innerText(), 10);
  await app.open();
  await openTab(page, 'Map');
  const atFirst = await inView();
  await button(page, /^\d{2,} parks$/).dispatchEvent('click');
  await expect.poll(inView).toBeLessThan(atFirst);

  await find(page, 'namco wonder eggs', /^Namco Wonder Eggs/);
  await button(page, 'Show on map').click();
  await expect.poll(inView).toBe(2);
  await button(page, '2 parks').click();
  await expect(button(page, /^Namco Wonder Eggs/)).toBeVisible();
  await button(page, /^Futako/).click();
  await expect(page.getByRole('heading', { name: /^Futako/ })).toBeVisible();
});

test('filters combine, and a ride marked as ridden before leaves what is left', async ({
  app,
  page,
}) => {
  await app.open({ plan: 'pro' });
  await openTab(page, 'Search');
  await expect(button(page, /^Parks in Japan .* 0 \//)).toBeVisible();
  await app.expectAccessible();
  for (const [menu, name] of [
    ['Area', 'Yamanashi'],
    ['Genre', 'Coaster'],
  ]) {
    await button(page, menu).click();
    await page.getByRole('radio', { name }).click();
  }
  await page.getByRole('checkbox', { name: 'Unvisited' }).click();
  await app.expectAccessible();
  await button(page, /^Fujiyama/).click();
  await expect(
    page.getByRole('group', { name: /^Speed 130 km\/h No\. \d+ in Japan/ }),
  ).toBeVisible();
  await app.expectAccessible();
  await page.getByRole('switch', { name: 'Ridden before' }).click();
  await expect(page.getByRole('switch', { name: 'Ridden before' })).toBeChecked();

  await button(page, 'Back').click();
  await expect(button(page, /^Eejanaika/)).toBeVisible();
  await expect(button(page, /^Fujiyama/)).toBeHidden();
  await button(page, /^Eejanaika/).click();
  await page.getByRole('link', { name: 'Fuji-Q Highland' }).click();
  await expect(page.getByText(/^1 of \d+ ridden$/)).toBeVisible();
  await expect(button(page, 'Fujiyama Ridden before')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Unridden' }).click();
  await expect(button(page, 'Fujiyama Ridden before')).toBeHidden();
});

test('an added park gets a common ride, is renamed, and merges with its records', async ({
  app,
  page,
}) => {
  await app.open();
  await button(page, 'Check in').click();
  await page.getByRole('searchbox').fill('Qqq');
  await button(page, /^Add “Qqq”/).click();
  await button(page, 'Add').click();
  await answer(page, 'Check in');
  await button(page, 'Ride').click();
  await button(page, 'Go-karts').click();
  await expect(page.getByRole('link', { name: /^Go-karts/ })).toBeVisible();
  await button(page, 'Save').click();

  await page.getByRole('link', { name: 'Qqq' }).click();
  await button(page, 'Rename or merge').click();
  await button(page, 'Rename').click();
  await page.getByRole('textbox', { name: 'Park name' }).fill('花やしき');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: '花やしき' })).toBeVisible();
  await button(page, 'Rename or merge').click();
  await button(page, /^Merge into a catalog entry/).click();
  await button(page, /Likely match$/).click({ trial: true });
  await app.expectAccessible();
  await button(page, /Likely match$/).click();
  await answer(page, 'Merge');

  await expect(
    page.getByRole('heading', { name: 'Asakusa Hanayashiki', exact: true }),
  ).toBeVisible();
  await expect(page.getByRole('group', { name: 'Visits 1' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Rides 1' })).toBeVisible();
});
