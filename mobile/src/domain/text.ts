/** Counts code points, so that an emoji or a rare kanji is one character. */
export function fitsIn(text: string, limit: number): boolean {
  return text.length <= limit || [...text].length <= limit;
}

/** Orders by code unit: right for ids, dates and instants, and fast on every engine. */
export function compareText(a: string, b: string): number {
  if (a === b) {
    return 0;
  }
  return a < b ? -1 : 1;
}

const WHOLE_NUMBER = /^[¥\\]?\s*(\d+|\d{1,3}(?:,\d{3})+)\s*[円分回]?$/;

/** Reads `1200`, `１２００`, `1,200`, `¥1200` or `1200円`. Anything else, a fraction too, is null. */
export function parseWholeNumber(text: string): number | null {
  const digits = WHOLE_NUMBER.exec(text.normalize('NFKC').trim())?.[1];
  return digits === undefined ? null : Number(digits.replace(/,/g, ''));
}
