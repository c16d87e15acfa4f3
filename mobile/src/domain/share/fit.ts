import { sumBy } from 'es-toolkit';

const { raw } = String;
const allOf = (...patterns: string[]): RegExp => new RegExp(patterns.join('|'), 'gu');

/** Accents, voicing marks, skin tones and a flag's tags, and whatever is joined on. */
const ATTACHED = raw`(?:[\p{M}\uff9e\uff9f\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}]|\u200d.)*`;
/** What is drawn as one character, a flag or a family of emoji too. Hermes has no segmenter. */
const GLYPH = raw`(?:[\u{1f1e6}-\u{1f1ff}]{2}|.)${ATTACHED}`;
/** In Latin, Greek, Cyrillic, Arabic or Korean. */
const SPACED_WORD = raw`(?:[!-\u06ff\u1e00-\u1eff’\uac00-\ud7af]${ATTACHED})+`;
const KATAKANA_WORD = `(?:[ァ-ヶー]${ATTACHED})+`;

/** With the marks before it that can't end a line, and those after it that can't start one. */
const punctuated = (pattern: string): string =>
  `[「『（【]*${pattern}[ー〜～…、。！？!?）」』】・：ァィゥェォッャュョっゃゅょ]* *`;

const GLYPHS = allOf(GLYPH);
const CLUSTER = allOf(punctuated(GLYPH));
const WORD_OR_CLUSTER = allOf(...[SPACED_WORD, GLYPH].map(punctuated));
const UNBREAKABLE = allOf(...[KATAKANA_WORD, SPACED_WORD, GLYPH].map(punctuated));

/** A little generous for the bold faces, so that what is reckoned to fit does. */
function emsOf(character: string): number {
  if (" iIjl.,:;!'’|·".includes(character)) {
    return 0.3;
  }
  if (character.length > 1 || (character >= '\u2300' && character <= '\u2bff')) {
    return 1.3;
  }
  if (character > '\u024f') {
    return character < '\u0700' ? 0.8 : 1;
  }
  if ('frt()-"'.includes(character)) {
    return 0.44;
  }
  if ('mwMW@%'.includes(character)) {
    return character === 'W' ? 1.06 : 0.98;
  }
  return character >= 'a' ? 0.62 : 0.72;
}

/** In ems. Cards are laid out by reckoning, so that every phone draws the same card at once. */
export function widthOf(text: string): number {
  return sumBy(text.match(GLYPHS) ?? [], emsOf);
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
  const lines = wrap(text, ems, WORD_OR_CLUSTER);
  return lines.length <= count
    ? lines
    : [...lines.slice(0, count - 1), `${wrap(lines[count - 1], ems - 1, WORD_OR_CLUSTER)[0]}…`];
}

interface Room {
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
  if (lines === 1 || (onOneLine >= size * ONE_LINE && !text.includes('\n'))) {
    return { size: Math.max(smallest, onOneLine), lines: [text] };
  }
  const words = (text.match(UNBREAKABLE) ?? []).map(widthOf);
  // A heading has room to grow downward; a line of a list has not.
  const largest = size * (size >= HEADING ? 0.85 : ONE_LINE);
  const unbroken = Math.max(size * 0.6, width / Math.max(...words));
  let fitted = Math.max(
    smallest,
    Math.min(largest, unbroken, (lines * width) / widthOf(text)) - SLACK,
  );
  while (fitted > smallest && wrap(text, width / fitted).length > lines) {
    fitted = Math.max(smallest, fitted - 0.5);
  }
  let ems = width / fitted;
  const needed = wrap(text, ems).length;
  if (needed > lines) {
    return { size: fitted, lines: cram(text, ems, lines) };
  }
  const longestWord = Math.max(1, ...words.filter(word => word <= ems + 1));
  while (ems - 1 >= longestWord && wrap(text, ems - 1).length === needed) {
    ems -= 1;
  }
  return { size: fitted, lines: wrap(text, ems) };
}
