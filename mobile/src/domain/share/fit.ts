import { sumBy } from 'es-toolkit';

/** One character, with the marks after it that can't start a line. */
const CLUSTER = /.[ー、。！？）」・：ァィゥェォッャュョっゃゅょ]* */gu;
const LATIN_WORD = /[!-\u024f’]+ */;
const KATAKANA_WORD = /[ァ-ヶー]+[、。！？）」・：]* */;
const LATIN_OR_CLUSTER = new RegExp(`${LATIN_WORD.source}|${CLUSTER.source}`, 'gu');
const UNBREAKABLE = new RegExp(`${KATAKANA_WORD.source}|${LATIN_OR_CLUSTER.source}`, 'gu');

/** A little generous for the bold faces, so that what is reckoned to fit does. */
function emsOf(character: string): number {
  if (character > '\u024f') {
    return character.length > 1 ? 1.3 : 1;
  }
  if (" iIjl.,:;!'|·".includes(character)) {
    return 0.3;
  }
  if ('frt()-"'.includes(character)) {
    return 0.44;
  }
  if ('mwMW@%'.includes(character)) {
    return 0.98;
  }
  return character >= 'a' ? 0.62 : 0.72;
}

/** In ems. Cards are laid out by reckoning, so that every phone draws the same card at once. */
export function widthOf(text: string): number {
  return sumBy([...text], emsOf);
}

export function wrap(text: string, ems: number, unbreakable = UNBREAKABLE): string[] {
  return text.split(/\s*\n\s*/).flatMap(paragraph => {
    const lines: string[] = [];
    let used = Infinity;
    for (const word of paragraph.match(unbreakable) ?? []) {
      for (const piece of widthOf(word.trimEnd()) > ems ? (word.match(CLUSTER) ?? []) : [word]) {
        if (used + widthOf(piece.trimEnd()) > ems) {
          lines.push('');
          used = 0;
        }
        lines[lines.length - 1] += piece;
        used += widthOf(piece);
      }
    }
    return lines.map(line => line.trimEnd());
  });
}

/** The last resort: katakana words break, and what still does not fit ends in an ellipsis. */
function cram(text: string, ems: number, count: number): string[] {
  const lines = wrap(text, ems, LATIN_OR_CLUSTER);
  return lines.length <= count
    ? lines
    : [...lines.slice(0, count - 1), `${wrap(lines[count - 1], ems - 1, LATIN_OR_CLUSTER)[0]}…`];
}

export interface Room {
  width: number;
  lines: number;
  /** The size that short text gets. */
  size: number;
  /** Text that is still too long at this size ends in an ellipsis. */
  smallest?: number;
}

const HEADING = 18;
/** Keeps rounding from breaking a word that fits exactly. */
const SLACK = 0.01;
/** Text shrinks this far to stay on one line before it takes more. */
const ONE_LINE = 0.72;

/** The font size at which the text fits, and its lines. Several lines are made about as long. */
export function fit(
  text: string,
  { width, lines, size, smallest = 7 }: Room,
): { size: number; lines: string[] } {
  const onOneLine = Math.min(size, width / widthOf(text));
  if (lines === 1 || onOneLine >= size * ONE_LINE) {
    return { size: Math.max(smallest, onOneLine), lines: [text] };
  }
  const longestWord = Math.max(...(text.match(UNBREAKABLE) ?? []).map(widthOf));
  // A heading has room to grow downward; a line of a list has not.
  const largest = size * (size >= HEADING ? 0.85 : ONE_LINE);
  const unbroken = Math.max(size * 0.6, width / longestWord);
  let fitted = Math.max(
    smallest,
    Math.min(largest, unbroken, (lines * width) / widthOf(text)) - SLACK,
  );
  while (fitted > smallest && wrap(text, width / fitted).length > lines) {
    fitted -= 0.5;
  }
  let ems = width / fitted;
  const needed = wrap(text, ems).length;
  if (needed > lines) {
    return { size: fitted, lines: cram(text, ems, lines) };
  }
  while (ems - 1 >= longestWord && wrap(text, ems - 1).length === needed) {
    ems -= 1;
  }
  return { size: fitted, lines: wrap(text, ems) };
}
