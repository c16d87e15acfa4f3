import { LAST_DIVIDER } from './fold';
import type { Keys } from './keys';
import type { Needle } from './needles';
import { keepBest, RANK, type Ranks } from './ranks';
import { dividerBefore } from './scan';

const PER_EDIT = 10;
const NOT_WHOLE_NAME = 4;
const NOT_FIRST_WORD = 2;

/**
 * Ranks the items in which a word starts with something a slip or two from the needle.
 *
 * Cut into one more piece than it may have slips, a needle keeps at least one piece intact. So only
 * the few places that hold a piece are compared, not every name.
 */
export function scanForTypos(keys: Keys, needle: Needle, ranks: Ranks): void {
  const allowed = allowedEdits(needle);
  if (allowed === 0) {
    return;
  }
  const { text, wordStarts, owners, first } = keys;
  const stride = (needle.text.length + 1) / (allowed + 1);
  for (let part = 0; part <= allowed; part++) {
    // A character is left out between pieces, so that swapping two letters spoils only one piece.
    const offset = Math.round(part * stride);
    const piece = needle.text.slice(offset, Math.round((part + 1) * stride) - 1);
    const drift = part === 0 ? 0 : allowed;
    for (let at = text.indexOf(piece); at >= 0; at = text.indexOf(piece, at + 1)) {
      for (let start = at - offset - drift; start <= at - offset + drift; start++) {
        if (
          wordStarts[start] === 1 &&
          text.charCodeAt(start) > LAST_DIVIDER &&
          fits(needle.text, 0, text, start, allowed, false)
        ) {
          keepBest(ranks, first + owners[start], rankTypo(needle, text, start));
        }
      }
    }
  }
}

/** A kana says about as much as two letters, and a kanji more, so fewer of them can bear a slip. */
function allowedEdits({ text, pending }: Needle): number {
  if (pending || /^\d+$/.test(text)) {
    return 0;
  }
  if (text.length >= (/[a-z]/.test(text) ? 9 : 7)) {
    return 2;
  }
  return text.length >= (/[\u3400-\u9fff]/.test(text) ? 3 : 4) ? 1 : 0;
}

function rankTypo(needle: Needle, text: string, start: number): number {
  const edits = fits(needle.text, 0, text, start, 1, false) ? 1 : 2;
  const opensName = dividerBefore(text, start) >= 0;
  const whole = opensName && fits(needle.text, 0, text, start, edits, true);
  return (
    RANK.typo +
    edits * PER_EDIT +
    (whole ? 0 : NOT_WHOLE_NAME) +
    (opensName ? 0 : NOT_FIRST_WORD) +
    (needle.inferred ? 1 : 0)
  );
}

/**
 * Whether `typed` from `i` becomes the text from `j` with at most `edits` letters changed, added,
 * dropped or swapped. The name may go on after it, unless `whole`. Edit-distance libraries compare
 * whole strings and count a swap as two, which suits neither a half-typed name nor thumbs.
 */
function fits(
  typed: string,
  i: number,
  text: string,
  j: number,
  edits: number,
  whole: boolean,
): boolean {
  while (i < typed.length && typed[i] === text[j]) {
    i++;
    j++;
  }
  if (i === typed.length && (!whole || text.charCodeAt(j) <= LAST_DIVIDER)) {
    return true;
  }
  if (edits === 0) {
    return false;
  }
  const typedGoesOn = i < typed.length;
  const nameGoesOn = text.charCodeAt(j) > LAST_DIVIDER;
  const left = edits - 1;
  return (
    (typedGoesOn && nameGoesOn && fits(typed, i + 1, text, j + 1, left, whole)) ||
    (typedGoesOn && fits(typed, i + 1, text, j, left, whole)) ||
    (nameGoesOn && fits(typed, i, text, j + 1, left, whole)) ||
    (typed[i] === text[j + 1] &&
      typed[i + 1] === text[j] &&
      fits(typed, i + 2, text, j + 2, left, whole))
  );
}
