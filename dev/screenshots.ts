import path from 'node:path';
import { chromium, type Browser } from '@playwright/test';
import sharp from 'sharp';
import { launchOptions, PHONE } from '../test/browser/support/phone';
import { startBuiltPreview } from './browser/server';

const OUTPUT = path.join(__dirname, '../docs/screens.png');
const SCREEN = { width: 390, height: 780 };
const GAP = 16;
/** Long enough for a toast or a celebration to leave. */
const SETTLE_MS = 6500;

async function takeShots(browser: Browser, url: string): Promise<Buffer[]> {
  const page = await browser.newPage({ ...PHONE, viewport: SCREEN, timezoneId: 'Asia/Tokyo' });
  const shots: Buffer[] = [];
  const at = (time: string): Promise<void> => page.clock.setSystemTime(`2026-11-14T${time}+09:00`);
  const press = (
    name: string | RegExp,
    role: 'button' | 'tab' | 'checkbox' = 'button',
  ): Promise<void> => page.getByRole(role, { name, exact: true }).last().click();
  async function shoot(): Promise<void> {
    await page.waitForTimeout(SETTLE_MS);
    shots.push(await page.screenshot());
  }

  await at('09:02');
  await page.goto(`${url}?log=fan&plan=pro`);
  await press('Check in');
  await page.getByRole('searchbox').fill('Fuji-Q Highland');
  for (const name of [/^Fuji-Q/, 'Check in', 'Back']) {
    await press(name);
  }
  for (const [time, ride, wait] of [
    ['09:50', 'Fujiyama', '45'],
    ['11:20', 'Zokkon', '60'],
    ['12:40', 'Eejanaika', '30'],
  ]) {
    await at(time);
    await press('Ride');
    await press(new RegExp(`^${ride} Coaster`));
    await press(wait, 'checkbox');
    await press('Front', 'checkbox');
    if (shots.length === 0) {
      await shoot();
    }
    await press('Save');
    await page.getByText(`${ride} logged`).waitFor();
  }
  await at('13:14');
  await shoot();
  await press(/^In the park/);
  await shoot();
  await press('Back');
  for (const tab of ['Map', 'Stats']) {
    await press(tab, 'tab');
    await shoot();
  }
  const [form, home, ...rest] = shots;
  return [home, form, ...rest];
}

async function main(): Promise<void> {
  const preview = await startBuiltPreview({ port: 0 });
  const browser = await chromium.launch(launchOptions());
  try {
    const shots = await takeShots(browser, preview.url);
    const step = SCREEN.width + GAP;
    const size = { width: shots.length * step + GAP, height: SCREEN.height + 2 * GAP };
    await sharp({ create: { ...size, channels: 3, background: '#D1D5DB' } })
      .composite(shots.map((input, index) => ({ input, left: GAP + index * step, top: GAP })))
      .png({ palette: true })
      .toFile(OUTPUT);
  } finally {
    await browser.close();
    await preview.stop();
  }
}

void main();
