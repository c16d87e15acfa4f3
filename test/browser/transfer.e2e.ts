import path from 'node:path';
import { expect, test } from './support';
import { button, group, openTab } from './support/steps';

const fixture = (name: string) => path.join(__dirname, '../fixtures/imports', name);
const csv = (buffer: Buffer) => ({ name: 'rides.csv', mimeType: 'text/csv', buffer });
const lines = (...rows: string[]) => csv(Buffer.from(rows.join('\n')));

async function openFromProfile(page, row: RegExp) {
  await openTab(page, 'Profile');
  await button(page, row).click();
}

async function preview(app, page, file) {
  await openFromProfile(page, /Import a spreadsheet/);
  await app.chooseFiles(button(page, 'Choose a file'), file);
}

test('a list from Japanese Excel is imported, and undone after a restart', async ({
  app,
  page,
}) => {
  await app.open({ plan: 'pro' });
  await preview(app, page, fixture('japanese-excel.csv'));
  await expect(page.getByText('Fujiyama × 3')).toBeVisible();
  await button(page, 'Import 4 rows').click();
  await expect(group(page, 'Imported 4')).toBeVisible();

  await app.restart();
  await expect(page.getByText('Universal Studios Japan').first()).toBeVisible();
  await openFromProfile(page, /Import a spreadsheet/);
  await button(page, 'Undo the import of japanese-excel.csv').click();
  await button(page, 'Undo').click();
  await expect(page.getByText('Import undone')).toBeVisible();
  await app.restart();
  await expect(page.getByText('No visits yet')).toBeVisible();
});

test('a free user’s answers survive the Paywall', async ({ app, page }) => {
  await app.open();
  await preview(
    app,
    page,
    lines(
      'date,park,ride,goes',
      '03/04/2019,Disneyland,Space Mountain,3',
      ',,Zzyzx,1',
      ',,Omnibus,lots',
    ),
  );
  await expect(group(page, 'Unresolved 3')).toBeVisible();

  await button(page, /03\/04\/2019/).click();
  await button(page, /3 Apr 2019/).click();
  await button(page, /Disneyland/).click();
  await button(page, /Tokyo Disneyland/).click();
  await button(page, /Zzyzx/).click();
  await button(page, 'Add as my own').click();
  await openTab(page, 'Columns');
  await button(page, /goes/).click();
  await button(page, 'Count').click();
  await openTab(page, 'Left out 1');
  await expect(page.getByText('The count “lots” is not a whole number')).toBeVisible();

  await button(page, 'Import 2 rows').click();
  await button(page, /^Subscribe/).click();
  await button(page, 'Import the rest').click();
  await expect(group(page, 'Imported 2')).toBeVisible();
  await expect(group(page, 'Rides 4')).toBeVisible();
});

test('a file that is no table gets a message', async ({ app, page }) => {
  await app.open();
  await preview(app, page, csv(Buffer.alloc(64)));
  await expect(page.getByText('Save it as “CSV UTF-8”')).toBeVisible();
});

test('export is free, and its rides file adds nothing to the log', async ({ app, page }) => {
  await app.open({ log: 'newcomer' });
  await openFromProfile(page, /Export CSV/);
  await button(page, 'Export all three').click();
  const files = await app.saveShared();
  expect(files.map(({ name }) => name.split('-')[1]).sort()).toEqual(['meals', 'rides', 'visits']);

  await button(page, 'Back').click();
  await preview(app, page, csv(files.find(({ name }) => name.includes('rides')).buffer));
  await expect(group(page, 'Already in your log 250')).toBeVisible();
  await expect(button(page, 'Nothing to import')).toBeDisabled();
});
