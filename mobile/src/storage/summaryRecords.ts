import { chunk, union } from 'es-toolkit';
import { z } from 'zod';
import {
  EMPTY_LEDGER,
  entriesByYear,
  newestFirst,
  type Ledger,
  type ParkTally,
  type VisitEntry,
} from '../domain/progress/ledger';
import { BATCH_KEYS, type Records } from './records';

/**
 * What a launch reads in place of the log. It is derived, and can always be rebuilt.
 *
 * The active visit is left out of the ledger, so that a day's saves write that visit alone. The
 * ledger is split by year and by park, so that editing an old visit writes little else.
 */
export interface Summary {
  closed: Ledger;
  activeId: string | null;
}

export const EMPTY_SUMMARY: Summary = { closed: EMPTY_LEDGER, activeId: null };

const PREFIX = 'summary/';
const HEAD = `${PREFIX}head`;
const yearKey = (year: string): string => `${PREFIX}year/${year}`;
const parkKey = (parkId: string): string => `${PREFIX}park/${parkId}`;

/** Written in place of a summary that can't be kept, so that the next launch rebuilds it. */
export const NO_SUMMARY = { [HEAD]: null };

const headSchema = z.object({
  activeId: z.string().nullable(),
  years: z.array(z.string()),
  parkIds: z.array(z.string()),
});

function headOf({ closed, activeId }: Summary): z.infer<typeof headSchema> {
  return {
    activeId,
    years: Object.keys(entriesByYear(closed.entries)),
    parkIds: Object.keys(closed.parks),
  };
}

function isYear(data: unknown): data is VisitEntry[] {
  return Array.isArray(data) && data.every(entry => typeof entry?.date === 'string');
}

function isTally(data: unknown): data is ParkTally {
  return Boolean((data as ParkTally | null)?.attractions);
}

/** Null when there is none, or when any part of it can't be used. */
export async function readSummary(records: Records): Promise<Summary | null> {
  const [stored] = await records.read([HEAD]);
  const head = stored.state === 'ok' ? headSchema.safeParse(stored.data).data : undefined;
  if (!head) {
    return null;
  }
  const results = await records.read([...head.years.map(yearKey), ...head.parkIds.map(parkKey)]);
  const parts = results.map(result => (result.state === 'ok' ? result.data : null));
  const years = parts.slice(0, head.years.length).reverse();
  const tallies = parts.slice(head.years.length);
  if (!years.every(isYear) || !tallies.every(isTally)) {
    return null;
  }
  const parks = Object.fromEntries(head.parkIds.map((parkId, index) => [parkId, tallies[index]]));
  return { activeId: head.activeId, closed: { entries: years.flat().sort(newestFirst), parks } };
}

/** The records to write, beside the visits that changed, to go from one summary to the next. */
export function summaryWrites(before: Summary, after: Summary): Record<string, unknown> {
  const writes: Record<string, unknown> = {};
  if (before.closed === after.closed && before.activeId === after.activeId) {
    return writes;
  }
  const [oldYears, years] = [
    entriesByYear(before.closed.entries),
    entriesByYear(after.closed.entries),
  ];
  for (const year of union(Object.keys(oldYears), Object.keys(years))) {
    if (
      oldYears[year]?.length !== years[year]?.length ||
      years[year].some((entry, index) => entry !== oldYears[year][index])
    ) {
      writes[yearKey(year)] = years[year] ?? null;
    }
  }
  const [oldHead, head] = [headOf(before), headOf(after)];
  for (const parkId of union(oldHead.parkIds, head.parkIds)) {
    if (before.closed.parks[parkId] !== after.closed.parks[parkId]) {
      writes[parkKey(parkId)] = after.closed.parks[parkId] ?? null;
    }
  }
  if (JSON.stringify(oldHead) !== JSON.stringify(head)) {
    writes[HEAD] = head;
  }
  return writes;
}

/** Too large for one write, so the head goes first and returns last: a half is never trusted. */
export async function replaceSummary(records: Records, summary: Summary): Promise<void> {
  await records.write(NO_SUMMARY);
  const stale = Object.fromEntries((await records.keys(PREFIX)).map(key => [key, null]));
  const parts = { ...stale, ...summaryWrites(EMPTY_SUMMARY, summary), ...NO_SUMMARY };
  for (const batch of chunk(Object.entries(parts), BATCH_KEYS)) {
    await records.write(Object.fromEntries(batch));
  }
  await records.write({ [HEAD]: headOf(summary) });
}
