import { lengthens, plainKana, withB } from './kana';

export interface Folded {
  text: string;
  /** 1 where a word began: after a space or punctuation, or where the script changes. */
  wordStarts: Uint8Array;
}

/** Characters up to this code pass through `foldNames`, so that they can divide many names. */
export const LAST_DIVIDER = 3;

const LETTER = 1;
const DIGIT = 2;
const KANJI = 3;
const HIRAGANA = 4;
const KATAKANA = 5;
const DIVIDER = 6;
/** Dropped, and ends a word. */
const GAP = 7;
/** Dropped from inside a word. */
const SILENT = 8;

const CONTROLS = /[^ -\uffff]/g;
/** Few enough to pass as arguments on any engine. */
const CODES_PER_CALL = 8192;

// Each character is worked out once, when first met. After that it costs two look-ups.
const learnt = { kinds: new Uint8Array(0x10000), folds: new Uint16Array(0x10000) };

/**
 * What is left of a text once spelling is ignored: case, width, kana type and size, accents,
 * spaces, punctuation and long vowels. `フジキュー` and `ふじきゅう` both give `ふじきゆ`.
 */
export function foldText(text: string): string {
  return foldNames(text.replace(CONTROLS, ' ')).text;
}

/** A query in one case and width, still with the spaces and long vowels that romaji needs. */
export function tidyQuery(query: string): string {
  return toOneWidth(query.replace(CONTROLS, ' ')).toLowerCase().trim();
}

function toOneWidth(text: string): string {
  // NFKC would spell the trade mark sign out as letters.
  return text.replaceAll('™', '').normalize('NFKC');
}

/**
 * Folds any number of divided names in one pass. A phone has no JIT, and on Android each
 * `normalize` is a call into Java, so a chain of replacements for each name would stall the screen.
 */
export function foldNames(names: string): Folded {
  const source = toOneWidth(names);
  const { length } = source;
  const { kinds, folds } = learnt;
  const firstVowel = 'あ'.charCodeAt(0);
  const lastVowel = 'お'.charCodeAt(0);
  const codes = new Uint16Array(length);
  const wordStarts = new Uint8Array(length + 1);
  let size = 0;
  let lastKind = GAP;
  for (let at = 0; at < length; at++) {
    const raw = source.charCodeAt(at);
    const kind = kinds[raw] || learn(raw);
    if (kind !== lastKind) {
      if (kind === SILENT) {
        continue;
      }
      wordStarts[size] = 1;
      lastKind = kind;
    }
    const code = folds[raw];
    if (code >= firstVowel && code <= lastVowel && size > 0) {
      if (source[at - 1] === 'ヴ' || source[at - 1] === 'ゔ') {
        codes[size - 1] = withB(code);
        continue;
      }
      if (lengthens(codes[size - 1], code)) {
        continue;
      }
    }
    if (kind !== GAP) {
      codes[size++] = code;
    }
  }
  return { text: toText(codes.subarray(0, size)), wordStarts };
}

function learn(code: number): number {
  const { kinds, folds } = learnt;
  const char = String.fromCharCode(code);
  const kind = code <= LAST_DIVIDER ? DIVIDER : kindOf(char);
  kinds[code] = kind;
  if (kind === HIRAGANA || kind === KATAKANA) {
    folds[code] = plainKana(char).charCodeAt(0);
  } else {
    folds[code] = kind === LETTER ? char.toLowerCase().normalize('NFD').charCodeAt(0) : code;
  }
  return kind;
}

function kindOf(char: string): number {
  // Hangul and the halves of a surrogate pair stay as they are, like kanji.
  if (char >= '\u3400' && char <= '\udfff') {
    return KANJI;
  }
  return KIND_PATTERNS.find(([pattern]) => pattern.test(char))?.[1] ?? GAP;
}

const KIND_PATTERNS: [RegExp, number][] = [
  [/[ぁ-ゖ]/, HIRAGANA],
  [/[ァ-ヶ]/, KATAKANA],
  [/[々〆〇]/, KANJI],
  [/[ー'’‘`\p{M}]/u, SILENT],
  [/\p{L}/u, LETTER],
  [/\p{N}/u, DIGIT],
];

function toText(codes: Uint16Array): string {
  let text = '';
  for (let at = 0; at < codes.length; at += CODES_PER_CALL) {
    text += Reflect.apply(String.fromCharCode, null, codes.subarray(at, at + CODES_PER_CALL));
  }
  return text;
}
