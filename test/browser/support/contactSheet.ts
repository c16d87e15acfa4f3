import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from '@playwright/test';
import sharp from 'sharp';

const MOST_PICTURES = 4;

/** Scrolls the list on top by about this many screenfuls, and tells whether it moved. */
function scrollBy(screenfuls: number): boolean {
  const scroller = [...document.querySelectorAll('#root div')].find(
    element =>
      element.scrollHeight > element.clientHeight + 1 &&
      getComputedStyle(element).overflowY === 'auto' &&
      !element.closest('[aria-hidden=true]'),
  );
  const before = scroller?.scrollTop;
  if (scroller) {
    scroller.scrollTop += screenfuls * scroller.clientHeight * 0.8;
  }
  return scroller?.scrollTop !== before;
}

/** The first few screenfuls of the top screen. */
export async function scrolledPictures(page: Page): Promise<Buffer[]> {
  const pictures: Buffer[] = [];
  do {
    pictures.push(await page.screenshot());
  } while (pictures.length < MOST_PICTURES && (await page.evaluate(scrollBy, 1)));
  await page.evaluate(scrollBy, 1 - pictures.length);
  return pictures;
}

export async function saveContactSheet(pictures: Buffer[], file: string): Promise<void> {
  const across = pictures.length > 6 ? Math.ceil(pictures.length / 2) : pictures.length;
  await mkdir(path.dirname(file), { recursive: true });
  await sharp(pictures, { join: { across, shim: 8, background: 'grey' } }).toFile(file);
}
