import { compact, isEqual, uniq } from 'es-toolkit';
import { Refusal } from '../refusal';
import { yearOf } from '../stats/period';
import { idOf, type Visit, type VisitChange } from '../visits/visit';
import {
  applyChanges,
  entriesAfter,
  entriesByYear,
  ledgerOf,
  newestFirst,
  parksAfter,
  type Ledger,
  type VisitEntry,
} from './ledger';

/**
 * The ledger as it is stored: what a launch reads in place of the log. It can always be rebuilt.
 *
 * The active visit is left out, so that a day's saves write that visit alone. The rest is split by
 * year and by park, so that editing an old visit writes little else.
 */
export interface Summary {
  years: Readonly<Record<string, Ledger['entries']>>;
  parks: Ledger['parks'];
  activeId: string | null;
}

export const EMPTY_SUMMARY: Summary = { years: {}, parks: {}, activeId: null };

const isClosed = (visit: Visit): boolean => visit.status === 'closed';

/** The changes as they look to a ledger of only some of the visits. */
function among(changes: readonly VisitChange[], counts: (visit: Visit) => boolean): VisitChange[] {
  const counted = (visit: Visit | null): Visit | null => (visit && counts(visit) ? visit : null);
  return changes
    .map(({ before, after }) => ({ before: counted(before), after: counted(after) }))
    .filter(({ before, after }) => before ?? after);
}

export function summaryOf(visits: readonly Visit[]): Summary {
  const { entries, parks } = ledgerOf(visits.filter(isClosed));
  const activeId = visits.find(visit => !isClosed(visit))?.id ?? null;
  return { years: entriesByYear(entries), parks, activeId };
}

/** Every write comes through here, so this is where a second active visit is refused. */
export function summaryAfter(summary: Summary, changes: readonly VisitChange[]): Summary {
  const activeIds = changes.filter(({ after }) => after && !isClosed(after)).map(idOf);
  if (summary.activeId && !changes.some(change => idOf(change) === summary.activeId)) {
    activeIds.push(summary.activeId);
  }
  if (activeIds.length > 1) {
    throw new Refusal('rules.alreadyActive');
  }
  const activeId = activeIds[0] ?? null;
  const closed = among(changes, isClosed);
  if (closed.length === 0) {
    return activeId === summary.activeId ? summary : { ...summary, activeId };
  }
  const years = { ...summary.years };
  const visits = compact(closed.flatMap(({ before, after }) => [before, after]));
  for (const year of uniq(visits.map(visit => yearOf(visit.date)))) {
    years[year] = entriesAfter(
      years[year] ?? [],
      among(closed, visit => visit.date.startsWith(year)),
    );
    if (years[year].length === 0) {
      delete years[year];
    }
  }
  return { years, parks: parksAfter(summary.parks, closed), activeId };
}

export function ledgerFrom({ years, parks }: Summary, active: Visit | null): Ledger {
  const lists = Object.values(years).reverse();
  const entries = ([] as VisitEntry[]).concat(...lists);
  // New Year's Eve in California is after New Year's morning in Japan.
  if (lists.slice(1).some(([newest], index) => newestFirst(newest, lists[index].at(-1)!) < 0)) {
    entries.sort(newestFirst);
  }
  return applyChanges({ entries, parks }, active ? [{ before: null, after: active }] : []);
}

export function isSameSummary(a: Summary, b: Summary): boolean {
  return (
    a.activeId === b.activeId &&
    JSON.stringify(a.years) === JSON.stringify(b.years) &&
    isEqual(a.parks, b.parks)
  );
}
