import type { Locator, Page } from '@playwright/test';

export const button = (page: Page, name: string | RegExp): Locator =>
  page.getByRole('button', { name, exact: true });

export const openTab = (page: Page, name: string): Promise<void> =>
  page.getByRole('tab', { name }).click();

export const dailyStrip = (page: Page): Locator =>
  page.getByRole('heading', { name: 'Today’s photos' });

/** From Home to the new visit's screen. */
export async function checkInAt(page: Page, park: string): Promise<void> {
  await button(page, 'Check in').click();
  await page.getByLabel('Search parks').fill(park);
  await button(page, new RegExp(`^${park}`))
    .first()
    .click();
  await button(page, 'Check in').click();
  await button(page, 'Back').waitFor();
}

/** The paths that the app asks of the backend from now on. */
export function watchRequests(page: Page): string[] {
  const paths: string[] = [];
  page.on('request', request => {
    const { pathname } = new URL(request.url());
    if (pathname.startsWith('/api/')) {
      paths.push(pathname.slice('/api'.length));
    }
  });
  return paths;
}
