import type { Catalog } from '@hanken/contract';
import { groupBy, memoize } from 'es-toolkit';
import { memoByIdentity } from '../memo';
import type { OwnEntries } from '../places/ownEntries';
import type { Attraction, Park } from '../places/places';
import { foldText } from '../search/fold';
import { createMatcher, type Matcher } from '../search/matcher';

export type OwnEntry = OwnEntries['parks' | 'attractions'][number];
export type Listed = Park | Attraction;

interface MergeCandidates extends Matcher<Listed> {
  all: readonly Listed[];
}

/** A shorter name is found inside too many others to mean anything. */
const TELLING_LENGTH = 3;

const candidatesAt = memoByIdentity((catalog: Catalog) => {
  const lineUps = groupBy(catalog.attractions, attraction => attraction.parkId);
  return memoize((parkId: string | null): MergeCandidates => {
    const all: Listed[] = parkId === null ? catalog.parks : (lineUps[parkId] ?? []);
    return { all, ...createMatcher(all) };
  });
});

/**
 * What an entry may be merged into. An attraction stays within its park, because rides are counted
 * under the park of their visit.
 */
export function mergeCandidatesOf(catalog: Catalog, entry: OwnEntry): MergeCandidates {
  return candidatesAt(catalog)('parkId' in entry ? entry.parkId : null);
}

interface LikelyMatch {
  target: Listed;
  /** The names differ in spelling at most. */
  isExact: boolean;
}

/** The one catalog entry that the name points to. Null when there is none, or more than one. */
export function likelyMatchOf(catalog: Catalog, entry: OwnEntry): LikelyMatch | null {
  const matches = mergeCandidatesOf(catalog, entry).search(entry.name, { limit: 2 });
  const exact = matches.filter(match => match.quality === 'exact');
  const isExact = exact.length === 1;
  const isTelling = matches.length === 1 && foldText(entry.name).length >= TELLING_LENGTH;
  return isExact || isTelling ? { target: matches[0].item, isExact } : null;
}

export interface MergeOffer {
  entry: OwnEntry;
  target: Listed;
}

/** The first likely match that was not declined. `declined` has each entry's declined target. */
export function nextMergeOffer(
  catalog: Catalog,
  own: OwnEntries,
  declined: Readonly<Record<string, string>>,
): MergeOffer | null {
  for (const entry of [...own.parks, ...own.attractions]) {
    const target = likelyMatchOf(catalog, entry)?.target;
    if (target && target.id !== declined[entry.id]) {
      return { entry, target };
    }
  }
  return null;
}
