import { strToU8, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';
import { monthsAsText } from './months';
import { addRow, EPOCHS, SheetError, type Pace, type Sheet } from './sheet';
import { unpack } from './unpack';

// Given a workbook as it was saved, read-excel-file unpacks any table over 512 KB in a Worker, which
// a phone lacks, and parses it without a pause. So it is handed small, uncompressed workbooks, each
// with the next run of one sheet's rows.

const RUN_BYTES = 100_000;
const UNPACKING_SHARE = 0.15;
const SHEET_DATA = /<(?:\w+:)?sheetData[\s/>]/;
const ROW_OR_CELL = /<(?:\w+:)?row\b(?:[^>]*?\sr="(\d+)")?|(<(?:\w+:)?c\b[^>]*?\sr="[A-Z]+)\d+/g;
const ROW_END = /<\/(?:\w+:)?row>/g;

const MINUTE = 60_000;
/** A time or a duration comes as a moment just after the start of one of Excel's two calendars. */
const LONGEST_DURATION = 48 * 60 * MINUTE;

const worksheetOf = (rows: string): Uint8Array =>
  strToU8(`<worksheet><sheetData>${rows}</sheetData></worksheet>`, true);

/** Reads every sheet of an xlsx workbook. Dates become ISO text, and times `H:mm`. */
export async function readWorkbook(bytes: Uint8Array, pace: Pace): Promise<Sheet[]> {
  const unpacked = await unpack(bytes, done => pace(done * UNPACKING_SHARE));
  const files = Object.entries(unpacked);
  const tables = files.filter(([, xml]) => SHEET_DATA.test(xml));
  if (tables.length === 0 || !tables.every(([, xml]) => xml.trimEnd().endsWith('worksheet>'))) {
    throw new SheetError('not-workbook');
  }
  const frame = Object.fromEntries(
    files.map(([path, xml]) => [path, SHEET_DATA.test(xml) ? worksheetOf('') : strToU8(xml, true)]),
  );
  // The shared texts are parsed again with each run. Runs as long as they are keep the work linear.
  const runBytes = Math.max(RUN_BYTES, totalLength(Object.values(frame)));
  const tableBytes = totalLength(tables.map(([, xml]) => xml));

  const is1904 = /\sdate1904="(1|true)"/.test(unpacked['xl/workbook.xml'] ?? '');
  const epoch = EPOCHS[is1904 ? 1904 : 1900];
  const withMonths = monthsAsText(unpacked['xl/styles.xml'] ?? '', epoch);

  const sheets: Sheet[] = [];
  let bytesRead = 0;
  for (const [path, xml] of tables) {
    let lastNumber = 0;
    for (const run of runsOfRows(xml, runBytes)) {
      // The library reads an error such as `#REF!` as a blank, which would pass for a count of 1.
      const { rows, numbers } = renumber(
        withMonths(run).replaceAll(' t="e"', ' t="str"'),
        lastNumber,
      );
      (await parse({ ...frame, [path]: worksheetOf(rows) })).forEach(({ sheet, data }, index) => {
        sheets[index] ??= { name: sheet, rows: [], epoch };
        data.forEach((cells, at) => addRow(sheets[index].rows, numbers[at], textsOf(cells)));
      });
      lastNumber = numbers[numbers.length - 1];
      bytesRead += run.length;
      await pace(UNPACKING_SHARE + ((1 - UNPACKING_SHARE) * bytesRead) / tableBytes);
    }
  }
  return sheets;
}

function totalLength(parts: { length: number }[]): number {
  return parts.reduce((total, { length }) => total + length, 0);
}

function* runsOfRows(xml: string, runBytes: number): Generator<string> {
  const rowEnd = new RegExp(ROW_END);
  const last = xml.lastIndexOf('<', xml.lastIndexOf('sheetData'));
  for (let start = xml.indexOf('>', xml.search(SHEET_DATA)) + 1; start < last;) {
    rowEnd.lastIndex = start + runBytes;
    const end = rowEnd.test(xml) ? Math.min(rowEnd.lastIndex, last) : last;
    yield xml.slice(start, end);
    start = end;
  }
}

/** Numbers the rows from 1, since the library makes an empty row for each number left out. */
function renumber(run: string, lastNumber: number): { rows: string; numbers: number[] } {
  const numbers: number[] = [];
  const rows = run.replace(ROW_OR_CELL, (tag, number?: string, cell?: string) => {
    if (cell) {
      return cell + numbers.length;
    }
    numbers.push(number ? Number(number) : (numbers[numbers.length - 1] ?? lastNumber) + 1);
    return `${tag.split(/\s/)[0]} r="${numbers.length}"`;
  });
  return { rows, numbers };
}

async function parse(
  files: Record<string, Uint8Array>,
): Promise<{ sheet: string; data: unknown[][] }[]> {
  try {
    return await readExcelFile(zipSync(files, { level: 0 }).buffer);
  } catch {
    throw new SheetError('not-workbook');
  }
}

function textsOf(cells: unknown[]): string[] {
  let width = cells.length;
  while (width > 0 && cells[width - 1] === null) {
    width--;
  }
  return cells
    .slice(0, width)
    .map(cell => (cell instanceof Date ? dateText(cell) : `${cell ?? ''}`));
}

function dateText(date: Date): string {
  // A fraction of a day is seldom exact: 10:00 may come as 09:59:59.999.
  const ms = Math.round(date.getTime() / 1000) * 1000;
  const epoch = Object.values(EPOCHS).find(start => ms >= start && ms < start + LONGEST_DURATION);
  if (epoch !== undefined) {
    const minutes = Math.floor((ms - epoch) / MINUTE);
    return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
  }
  // Excel too shows hash signs for a number that can't be a date.
  const iso: string | null = new Date(ms).toJSON();
  return iso ? iso.slice(0, 16).replace('T00:00', '').replace('T', ' ') : '####';
}
