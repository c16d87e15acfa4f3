import { foldNames, foldText } from './fold';
import { keepBest, RANK, type Ranks } from './ranks';

/** The index of the item whose names may qualify this one, as a park's do its rides. */
export type ParentOf = (index: number) => number | undefined;

/** Left out or spelt another way (&, ・) too often to insist on. */
const FILLERS = new Set(['the', 'and', 'of', 'at', 'in', 'no', 'ざ', 'おぶ', 'あんど', 'の']);
/** The most that one word adds to a rank, which keeps the total within its band. */
const WORST_WORD = 99;
const MAX_RUN_ON = 24;

export function splitWords(typed: string): string[] {
  const words = typed
    .split(/[\s・、。,/:;()[\]「」『』&~〜]+/)
    .filter(word => foldText(word) !== '');
  return words.length > 1 ? words.filter(word => !FILLERS.has(foldText(word))) : [];
}

/**
 * Ranks the items that have every word, in any order and any of their names. A parent's names count
 * too, so long as one word is the item's own.
 */
export function matchWords(found: Ranks[], parentOf: ParentOf | undefined, ranks: Ranks): void {
  const rankItem = (_: number, index: number): void => {
    const parent = parentOf?.(index) ?? -1;
    let total = 0;
    let band: number = RANK.words;
    for (let word = 0; word < found.length; word++) {
      const own = found[word].get(index);
      const inherited = found[word].get(parent);
      if (own === undefined && inherited === undefined) {
        return;
      }
      const rank = Math.min(own ?? Infinity, inherited ?? Infinity);
      total += Math.min(rank, WORST_WORD);
      band = rank >= RANK.typo ? RANK.wordsWithTypo : band;
    }
    keepBest(ranks, index, band + Math.round(total / found.length));
  };
  found.forEach(word => word.forEach(rankItem));
}

/**
 * Japanese is typed without spaces: 富士急高飛車 is two words, and so is a clipped name such as
 * ハリドリ. Gives the matches of both halves for each place where the text can be cut in two.
 */
export function cutInTwo(typed: string, find: (word: string) => Ranks): Ranks[][] {
  const { text, wordStarts } = foldNames(typed);
  if (text.length > MAX_RUN_ON || !/[ぁ-\u9fff]/.test(text)) {
    return [];
  }
  const cuts: Ranks[][] = [];
  for (let cut = 2; cut <= text.length - 2; cut++) {
    const head = atWordStarts(find(text.slice(0, cut)));
    if (head.size === 0) {
      break;
    }
    const tail = find(text.slice(cut).replace(/^の(?=..)/, ''));
    cuts.push([head, wordStarts[cut] ? tail : atWordStarts(tail)]);
  }
  return cuts.filter(([, tail]) => tail.size > 0);
}

function atWordStarts(ranks: Ranks): Ranks {
  return new Map([...ranks].filter(([, rank]) => rank < RANK.inside));
}
