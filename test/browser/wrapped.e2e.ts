import { expect, test } from './support';
import { button, logADay, openTab } from './support/steps';

const position = page => page.getByRole('progressbar', { name: /^Page/ });

test('the story turns by itself, waits under a finger, and follows taps and swipes', async ({
  app,
  page,
}) => {
  await logADay(app, page);
  await button(page, 'Back').click();
  await openTab(page, 'Stats');
  await button(page, /^Wrapped/).click();
  await page.clock.pauseAt('2026-05-02T10:00+09:00');
  await button(page, 'May').click();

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
