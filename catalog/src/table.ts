import path from 'node:path';
import { headerKey, readDelimited, SheetError, splitAtHeader, type Row } from '@hanken/sheets';
import type { z } from 'zod';
import type { Fault } from './fault';
import { readIfPresent } from './files';

export interface SourceTable<T> {
  /** The rows that have no fault of their own. */
  entries: T[];
  /** The row of every id, sound or not. */
  rowOf: Map<string, number>;
  faults: Fault[];
  /** No row could be read, so a missing id means nothing. */
  unreadable?: true;
}

type Columns<T> = z.ZodType<T> & { shape: z.ZodRawShape };

/** Reads one CSV file by its headings, in any order. Other columns are the maintainers' own. */
export async function readTable<T>(
  dir: string,
  file: string,
  columns: Columns<T>,
): Promise<SourceTable<T>> {
  const bytes = await readIfPresent(path.join(dir, file));
  if (!bytes) {
    return unreadable({ file, row: null, message: `is missing from ${dir}` });
  }
  try {
    return parseTable(file, readDelimited(bytes), columns);
  } catch (error) {
    if (error instanceof SheetError) {
      return unreadable({ file, row: error.row, message: error.message });
    }
    throw error;
  }
}

function unreadable(fault: Fault): SourceTable<never> {
  return { entries: [], rowOf: new Map(), faults: [fault], unreadable: true };
}

function parseTable<T>(file: string, rows: Row[], columns: Columns<T>): SourceTable<T> {
  const names = Object.keys(columns.shape);
  const keys = names.map(headerKey);
  const table = splitAtHeader(rows, key => keys.includes(key));
  if (!table) {
    return unreadable({ file, row: null, message: `has no header row (${names.join(', ')})` });
  }
  const headings = table.header.cells.map(headerKey);
  const headerFault = checkHeadings(names, headings);
  if (headerFault) {
    return unreadable({ file, row: table.header.number, message: headerFault });
  }

  const places = keys.map(key => headings.indexOf(key));
  const result: SourceTable<T> = { entries: [], rowOf: new Map(), faults: [] };
  for (const { number: row, cells } of table.body) {
    const fault = (message: string): number => result.faults.push({ file, row, message });
    const record = Object.fromEntries(names.map((name, at) => [name, tidy(cells[places[at]])]));
    if (result.rowOf.has(record.id)) {
      fault(`id "${record.id}" is already used in row ${result.rowOf.get(record.id)}`);
      continue;
    }
    if (record.id) {
      result.rowOf.set(record.id, row);
    }
    if (cells.slice(headings.length).some(cell => cell !== '')) {
      fault('has more cells than the header; put quotes around text that holds the separator');
      continue;
    }
    const parsed = columns.safeParse(record);
    if (parsed.success) {
      result.entries.push(parsed.data);
    }
    for (const issue of parsed.error?.issues ?? []) {
      const column = String(issue.path[0]);
      fault(`${column} ${record[column] && `"${record[column]}" `}${issue.message}`);
    }
  }
  return result;
}

function checkHeadings(names: string[], headings: string[]): string | null {
  const count = (name: string): number => headings.filter(key => key === headerKey(name)).length;
  const missing = names.filter(name => count(name) === 0);
  if (missing.length > 0) {
    return `the header lacks ${missing.join(', ')}`;
  }
  const repeated = names.filter(name => count(name) > 1);
  return repeated.length > 0 ? `the header repeats ${repeated.join(', ')}` : null;
}

/** Pasted text brings decomposed kana, no-break spaces and line breaks that nobody can see. */
function tidy(cell = ''): string {
  return cell.normalize('NFC').replace(/[^\S\u3000]+/g, ' ');
}
