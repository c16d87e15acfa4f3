import { expect, photoFile, test } from './support';
import { button, checkIn, expectXp, field, shown } from './support/steps';

test.beforeEach(async ({ app, page }) => {
  await app.open({ now: '2027-01-07T09:00+09:00' });
  await checkIn(page);
});

test('a ride is edited, deleted and brought back', async ({ app, page }) => {
  await button(page, 'Ride').click();
  await button(page, 'Log Fujiyama').click();
  await button(page, /^Fujiyama First ride/).click();
  await button(page, /^Takabisha/).click();
  await field(page, 'Seat').fill('Row 2, left');
  await button(page, /^Time/).click();
  await app.pickDateTime('11:15');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('That time is still in the future.');

  await app.setClock('2027-01-07T12:00+09:00');
  await button(page, 'Save').click();
  await button(page, /^Takabisha.*Row 2, left/).click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'Nothing logged yet')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(shown(page, '11:15')).toBeVisible();
});

test('a meal shows each error by its field, and is offered the next time', async ({ page }) => {
  await button(page, 'Meal').click();
  await field(page, 'Price in yen').fill('9.5');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([/^Enter what you had/, /^Enter whole yen/]);
  await field(page, 'Item name').fill('Churros');
  await field(page, 'Price in yen').fill('0');
  await button(page, 'Save').click();
  await expect(button(page, 'Churros ¥0')).toBeVisible();

  await button(page, 'Meal').click();
  await button(page, 'Churros').click();
  await expect(field(page, 'Price in yen')).toHaveValue('0');
});

test('typed text is not lost without a question', async ({ page }) => {
  await button(page, 'Note').click();
  await field(page, 'Note').fill('Half a thought');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Note')).toHaveValue('Half a thought');
  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await expect(shown(page, 'Nothing logged yet')).toBeVisible();
});

test('Back closes the top sheet, and only that', async ({ page }) => {
  await button(page, 'Weather').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(button(page, 'Delete visit')).toBeVisible();
});

test('a photo and a visit are deleted only after a confirmation', async ({ app, page }) => {
  await button(page, 'Photo').click();
  const text = { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a picture') };
  await app.chooseFiles(button(page, 'Choose from library'), [await photoFile(), text]);
  await expect(shown(page, '1 photo')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('could not be read as a picture');
  await button(page, 'Dismiss').click();
  await button(page, 'Open photo 1').click();
  await button(page, 'Delete photo').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'Nothing logged yet')).toBeVisible();

  await button(page, 'Delete visit').click();
  await button(page, 'Cancel').click();
  await button(page, 'Delete visit').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'No visits yet')).toBeVisible();
  await expectXp(page, 0);
});

test('rides logged before the times were set are moved into the day', async ({ app, page }) => {
  await app.setClock('2027-01-07T22:00+09:00');
  for (const ride of ['Fujiyama', 'Takabisha']) {
    await button(page, 'Ride').click();
    await button(page, `Log ${ride}`).click();
  }
  await button(page, /^Entry and exit times/).click();
  await button(page, /^Entry time/).click();
  await app.pickDateTime('10:00');
  await button(page, /^Exit time/).click();
  await app.pickDateTime('16:00');
  await button(page, 'Save').click();
  await button(page, 'Move them').click();
  await expect(shown(page, /^\d\d:\d\d$/)).toHaveText(['12:00', '14:00']);
});

test('a long timeline scrolls to the record that was just added', async ({ page }) => {
  for (const text of ['A line\n'.repeat(30), 'The last word']) {
    await button(page, 'Note').click();
    await field(page, 'Note').fill(text);
    await button(page, 'Save').click();
  }
  await expect(button(page, 'The last word')).toBeInViewport();
});

test('Save waits for a meal’s photo that is still being copied', async ({ page }) => {
  await button(page, 'Meal').click();
  await field(page, 'Item name').fill('Udon');
  await button(page, 'Add a photo').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Take a photo').click();
  await button(page, 'Save').click();
  await (await chooser).setFiles(await photoFile());
  await expect(button(page, 'Open photo 1')).toBeVisible();
});
