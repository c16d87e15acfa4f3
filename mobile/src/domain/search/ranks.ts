/** How well an item matched: lower is better. The gaps leave room for small penalties. */
export const RANK = {
  exact: 0,
  exactAlias: 2,
  prefix: 10,
  wordStart: 20,
  /** Each word was found somewhere. The mean of the words' own ranks is added. */
  words: 100,
  inside: 300,
  typo: 400,
  /** As `words`, but one of them needed a typo forgiven. */
  wordsWithTypo: 500,
} as const;

/** The best rank of each item that matched, by its index. */
export type Ranks = Map<number, number>;

export type Quality = 'exact' | 'prefix' | 'partial' | 'typo';

export function qualityOf(rank: number): Quality {
  if (rank < RANK.wordStart) {
    return rank < RANK.prefix ? 'exact' : 'prefix';
  }
  return rank < RANK.typo ? 'partial' : 'typo';
}

export function keepBest(ranks: Ranks, index: number, rank: number): void {
  const known = ranks.get(index);
  if (known === undefined || rank < known) {
    ranks.set(index, rank);
  }
}
