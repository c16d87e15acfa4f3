import Encoding from 'encoding-japanese';
import Papa from 'papaparse';
import { SheetError, toRows, type Row } from './sheet';

// Left to try all that it knows, the library takes half-width katakana in Shift_JIS for EUC-JP.
const ENCODINGS: Encoding.Encoding[] = ['UTF16', 'UTF8', 'SJIS'];
const SEPARATORS = [',', '\t', ';', '|'];
/** A first line that Excel obeys and hides. */
const SEPARATOR_HINT = /^\ufeff?sep=([,\t;|])\n/i;
const SAMPLE_CHARS = 65_536;
const SAMPLE_ROWS = 50;

/** Reads CSV or TSV bytes into their non-empty rows. Throws a `SheetError` if it can't. */
export function readDelimited(bytes: Uint8Array): Row[] {
  if (bytes.length === 0) {
    return [];
  }
  // Papa Parse expects one kind of line ending, and a file that was added to by hand has several.
  const text = decode(bytes).replace(/\r\n?/g, '\n');
  const [hint = '', hinted] = SEPARATOR_HINT.exec(text) ?? [];
  const { data, errors } = Papa.parse<string[]>(text.slice(hint.length), {
    delimiter: hinted ?? findSeparator(text.slice(0, SAMPLE_CHARS)),
    newline: '\n',
  });
  // A broken quote swallows the rows after it, so carrying on would lose them unnoticed.
  const broken = errors.find(error => error.type === 'Quotes');
  if (broken) {
    throw new SheetError('broken-quote', (broken.row ?? 0) + 1);
  }
  return toRows(data);
}

function decode(bytes: Uint8Array): string {
  const from = Encoding.detect(bytes, ENCODINGS);
  const text = from && Encoding.convert(bytes, { from, to: 'UNICODE', type: 'string' });
  if (text === false || text.includes('\0')) {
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
