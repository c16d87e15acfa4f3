import type { Pace } from '@hanken/sheets';
import { chunk } from 'es-toolkit';
import { v4 as uuid } from 'uuid';
import { toInstant } from '../../domain/time';
import { addRides, backfilledVisit } from '../../domain/transfer/addRides';
import { withNewEntries, type ImportPlan } from '../../domain/transfer/plan';
import {
  creditsWithout,
  idsMarked,
  markOf,
  ownEntriesWithout,
  receiptId,
  visitWithout,
  type Receipt,
  type Receipts,
} from '../../domain/transfer/receipts';
import type { CoreStores } from '../coreStores';
import type { LogStore } from '../log/logStore';
import type { RecordStore } from '../recordStore';

const VISITS_PER_STEP = 100;

type Writers = Pick<CoreStores, 'log' | 'catalog' | 'credits'> & {
  receipts: RecordStore<Receipts>;
};

async function rewriteInSteps(
  log: LogStore,
  pace: Pace,
  ...[ids, change]: Parameters<LogStore['rewrite']>
): Promise<void> {
  const steps = chunk(ids, VISITS_PER_STEP);
  for (const [index, step] of steps.entries()) {
    await pace(index / steps.length);
    await log.rewrite(step, change);
  }
}

function without({ receipts }: Receipts, gone: Receipt): Receipt[] {
  return receipts.filter(receipt => receiptId(receipt) !== receiptId(gone));
}

/**
 * The receipt goes first, and entries before the records that name them. Wherever a kill or a full
 * phone stops this, the log is sound, and the import can be undone or run again.
 */
export async function writeImport(
  { log, catalog, credits, receipts }: Writers,
  fileName: string,
  plan: ImportPlan,
  pace: Pace,
): Promise<Receipt> {
  const now = Date.now();
  const { parks, attractions } = plan.newEntries;
  const run = {
    mark: markOf(uuid()),
    at: toInstant(now),
    creditIds: plan.credits.map(({ attractionId }) => attractionId),
    ownIds: [...parks, ...attractions].map(({ id }) => id),
  };
  const interrupted = receipts
    .getState()
    .receipts.find(other => !other.isFinished && other.fileName === fileName);
  const receipt = interrupted
    ? { ...interrupted, runs: [...interrupted.runs, run] }
    : { fileName, rides: plan.rides, credits: plan.credits.length, isFinished: false, runs: [run] };
  const keep = (kept: Receipt): Promise<void> =>
    receipts.update(all => ({ receipts: [kept, ...without(all, kept)] }));

  await keep(receipt);
  if (run.ownIds.length > 0) {
    await catalog.own.update(own => withNewEntries(own, plan));
  }
  if (run.creditIds.length > 0) {
    const added = Object.fromEntries(run.creditIds.map(id => [id, { addedAt: run.at }]));
    await credits.update(marked => ({ ...added, ...marked }));
  }
  const newId = idsMarked(run.mark);
  const additions = Object.fromEntries(plan.additions.map(day => [day.visitId ?? newId(), day]));
  await rewriteInSteps(log, pace, Object.keys(additions), (visit, id) =>
    addRides(visit ?? backfilledVisit(id, additions[id], now), additions[id], newId, now),
  );
  const finished = { ...receipt, isFinished: true };
  await keep(finished);
  return finished;
}

/** The receipt goes last, so that an undo that was interrupted can be run again. */
export async function undoImport(
  { log, catalog, credits, receipts }: Writers,
  receipt: Receipt,
  pace: Pace,
): Promise<void> {
  await log.loadAll();
  const ids = log.history().map(({ id }) => id);
  await rewriteInSteps(log, pace, ids, visit => visit && visitWithout(receipt, visit));
  await credits.update(marked => creditsWithout(receipt, marked, catalog.own.getState()));
  await catalog.own.update(own =>
    ownEntriesWithout(receipt, own, { ...log.getState(), credits: credits.getState() }),
  );
  await receipts.update(all => ({ receipts: without(all, receipt) }));
}
