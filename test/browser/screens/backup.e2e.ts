import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { button, openTab, starting } from '../support/steps';
import { tour, type Tour } from '../support/tour';

const NOW = '2026-05-02T12:00+09:00';

async function openBackup({ page, t }: Tour) {
  await openTab(page, t('tabs.Profile'));
  await button(page, starting(t('backup.title'))).click();
  await button(page, t('erase.action')).waitFor();
}

async function previewRestore({ app, page, t }: Tour, zip: Uint8Array) {
  const file = { name: 'backup.zip', mimeType: 'application/zip', buffer: Buffer.from(zip) };
  await app.chooseFiles(button(page, starting(t('restore.pick'))), file);
  await page.getByRole('heading', { name: t('restore.madeOn') }).waitFor();
}

/** With no photos, one visit that is invalid, and one that was edited on another phone. */
function tamperedWith(zip: Uint8Array): Uint8Array {
  const files = unzipSync(zip, { filter: ({ name }) => name.endsWith('.json') });
  const visits = JSON.parse(strFromU8(files['visits-1.json']));
  visits[0].note = 'Written on another phone';
  visits[0].rides[0].count = 12;
  visits[1].date = 'never';
  return zipSync({ ...files, 'visits-1.json': strToU8(JSON.stringify(visits)) });
}

/** From under the app, takes a photo's file away and leaves it as a snapshot that will not open. */
function strandAPhoto({ page }: Tour) {
  return page.evaluate(async () => {
    const result = request =>
      new Promise(resolve => (request.onsuccess = () => resolve(request.result)));
    const db = await result(indexedDB.open('hanken.fan.documents'));
    const [name] = db.objectStoreNames;
    const files = db.transaction(name, 'readwrite').objectStore(name);
    const path = (await result(files.getAllKeys())).find(key => /^photos\/[^.]+\.jpg$/.test(key));
    files.put({ ...(await result(files.get(path))), path: 'stranded/a.zip' });
    await result(files.delete(path));
    db.close();
  });
}

/** Keeps the phone's storage busy until the returned function is called. */
async function holdStorage({ page }: Tour) {
  await page.evaluate(async () => {
    const opening = indexedDB.open('hanken.fan.storage');
    await new Promise(resolve => (opening.onsuccess = resolve));
    const [name] = opening.result.objectStoreNames;
    const store = opening.result.transaction(name, 'readwrite').objectStore(name);
    const spin = () => window.isReleased || (store.count().onsuccess = spin);
    spin();
  });
  return () => page.evaluate(() => (window.isReleased = true));
}

tour('backup on a new phone', { now: NOW }, async context => {
  await openBackup(context);
  await context.check('backup empty');
});

tour('recovering a damaged visit', { now: NOW, log: 'fan' }, async context => {
  const { app, page, t, check } = context;
  await openBackup(context);
  await page.getByText(t('snapshot.waiting')).waitFor({ state: 'hidden' });
  await page.evaluate(async () => {
    const opening = indexedDB.open('hanken.fan.storage');
    await new Promise(resolve => (opening.onsuccess = resolve));
    const [name] = opening.result.objectStoreNames;
    const change = opening.result.transaction(name, 'readwrite');
    change.objectStore(name).openCursor(IDBKeyRange.lowerBound('visit/')).onsuccess = event =>
      event.target.result.update('{');
    await new Promise(resolve => (change.oncomplete = resolve));
  });
  await app.restart();
  await openBackup(context);
  await button(page, t('snapshot.repair')).waitFor();
  await check('backup repair');
  await button(page, t('snapshot.repair')).click();
  await button(page, t('restore.action')).click();
  await page.getByText(t('restore.done')).waitFor();
  await button(page, t('snapshot.repair')).waitFor({ state: 'detached' });
});

tour('backup, erase and restore', { now: NOW, log: 'fan' }, async context => {
  const { app, page, t, check, checkSheet } = context;
  await strandAPhoto(context);
  await app.restart();
  await openBackup(context);
  await page.getByRole('heading', { name: t('snapshot.stranded') }).waitFor();
  await button(page, t('snapshot.discard')).click();
  await checkSheet('backup discard');
  await button(page, t('backup.action')).click();
  await button(page, t('backup.gapsAccept')).waitFor();
  await check('backup gaps');
  await button(page, t('backup.gapsAccept')).click();
  const [{ buffer }] = await app.saveShared();
  await page.getByText(t('backup.done'), { exact: true }).waitFor();
  await page.getByText(t('backup.done'), { exact: true }).waitFor({ state: 'hidden' });
  await check('backup');

  await previewRestore(context, tamperedWith(buffer));
  await check('restore conflicts');
  await button(page, t('common.done')).click();

  await button(page, t('erase.action')).click();
  await checkSheet('erase');
  await button(page, t('erase.action')).click();
  await button(page.getByRole('dialog'), t('erase.action')).click();
  await button(page, t('erase.confirm')).waitFor();
  await check('erase confirm');
  await button(page, t('erase.confirm')).click();
  await button(page, /^(Skip|スキップ)$/).waitFor();

  await app.open({ now: NOW, log: 'fan', lang: context.lang, text: '1' });
  await openBackup(context);
  await previewRestore(context, buffer);
  await check('restore');
  const release = await holdStorage(context);
  await button(page, t('restore.action')).click();
  await page.getByText(t('stages.merging')).waitFor();
  await check('restore working');
  await button(page, t('common.cancel')).click();
  await release();
  await page.getByRole('heading', { name: t('restore.unfinished') }).waitFor();
  await check('backup unfinished');
});
