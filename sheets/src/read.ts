import { readInPieces } from './delimited';
import { SHEET_LIMITS } from './limits';
import { EPOCHS, SheetError, type Pace, type Row, type Sheet } from './sheet';
import { readWorkbook } from './workbook';

const ZIP = [0x50, 0x4b, 0x03, 0x04];
/** The container of an xls workbook, and of an xlsx one that has a password. */
const COMPOUND_FILE = [0xd0, 0xcf, 0x11, 0xe0];

/**
 * Reads a CSV, TSV or xlsx file, whatever it is named, into the sheets that hold anything. Throws a
 * `SheetError` if it can't.
 */
export async function readSheets(bytes: Uint8Array, pace: Pace): Promise<Sheet[]> {
  const startsWith = (mark: number[]): boolean => mark.every((byte, at) => bytes[at] === byte);
  if (bytes.length > SHEET_LIMITS.bytes) {
    throw new SheetError('too-large');
  }
  if (startsWith(COMPOUND_FILE)) {
    throw new SheetError('old-workbook');
  }
  const sheets = await (startsWith(ZIP) ? readWorkbook : readText)(bytes, pace);
  return sheets.filter(({ rows }) => rows.length > 0);
}

async function readText(bytes: Uint8Array, pace: Pace): Promise<Sheet[]> {
  const rows: Row[] = [];
  for (const fraction of readInPieces(bytes, rows)) {
    await pace(fraction);
  }
  return [{ name: '', rows, epoch: EPOCHS[1900] }];
}
