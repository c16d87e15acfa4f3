import { LAST_DIVIDER } from './fold';
import { isVowel, lengthens } from './kana';
import { ALIAS, type Keys } from './keys';
import type { Needle } from './needles';
import { keepBest, RANK, type Ranks } from './ranks';

const FIRST_KANJI = '\u3400';

/** Ranks every item with a name that holds the needle. */
export function scan(keys: Keys, needle: Needle, ranks: Ranks): void {
  const { text, wordStarts, owners, first } = keys;
  const { text: sought, pending } = needle;
  const penalty = needle.inferred ? 1 : 0;
  const mayBeInside = isDistinctive(needle);

  for (let at = text.indexOf(sought); at >= 0; at = text.indexOf(sought, at + 1)) {
    const startsWord = wordStarts[at] === 1;
    if ((startsWord || mayBeInside) && (!pending || canFollow(needle, text[at + sought.length]))) {
      const rank = startsWord ? rankWord(text, at, needle) : RANK.inside;
      keepBest(ranks, first + owners[at], rank + penalty);
    }
  }
  for (let vowels = 1; vowels < sought.length && isVowel(sought[vowels - 1]); vowels++) {
    scanAfterVowels(keys, needle, vowels, ranks);
  }
}

/** In カリフォルニア・アドベンチャー the second word's ア was folded away as a long vowel. */
function scanAfterVowels(keys: Keys, needle: Needle, count: number, ranks: Ranks): void {
  const { text, wordStarts, owners, first } = keys;
  const rest = needle.text.slice(count);
  for (let at = text.indexOf(rest); at >= 0; at = text.indexOf(rest, at + 1)) {
    const startsWord = wordStarts[at] === 1;
    if (
      (startsWord || rest.length > 1) &&
      lengthens(text.charCodeAt(at - 1), needle.text.charCodeAt(0)) &&
      lengthens(text.charCodeAt(at - 1), needle.text.charCodeAt(count - 1)) &&
      (!needle.pending || canFollow(needle, text[at + rest.length]))
    ) {
      keepBest(ranks, first + owners[at], (startsWord ? RANK.wordStart : RANK.inside) + 1);
    }
  }
}

/** Two letters lie inside half the catalog, but one kanji is a word and two kana nearly so. */
function isDistinctive({ text, inferred }: Needle): boolean {
  return text.length > 2 || text >= FIRST_KANJI || (text.length > 1 && text >= 'ぁ' && !inferred);
}

function canFollow({ text, pending = '' }: Needle, next: string): boolean {
  // After 富士, nothing says how 急 is read. A name typed in kana is checked against its reading.
  return pending.includes(next) || (next >= FIRST_KANJI && /[\u3400-\u9fff]/.test(text));
}

function rankWord(text: string, at: number, needle: Needle): number {
  const divider = dividerBefore(text, at);
  if (divider < 0) {
    return RANK.wordStart;
  }
  if (needle.pending || text.charCodeAt(at + needle.text.length) > LAST_DIVIDER) {
    return RANK.prefix;
  }
  return text[divider] === ALIAS ? RANK.exactAlias : RANK.exact;
}

/** Where the divider is if the word at `at` opens a name, a leading "The" or ザ aside. Else -1. */
export function dividerBefore(text: string, at: number): number {
  let divider = at - 1;
  const before = text[divider];
  if (before === 'ざ') {
    divider -= 1;
  } else if (before === 'e' && text.startsWith('the', at - 3)) {
    divider -= 3;
  }
  return text.charCodeAt(divider) <= LAST_DIVIDER ? divider : -1;
}
