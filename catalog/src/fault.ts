export interface Fault {
  file: string;
  /** As a spreadsheet numbers it. Null when no one row is at fault. */
  row: number | null;
  message: string;
}

export const RUN_BUILD = 'run `npm run catalog -- build`';

export function formatFault({ file, row, message }: Fault): string {
  return row === null ? `${file}: ${message}` : `${file}, row ${row}: ${message}`;
}
