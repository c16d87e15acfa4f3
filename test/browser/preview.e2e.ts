import sharp from 'sharp';
import { expect, photoFile, test } from './support';

test('a picked photo is shrunk upright, loses its place and outlives a restart offline', async ({
  app,
  page,
}) => {
  await app.open();
  const photo = await photoFile({ width: 2400, height: 1800, orientation: 6 });
  page.on('filechooser', chooser => chooser.setFiles(photo));
  await app.setOffline(true);
  await page.evaluate(async () => {
    const { photoPicker, imageResizer, documents } = window.device;
    const { uris } = await photoPicker.pick('library', 1);
    const { uri } = await imageResizer.shrink(uris[0], 1600);
    await documents.copyIn(uri, 'kept/a.jpg');
  });

  await app.restart();
  const kept = await page.evaluate(async () => {
    const { documents } = window.device;
    const image = Object.assign(new Image(), { src: documents.uriOf('kept/a.jpg') });
    await image.decode();
    const bytes = await documents.readBytes('kept/a.jpg', 0, 1e7);
    return { size: [image.width, image.height], bytes: [...bytes], online: navigator.onLine };
  });
  expect(kept.online).toBe(false);
  expect(kept.size).toEqual([1200, 1600]);
  expect((await sharp(photo.buffer).metadata()).exif).toBeDefined();
  expect((await sharp(Buffer.from(kept.bytes)).metadata()).exif).toBeUndefined();
});

test('a file is uploaded by its address, as on a phone', async ({ app, page }) => {
  await app.open();
  const body = await page.evaluate(async () => {
    const { cache } = window.device;
    await cache.writeText('a.txt', 'half ');
    await cache.appendBytes('a.txt', new TextEncoder().encode('a ticket'));
    const form = new FormData();
    form.append('photo', { uri: cache.uriOf('a.txt'), name: 'a.jpg', type: 'image/jpeg' });
    return new Response(form).text();
  });
  expect(body).toContain('filename="a.jpg"\r\nContent-Type: image/jpeg\r\n\r\nhalf a ticket');
});

test('a captured view is saved from the share sheet as a PNG of the size asked', async ({
  app,
  page,
}) => {
  await app.open();
  await page.context().setOffline(true);
  const outcome = page.evaluate(async () => {
    const { viewCapture, cache, shareSheet } = window.device;
    const view = document.body.appendChild(document.createElement('div'));
    view.style.cssText = 'width: 270px; height: 480px; background: #f00';
    await cache.copyIn(await viewCapture.capture(view, { width: 1080, height: 1920 }), 'card.png');
    return shareSheet.share([cache.uriOf('card.png')], 'image/png');
  });

  const [{ name, buffer }] = await app.saveShared();
  expect(await outcome).toBe('shared');
  expect(name).toBe('card.png');
  expect(await sharp(buffer).metadata()).toMatchObject({
    format: 'png',
    width: 1080,
    height: 1920,
  });
  expect((await sharp(buffer).stats()).channels[0].min).toBe(255);
});

test('captured text has the fonts that it has on screen', async ({ app, page }) => {
  await app.open();
  await page.context().setOffline(true);
  const captured = await page.evaluate(async () => {
    const view = document.body.appendChild(document.createElement('p'));
    view.textContent = 'Fuji-Q Highland 富士急';
    view.style.cssText = `position: fixed; inset: 0; margin: 0; width: 380px; height: 60px;
      background: #fff; font: 30px/60px Geist-Bold`;
    const uri = await window.device.viewCapture.capture(view, { width: 380, height: 60 });
    return [...(await (await fetch(uri)).bytes())];
  });
  const shown = await page.getByText('Fuji-Q Highland 富士急').screenshot();

  const [a, b] = await Promise.all(
    [Buffer.from(captured), shown].map(png => sharp(png).greyscale().raw().toBuffer()),
  );
  const unlike = a.filter((grey, index) => Math.abs(grey - b[index]) > 128);
  expect(unlike.length / a.length).toBeLessThan(0.02);
});

test('the device follows the clock, zone, position and language', async ({ app, page }) => {
  const position = { lat: 35.487, lng: 138.78 };
  await app.open({ now: '2026-01-01T08:30+09:00', position, lang: 'ja' });
  const read = () =>
    page.evaluate(async () => ({
      date: new Date().toDateString(),
      zone: window.device.locale.timeZone(),
      languages: window.device.locale.languages(),
      located: await window.device.locator.locate(),
    }));
  expect(await read()).toEqual({
    date: 'Thu Jan 01 2026',
    zone: 'Asia/Tokyo',
    languages: ['ja'],
    located: { status: 'found', position },
  });

  await app.setZone('America/Los_Angeles');
  await app.restart();
  expect(await read()).toMatchObject({ date: 'Wed Dec 31 2025', zone: 'America/Los_Angeles' });
});

test('the location permission is refused unless a position is given', async ({ app, page }) => {
  await app.open();
  expect(await page.evaluate(() => window.device.locator.locate())).toEqual({ status: 'refused' });
});

test('Escape goes back a screen', async ({ app, page }) => {
  await app.open({ log: 'newcomer' });
  const search = page.locator('input');
  await page.getByRole('button', { name: 'Check in', exact: true }).click();
  await expect(search).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(search).toBeHidden();
  await expect(page.getByText('Recent visits')).toBeVisible();
});

test('each sample has a store of its own, which is seeded once', async ({ app, page }) => {
  const count = () =>
    page.evaluate(async () => ({
      visits: (await window.device.storage.getAllKeys()).filter(key => /^visit\//.test(key)).length,
      hasPhotos: (await window.device.documents.list('photos')).length > 0,
    }));
  await app.open({ log: 'fan' });
  expect(await count()).toEqual({ visits: 60, hasPhotos: true });
  await page.evaluate(() => window.device.documents.remove('photos'));

  await app.open();
  expect(await count()).toEqual({ visits: 0, hasPhotos: false });
  await app.open({ log: 'fan' });
  expect(await count()).toEqual({ visits: 60, hasPhotos: false });
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('the panel moves the phone and cuts its connection', async ({ app, page }) => {
    await app.open();
    const root = page.frameLocator('iframe').locator('#root');
    await expect(root).not.toBeEmpty();
    const sense = () =>
      root.evaluate(async () => ({
        width: innerWidth,
        online: await new Promise(resolve => window.device.connectivity.subscribe(resolve)),
        located: (await window.device.locator.locate()).status,
        answer: await new Promise(resolve => {
          const request = new XMLHttpRequest();
          request.onloadend = () => resolve(request.status);
          request.open('GET', '/api/catalog?since=0');
          request.send();
        }),
      }));
    expect(await sense()).toEqual({ width: 390, online: true, located: 'refused', answer: 200 });

    await page.getByRole('combobox', { name: 'Position' }).selectOption('Osaka');
    await page.getByRole('button', { name: 'Offline' }).click();
    await expect.poll(sense).toEqual({ width: 390, online: false, located: 'found', answer: 0 });
  });

  test('the panel shows the mail that the backend sends', async ({ app, page }) => {
    await app.open();
    const email = `${crypto.randomUUID()}@example.com`;
    await page.request.post('/api/auth/register', { data: { email } });
    const [mail] = await app.mailTo(email);
    await expect(page.getByRole('region', { name: 'Mail inbox' })).toContainText(mail.text);
  });
});
