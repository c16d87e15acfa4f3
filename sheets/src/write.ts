import { strToU8 } from 'fflate';
import Papa from 'papaparse';

export type Cell = string | number | null;

/**
 * What a spreadsheet would run as a formula, or turn into a date as it does seat `1-2`. Text that
 * already has apostrophes before it gets one more, so that taking one off always gives it back.
 */
const NEEDS_GUARD = /^'*(?:[=+\-@＝＋－＠\t\r]|\d{1,2}[-/]\d{1,2}$)/;

/** Gives a writer of CSV lines in UTF-8, to follow `csvHeader` or other lines. */
export function csvWriter(): (rows: Cell[][]) => Uint8Array {
  // A log repeats a few thousand values, and quoting them is most of the work.
  const fields = new Map<Cell, string>();
  function fieldOf(cell: Cell): string {
    let field = fields.get(cell);
    if (field === undefined) {
      field = Papa.unparse([[cell]], { escapeFormulae: NEEDS_GUARD });
      fields.set(cell, field);
    }
    return field;
  }
  return rows => strToU8(rows.map(cells => `${cells.map(fieldOf).join()}\r\n`).join(''));
}

/** A file's first line. Without the mark before it, Japanese Excel reads the file as Shift_JIS. */
export function csvHeader(headings: string[]): Uint8Array {
  return Uint8Array.from([...strToU8('\ufeff'), ...csvWriter()([headings])]);
}

/** The text that a cell held before it was written with an apostrophe in front. */
export function unguard(cell: string): string {
  return cell[0] === "'" && NEEDS_GUARD.test(cell) ? cell.slice(1) : cell;
}
