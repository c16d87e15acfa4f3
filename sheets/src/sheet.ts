import { SHEET_LIMITS } from './limits';

export interface Row {
  /** As a spreadsheet numbers it: from 1, counting title rows and empty ones. */
  number: number;
  /** Trimmed. A row may have fewer cells than its header. */
  cells: string[];
}

export interface Sheet {
  /** Empty for a CSV or TSV file. */
  name: string;
  rows: Row[];
  /** Day 0, in milliseconds, for a date that lost its format and shows as a serial number. */
  epoch: number;
}

/** Excel's usual calendar, and that of workbooks begun on an old Mac. */
export const EPOCHS = { 1900: Date.UTC(1899, 11, 30), 1904: Date.UTC(1904, 0, 1) };

/**
 * Long work awaits this between short steps, with the fraction done. The caller can draw a frame
 * there, or stop the work by throwing.
 */
export type Pace = (fraction: number) => Promise<void> | void;

const MESSAGES = {
  'not-text': 'this is not text in UTF-8, UTF-16 or Shift_JIS; save it as "CSV UTF-8"',
  'broken-quote': 'a cell opens a quotation mark (") and does not end by closing it',
  'not-workbook': 'this is a damaged workbook, or no xlsx workbook; save it as xlsx or CSV',
  'old-workbook': 'this is an xls workbook or has a password; save it as xlsx with none',
  'too-large': `this holds more than ${SHEET_LIMITS.megabytes} MB`,
  'too-long': `this holds more than ${SHEET_LIMITS.rows} rows`,
};

export type SheetFault = keyof typeof MESSAGES;

/** The file as a whole can't be read. The app words `reason` itself, in the user's language. */
export class SheetError extends Error {
  constructor(
    readonly reason: SheetFault,
    readonly row: number | null = null,
  ) {
    super(MESSAGES[reason]);
    this.name = 'SheetError';
  }
}

/** Adds a row with its cells trimmed, unless it holds nothing. */
export function addRow(rows: Row[], number: number, untrimmed: readonly string[]): void {
  const cells = untrimmed.map(cell => cell.trim());
  if (cells.some(Boolean) && rows.push({ number, cells }) > SHEET_LIMITS.rows) {
    throw new SheetError('too-long');
  }
}
