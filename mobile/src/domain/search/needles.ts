import { uniqBy } from 'es-toolkit';
import { toKana } from 'wanakana';
import { foldText } from './fold';
import { B_ROW, voicedForms } from './kana';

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
const UNFINISHED_SYLLABLE = /(ny?|[b-df-hj-mp-tv-z]{1,3})$/;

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
    const pending = /[ヴゔ]$/.test(typed) ? B_ROW : voicedForms(text.slice(-1));
    if (pending) {
      needles.push({ text: text.slice(0, -1), pending, inferred: true });
    }
  }
  return uniqBy(needles, needle => `${needle.text} ${needle.pending}`).filter(
    needle => needle.text,
  );
}

/** Respells romaji as a Japanese keyboard takes it. `ti` is チ in kunrei but ティ in Hepburn. */
function keyboardSpellings(typed: string): string[] {
  const kunrei = typed
    .replace(/[à-ū]/g, foldText)
    .replace(/’/g, "'")
    .replace(/m(?=[bpm])/g, 'n')
    .replace(/tc/g, 'cc')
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
  const whole: Needle = { text: soundOf(romaji), inferred: true };
  const [consonants] = UNFINISHED_SYLLABLE.exec(romaji) ?? [];
  const stem = consonants && soundOf(romaji.slice(0, -consonants.length));
  if (!stem) {
    return [whole];
  }
  // A consonant may also be doubled into a small っ.
  const endings = [...'aiueo', 'hi', `${consonants}a`];
  const pending = endings.map(ending => soundOf(consonants + ending).charAt(0)).join('');
  // Both can hold: a last n is ん, or the start of な.
  return pending ? [whole, { text: stem, pending, inferred: true }] : [whole];
}

/** Folded kana, or nothing if the letters are not romaji. */
function soundOf(romaji: string): string {
  const kana = foldText(toKana(romaji).replace(/んん/g, 'ん'));
  return /[a-z]/.test(kana) ? '' : kana;
}
