import type { Locator } from '@playwright/test';
import { expect, test } from './support';
import { DISPLAYS } from './support/phone';
import { answer, button, field } from './support/steps';

/** A browser shows no keyboard, so the window loses a Japanese keyboard's height instead. */
const KEYBOARD = 300;

for (const [name, display] of Object.entries(DISPLAYS)) {
  test(`each field and its button stay above the keyboard (${name})`, async ({ app, page }) => {
    async function type(input: Locator, text: string, next = button(page, 'Save')) {
      await input.click();
      await app.setDisplay({ ...display, height: display.height - KEYBOARD });
      await expect(input).toBeInViewport({ ratio: 0.99 });
      await page.keyboard.insertText(text);
      await expect(next).toBeInViewport({ ratio: 0.99 });
      await app.setDisplay(display);
    }
    await app.open({ text: '1' });
    await app.setDisplay(display);

    await button(page, 'Check in').click();
    await type(page.getByRole('searchbox'), 'Fuji-Q H', button(page, /^Fuji-Q Highland/));
    await button(page, /^Fuji-Q Highland/).click();
    await answer(page, 'Check in');

    await button(page, 'Ride').click();
    await type(page.getByRole('searchbox'), 'fujiyama', button(page, 'Log Fujiyama'));
    await button(page, /^Fujiyama Coaster/).click();
    await type(field(page, 'Wait minutes'), '95');
    await type(field(page, 'Seat'), 'Row 2');
    await button(page, 'Add a note').click();
    await type(field(page, 'Note'), 'A line\n'.repeat(20));
    await button(page, 'Save').click();

    await button(page, 'Meal').click();
    await type(field(page, 'Item name'), 'Udon');
    await type(field(page, 'Price in yen'), '900');
    await button(page, 'Save').click();

    for (const [opener, label] of [
      ['Note', 'Note'],
      ['Note for the day', 'Note'],
      ['Companions', 'Companion’s name'],
    ]) {
      await button(page, opener).click();
      await type(field(page, label), 'Sister');
      await button(page, 'Save').click();
    }
    await expect(button(page, 'Companions: Sister')).toBeVisible();
  });
}
