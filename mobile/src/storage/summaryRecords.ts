import { chunk, union, zipObject } from 'es-toolkit';
import { z } from 'zod';
import type { ParkTally, VisitEntry } from '../domain/progress/ledger';
import { EMPTY_SUMMARY, type Summary } from '../domain/progress/summary';
import { BATCH_KEYS, type Records } from './records';

const PREFIX = 'summary/';
const HEAD = `${PREFIX}head`;
const YEAR = `${PREFIX}year/`;
const PARK = `${PREFIX}park/`;

/** Written in place of a summary that can't be kept, so that the next launch rebuilds it. */
export const NO_SUMMARY = { [HEAD]: null };

const headSchema = z.object({
  activeId: z.string().nullable(),
  years: z.array(z.string()),
  parkIds: z.array(z.string()),
});

function headOf({ activeId, years, parks }: Summary): z.infer<typeof headSchema> {
  return { activeId, years: Object.keys(years), parkIds: Object.keys(parks) };
}

function isYear(data: unknown): data is VisitEntry[] {
  return (
    Array.isArray(data) && data.length > 0 && data.every(entry => typeof entry?.date === 'string')
  );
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
  const keys = [...head.years.map(year => YEAR + year), ...head.parkIds.map(id => PARK + id)];
  const parts = (await records.read(keys)).map(part => (part.state === 'ok' ? part.data : null));
  const years = parts.slice(0, head.years.length);
  const tallies = parts.slice(head.years.length);
  if (!years.every(isYear) || !tallies.every(isTally)) {
    return null;
  }
  return {
    activeId: head.activeId,
    years: zipObject(head.years, years),
    parks: zipObject(head.parkIds, tallies),
  };
}

/** The records to write, beside the visits that changed, to go from one summary to the next. */
export function summaryWrites(before: Summary, after: Summary): Record<string, unknown> {
  const writes: Record<string, unknown> = {};
  if (before === after) {
    return writes;
  }
  for (const [prefix, part] of [[YEAR, 'years'] as const, [PARK, 'parks'] as const]) {
    for (const name of union(Object.keys(before[part]), Object.keys(after[part]))) {
      if (before[part][name] !== after[part][name]) {
        writes[prefix + name] = after[part][name] ?? null;
      }
    }
  }
  if (JSON.stringify(headOf(before)) !== JSON.stringify(headOf(after))) {
    writes[HEAD] = headOf(after);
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
