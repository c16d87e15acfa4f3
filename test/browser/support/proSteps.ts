import type { Page } from '@playwright/test';

export const button = (scope: Pick<Page, 'getByRole'>, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });

export const paywallOf = (page: Pick<Page, 'getByRole'>) =>
  page.getByRole('dialog', { name: 'Hanken Pro' });

export const openProfile = (page: Pick<Page, 'getByRole'>) =>
  page.getByRole('tab', { name: 'Profile' }).click();

export async function checkIn(page: Page) {
  await button(page, 'Check in').click();
  await page.getByRole('searchbox').fill('fuji-q');
  await button(page, /^Fuji-Q Highland/).click();
  await button(page, 'Check in').click();
}

/** Changes the local billing as the preview's panel does. */
export function changeShop(page: Page, changes: object) {
  return page.evaluate(state => {
    const key = 'hanken.shop';
    const stored = JSON.parse(localStorage.getItem(key) ?? '{}');
    localStorage.setItem(key, JSON.stringify({ ...stored, state: { ...stored.state, ...state } }));
    window.dispatchEvent(new StorageEvent('storage', { key }));
  }, changes);
}
