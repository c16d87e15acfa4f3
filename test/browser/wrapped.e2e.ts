import { expect, test } from './support';
import { button, logADay, openTab } from './support/steps';

const position = page => page.getByRole('progressbar', { name: /^Page/ });

/** Opens the story of one day in May, on a clock that moves only when it is told to. */
async function play(page) {
  await button(page, 'Back').click();
  await openTab(page, 'Stats');
  await button(page, /^Wrapped/).click();
  await page.clock.pauseAt('2026-05-02T10:00+09:00');
  await button(page, 'May').click();
}

test('with a screen reader on, the story waits to be turned', async ({ app, page }) => {
  await logADay(app, page);
  await page.evaluate(() => void (window.device.isScreenReaderOn = async () => true));
  await play(page);
  await expect(button(page, 'Play')).toBeVisible();
  await page.clock.runFor(6500);
  await expect(position(page)).toHaveAccessibleName('Page 1 of 6');
});

test('the story turns by itself, waits under a finger, and follows taps and swipes', async ({
  app,
  page,
}) => {
  await logADay(app, page);
  await play(page);

  async function expectPageAfter(ms: number, number: number) {
    await page.clock.runFor(ms);
    await expect(position(page)).toHaveAccessibleName(`Page ${number} of 6`);
  }
  await expectPageAfter(0, 1);
  await expectPageAfter(6500, 2);

  await page.mouse.move(300, 400);
  await page.mouse.down();
  await expectPageAfter(500, 2);
  await expectPageAfter(7000, 2);
  await page.mouse.up();
  await expectPageAfter(500, 2);

  await page.mouse.down();
  await page.mouse.move(100, 400, { steps: 4 });
  await page.mouse.up();
  await expectPageAfter(500, 3);
  await expectPageAfter(6500, 4);

  await button(page, 'Previous page').click();
  await expectPageAfter(500, 3);
});
