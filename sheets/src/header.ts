import type { Row } from './sheet';

export interface Table {
  header: Row;
  body: Row[];
}

const MAX_TITLE_ROWS = 30;

/** A heading without its case, width, spaces and punctuation: `Park ID` and `park_id` agree. */
export function headerKey(heading: string): string {
  return heading
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s!-/:-@[-`{-~\u3000-\u3004\u3008-\u301f・]/g, '');
}

/**
 * Finds the header under any title rows: the first of the top rows with the most headings that
 * `isKnown` accepts, given each as its `headerKey`. Null if no row has one.
 */
export function splitAtHeader(
  rows: readonly Row[],
  isKnown: (key: string) => boolean,
): Table | null {
  const known = rows
    .slice(0, MAX_TITLE_ROWS + 1)
    .map(row => row.cells.filter(cell => isKnown(headerKey(cell))).length);
  const most = Math.max(0, ...known);
  if (most === 0) {
    return null;
  }
  const at = known.indexOf(most);
  return { header: rows[at], body: rows.slice(at + 1) };
}
