import { strToU8 } from 'fflate';
import Papa from 'papaparse';

export type Cell = string | number | null;

const FORMULA = String.raw`[=+\-@＝＋－＠\t\r]`;
/** What a spreadsheet would turn into a number or a date, as it does seats `1-2` and `007`. */
const FIGURE = String.raw`(?=\D*\d|.*?[０-９])(?:(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*)?[\d０-９ .,:/%$¥€£()e．，：／％￥（）－年月日時分-]+$|(?:true|false)$`;
/** These show as they were written, and the dates and times of a table are meant as such. */
const HARMLESS = String.raw`(?:0|[1-9]\d{0,9}|\d{4}-\d\d-\d\d|\d\d+:\d\d)$`;
/** Text that already has apostrophes gets one more, so that taking one off always gives it back. */
const NEEDS_GUARD = new RegExp(`^'*(?:${FORMULA}|(?!${HARMLESS})(?:${FIGURE}))`, 'i');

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
