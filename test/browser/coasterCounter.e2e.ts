import { expect, test } from './support';
import { CREDIT_LIST, CREDITS } from './support/creditList';
import { button, checkIn, chip, group, openTab, shown } from './support/steps';

async function importCredits({ app, page }) {
  await app.open({ plan: 'pro', now: '2026-06-12T20:00+09:00' });
  await openTab(page, 'Profile');
  await button(page, /^Import a spreadsheet/).click();
  await app.chooseFiles(button(page, 'Choose a file'), CREDIT_LIST);
  await button(page, 'Add 5 unlisted as my own').click();
  await expect(button(page, /^Kings Islet/)).toContainText('Kings Island?');
  await button(page, 'Add these 2 as my own').click();
  await button(page, `Import ${CREDITS.length} rows`).click();
  await button(page, 'Done').click();
}

/** To a morning in the eastern United States, with no data connection. */
async function fly(app) {
  await app.setOffline(true);
  await app.setZone('America/New_York');
  await app.setClock('2026-06-13T11:30-04:00');
  await app.restart();
}

async function expectCredits(page, count: number) {
  await openTab(page, 'Stats');
  await expect(group(page, `Coasters ${count}`)).toBeVisible();
}

test('a coaster counter imports a list, and adds to it abroad with no connection', async ({
  app,
  page,
}) => {
  await importCredits({ app, page });
  await expectCredits(page, CREDITS.length);

  await fly(app);
  await checkIn(page, 'Cedar Point');
  await expect(shown(page, /13 Jun 2026/)).toBeVisible();

  await page.getByRole('link', { name: 'Cedar Point' }).click();
  await expect(shown(page, /^4 of \d+ ridden$/)).toBeVisible();
  await chip(page, 'Unridden').click();
  await expect(button(page, /^Blue Streak/)).toBeVisible();
  await expect(button(page, /^(Millennium Force|Raptor)/)).toHaveCount(0);
  await button(page, 'Back').click();

  await button(page, 'Ride').click();
  await expect(button(page, /^Blue Streak/)).toContainText('not yet');
  await button(page, 'Log Blue Streak').click();
  await button(page, 'Ride').click();
  const search = page.getByRole('searchbox', { name: 'Search attractions' });
  await search.fill('raptor');
  await expect(button(page, /^Raptor/)).toContainText(/ridden before/i);
  await button(page, 'Log Raptor').click();

  await button(page, 'Ride').click();
  await search.fill('Lake Leviathan');
  await button(page, /^Add “Lake Leviathan”/).click();
  await button(page, 'Add').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'First ride')).toHaveCount(2);
  await button(page, 'Back').click();
  await expectCredits(page, CREDITS.length + 2);

  await openTab(page, 'Profile');
  await button(page, /^Export CSV/).click();
  await button(page, /^\d+ rides.*ridden before/).click();
  const [{ buffer }] = await app.saveShared();
  const [, ...lines] = buffer.toString().trim().split('\r\n');
  expect(lines).toHaveLength(CREDITS.length + 3);
  expect(lines.filter(line => line.startsWith('2026-06-13,11:'))).toEqual(
    ['Blue Streak', 'Raptor', 'Lake Leviathan'].map(name =>
      expect.stringContaining(`Cedar Point,${name},Coaster,1,`),
    ),
  );
});

test('a park that was imported in Tokyo goes by its own clock once the user is there', async ({
  app,
  page,
}) => {
  await importCredits({ app, page });
  await fly(app);
  await checkIn(page, 'Zzyzx Boardwalk');
  await expect(shown(page, /13 Jun 2026/)).toBeVisible();
});
