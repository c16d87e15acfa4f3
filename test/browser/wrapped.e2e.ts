import { expect, test } from './support';
import { button, openTab } from './support/onlineSteps';
import { group, logADay } from './support/statsSteps';

/** The page on show, which is the only one whose buttons can be reached. */
const shown = page => button(page, 'Next page').locator('..');
const position = page => page.getByRole('progressbar', { name: /^Page/ });

test('a month’s Wrapped shows the right totals and ends on Share', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await logADay(app, page);
  await button(page, 'Back').click();
  await openTab(page, 'Stats');
  await button(page, /^Wrapped/).click();
  await expect(button(page, 'Apr')).toBeDisabled();
  await app.expectAccessible();
  await button(page, 'May').click();
  await expect(button(page, 'Play')).toBeVisible();
  await app.expectAccessible();

  for (const words of [
    'You spent1day at the parks3RIDES1PARK1COASTER',
    'YOUR TOP PARKFuji-Q Highland1visit',
    'YOUR TOP RIDEFujiyamaFuji-Q Highland3rides',
    'Your longest wait45minFujiyamaSat 2 May 2026',
    '1new parkFuji-Q Highland1new coasterFujiyama',
    'That’s a wrap!',
  ]) {
    await expect(shown(page)).toContainText(words);
    await button(page, 'Next page').click();
  }
  await expect(page.getByRole('radio', { name: 'Wrapped page' })).toBeChecked();
  await expect(group(page, 'Preview')).toContainText('That’s a wrap!');
});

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
