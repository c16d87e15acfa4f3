import { compact, memoize, once, uniq } from 'es-toolkit';
import { memoByIdentity } from '../memo';
import type { Attraction, Park, Places } from '../places/places';
import { foldNames, foldText } from '../search/fold';
import { createMatcher, type Match, type Matcher, type Named } from '../search/matcher';
import { LIMITS } from '../visits/visit';
import { plain, readCount, readTime } from './cells';
import { bareName } from './mentions';

export interface Finding<T> {
  /** What the name surely means. Null when the user must be asked. */
  match: T | null;
  /** The match forgave a slip, so the preview shows it. */
  isGuess: boolean;
  /** The best first. */
  candidates: T[];
}

/** Finds what a list's names mean. Each name is looked up once. */
export interface Finder {
  park(name: string): Finding<Park>;
  /** With no park, it looks in all of them. */
  attraction(name: string, parkId: string | null): Finding<Attraction>;
  /** Whether a cell spells the name of one or more. */
  isPark(cell: string): boolean;
  isAttraction(cell: string): boolean;
  /** Whether what looks like a list, a count or a remark in it is part of an attraction's name. */
  isWholeName(cell: string): boolean;
  /** The ids to offer for a search. The park's own attractions come before those of other parks. */
  choices(kind: 'park' | 'attraction', query: string, parkId: string | null): string[];
}

const MAX_CANDIDATES = 8;
const DIVIDER = '\0';
const SUFFIX = /[[(（【［][^[(（【［]{1,40}[\])）】］]$/;
/** In a shorter name, one letter makes another word. */
const SHORTEST_GUESS = 5;

/** `Gemini [left]` is `Gemini` and `[left]`. */
export function splitSuffix(name: string): [string, string] {
  const stem = name.replace(SUFFIX, '').trimEnd().replace(SUFFIX, '').trimEnd() || name;
  return [stem, name.slice(stem.length).trim()];
}

function namesOf({ name, nameJa, reading, aliases }: Named): string[] {
  return compact([name, nameJa, reading, ...aliases]);
}

const ARTICLE = /^(the\s+|ザ[・\s]+)/i;
const keyOf = (name: string): string => foldText(name.replace(ARTICLE, ''));

/** Gives the name that a cell spells, with none of the search's slow look for typos. */
function spellingsOf(entries: readonly Named[]): (cell: string) => string | undefined {
  const byKey = once(() => {
    const names = entries.flatMap(namesOf).filter(name => !name.includes(DIVIDER));
    const { text } = foldNames(names.map(name => name.replace(ARTICLE, '')).join(DIVIDER));
    return new Map(text.split(DIVIDER).map((key, index) => [key || names[index], names[index]]));
  });
  return cell => (isWord(cell) ? byKey().get(keyOf(cell) || cell) : undefined);
}

export function isNamed(entry: Named, name: string): boolean {
  const key = keyOf(name);
  return entry.name === name || (key !== '' && namesOf(entry).some(other => keyOf(other) === key));
}

function numberingOf(name: string): string {
  return String(plain(name).match(/\d+|(\b[ivx]+|\b[a-z])$/g));
}

/** The search also forgives half a name, and `Coaster 2` for `Coaster 1`. An import must not. */
function isSlipFor(name: string, entry: Named): boolean {
  const { length } = keyOf(name);
  const aliases = namesOf(entry).filter(
    other =>
      Math.abs(keyOf(other).length - length) <= 1 && numberingOf(other) === numberingOf(name),
  );
  const alike = createMatcher([{ name: '', nameJa: null, reading: null, aliases }]);
  return length >= SHORTEST_GUESS && alike.search(name).length > 0;
}

function isWord(cell: string): boolean {
  return (
    cell.length <= LIMITS.note && readCount(cell) === undefined && readTime(cell) === undefined
  );
}

function only<T>(items: T[]): T | null {
  return items.length === 1 ? items[0] : null;
}

function exactly<T>(matches: Match<T>[]): T[] {
  return matches.filter(({ quality }) => quality === 'exact').map(({ item }) => item);
}

function finding<T>(match: T | null, matches: Match<T>[], isGuess = false): Finding<T> {
  const candidates = uniq(matches.map(({ item }) => item));
  const room = Math.max(MAX_CANDIDATES, exactly(matches).length);
  return { match, isGuess, candidates: candidates.slice(0, room) };
}

/** A name of nothing but symbols or emoji can't be searched for, only compared. */
function search<T extends Named>(matcher: Matcher<T>, all: readonly T[], name: string): Match<T>[] {
  return foldText(name) === ''
    ? all.filter(item => item.name === name).map(item => ({ item, quality: 'exact' }))
    : matcher.search(name, { limit: 4 * MAX_CANDIDATES });
}

function findAttraction(
  find: (name: string) => Match<Attraction>[],
  name: string,
  isParkCertain: boolean,
): Finding<Attraction> {
  const whole = find(name);
  if (exactly(whole).length > 0) {
    return finding(only(exactly(whole)), whole);
  }
  const [stem, suffix] = splitSuffix(name);
  const matches = suffix ? find(stem) : whole;
  const exact = exactly(matches);
  const isGuess = exact.length === 0;
  const slips = isParkCertain && isGuess ? matches.filter(({ item }) => isSlipFor(stem, item)) : [];
  const match = only(isGuess ? slips.map(({ item }) => item) : exact);
  // A suffix may name another ride, as in `Hollywood Dream (Backdrop)`.
  const isContested =
    suffix !== '' && whole.some(({ item, quality }) => item !== match && quality !== 'typo');
  return finding(isContested ? null : match, [...whole, ...matches], isGuess);
}

export const finderOf = memoByIdentity((places: Places): Finder => {
  const parks = createMatcher(places.parks);
  const attractionsIn = memoize((parkId: string | null) => {
    const lineUp = parkId === null ? places.attractions : places.attractionsOf(parkId);
    const matcher = createMatcher(lineUp);
    return memoize((name: string) =>
      findAttraction(text => search(matcher, lineUp, text), name, parkId !== null),
    );
  });
  const isOrnate = (name: string): boolean => bareName(name) !== name;
  const parkSpelt = spellingsOf(places.parks);
  const attractionSpelt = spellingsOf(places.attractions);
  const finder: Finder = {
    isPark: cell => Boolean(parkSpelt(cell)),
    isAttraction: cell =>
      isWord(cell) &&
      Boolean(attractionSpelt(cell) ?? attractionSpelt(splitSuffix(bareName(cell))[0])),
    isWholeName: cell => isOrnate(cell) && isOrnate(attractionSpelt(cell) ?? ''),
    attraction: (name, parkId) => attractionsIn(parkId)(name),
    // A loose match could credit a whole trip to another continent, so a park's must be exact.
    park: memoize((name: string) => {
      const matches = search(parks, places.parks, name);
      return finding(only(exactly(matches)), matches);
    }),
    choices(kind, query, parkId) {
      const found =
        kind === 'park'
          ? [finder.park(query)]
          : [parkId, null].map(id => finder.attraction(query, id));
      return uniq(found.flatMap(({ candidates }) => candidates.map(({ id }) => id)));
    },
  };
  return finder;
});
