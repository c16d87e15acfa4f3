import { differenceBy, isEqual, partition } from 'es-toolkit';
import type { Folder } from '../../device/files';
import { applyChanges, ledgerOf, newestFirst, type Ledger } from '../../domain/progress/ledger';
import { Refusal } from '../../domain/refusal';
import { closeWithoutExit } from '../../domain/visits/lifecycle';
import { visitSchema, type Photo, type Visit, type VisitChange } from '../../domain/visits/visit';
import { emptyTrash, trashKeys, trashWrites } from '../../storage/photoTrash';
import {
  EMPTY_SUMMARY,
  NO_SUMMARY,
  readSummary,
  replaceSummary,
  summaryWrites,
  type Summary,
} from '../../storage/summaryRecords';
import { readVisits, visitKey } from '../../storage/visitRecords';
import type { Persistence } from '../recordStore';

function idOf({ before, after }: VisitChange): string {
  return (after ?? before)?.id ?? '';
}

export function photosDroppedBy(changes: readonly VisitChange[]): Photo[] {
  return changes.flatMap(({ before, after }) =>
    differenceBy(before?.photos ?? [], after?.photos ?? [], photo => photo.id),
  );
}

function summaryAfter(summary: Summary, changes: readonly VisitChange[]): Summary {
  const closed = (visit: Visit | null): Visit | null => (visit?.status === 'closed' ? visit : null);
  const activeIds = changes.filter(({ after }) => after?.status === 'active').map(idOf);
  if (summary.activeId && !changes.some(change => idOf(change) === summary.activeId)) {
    activeIds.push(summary.activeId);
  }
  if (activeIds.length > 1) {
    throw new Refusal('rules.alreadyActive');
  }
  const closedChanges = changes
    .map(({ before, after }) => ({ before: closed(before), after: closed(after) }))
    .filter(({ before, after }) => before ?? after);
  return { closed: applyChanges(summary.closed, closedChanges), activeId: activeIds[0] ?? null };
}

function isSameSummary(a: Summary, b: Summary): boolean {
  return (
    a.activeId === b.activeId &&
    JSON.stringify(a.closed.entries) === JSON.stringify(b.closed.entries) &&
    isEqual(a.closed.parks, b.closed.parks)
  );
}

/**
 * Keeps the stored visits, their stored summary and the copies in memory in step. Memory changes
 * only after a write has succeeded. Its methods must not overlap: the log store lines them up.
 */
export class VisitLog {
  /** The visits that have been read so far. */
  readonly loaded = new Map<string, Visit>();
  ledger: Ledger = EMPTY_SUMMARY.closed;
  private summary = EMPTY_SUMMARY;
  private isSummaryStored = false;

  constructor(
    private readonly persistence: Persistence,
    private readonly documents: Folder,
  ) {}

  get active(): Visit | null {
    return this.loaded.get(this.summary.activeId ?? '') ?? null;
  }

  /** False when the summary can't be used, and the log has to be read whole. */
  async openFromSummary(): Promise<boolean> {
    const summary = await readSummary(this.persistence.records);
    if (!summary) {
      return false;
    }
    await this.load(summary.activeId ? [summary.activeId] : []);
    this.adopt(summary);
    this.isSummaryStored = true;
    return summary.activeId === null || this.active?.status === 'active';
  }

  async load(ids: readonly string[]): Promise<void> {
    const { records, faults } = this.persistence;
    const read = await readVisits(
      records,
      ids.filter(id => !this.loaded.has(id)),
    );
    read.visits.forEach(visit => this.loaded.set(visit.id, visit));
    if (Object.keys(read.faults).length > 0) {
      faults.setState(read.faults);
    }
  }

  async write(changes: readonly VisitChange[]): Promise<void> {
    const { records, faults } = this.persistence;
    const summary = summaryAfter(this.summary, changes);
    const trash = trashWrites(photosDroppedBy(changes).map(photo => photo.id));
    const writes: Record<string, unknown> = {
      ...trash,
      ...(this.isSummaryStored ? summaryWrites(this.summary, summary) : NO_SUMMARY),
    };
    for (const change of changes) {
      const key = visitKey(idOf(change));
      if (!change.before && faults.getState()[key]) {
        throw new Refusal('storage.untouched');
      }
      writes[key] = change.after && visitSchema.parse(change.after);
    }
    await records.write(writes);

    for (const change of changes) {
      if (change.after) {
        this.loaded.set(change.after.id, change.after);
      } else {
        this.loaded.delete(idOf(change));
      }
    }
    this.summary = summary;
    this.ledger = applyChanges(this.ledger, changes);
    // What fails here stays in the trash, for `settle` to try again.
    await emptyTrash(records, this.documents, Object.keys(trash)).catch(() => undefined);
  }

  /** With every visit loaded: checks the summary against them, and finishes what a kill left. */
  async settle(): Promise<void> {
    const { records } = this.persistence;
    const [actives, closed] = partition(
      [...this.loaded.values()],
      visit => visit.status === 'active',
    );
    // A second one exists only if the first was unreadable for a time.
    const strays = actives.sort(newestFirst).slice(1).map(closeWithoutExit);
    strays.forEach(visit => this.loaded.set(visit.id, visit));
    const summary = { closed: ledgerOf([...closed, ...strays]), activeId: actives[0]?.id ?? null };
    try {
      if (!this.isSummaryStored || !isSameSummary(summary, this.summary)) {
        this.adopt(summary);
        this.isSummaryStored = false;
        for (const visit of strays) {
          await records.write({ [visitKey(visit.id)]: visit });
        }
        await replaceSummary(records, summary);
        this.isSummaryStored = true;
      }
      await emptyTrash(records, this.documents, await trashKeys(records), id =>
        this.holdsPhoto(id),
      );
    } catch {
      // The log must open on a full phone too. Nothing here is lost by waiting for the next launch.
    }
  }

  private holdsPhoto(photoId: string): boolean {
    return [...this.loaded.values()].some(visit => visit.photos.some(({ id }) => id === photoId));
  }

  private adopt(summary: Summary): void {
    this.summary = summary;
    this.ledger = applyChanges(
      summary.closed,
      this.active ? [{ before: null, after: this.active }] : [],
    );
  }
}
