import sharp from 'sharp';
import { expect, photoFile, test } from './support';
import { AppDriver } from './support/appDriver';
import { answer, button, checkIn, dailyStrip, openTab, shown } from './support/steps';

const TWO_DAYS_MS = 2 * 24 * 60 * 60 * 1000;

const tiles = page => button(page, /^Community photo/);

/** From a visit's screen, to the viewer of a new photo that a camera has tagged with its place. */
async function addPhoto(app, page) {
  await button(page, 'Photo').click();
  await app.chooseFiles(button(page, 'Choose from library'), await photoFile({ orientation: 6 }));
  await button(page, 'Open photo 1').click();
}

test('a photo shared offline reaches a second user, small and bare, until it is withdrawn', async ({
  app,
  page,
  browser,
}) => {
  await app.open({ welcome: true, now: new Date(Date.now() - TWO_DAYS_MS).toISOString() });
  await app.signIn();
  await checkIn(page, 'Yomiuriland');
  await addPhoto(app, page);
  await app.setClock(new Date().toISOString());
  await app.setOffline(true);
  await button(page, 'Share with the community').click();
  await expect(page.getByText('Anyone may see it')).toBeVisible();
  await button(page, 'Agree and turn on').click();
  await expect(page.getByText('It goes when you’re back online.')).toBeVisible();

  await app.restart();
  await openTab(page, 'Profile');
  await button(page, 'Your shared photos 1 waiting').click();
  await expect(page.getByText('Waiting to share')).toBeVisible();
  const upload = page.waitForResponse('**/api/photos');
  await app.setOffline(false);
  const { key } = await (await upload).json();
  await expect(shown(page, 'Shared')).toBeVisible();

  const second = await browser.newPage();
  await new AppDriver(second, await second.context().newCDPSession(second)).open();
  const draw = await (await page.request.get('/api/photos/daily')).json();
  const served = second.waitForResponse(`**/api/photos/${key}/image`);
  await tiles(second).first().click();
  for (let turns = draw.findIndex(photo => photo.key === key); turns > 0; turns--) {
    await button(second, 'Next photo').click();
  }
  await expect(button(second, /^Yomiuriland/)).toBeVisible();
  const image = await served;
  const { width, height, exif, xmp, iptc } = await sharp(await image.body()).metadata();
  expect({ width, height, exif, xmp, iptc }).toEqual({ width: 1200, height: 1600 });
  await second.close();

  await button(page, /^Photo from Yomiuriland/).click();
  await button(page, 'Withdraw').click();
  await expect(button(page, 'Share with the community')).toBeVisible();
  expect((await page.request.get(image.url())).status()).toBe(404);
});

test('no request ever carries the position', async ({ app, page, baseURL }) => {
  const requests = [];
  page.on('request', request => request.url().startsWith('http') && requests.push(request));
  await page.addInitScript(() => {
    // The browser keeps a body that holds a file from its debugger, so it is read here.
    const { send } = XMLHttpRequest.prototype;
    window.bodies = [];
    XMLHttpRequest.prototype.send = function (body) {
      window.bodies.push(body);
      send.call(this, body);
    };
  });
  await app.open({ position: { lat: 35.48713, lng: 138.78059 } });
  await expect(dailyStrip(page)).toBeVisible();
  await button(page, 'Check in').click();
  await button(page, /^Fuji-Q Highland/).click();
  await button(page, 'Check in').click();
  await button(page, 'Back').waitFor();
  await addPhoto(app, page);
  await button(page, 'Share with the community').click();
  await button(page, 'Agree and turn on').click();
  await app.signIn();
  await expect(page.getByText('from 4:00 on the day after your visit')).toBeVisible();

  const { json, fields, jpeg } = await page.evaluate(async () => {
    const { photo, ...rest } = Object.fromEntries(
      window.bodies.find(body => body instanceof FormData),
    );
    return {
      json: window.bodies.filter(body => typeof body === 'string').map(body => JSON.parse(body)),
      fields: rest,
      jpeg: [...new Uint8Array(await photo.arrayBuffer())],
    };
  });
  expect([...json, fields].map(Object.keys)).toEqual([
    ['email'],
    ['email', 'code'],
    ['id', 'parkId', 'takenOn'],
  ]);
  const { width, height, exif, xmp } = await sharp(Buffer.from(jpeg)).metadata();
  expect({ width, height, exif, xmp }).toEqual({ width: 1200, height: 1600 });
  expect(requests.map(request => request.url()).filter(url => !url.startsWith(baseURL))).toEqual(
    [],
  );
  const heads = requests.map(request => [request.url(), request.headers()]);
  expect(JSON.stringify([heads, json, fields])).not.toMatch(/35\.[45]|138\.[78]/);
});

test('a refused photo says why, and Retry sends it', async ({ app, page }) => {
  const refusal = { status: 400, json: { code: 'unknown_park', message: '' } };
  await page.route('**/api/photos', route => route.fulfill(refusal), { times: 1 });
  await app.open({ welcome: true });
  await app.signIn();
  await checkIn(page, 'Yomiuriland');
  await addPhoto(app, page);
  await button(page, 'Share with the community').click();
  await button(page, 'Agree and turn on').click();
  await expect(page.getByText('The server doesn’t know this park yet.')).toBeVisible();
  await button(page, 'Retry').click();
  await expect(shown(page, 'Shared')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Open photo 1 · Shared')).toBeVisible();
});

test('a reported photo and a blocked person stay hidden', async ({ app, page }) => {
  // Other tests share and withdraw photos meanwhile, so this one keeps to three of the seeded ones.
  const draw = await (await page.request.get('/api/photos/daily')).json();
  const json = draw.sort((a, b) => Date.parse(a.takenOn) - Date.parse(b.takenOn)).slice(0, 3);
  await page.route('**/api/photos/daily', route => route.fulfill({ json }));
  await app.open();
  await expect(tiles(page)).toHaveCount(3);
  await tiles(page).first().click();
  await expect(page.getByText('Photo 1 of 3')).toBeVisible();

  const report = page.waitForResponse(`**/api/photos/${json[0].key}/reports`);
  await button(page, 'Report or block').click();
  await button(page, /^Report this photo/).click();
  await button(page, 'Spam or advertising').click();
  expect((await report).status()).toBe(204);
  await expect(page.getByText('Photo 1 of 2')).toBeVisible();
  await button(page, 'Report or block').click();
  await button(page, /^Block this person/).click();
  await expect(page.getByText('Photo 1 of 1')).toBeVisible();

  await app.restart();
  await expect(tiles(page)).toHaveCount(1);
  await openTab(page, 'Profile');
  await button(page, 'Unblock').click();
  await answer(page, 'Unblock');
  await openTab(page, 'Home');
  await expect(tiles(page)).toHaveCount(2);
});

test('a community photo leads to its park', async ({ app, page }) => {
  await app.open();
  await tiles(page).first().click();
  const link = button(page, /View park$/);
  const [, park] = (await link.innerText()).split('\n');
  await link.click();
  await expect(page.getByRole('heading', { name: park, exact: true })).toBeVisible();
});
