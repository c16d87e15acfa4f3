import { expect, type Locator, type Page } from '@playwright/test';
import { escapeRegExp } from 'es-toolkit';
import type { AppDriver, OpenOptions } from './appDriver';

type Scope = Pick<Page, 'getByRole'>;

/** Matches a name that starts with this text. */
export const starting = (text: string): RegExp => new RegExp(`^${escapeRegExp(text)}`);

export const button = (scope: Scope, name: string | RegExp): Locator =>
  scope.getByRole('button', { name, exact: true });

export const field = (scope: Scope, name: string): Locator =>
  scope.getByRole('textbox', { name, exact: true });

export const chip = (scope: Scope, name: string): Locator =>
  scope.getByRole('checkbox', { name, exact: true });

export const group = (scope: Scope, name: string | RegExp): Locator =>
  scope.getByRole('group', { name, exact: true });

export const shown = (page: Page, text: string | RegExp): Locator =>
  page.getByText(text, { exact: true }).filter({ visible: true });

/** Home's card for the active visit. */
export const ticket = (page: Page): Locator => button(page, /^In the park/);

export const dailyStrip = (page: Page): Locator =>
  page.getByRole('heading', { name: 'Today’s photos' });

export const paywallOf = (scope: Scope): Locator =>
  scope.getByRole('dialog', { name: 'Hanken Pro' });

export const openTab = (scope: Scope, name: string): Promise<void> =>
  scope.getByRole('tab', { name }).click();

/** Answers the open question. */
export const answer = (page: Page, name: string): Promise<void> =>
  page.getByRole('alertdialog').getByRole('button', { name }).click();

/** From Home, through the picker, to the new visit's detail. */
export async function checkIn(page: Page, park = 'Fuji-Q Highland'): Promise<void> {
  await button(page, 'Check in').click();
  await page.getByRole('searchbox', { name: 'Search parks' }).fill(park);
  await button(page, starting(park)).first().click();
  await answer(page, 'Check in');
  await expect(button(page, 'Delete visit')).toBeVisible();
}

/** From any tab, through Search, to the page of a park or an attraction. */
export async function find(page: Page, query: string, name: RegExp): Promise<void> {
  await openTab(page, 'Search');
  await page.getByRole('searchbox', { name: 'Search parks and attractions' }).fill(query);
  await button(page, name).first().click();
}

/** On 2 May 2026, three rides on Fujiyama after a wait of 45 minutes. Ends on the visit's screen. */
export async function logADay(
  app: AppDriver,
  page: Page,
  options: OpenOptions = {},
): Promise<void> {
  await app.open({ now: '2026-05-02T09:00+09:00', ...options });
  await checkIn(page);
  await button(page, 'Ride').click();
  await button(page, /^Fujiyama Coaster/).click();
  await field(page, 'Count').fill('3');
  await chip(page, '45').click();
  await button(page, 'Save').click();
  await page.getByText('Fujiyama × 3').waitFor();
}

/** From any tab, and back to Home. */
export async function expectXp(page: Page, xp: number): Promise<void> {
  await openTab(page, 'Profile');
  await expect(shown(page, `${xp} XP`).first()).toBeVisible();
  await openTab(page, 'Home');
}
