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
  await button(page, /^\d{2,} parks$/)
    .first()
    .dispatchEvent('click');
  await expect.poll(inView).toBeLessThan(atFirst);

  await find(page, 'namco wonder eggs', /^Namco Wonder Eggs/);
  await button(page, 'Show on map').click();
  await expect.poll(inView).toBe(2);
  await button(page, '2 parks').click();
  await expect(button(page, /^Namco Wonder Eggs/)).toBeVisible();
  await button(page, /^Futako/).click();
  await expect(page.getByRole('heading', { name: /^Futako/ })).toBeVisible();
});

test('Back leaves a search, and lowers the drawer, before it leaves the tab', async ({
  app,
  page,
}) => {
  const field = page.getByRole('searchbox');
  const unvisited = page.getByRole('checkbox', { name: 'Unvisited' });
  const current = page.getByRole('tab', { selected: true });
  await app.open();
  await openTab(page, 'Search');
  await unvisited.click();
  await field.fill('fuji');
  await page.keyboard.press('Escape');
  await expect(field).toHaveValue('');
  await expect(unvisited).not.toBeChecked();
  await expect(current).toHaveAccessibleName('Search');

  await openTab(page, 'Map');
  await field.fill('fuji');
  await expect(button(page, /^Fuji-Q Highland Yamanashi/)).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(field).toHaveValue('');
  await expect(button(page, /^Fuji-Q Highland Yamanashi/)).toBeHidden();
  await expect(current).toHaveAccessibleName('Map');
  await page.keyboard.press('Escape');
  await expect(current).toHaveAccessibleName('Home');
});

test('the list shows as the drawer is dragged up, and the map stays put under it', async ({
  app,
  page,
}) => {
  const map = page.locator('.leaflet-container');
  const rows = button(page, /^Show .* on the map$/);
  await app.open();
  await openTab(page, 'Map');
  await button(page, 'Show more of the list').hover();
  await expect(rows).toHaveCount(0);
  const before = await map.boundingBox();
  await page.mouse.down();
  await page.mouse.move(195, 400, { steps: 10 });
  await expect(rows.first()).toBeVisible();
  // A browser scrolls whatever it can to show the focus.
  await rows.nth(7).focus();
  expect(await map.boundingBox()).toEqual(before);
});

test('an attraction’s link to its park goes back there, and adds no screen', async ({
  app,
  page,
}) => {
  await app.open();
  await find(page, 'fuji-q', /^Fuji-Q Highland/);
  await button(page, /^Fujiyama 130/).click();
  await page.getByRole('link', { name: 'Fuji-Q Highland' }).click();
  await expect(page.getByRole('tab', { name: 'Photos' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('searchbox')).toHaveValue('fuji-q');
});

test('typing a prefecture leads to its parks', async ({ app, page }) => {
  await app.open();
  await find(page, '千葉', /^Show all in Chiba/);
  await expect(button(page, 'Area: Chiba')).toBeVisible();
  await expect(button(page, /^Tokyo Disneyland Chiba/)).toBeVisible();
});

test('filters combine, and a ride marked as ridden before leaves what is left', async ({
  app,
  page,
}) => {
  await app.open({ plan: 'pro' });
  await openTab(page, 'Search');
  await expect(button(page, /^Parks in Japan .* 0 \//)).toBeVisible();
  for (const [menu, name] of [
    ['Area', 'Yamanashi'],
    ['Genre', 'Coaster'],
  ]) {
    await button(page, menu).click();
    await page.getByRole('radio', { name }).click();
  }
  await page.getByRole('checkbox', { name: 'Unridden' }).click();
  await button(page, /^Fujiyama/).click();
  await expect(
    page.getByRole('group', { name: /^Speed 130 km\/h No\. \d+ in Japan/ }),
  ).toBeVisible();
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
  await button(page, 'Add and check in').click();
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
  await button(page, /Likely match$/).click();
  await answer(page, 'Merge');

  await expect(
    page.getByRole('heading', { name: 'Asakusa Hanayashiki', exact: true }),
  ).toBeVisible();
  await expect(page.getByRole('group', { name: 'Visits 1' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Rides 1' })).toBeVisible();
});
