import { chunk, noop, union } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { memoByIdentity } from '../../domain/memo';
import type { Ledger } from '../../domain/progress/ledger';
import { Refusal } from '../../domain/refusal';
import { toInstant } from '../../domain/time';
import { closeWithoutExit, isDayOver } from '../../domain/visits/lifecycle';
import type { Photo, Visit, VisitChange } from '../../domain/visits/visit';
import type { PhotoTrash } from '../../storage/photoTrash';
import { createSerial } from '../../storage/serial';
import { storedVisitIds } from '../../storage/visitRecords';
import type { Persistence, ReadonlyStore } from '../recordStore';
import { photosDroppedBy, VisitLog } from './visitLog';

/** The visits that Home lists, which a launch therefore reads. */
export const RECENT_VISITS = 5;

/** Small enough that a save never waits long behind one, and that a write fits in one batch. */
const VISITS_PER_BATCH = 100;

export interface LogState {
  /** A new object after every change to any visit. */
  ledger: Ledger;
  active: Visit | null;
  /** Whether every visit has been read, so that `history` is the whole log. */
  isComplete: boolean;
}

/** Refuses a change, by throwing, before anything is written. */
export type EditGuard = (change: VisitChange, now: number) => void;
/** Runs before photos are deleted. If it fails, they stay. */
export type PhotosListener = (photos: Photo[]) => Promise<void>;

export interface LogStore extends ReadonlyStore<LogState> {
  /** Reads only what Home needs, however long the log is. */
  open(): Promise<void>;
  load(ids: readonly string[]): Promise<void>;
  loadAll(): Promise<void>;
  /** Undefined until loaded, and once deleted. */
  visit(id: string): Visit | undefined;
  /** The loaded visits, newest first. The same array until something changes. */
  history(): readonly Visit[];
  /** Closes the active visit if its day is over. Every edit does this first. */
  closeOverdue(): Promise<void>;
  /** A user's edit of several visits at once: guarded, and all or nothing. */
  edit(ids: readonly string[], plan: (now: number) => VisitChange[]): Promise<void>;
  /** A user's edit of one visit. Null deletes it. */
  editVisit(id: string, change: (visit: Visit, now: number) => Visit | null): Promise<void>;
  /**
   * For what is no edit, such as restoring or merging: no guard applies and `updatedAt` stays.
   * `change` gets null for a new id, and returns what it got to leave a visit alone. Any number of
   * visits may be given; they are written a batch at a time.
   */
  rewrite(
    ids: readonly string[],
    change: (visit: Visit | null, id: string) => Visit | null,
  ): Promise<void>;
  guardEdits(guard: EditGuard): void;
  beforeDeletingPhotos(listener: PhotosListener): void;
}

export function createLogStore(persistence: Persistence, trash: PhotoTrash): LogStore {
  const log = new VisitLog(persistence, trash);
  const { setState, ...store } = createStore<LogState>(() => ({
    ledger: log.ledger,
    active: null,
    isComplete: false,
  }));
  const guards: EditGuard[] = [];
  const photoListeners: PhotosListener[] = [];
  const inOrder = createSerial();
  const historyOf = memoByIdentity(({ ledger }: LogState) =>
    ledger.entries.flatMap(({ id }) => log.loaded.get(id) ?? []),
  );
  let loadingAll: Promise<void> | null = null;
  let publishedCount = 0;

  function publish(): void {
    const { ledger, active, isComplete, loaded } = log;
    const shown = store.getState();
    if (
      ledger !== shown.ledger ||
      isComplete !== shown.isComplete ||
      loaded.size !== publishedCount
    ) {
      publishedCount = loaded.size;
      setState({ ledger, active, isComplete });
    }
  }

  const step = <T>(task: () => Promise<T>): Promise<T> => inOrder(() => task().finally(publish));

  async function write(changes: VisitChange[]): Promise<void> {
    if (changes.length === 0) {
      return;
    }
    const dropped = photosDroppedBy(changes);
    for (const listener of dropped.length > 0 ? photoListeners : []) {
      await listener(dropped);
    }
    await log.write(changes);
    publish();
    if (dropped.length > 0) {
      await trash.removeDropped(dropped.map(({ id }) => id));
    }
  }

  async function closeOverdue(): Promise<void> {
    const { active } = log;
    if (active && isDayOver(active, Date.now())) {
      await write([{ before: active, after: closeWithoutExit(active) }]);
    }
  }

  const load: LogStore['load'] = ids => step(() => log.load(ids));

  /** The screens hear of it once, at the end, rather than do their sums again for each batch. */
  async function readEverything(): Promise<void> {
    const stored = await storedVisitIds(persistence.records);
    const newestFirst = log.ledger.entries.map(({ id }) => id);
    for (const ids of chunk(union(newestFirst, stored), VISITS_PER_BATCH)) {
      await inOrder(() => log.load(ids));
    }
    await step(() => log.settle());
  }

  function loadAll(): Promise<void> {
    loadingAll ??= readEverything().catch(error => {
      loadingAll = null;
      throw error;
    });
    return loadingAll;
  }

  const edit: LogStore['edit'] = (ids, plan) =>
    step(async () => {
      await closeOverdue();
      await log.load(ids);
      const now = Date.now();
      const changes = plan(now).filter(({ before, after }) => before !== after);
      changes.forEach(change => guards.forEach(guard => guard(change, now)));
      const updatedAt = toInstant(now);
      await write(
        changes.map(({ before, after }) => ({ before, after: after && { ...after, updatedAt } })),
      );
    });

  return {
    ...store,
    load,
    loadAll,
    edit,
    visit: id => log.loaded.get(id),
    history: () => historyOf(store.getState()),
    closeOverdue: () => step(closeOverdue),
    guardEdits: guard => guards.push(guard),
    beforeDeletingPhotos: listener => photoListeners.push(listener),

    async open() {
      if (!(await step(() => log.openFromSummary(RECENT_VISITS)))) {
        await loadAll();
      }
      // On a full phone the log still opens, and the next edit reports the fault.
      await step(closeOverdue).catch(noop);
    },

    editVisit: (id, change) =>
      edit([id], now => {
        const before = log.loaded.get(id);
        if (!before) {
          throw new Refusal('rules.visitGone');
        }
        return [{ before, after: change(before, now) }];
      }),

    async rewrite(ids, change) {
      for (const batch of chunk([...new Set(ids)], VISITS_PER_BATCH)) {
        await step(async () => {
          await log.load(batch);
          const changes = batch.map(id => {
            const before = log.loaded.get(id) ?? null;
            return { before, after: change(before, id) };
          });
          await write(changes.filter(({ before, after }) => before !== after));
        });
      }
    },
  };
}
