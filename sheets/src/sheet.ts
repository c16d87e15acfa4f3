export interface Row {
  /** As a spreadsheet numbers it: from 1, counting title rows and empty ones. */
  number: number;
  /** Trimmed. A row may have fewer cells than its header. */
  cells: string[];
}

export type SheetFault = 'not-text' | 'broken-quote';

const MESSAGES: Record<SheetFault, string> = {
  'not-text': 'this is not text in UTF-8, UTF-16 or Shift_JIS; save it as "CSV UTF-8"',
  'broken-quote': 'a cell opens a quotation mark (") and does not end by closing it',
};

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

/** Numbers the lines of a grid, trims its cells and drops the rows that hold nothing. */
export function toRows(grid: readonly (readonly string[])[]): Row[] {
  return grid
    .map((cells, index) => ({ number: index + 1, cells: cells.map(cell => cell.trim()) }))
    .filter(row => row.cells.some(cell => cell !== ''));
}
