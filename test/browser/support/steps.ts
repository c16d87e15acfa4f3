import { expect, type Locator, type Page } from '@playwright/test';

/** The last one, since a screen that has just opened lies over the one before it. */
export function button(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true }).last();
}

export function field(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export function chip(page: Page, name: string): Locator {
  return page.getByRole('checkbox', { name, exact: true });
}

export function shown(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** Home's card for the active visit. */
export function ticket(page: Page): Locator {
  return button(page, /^In the park/);
}

/** From Home, through the picker, to the new visit's detail. */
export async function checkIn(page: Page, park = 'Fuji-Q Highland') {
  await button(page, 'Check in').click();
  await page.getByRole('searchbox', { name: 'Search parks' }).fill(park);
  await button(page, new RegExp(`^${park.replace(/[()]/g, '\\$&')}`)).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Check in' }).click();
  await expect(button(page, 'Delete visit')).toBeVisible();
}

/** From any tab, and back to Home. */
export async function expectXp(page: Page, xp: number) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(shown(page, `${xp} XP`).first()).toBeVisible();
  await page.getByRole('tab', { name: 'Home' }).click();
}
