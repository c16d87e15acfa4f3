import sharp from 'sharp';
import { PAPER, SCHEMES } from '../../mobile/src/theme/artwork';
import { expect, photoFile, test } from './support';
import { button } from './support/onlineSteps';
import { paywallOf } from './support/proSteps';
import { group, logADay } from './support/statsSteps';

const template = (page, name: string) => page.getByRole('radio', { name });
const idle = (page, name: string | RegExp) =>
  button(page, name).and(page.locator('[aria-busy=false]'));

/** The part of an image that has about this colour. */
async function coverage(png: Buffer, colour: string) {
  const wanted = Buffer.from(colour.slice(1), 'hex');
  const pixels = await sharp(png).removeAlpha().raw().toBuffer();
  let count = 0;
  for (let at = 0; at < pixels.length; at += 3) {
    count += wanted.every((value, channel) => Math.abs(pixels[at + channel] - value) < 8) ? 3 : 0;
  }
  return count / pixels.length;
}

/** The mean difference between two pictures at a small size, from 0 to 255. */
async function difference(...images: Buffer[]) {
  const [a, b] = await Promise.all(
    images.map(image =>
      sharp(image).resize(45, 80, { fit: 'fill' }).removeAlpha().raw().toBuffer(),
    ),
  );
  return a.reduce((sum, value, index) => sum + Math.abs(value - b[index]), 0) / a.length;
}

test('a summary card reaches the share sheet as a PNG, and Pro templates are locked', async ({
  app,
  page,
}) => {
  await logADay(app, page);
  // Leaves toasts and celebrations behind, which would be in the picture of the preview.
  await app.restart();
  await button(page, /^In the park/).click();
  await button(page, 'Share').click();
  const preview = group(page, 'Preview');
  await expect(preview).toContainText(
    /SAT 2 MAY 2026Fuji-Q Highland.*3RIDES130TOP KM\/H.*Fujiyama× 3/,
  );
  await app.expectAccessible();
  const onScreen = await preview.locator('> div').screenshot();

  await idle(page, 'Share').click();
  const [{ name, buffer }] = await app.saveShared();
  expect(name).toBe('hanken-summary.png');
  expect(await sharp(buffer).metadata()).toMatchObject({
    format: 'png',
    width: 1080,
    height: 1920,
  });
  expect((await sharp(buffer).stats()).isOpaque).toBe(true);
  expect(await coverage(buffer, SCHEMES.blue.ground)).toBeGreaterThan(0.3);
  expect(await coverage(buffer, PAPER.ink)).toBeGreaterThan(0.005);
  expect(await difference(buffer, onScreen)).toBeLessThan(4);

  await page.getByRole('radio', { name: 'Square' }).click();
  await idle(page, 'Share').click();
  const [square] = await app.saveShared();
  expect(await sharp(square.buffer).metadata()).toMatchObject({ width: 1080, height: 1080 });

  await expect(template(page, 'Needs Pro')).toHaveCount(5);
  await template(page, 'Photo ticket').click();
  await expect(paywallOf(page)).toBeVisible();
});

test('cancelling is no error, and a failed render can be tried again', async ({ app, page }) => {
  await logADay(app, page);
  await button(page, 'Share').click();
  await group(page, 'Preview').waitFor();
  await page.evaluate(() => {
    const { viewCapture } = window.device;
    const { capture } = viewCapture;
    viewCapture.capture = () => {
      viewCapture.capture = capture;
      return Promise.reject(new Error('Out of memory'));
    };
  });
  await idle(page, 'Share').click();
  await expect(page.getByText('The image could not be made')).toBeVisible();
  await idle(page, 'Try again').click();
  await button(page, 'Cancel').click();
  await expect(idle(page, 'Share')).toBeVisible();
  await expect(page.getByText('could not')).toBeHidden();
});

test('companions stay off a card until they are turned on', async ({ app, page }) => {
  await logADay(app, page);
  await button(page, /^Companions/).click();
  await page.getByLabel('Companion’s name').fill('Akiko');
  await button(page, 'Save').click();
  await button(page, 'Share').click();
  const preview = group(page, 'Preview');
  await expect(preview).toContainText('Fujiyama');
  await expect(preview).not.toContainText('Akiko');
  await template(page, 'Wrapped page').click();
  await button(page, 'Next image').click({ clickCount: 4 });
  await expect(preview).toContainText('1 companion');
  await expect(preview).not.toContainText('Akiko');

  await page.getByRole('checkbox', { name: 'Show companions’ names' }).click();
  await expect(preview).toContainText('Akiko');
  await template(page, 'Summary card').click();
  await expect(preview).toContainText('With Akiko');
});

test('a photo ticket holds the photo, or a drawing once its file is gone', async ({
  app,
  page,
}) => {
  const colour = '#10B981';
  await logADay(app, page, { plan: 'pro' });
  await button(page, 'Photo').click();
  await app.chooseFiles(button(page, /^Choose from library/), await photoFile({ colour }));
  await button(page, /^Open photo/).waitFor();

  async function exportTicket() {
    await button(page, 'Share').click();
    await template(page, 'Photo ticket').click();
    await idle(page, 'Share').click();
    return (await app.saveShared())[0].buffer;
  }
  expect(await coverage(await exportTicket(), colour)).toBeGreaterThan(0.2);

  await page.evaluate(() => window.device.documents.remove('photos'));
  await app.restart();
  await button(page, /^In the park/).click();
  expect(await coverage(await exportTicket(), SCHEMES.night.ground)).toBeGreaterThan(0.02);
});

test('a long timeline becomes several different images', async ({ app, page }) => {
  await app.open({ now: '2026-05-02T09:00+09:00', log: 'newcomer' });
  await button(page, /\d+ rides/)
    .first()
    .click();
  await button(page, 'Share').click();
  await template(page, 'Visit timeline').click();
  await idle(page, /^Share \d+ images$/).click();
  const files = await app.saveShared();
  expect(files.length).toBeGreaterThan(1);
  expect(new Set(files.map(({ buffer }) => buffer.toString('base64'))).size).toBe(files.length);
});
