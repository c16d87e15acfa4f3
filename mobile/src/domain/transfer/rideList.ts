import type { Genre } from '@hanken/contract';
import { NAME_LIMIT, type OwnEntries } from '../places/ownEntries';
import type { Places } from '../places/places';
import type { Ledger } from '../progress/ledger';
import { fitsIn } from '../text';
import type { LocalDate } from '../time';
import type { RideLog, Seat } from '../visits/visit';
import type { DateOrder, Readings } from './dates';

/** Above this, a day's count is a slip or another kind of number. */
export const MAX_DAILY_COUNT = 1000;

/** When a blank date repeats the one above. Otherwise its row is undated. */
export const FILL_DOWNS = ['samePark', 'always', 'never'] as const;
export type FillDown = (typeof FILL_DOWNS)[number];

export type NameAnswer =
  | { kind: 'entry'; id: string }
  /** An attraction needs `parkId` when its rows name no park. */
  | { kind: 'own'; parkId?: string }
  | { kind: 'skip' };

/** What the user has said about a list. */
export interface Answers {
  dateOrder?: DateOrder;
  fillDown?: FillDown;
  /** By `NameQuestion.key`. */
  names: Record<string, NameAnswer>;
}

export const NO_ANSWERS: Answers = { names: {} };

/** What a list is read against. */
export interface Surroundings {
  places: Places;
  own: OwnEntries;
  ledger: Ledger;
  /** The app's own words for seats and genres in every language, in lower case. */
  words: { seats: Map<string, Seat>; genres: Map<string, Genre> };
  /** For a new park whose zone the list does not give. */
  timeZone: string;
  now: number;
}

export interface ListedRide extends Pick<
  RideLog,
  'attractionId' | 'count' | 'waitMin' | 'seat' | 'note'
> {
  row: number;
  /** Tells apart the attractions that share a row. Each is counted as a row of its own. */
  line: number;
  parkId: string;
  timeZone: string;
  /** Null for "ridden before". */
  date: LocalDate | null;
  /** The ride's time and its visit's entry, in minutes since the date's midnight. */
  time: number | null;
  entry: number | null;
}

const ASKED_CAUSES = [
  'dateOrder',
  'whichPark',
  'unknownPark',
  'whichAttraction',
  'unknownAttraction',
] as const;

type Cause =
  | (typeof ASKED_CAUSES)[number]
  | 'skipped'
  | 'noAttraction'
  | 'notRidden'
  | 'badDate'
  | 'noYear'
  | 'future'
  | 'tooEarly'
  | 'badTime'
  | 'badCount'
  | 'badWait'
  | 'longName'
  | 'longSeat'
  | 'longNote';

/** Why a row can't be imported as it stands. */
export class Problem {
  /** The text of the cell at fault, or its start. */
  readonly value: string;

  constructor(
    readonly cause: Cause,
    text: string,
  ) {
    this.value = fitsIn(text, NAME_LIMIT)
      ? text
      : `${[...text].slice(0, NAME_LIMIT / 2).join('')}…`;
  }
}

export interface UnresolvedRow extends Problem {
  row: number;
}

/** Whether an answer in the preview would resolve it, with no change to the file. */
export function awaitsAnswer({ cause }: Problem): boolean {
  return (ASKED_CAUSES as readonly Cause[]).includes(cause);
}

/** A name that is not simply one entry's. It stays listed once answered, so that it can be changed. */
export interface NameQuestion {
  key: string;
  kind: 'park' | 'attraction';
  name: string;
  /** An attraction's park, if its rows give one. */
  parkId: string | null;
  candidateIds: string[];
  /** The user's, or else the importer's reading of a small misspelling. */
  answer: NameAnswer | null;
  rows: number;
}

export interface DateQuestion {
  /** A cell that reads differently in different orders. */
  example: string;
  readings: Readings;
  /** Null until the other dates or the user settle it. */
  order: DateOrder | null;
}

export interface RideList {
  /** Each of these gave rides, or is unresolved. Titles, totals and group headings are not counted. */
  rowsRead: number;
  rides: ListedRide[];
  unresolved: UnresolvedRow[];
  names: NameQuestion[];
  dates: DateQuestion | null;
  /** Null when no blank date stands under a written one. */
  fillDown: FillDown | null;
  /** The entries of the user's own that the rides would need. */
  newEntries: Pick<OwnEntries, 'parks' | 'attractions'>;
}
