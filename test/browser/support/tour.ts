import path from 'node:path';
import type { Page } from '@playwright/test';
import { kebabCase } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { expect, test } from '.';
import { i18n } from '../../../mobile/src/locales/i18n';
import type { AppDriver, OpenOptions } from './appDriver';
import { saveContactSheet, scrolledPictures } from './contactSheet';
import { layoutFaults, type LayoutRules } from './layoutFaults';
import { DISPLAYS } from './phone';

export interface Tour {
  app: AppDriver;
  page: Page;
  lang: 'en' | 'ja';
  /** The app's own words in this language. */
  t: TFunction;
  /** Holds what is on top to axe, and to the layout rules on every display. */
  check(name: string, rules?: Pick<LayoutRules, 'mayShorten'>): Promise<void>;
  /** Checks a sheet or a dialog, then that Back closes it and nothing else. */
  checkSheet: Tour['check'];
}

/** Waits for springs and measurements to end, but not for what moves for ever. */
function settle(page: Page): Promise<void> {
  return page.evaluate(async () => {
    const layout = (): string =>
      JSON.stringify(
        [...document.querySelectorAll('[dir], [role]')].map(item => item.getBoundingClientRect()),
      );
    for (let frame = 0, still = 0, last = ''; still < 4 && frame < 90; frame++) {
      await new Promise(requestAnimationFrame);
      const now = layout();
      [still, last] = [now === last ? still + 1 : 0, now];
    }
  });
}

/**
 * Walks through some screens once in each language. With `SCREENS_DIR` set, it saves a picture of
 * each there.
 */
export function tour(
  title: string,
  options: OpenOptions,
  walk: (tour: Tour) => Promise<void>,
): void {
  for (const lang of ['en', 'ja'] as const) {
    test(`${title}, in ${lang}`, async ({ app, page }) => {
      const check: Tour['check'] = async (name, rules) => {
        const folder = process.env.SCREENS_DIR;
        const pictures: Buffer[] = [];
        for (const key of ['narrow', 'largeText', 'wide'] as const) {
          await app.setDisplay(DISPLAYS[key]);
          await settle(page);
          await expect
            .configure({ soft: true })
            .poll(() => page.evaluate(layoutFaults, { ...rules, insets: DISPLAYS[key].insets }), {
              message: `${name} (${key})`,
              timeout: 3000,
            })
            .toEqual([]);
          pictures.push(...(folder ? await scrolledPictures(page) : []));
        }
        if (folder) {
          await saveContactSheet(pictures, path.join(folder, `${kebabCase(name)}.${lang}.png`));
        }
        expect.soft(await app.accessFaults(), name).toEqual([]);
      };

      const checkSheet: Tour['check'] = async (name, rules) => {
        const overlays = page.locator('[aria-modal=true]');
        await overlays.last().waitFor();
        await check(name, rules);
        const count = await overlays.count();
        await page.keyboard.press('Escape');
        await expect(overlays).toHaveCount(count - 1);
      };

      test.slow();
      await page.emulateMedia({ reducedMotion: 'reduce' });
      await app.open({ ...options, lang, text: '1' });
      await app.setDisplay(DISPLAYS.wide);
      await walk({ app, page, lang, t: i18n.getFixedT(lang), check, checkSheet });
    });
  }
}
