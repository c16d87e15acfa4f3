import { readFile } from 'node:fs/promises';
import {
  expect,
  type CDPSession,
  type Download,
  type FileChooser,
  type Locator,
  type Page,
} from '@playwright/test';
import axe from 'axe-core';
import type { CaughtMail } from '../../../dev/backend';
import type { PreviewOptions } from '../../../dev/browser/options';
import type { Position } from '../../../mobile/src/device/locator';
import { SAFE_AREA, type Display } from './phone';

/** The first launch of a sample log writes all of it. */
const LAUNCH_TIMEOUT_MS = 120_000;

export interface OpenOptions extends PreviewOptions {
  /** The clock starts here and runs on. Give the offset: `2026-05-02T09:00+09:00`. */
  now?: string;
  /** Left out, the location permission is refused. */
  position?: Position;
  /** Stays on the Sign-in that a first launch shows. Left out, it is skipped. */
  welcome?: boolean;
}

function isApi(url: URL): boolean {
  return url.pathname.startsWith('/api/');
}

/** Does to the app what a phone and its user would. */
export class AppDriver {
  constructor(
    private readonly page: Page,
    private readonly devTools: CDPSession,
  ) {}

  async open({ now, position, welcome, ...options }: OpenOptions = {}): Promise<void> {
    await this.devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA });
    if (now) {
      await this.setClock(now);
    }
    await this.page.context().grantPermissions(position ? ['geolocation'] : []);
    if (position) {
      await this.page.context().setGeolocation({ latitude: position.lat, longitude: position.lng });
    }
    await this.page.goto(`/?${new URLSearchParams(options)}`);
    await this.waitForLaunch();
    await this.page.getByRole('button').first().waitFor({ timeout: LAUNCH_TIMEOUT_MS });
    const skip = this.page.getByRole('button', { name: /^(Skip|スキップ)$/ });
    if (!welcome && (await skip.isVisible())) {
      await skip.click();
      await skip.waitFor({ state: 'hidden' });
    }
  }

  /** From Sign-in's landing, in English: signs in with the mailed code, and gives the address. */
  async signIn(email = `${crypto.randomUUID()}@example.com`): Promise<string> {
    const signIn = this.page.getByRole('button', { name: 'Sign in', exact: true });
    const code = this.page.getByRole('textbox', { name: 'Code' });
    await signIn.click();
    await this.page.getByRole('textbox', { name: 'Email address' }).fill(email);
    await this.page.getByRole('button', { name: 'Send code' }).click();
    await code.waitFor();
    await code.fill(await this.codeFor(email));
    await signIn.click();
    await code.waitFor({ state: 'hidden' });
    return email;
  }

  /** The newest sign-in code that was mailed to an address. */
  async codeFor(address: string): Promise<string> {
    const [{ text }] = await this.mailTo(address);
    return /\d{6}/.exec(text)?.[0] ?? '';
  }

  /** Kills the app and opens it again. */
  async restart(): Promise<void> {
    await this.page.reload();
    await this.waitForLaunch();
  }

  /** Moves the clock without firing a timer, as when the phone has been asleep. */
  async setClock(time: string): Promise<void> {
    await this.page.clock.setSystemTime(time);
  }

  /** The text size changes only in an app that was opened with `text`. */
  async setDisplay({ width, height, insets, textSize }: Display): Promise<void> {
    await this.page.setViewportSize({ width, height });
    await this.devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await this.page.evaluate(size => window.setTextSize?.(size), textSize);
  }

  async setZone(timezoneId: string): Promise<void> {
    await this.devTools.send('Emulation.setTimezoneOverride', { timezoneId });
  }

  /** Airplane mode. Unlike Playwright's own, it lets the app start, as an installed one does. */
  async setOffline(offline: boolean): Promise<void> {
    function announce(online: boolean): void {
      Object.defineProperty(navigator, 'onLine', { value: online, configurable: true });
      window.dispatchEvent(new Event(online ? 'online' : 'offline'));
    }
    const context = this.page.context();
    await (offline ? context.route(isApi, route => route.abort()) : context.unroute(isApi));
    await this.page.addInitScript(announce, !offline);
    await this.page.evaluate(announce, !offline);
  }

  async setForeground(foreground: boolean): Promise<void> {
    await this.page.evaluate(value => {
      Object.defineProperty(document, 'hidden', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, !foreground);
  }

  /** Presses `trigger`, and answers the photo or document picker that it opens. */
  async chooseFiles(
    trigger: Pick<Locator, 'click'>,
    files: Parameters<FileChooser['setFiles']>[0],
  ): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), trigger.click()]);
    await chooser.setFiles(files);
  }

  /** Answers the open picker with a date (`2026-05-02`) or a time (`09:30`). */
  async pickDateTime(value: string): Promise<void> {
    const picker = this.page.locator('.system-sheet');
    await picker.locator(`input[type=${value.includes(':') ? 'time' : 'date'}]`).fill(value);
    await picker.locator('[type=submit]').click();
  }

  /** Saves what the open share sheet offers. */
  async saveShared(): Promise<{ name: string; buffer: Buffer }[]> {
    const sheet = this.page.getByRole('dialog', { name: 'Share sheet' });
    await sheet.waitFor({ timeout: LAUNCH_TIMEOUT_MS });
    const count = await sheet.getByRole('figure').count();
    const downloads: Download[] = [];
    await Promise.all([
      this.page.waitForEvent('download', download => downloads.push(download) === count),
      sheet.getByRole('button', { name: 'Save to Files' }).click(),
    ]);
    return Promise.all(
      downloads.map(async download => ({
        name: download.suggestedFilename(),
        buffer: await readFile(await download.path()),
      })),
    );
  }

  /** The mail sent to an address, newest first, once there is any. */
  async mailTo(address: string): Promise<CaughtMail[]> {
    let mails: CaughtMail[] = [];
    await expect(async () => {
      const inbox: CaughtMail[] = await (await this.page.request.get('/inbox')).json();
      mails = inbox.filter(mail => mail.to === address);
      expect(mails).not.toEqual([]);
    }).toPass({ timeout: 20_000 });
    return mails;
  }

  async expectAccessible(): Promise<void> {
    expect(await this.accessFaults()).toEqual([]);
  }

  /** What axe finds against WCAG 2.2 AA. */
  async accessFaults(): Promise<string[]> {
    await this.page.evaluate(axe.source);
    const { violations } = await this.page.evaluate(() =>
      (window as unknown as { axe: typeof axe }).axe.run({
        runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
        resultTypes: ['violations'],
      }),
    );
    return violations.flatMap(({ id, nodes }) =>
      nodes
        // WCAG exempts a map's pins, whose places are given.
        .filter(node => !(id === 'target-size' && /class="map-(pin|cluster)/.test(node.html)))
        .map(node => `${id}: ${node.html}\n${node.failureSummary}`),
    );
  }

  private async waitForLaunch(): Promise<void> {
    await expect(this.page.locator('#root')).not.toBeEmpty({ timeout: LAUNCH_TIMEOUT_MS });
  }
}
