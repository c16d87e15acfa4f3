import { splitAtHeader, type Row, type Table } from '@hanken/sheets';
import { compact } from 'es-toolkit';
import { isDay } from './dates';
import { clearRole, keyOfHeading, vagueRole } from './headings';
import { SAMPLE } from './layout';
import type { Finder } from './names';

const filled = ({ cells }: Row): number => compact(cells).length;

export function findKnownHeader(rows: Row[]): Table | null {
  const table = splitAtHeader(rows, key => Boolean(clearRole(key) ?? vagueRole(key)));
  if (!table) {
    return null;
  }
  // A lone heading may be a title or a word in a row of data, unless it stands as a header would.
  const { header, body } = table;
  const known = header.cells.map(keyOfHeading).map(key => clearRole(key) ?? vagueRole(key));
  const isHeader =
    compact(known).length > 1 ||
    (!known.includes('ridden') &&
      rows.slice(0, rows.indexOf(header)).every(row => filled(row) < Math.max(2, filled(header))) &&
      (filled(header) > 1 || filled(body[0] ?? header) === 1));
  return isHeader ? table : null;
}

/** A header in any other words shows by standing, as words alone, over dates or numbers. */
export function findOtherHeader(rows: Row[], { isPark, isAttraction }: Finder): Table | null {
  const at = rows.findIndex(row => filled(row) > 1);
  const isFigure = (cell = ''): boolean => /^\d/.test(cell);
  const isHeader =
    at >= 0 &&
    !rows[at].cells.some(
      cell => isFigure(cell) || isDay(cell) || isPark(cell) || isAttraction(cell),
    ) &&
    rows[at].cells.some((cell, index) => cell && isFigure(rows[at + 1]?.cells[index]));
  return isHeader ? { header: rows[at], body: rows.slice(at + 1) } : null;
}

/** A row of parks, each at the top of a column of its attractions. */
export function findParkHeader(rows: Row[], { isPark, isAttraction }: Finder): Table | null {
  const at = rows.findIndex(row => filled(row) > 1);
  const [header, below] = [rows[at], rows[at + 1]];
  const columns = header?.cells
    .slice(0, SAMPLE.columns)
    .filter((cell, index) => isPark(cell) && isAttraction(below?.cells[index] ?? ''));
  return columns?.length > 1 ? { header, body: rows.slice(at + 1) } : null;
}
