import type { Locator, Page } from '@playwright/test';
import type { AppDriver, OpenOptions } from './appDriver';
import { button, checkInAt } from './onlineSteps';

export const group = (page: Page, name: string): Locator =>
  page.getByRole('group', { name, exact: true });

/** On 2 May 2026, three rides on Fujiyama after a wait of 45 minutes. Ends on the visit's screen. */
export async function logADay(
  app: AppDriver,
  page: Page,
  options: OpenOptions = {},
): Promise<void> {
  await app.open({ now: '2026-05-02T09:00+09:00', ...options });
  await checkInAt(page, 'Fuji-Q Highland');
  await button(page, 'Ride').click();
  await page.getByLabel('Search attractions').fill('fujiyama');
  await button(page, /^Fujiyama/)
    .first()
    .click();
  await button(page, 'One more').click();
  await button(page, 'One more').click();
  await page.getByText('45', { exact: true }).click();
  await button(page, 'Save').click();
  await page.getByText('Fujiyama × 3').waitFor();
}
