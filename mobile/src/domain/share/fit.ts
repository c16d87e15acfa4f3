import { sumBy } from 'es-toolkit';

/** A Latin word with the space after it, or one other character with the marks that can't start a line. */
const UNBREAKABLE = /[!-\u024f’]+ *|[^\n][ー、。！？）」・：ァィゥェォッャュョっゃゅょ]* */gu;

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

export function wrap(text: string, ems: number): string[] {
  return text.split(/\s*\n\s*/).flatMap(paragraph => {
    const lines: string[] = [];
    let used = Infinity;
    for (const word of paragraph.match(UNBREAKABLE) ?? []) {
      for (const piece of widthOf(word.trimEnd()) > ems ? [...word] : [word]) {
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

export interface Room {
  width: number;
  lines: number;
  /** The size that short text gets. */
  size: number;
}

const SMALLEST = 7;
/** Text shrinks this far to stay on one line before it takes more. */
const ONE_LINE = 0.72;

/** The font size at which the text fits, and its lines. Several lines are made about as long. */
export function fit(text: string, { width, lines, size }: Room): { size: number; lines: string[] } {
  const onOneLine = Math.min(size, width / widthOf(text));
  if (lines === 1 || onOneLine >= size * ONE_LINE) {
    return { size: Math.max(SMALLEST, onOneLine), lines: [text] };
  }
  const longestWord = Math.max(...(text.match(UNBREAKABLE) ?? []).map(widthOf));
  let fitted = Math.max(size / 2, Math.min(size * 0.85, width / longestWord));
  while (fitted > SMALLEST && wrap(text, width / fitted).length > lines) {
    fitted -= 0.5;
  }
  let ems = width / fitted;
  const needed = wrap(text, ems).length;
  while (ems - 1 >= longestWord && wrap(text, ems - 1).length === needed) {
    ems -= 1;
  }
  return { size: fitted, lines: wrap(text, ems) };
}
