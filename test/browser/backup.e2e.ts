import type { Page } from '@playwright/test';
import { pickBy } from 'es-toolkit';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from './support';
import { button, openTab } from './support/steps';

const NOW = '2026-05-04T12:00+09:00';

const asFile = (bytes: Uint8Array) => ({
  name: 'backup.zip',
  mimeType: 'application/zip',
  buffer: Buffer.from(bytes),
});

async function openBackup(page: Page) {
  await openTab(page, 'Profile');
  await button(page, /^Backup and restore/).click();
}

async function backUp({ app, page }) {
  await app.open({ log: 'fan', now: NOW });
  await openBackup(page);
  await button(page, 'Back up now').click();
  const [{ buffer }] = await app.saveShared();
  return buffer;
}

function restore({ app, page }, bytes: Uint8Array) {
  return app.chooseFiles(button(page, /^Restore a backup/), asFile(bytes));
}

/** What the sample's phone holds, read from under the app: each record, or each file's hash. */
function dump(page: Page, part: 'storage' | 'documents'): Promise<Record<string, unknown>> {
  return page.evaluate(async name => {
    const result = request =>
      new Promise(resolve => (request.onsuccess = () => resolve(request.result)));
    const hash = async file =>
      String(new Uint8Array(await crypto.subtle.digest('SHA-256', await file.arrayBuffer())));
    const db = await result(indexedDB.open(name));
    const store = db.transaction(db.objectStoreNames).objectStore(db.objectStoreNames[0]);
    const [keys, rows] = await Promise.all([store.getAllKeys(), store.getAll()].map(result));
    db.close();
    const values = await Promise.all(
      rows.map(row => (row.file ? hash(row.file) : JSON.parse(row))),
    );
    return Object.fromEntries(keys.map((key, index) => [key, values[index]]));
  }, `hanken.fan.${part}`);
}

async function logOn(page: Page) {
  const all = { ...(await dump(page, 'storage')), ...(await dump(page, 'documents')) };
  return pickBy(all, (_, key) => /^(visit\/|badges$|photos\/[^.]+\.jpg$)/.test(key));
}

test('a free user backs up, erases and restores every field, photo byte and badge date', async ({
  app,
  page,
}) => {
  const file = await backUp({ app, page });
  await expect(page.getByText('None yet')).toBeHidden();
  const before = await logOn(page);
  expect(Object.keys(before)).toEqual(
    expect.arrayContaining(['badges', expect.stringMatching(/^photos/)]),
  );

  await button(page, 'Erase everything').click();
  await button(page, 'Back up first').waitFor();
  await button(page, 'Erase everything').click();
  await button(page, 'Erase').click();
  await button(page, 'Skip').click();
  await expect(page.getByText('No visits yet')).toBeVisible();
  expect({ ...(await logOn(page)), ...(await dump(page, 'documents')) }).toEqual({});

  await app.setClock('2026-08-01T12:00+09:00');
  await openBackup(page);
  await restore({ app, page }, file);
  await expect(page.getByRole('group', { name: 'Visits 60' })).toBeVisible();
  await button(page, 'Restore').click();
  await expect(page.getByText('Backup restored')).toBeVisible();

  await app.restart();
  expect(await logOn(page)).toEqual(before);
});

test('Profile shows the date of the last backup', async ({ app, page }) => {
  await backUp({ app, page });
  await button(page, 'Back').click();

  await expect(button(page, /^Backup and restore/)).toContainText('Last backup: 4 May 2026');
});

test('a cut-off file is refused, and a conflict is shown and changes nothing', async ({
  app,
  page,
}) => {
  const file = await backUp({ app, page });
  const before = await logOn(page);
  await restore({ app, page }, file.subarray(0, file.length / 2));
  await expect(page.getByText(/cut short or damaged/)).toBeVisible();

  const files = unzipSync(file);
  const visits = JSON.parse(strFromU8(files['visits-1.json']));
  visits[0].note = 'Written on another phone';
  await restore(
    { app, page },
    zipSync({ ...files, 'visits-1.json': strToU8(JSON.stringify(visits)) }),
  );

  await expect(page.getByRole('heading', { name: '1 conflict' })).toBeVisible();
  await expect(page.getByText('Written on another phone')).toBeVisible();
  await button(page, 'Done').click();
  await button(page, 'Back up now').waitFor();
  expect(await logOn(page)).toEqual(before);
});

test('a phone that has the files but no storage opens with its log', async ({ app, page }) => {
  await app.open({ log: 'fan', now: NOW });
  await app.setForeground(false);
  await expect.poll(() => dump(page, 'documents')).toHaveProperty(['snapshots/a.zip']);
  const before = await logOn(page);

  await page.evaluate(() => {
    indexedDB.open('hanken.fan.storage').onsuccess = ({ target: { result: db } }) =>
      db.transaction(db.objectStoreNames, 'readwrite').objectStore(db.objectStoreNames[0]).clear();
  });
  await expect.poll(() => dump(page, 'storage')).toEqual({});
  await app.restart();

  await page.getByRole('heading', { name: 'Recent visits' }).waitFor();
  expect(await logOn(page)).toEqual(before);
});
