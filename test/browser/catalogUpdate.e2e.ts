import { appendFile, cp } from 'node:fs/promises';
import path from 'node:path';
import { expect } from './support';
import { test } from './support/ownBackend';
import { button, checkIn } from './support/steps';

const NEW_PARK =
  'zephyr-gardens,Zephyr Gardens,ゼファーガーデン,ぜふぁーがーでん,,JP,JP-13,35.62,139.77,Asia/Tokyo,theme,false,,sourced,wikidata\n';

test('a newly published park is found, and stays through a restart offline', async ({
  app,
  page,
  catalogCommand,
}, testInfo) => {
  await app.open();
  await button(page, 'Check in').click();
  await page.getByLabel('Search parks').fill('Zephyr Gardens');
  await expect(page.getByText('No open park has that name.')).toBeVisible();

  const dir = testInfo.outputPath('catalog');
  for (const file of ['parks.csv', 'attractions.csv', 'version.json']) {
    await cp(path.join(__dirname, '../../catalog', file), path.join(dir, file));
  }
  await appendFile(path.join(dir, 'parks.csv'), NEW_PARK);
  await catalogCommand('build', '--dir', dir, '--snapshot', path.join(dir, 'catalog.json'));
  await catalogCommand('publish', '--dir', dir);

  await expect(async () => {
    await app.setForeground(true);
    await expect(button(page, /^Zephyr Gardens/)).toBeVisible({ timeout: 3000 });
  }).toPass();

  await app.setOffline(true);
  await app.restart();
  await checkIn(page, 'Zephyr Gardens');
  await expect(page.getByText('Nothing logged yet')).toBeVisible();
});
