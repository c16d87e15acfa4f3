import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';

const CHROMIUM_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** The installed Chromium: Playwright downloads no browser of its own. */
export function launchOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    CHROMIUM_NAMES.map(name => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error('Chromium is not on the PATH. Install it, or set CHROMIUM_PATH.');
  }
  return { executablePath };
}

export const PHONE: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-US',
};

/** The status bar and the home bar. */
export const SAFE_AREA = { top: 47, bottom: 34 };

export interface Display {
  width: number;
  height: number;
  insets: typeof SAFE_AREA;
  textSize: number;
}

/** The smallest phone, a small one with the largest text that the app draws, and the largest. */
export const DISPLAYS = {
  narrow: { width: 320, height: 568, insets: { top: 20, bottom: 0 }, textSize: 1 },
  largeText: { width: 375, height: 667, insets: { top: 20, bottom: 0 }, textSize: 2 },
  wide: { width: 430, height: 932, insets: { top: 59, bottom: 34 }, textSize: 1 },
} satisfies Record<string, Display>;
