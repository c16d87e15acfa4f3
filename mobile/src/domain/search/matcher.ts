import { tidyQuery } from './fold';
import { buildKeys, type Keys, type Named } from './keys';
import { toNeedles } from './needles';
import { qualityOf, RANK, type Quality, type Ranks } from './ranks';
import { scan } from './scan';
import { scanForTypos } from './typos';
import { cutInTwo, matchWords, splitWords, type ParentOf } from './words';

export type { Named };

export type Match<T> = { item: T; quality: Quality };

interface SearchOptions<T> {
  limit?: number;
  where?: (item: T) => boolean;
}

export interface Matcher<T> {
  /**
   * The best match first, and ties in the items' order. A blank query matches nothing. Typos are
   * forgiven only when nothing matches well as typed.
   */
  search(query: string, options?: SearchOptions<T>): Match<T>[];
  /**
   * Builds the next slice of keys, well within a frame, and says whether all are ready. Optional: a
   * search builds what is missing. A screen with a long list calls it while idle.
   */
  prepare(): boolean;
}

interface MatcherOptions {
  parentOf?: ParentOf;
}

const ITEMS_PER_SLICE = 500;
/** Longer than any name: this is a pasted paragraph. */
const MAX_QUERY_LENGTH = 200;

/** Costs nothing until it is first used. `items` must not change afterwards. */
export function createMatcher<T extends Named>(
  items: readonly T[],
  options?: MatcherOptions,
): Matcher<T> {
  return createMatcherBy(items, item => item, options);
}

/** As `createMatcher`, for items that wrap what is named. */
export function createMatcherBy<T>(
  items: readonly T[],
  namesOf: (item: T) => Named,
  { parentOf }: MatcherOptions = {},
): Matcher<T> {
  const slices: Keys[] = [];

  function prepare(): boolean {
    const first = slices.length * ITEMS_PER_SLICE;
    if (first < items.length) {
      slices.push(buildKeys(items.slice(first, first + ITEMS_PER_SLICE).map(namesOf), first));
    }
    return first + ITEMS_PER_SLICE >= items.length;
  }

  function find(text: string, scanner = scan, ranks: Ranks = new Map()): Ranks {
    for (const needle of toNeedles(text)) {
      slices.forEach(keys => scanner(keys, needle, ranks));
    }
    return ranks;
  }

  /** The wanted items in order, each with its rank. */
  function pick(ranks: Ranks, { limit = Infinity, where }: SearchOptions<T>): [T, number][] {
    // Rank and index in one number let the engine sort with no comparison callback.
    const order = new Uint32Array(ranks.size);
    const count = items.length;
    let size = 0;
    ranks.forEach((rank, index) => {
      order[size++] = rank * count + index;
    });
    order.sort();
    const picked: [T, number][] = [];
    for (let at = 0; at < size && picked.length < limit; at++) {
      const item = items[order[at] % count];
      if (!where || where(item)) {
        picked.push([item, Math.floor(order[at] / count)]);
      }
    }
    return picked;
  }

  function search(query: string, options: SearchOptions<T> = {}): Match<T>[] {
    const typed = tidyQuery(query);
    if (typed === '' || typed.length > MAX_QUERY_LENGTH) {
      return [];
    }
    while (!prepare()) {}

    const ranks = find(typed);
    const words = splitWords(typed);
    const wordRanks = words.map(word => find(word));
    matchWords(wordRanks, parentOf, ranks);
    let picked = pick(ranks, options);

    if (picked.length === 0 || picked[0][1] >= RANK.inside) {
      cutInTwo(typed, find).forEach(halves => matchWords(halves, parentOf, ranks));
      find(typed, scanForTypos, ranks);
      words.forEach((word, at) => find(word, scanForTypos, wordRanks[at]));
      matchWords(wordRanks, parentOf, ranks);
      picked = pick(ranks, options);
    }
    return picked.map(([item, rank]) => ({ item, quality: qualityOf(rank) }));
  }

  return { search, prepare };
}
