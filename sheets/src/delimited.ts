import Encoding from 'encoding-japanese';
import Papa from 'papaparse';
import { addRow, SheetError, type Row } from './sheet';

// Left to try all that it knows, the library takes half-width katakana in Shift_JIS for EUC-JP.
const ENCODINGS: Encoding.Encoding[] = ['UTF8', 'SJIS'];
/** By the two bytes that a file starts with, which its later pieces lack. */
const UTF16: Record<number, Encoding.Encoding> = { 0xfffe: 'UTF16LE', 0xfeff: 'UTF16BE' };
/** In UTF-8 and Shift_JIS, a byte below this is a whole character. */
const FIRST_TRAIL_BYTE = 0x40;
const PIECE_BYTES = 65_536;
/** Many times what a spreadsheet's cell can hold. */
const MAX_ROW_CHARS = 500_000;
const SEPARATORS = [',', '\t', ';', '|'];
/** A first line that Excel obeys and hides. */
const SEPARATOR_HINT = /^\ufeff*(?:sep=([,\t;|])\n)?/i;
const SAMPLE_ROWS = 50;

/** Reads CSV or TSV bytes into their non-empty rows. Throws a `SheetError` if it can't. */
export function readDelimited(bytes: Uint8Array): Row[] {
  const rows: Row[] = [];
  Array.from(readInPieces(bytes, rows));
  return rows;
}

/** Fills `rows` a piece of the file at a time, and yields the fraction read after each. */
export function* readInPieces(bytes: Uint8Array, rows: Row[]): Generator<number> {
  const utf16 = UTF16[bytes[0] * 0x100 + bytes[1]];
  let delimiter = '';
  let rest = '';
  let number = 1;
  for (let start = 0, end = 0; start < bytes.length; start = end) {
    end = Math.min(start + PIECE_BYTES, bytes.length);
    while (!utf16 && bytes[end] >= FIRST_TRAIL_BYTE && end - start < MAX_ROW_CHARS) {
      end++;
    }
    const isLast = end === bytes.length;
    const piece = decode(bytes.subarray(start, end), utf16) + (isLast ? '\n' : '');
    // Papa Parse expects one kind of line ending, and a file that was added to by hand has several.
    let text = (rest + piece).replace(/\r\n|\r(?!$)/g, '\n');
    if (start === 0) {
      const [hint = '', hinted] = SEPARATOR_HINT.exec(text) ?? [];
      text = text.slice(hint.length);
      delimiter = hinted ?? findSeparator(text);
    }
    const lines: Papa.ParseStepResult<string[]>[] = [];
    Papa.parse<string[]>(text, { delimiter, newline: '\n', step: line => lines.push(line) });
    // The piece may end in mid-row, so its last row is read again with the next one.
    const whole = isLast ? lines : lines.slice(0, -1);
    for (const { data, errors } of whole) {
      // A broken quote swallows the rows after it, so carrying on would lose them unnoticed.
      if (errors.length > 0) {
        throw new SheetError('broken-quote', number);
      }
      addRow(rows, number++, data);
    }
    rest = text.slice(whole[whole.length - 1]?.meta.cursor);
    if (rest.length > MAX_ROW_CHARS) {
      throw new SheetError(rest.includes('"') ? 'broken-quote' : 'not-text', number);
    }
    yield end / bytes.length;
  }
}

function decode(piece: Uint8Array, known?: Encoding.Encoding): string {
  const from = known ?? Encoding.detect(piece, ENCODINGS);
  const text = from ? Encoding.convert(piece, { from, to: 'UNICODE', type: 'string' }) : null;
  if (text === null || text.includes('\0')) {
    throw new SheetError('not-text');
  }
  return text;
}

/**
 * The separator that splits the most rows; between equals, the one that gives the most rows the
 * same width, then the widest. Papa Parse's own guess fails on a narrow table under a title.
 */
function findSeparator(sample: string): string {
  const [best] = SEPARATORS.map(delimiter => {
    const widths = Papa.parse<string[]>(sample, { delimiter, newline: '\n', skipEmptyLines: true })
      .data.slice(0, SAMPLE_ROWS)
      .map(cells => cells.length)
      .filter(width => width > 1)
      .sort((a, b) => a - b);
    const median = widths[Math.floor(widths.length / 2)] ?? 0;
    const even = widths.filter(width => width === median).length;
    return { delimiter, split: widths.length, even, median };
  }).sort((a, b) => b.split - a.split || b.even - a.even || b.median - a.median);
  return best.delimiter;
}
