import { omitBy } from 'es-toolkit';
import { z } from 'zod';
import { mergedId } from '../places/merges';
import type { OwnEntries } from '../places/ownEntries';
import { hasRidden, type Credits } from '../progress/credits';
import type { Ledger } from '../progress/ledger';
import { isBlank } from '../visits/lifecycle';
import type { Visit } from '../visits/visit';

/** A UUID up to its last group. */
const MARK_LENGTH = 24;
const COUNTER_DIGITS = 12;

const runSchema = z.object({
  /** The id of each visit and ride that the run made starts with this, so none need be listed. */
  mark: z.string().length(MARK_LENGTH),
  at: z.iso.datetime(),
  creditIds: z.array(z.string()),
  ownIds: z.array(z.string()),
});

/** What it takes to undo an import. It is stored before anything else is. */
const receiptSchema = z.object({
  fileName: z.string(),
  rides: z.int(),
  credits: z.int(),
  isFinished: z.boolean(),
  /** More than one when the import was interrupted and run again. */
  runs: z.array(runSchema).min(1),
});
export type Receipt = z.infer<typeof receiptSchema>;

/** The newest first. */
export const receiptsSchema = z.object({ receipts: z.array(receiptSchema) });
export type Receipts = z.infer<typeof receiptsSchema>;

export function receiptId({ runs }: Receipt): string {
  return runs[0].mark;
}

export function markOf(randomUuid: string): string {
  return randomUuid.slice(0, MARK_LENGTH);
}

export function idsMarked(mark: string): () => string {
  let made = 0;
  return () => mark + (made++).toString(16).padStart(COUNTER_DIGITS, '0');
}

/** Takes the import's rides out. A visit that it made goes too, unless the user has added to it. */
export function visitWithout({ runs }: Receipt, visit: Visit): Visit | null {
  const isImported = ({ id }: { id: string }): boolean => runs.some(run => id.startsWith(run.mark));
  const rest = { ...visit, rides: visit.rides.filter(ride => !isImported(ride)) };
  if (isImported(visit) && isBlank(rest) && rest.weather === null && rest.exitAt === null) {
    return null;
  }
  return rest.rides.length < visit.rides.length ? rest : visit;
}

/** A mark that the user took off and made again has another date, and stays. */
export function creditsWithout({ runs }: Receipt, credits: Credits, own: OwnEntries): Credits {
  const imported = new Set(
    runs.flatMap(({ creditIds, at }) => creditIds.map(id => `${mergedId(id, own.merges)} ${at}`)),
  );
  return omitBy(credits, ({ addedAt }, id) => imported.has(`${id} ${addedAt}`)) as Credits;
}

/** Drops the entries that the import added, except those that something else has come to use. */
export function ownEntriesWithout(
  { runs }: Receipt,
  own: OwnEntries,
  { ledger, active, credits }: { ledger: Ledger; active: Visit | null; credits: Credits },
): OwnEntries {
  const imported = new Set(runs.flatMap(({ ownIds }) => ownIds));
  Object.values(own.merges).forEach(id => imported.delete(id));
  const attractions = own.attractions.filter(
    entry =>
      !imported.has(entry.id) ||
      hasRidden(ledger, credits, entry) ||
      active?.queue?.attractionId === entry.id,
  );
  const withAttractions = new Set(attractions.map(({ parkId }) => parkId));
  const parks = own.parks.filter(
    ({ id }) => !imported.has(id) || id in ledger.parks || withAttractions.has(id),
  );
  return { ...own, parks, attractions };
}
