import { SCHEMES } from '../../mobile/src/theme/artwork';
import { expect, photoFile, test } from './support';
import { coverage } from './support/photos';
import { button, group, logADay } from './support/steps';

const template = (page, name: string) => page.getByRole('radio', { name });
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
  await button(page, 'Share').click();
  await expect(page.getByText('The image could not be made')).toBeVisible();
  await button(page, 'Try again').click();
  await button(page, 'Cancel').click();
  await expect(button(page, 'Share')).toBeVisible();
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
    await button(page, 'Share').click();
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
  await button(page, /^Share \d+ images$/).click();
  const files = await app.saveShared();
  expect(files.length).toBeGreaterThan(1);
  expect(new Set(files.map(({ buffer }) => buffer.toString('base64'))).size).toBe(files.length);
});
