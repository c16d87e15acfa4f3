import { toKana } from 'wanakana';
import { foldText } from './fold';
import { voicedForms } from './kana';

/** One way to read what was typed. */
export interface Needle {
  /** Folded. */
  text: string;
  /** While the last kana is half typed, the kana that it can become. One must follow `text`. */
  pending?: string;
  /** Not the letters typed but a reading of them, so it ranks just below them. */
  inferred: boolean;
}

const ARTICLE = /^(the\s+|[ザざ][・\s]+)(?=\S)/;
const UNFINISHED_SYLLABLE = /[b-df-hj-np-tv-z]{1,3}$/;

/**
 * The ways to read a lower-case, NFKC text. The query is turned into kana, never the catalog into
 * romaji: there is one query and there are thousands of names.
 */
export function toNeedles(typed: string): Needle[] {
  const text = foldText(typed);
  const needles: Needle[] = [{ text, inferred: false }];
  if (ARTICLE.test(typed)) {
    needles.push({ text: foldText(typed.replace(ARTICLE, '')), inferred: true });
  }
  if (/[a-z]/.test(text)) {
    needles.push(...keyboardSpellings(typed).flatMap(readRomaji));
  } else if (text.length > 1) {
    const pending = voicedForms(text.slice(-1));
    if (pending) {
      needles.push({ text: text.slice(0, -1), pending, inferred: true });
    }
  }
  return needles.filter(needle => needle.text !== '');
}

/** Respells romaji as a Japanese keyboard takes it. `ti` is チ in kunrei but ティ in Hepburn. */
function keyboardSpellings(typed: string): string[] {
  const kunrei = typed
    .replace(/[à-ū]/g, foldText)
    .replace(/’/g, "'")
    .replace(/m(?=[bpm])/g, 'n')
    .replace(/tch/g, 'cch')
    .replace(/oh(?=[^aiueoy])/g, 'o')
    .replace(/l/g, 'r');
  const hepburn = kunrei
    .replace(/([td])i/g, '$1hi')
    .replace(/([td])u/g, '$1wu')
    .replace(/wo/g, 'who');
  // Few people type the apostrophe of Shin'yokohama.
  return [...new Set([kunrei, hepburn, hepburn.replace(/ny/g, "n'y")])];
}

function readRomaji(romaji: string): Needle[] {
  const text = foldText(toKana(romaji).replace(/んん/g, 'ん'));
  if (!/[a-z]/.test(text)) {
    // A last n is ん, or the start of な.
    return /[^n]n$/.test(romaji)
      ? [
          { text, inferred: true },
          { text: text.slice(0, -1), pending: 'なにぬねの', inferred: true },
        ]
      : [{ text, inferred: true }];
  }
  const stem = text.replace(UNFINISHED_SYLLABLE, '');
  if (stem === '' || /[a-z]/.test(stem)) {
    return [];
  }
  const consonants = text.slice(stem.length);
  const endings = [...'aiueo', `${consonants}a`, 'hi'];
  const pending = endings.map(ending => foldText(toKana(consonants + ending))[0]).join('');
  return [{ text: stem, pending, inferred: true }];
}
