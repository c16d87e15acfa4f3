import { differenceBy, omit } from 'es-toolkit';
import { applyChanges, EMPTY_LEDGER, newestFirst, type Ledger } from '../../domain/progress/ledger';
import {
  EMPTY_SUMMARY,
  isSameSummary,
  ledgerFrom,
  summaryAfter,
  summaryOf,
  type Summary,
} from '../../domain/progress/summary';
import { Refusal } from '../../domain/refusal';
import { closeWithoutExit } from '../../domain/visits/lifecycle';
import {
  idOf,
  visitSchema,
  type Photo,
  type Visit,
  type VisitChange,
} from '../../domain/visits/visit';
import type { PhotoTrash } from '../../storage/photoTrash';
import {
  NO_SUMMARY,
  readSummary,
  replaceSummary,
  summaryWrites,
} from '../../storage/summaryRecords';
import { readVisits, visitKey } from '../../storage/visitRecords';
import type { Persistence } from '../recordStore';

function photosOnlyIn(visit: Visit | null, other: Visit | null): Photo[] {
  return visit && visit.photos.length > 0 && visit.photos !== other?.photos
    ? differenceBy(visit.photos, other?.photos ?? [], photo => photo.id)
    : [];
}

export function photosDroppedBy(changes: readonly VisitChange[]): Photo[] {
  return changes.flatMap(({ before, after }) => photosOnlyIn(before, after));
}

/**
 * Keeps the stored visits, their stored summary and the copies in memory in step. Memory changes
 * only after a write has succeeded. Its methods must not overlap: the log store lines them up.
 */
export class VisitLog {
  /** The visits that have been read so far. */
  readonly loaded = new Map<string, Visit>();
  ledger: Ledger = EMPTY_LEDGER;
  /** Whether every visit has been read, and the ledger is known to be theirs. */
  isComplete = false;
  private summary = EMPTY_SUMMARY;
  private isSummaryStored = false;

  constructor(
    private readonly persistence: Persistence,
    private readonly trash: PhotoTrash,
  ) {}

  get active(): Visit | null {
    return this.loaded.get(this.summary.activeId ?? '') ?? null;
  }

  /**
   * Reads the summary, the active visit and that many of the newest others. False when the summary
   * can't be used, and the log has to be read whole.
   */
  async openFromSummary(recentCount: number): Promise<boolean> {
    const summary = await readSummary(this.persistence.records);
    if (!summary) {
      return false;
    }
    const { activeId } = summary;
    const recent = ledgerFrom(summary, null).entries.slice(0, recentCount);
    await this.load(recent.map(({ id }) => id).concat(activeId ?? []));
    this.adopt(summary);
    this.isSummaryStored = true;
    return activeId === null || this.active?.status === 'active';
  }

  /** A visit that is still unreadable once the log is complete stays out until the next launch. */
  async load(ids: readonly string[]): Promise<void> {
    const { records, faults } = this.persistence;
    const unread = this.isComplete ? [] : ids.filter(id => !this.loaded.has(id));
    const read = await readVisits(records, unread);
    read.visits.forEach(visit => this.loaded.set(visit.id, visit));
    const earlier = unread.map(visitKey).filter(key => key in faults.getState());
    if (earlier.length + Object.keys(read.faults).length > 0) {
      faults.setState(known => ({ ...omit(known, earlier), ...read.faults }), true);
    }
  }

  async write(changes: readonly VisitChange[]): Promise<void> {
    const { records, faults } = this.persistence;
    const summary = summaryAfter(this.summary, changes);
    const [added, dropped] = [
      changes.flatMap(({ before, after }) => photosOnlyIn(after, before)),
      photosDroppedBy(changes),
    ].map(photos => photos.map(({ id }) => id));
    const writes: Record<string, unknown> = {
      ...this.trash.writesFor(added, dropped),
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
  }

  /** With every visit loaded: checks the summary against them, and finishes what a kill left. */
  async settle(): Promise<void> {
    const { records } = this.persistence;
    // A second active visit exists only if the first was unreadable for a time.
    const strays = [...this.loaded.values()]
      .filter(visit => visit.status === 'active')
      .sort(newestFirst)
      .slice(1)
      .map(closeWithoutExit);
    strays.forEach(visit => this.loaded.set(visit.id, visit));
    const visits = [...this.loaded.values()];
    const summary = summaryOf(visits);
    this.isComplete = true;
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
      await this.trash.sweep(id =>
        visits.some(({ photos }) => photos.some(each => each.id === id)),
      );
    } catch {
      // The log must open on a full phone too. Nothing here is lost by waiting for the next launch.
    }
  }

  private adopt(summary: Summary): void {
    this.summary = summary;
    this.ledger = ledgerFrom(summary, this.active);
  }
}
