import { test as base, expect } from '@playwright/test';
import { AppDriver } from './appDriver';

export { photoFile } from './photos';
export { expect };

interface Fixtures {
  app: AppDriver;
  /** The phone's first zone. Unlike Playwright's `timezoneId`, `app.setZone` can change it. */
  zone: string;
  /** Uncaught errors, which fail the test. One that expects an error takes it out. */
  pageErrors: Error[];
}

export const test = base.extend<Fixtures>({
  zone: ['Asia/Tokyo', { option: true }],
  app: [
    async ({ page, zone, timezoneId }, use) => {
      const app = new AppDriver(page, await page.context().newCDPSession(page));
      if (!timezoneId) {
        await app.setZone(zone);
      }
      await use(app);
    },
    { auto: true },
  ],
  pageErrors: [
    async ({ page }, use) => {
      const errors: Error[] = [];
      page.on('pageerror', error => errors.push(error));
      await use(errors);
      expect(errors.map(error => error.stack || error.message)).toEqual([]);
    },
    { auto: true },
  ],
});
