import type { Page } from '@playwright/test';

/** Changes the local billing as the preview's panel does. */
export function changeShop(page: Page, changes: object) {
  return page.evaluate(state => {
    const key = 'hanken.shop';
    const stored = JSON.parse(localStorage.getItem(key) ?? '{}');
    localStorage.setItem(key, JSON.stringify({ ...stored, state: { ...stored.state, ...state } }));
    window.dispatchEvent(new StorageEvent('storage', { key }));
  }, changes);
}
