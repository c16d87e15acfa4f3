import { difference } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { Unsubscribe } from '../../device/system';
import type { Badge } from '../../domain/badges/badges';
import {
  badgeRecordSchema,
  dueBadges,
  mergeEarned,
  type BadgeRecord,
  type EarnedBadge,
} from '../../domain/badges/earned';
import { totalsOf } from '../../domain/progress/totals';
import { levelOf, xpOf } from '../../domain/progress/xp';
import { isProAt } from '../../domain/pro/status';
import { toInstant } from '../../domain/time';
import type { CoreStores } from '../coreStores';
import { createRecordStore, type ReadonlyStore, type RecordStore } from '../recordStore';
import type { ProStore } from './proStore';

export interface Celebration {
  /** The level just reached, if one was. */
  level: number | null;
  badges: Badge[];
}

export interface BadgesStore extends RecordStore<BadgeRecord> {
  /** What is being celebrated. More news joins it until it is over. */
  celebration: ReadonlyStore<{ current: Celebration | null }>;
  /** A level is celebrated first, and then the badges. */
  advanceCelebration(): void;
  /** Holds evaluation until the work is over, however it ends, so that it gets one celebration. */
  batch<T>(work: () => Promise<T>): Promise<T>;
  /** From now on, every change to the log, the plan or the catalog is evaluated. */
  start(): Unsubscribe;
}

export function createBadgesStore(core: CoreStores, pro: ProStore): BadgesStore {
  const { log, credits, catalog } = core;
  const record = createRecordStore(core, 'badges', badgeRecordSchema, { earnedBadges: [] });
  const { setState: setCelebration, ...celebration } = createStore<{ current: Celebration | null }>(
    () => ({ current: null }),
  );
  /** Earned, but not written yet. They outlive a failed write, and a deletion that follows it. */
  let unsaved: EarnedBadge[] = [];
  /** Undoing a ride and logging it again reaches no new level. */
  let highestLevel = 1;
  let holds = 0;

  const currentLevel = (): number => levelOf(xpOf(totalsOf(log.getState().ledger)));

  function grant(): Badge[] {
    const { earnedBadges } = record.getState();
    const now = Date.now();
    const due = dueBadges(
      { ...catalog.getState(), ledger: log.getState().ledger, credits: credits.getState() },
      unsaved.length > 0 ? [...earnedBadges, ...unsaved] : earnedBadges,
      isProAt(pro.getState().answer, now),
    );
    unsaved = [...unsaved, ...due.map(({ id }) => ({ badgeId: id, earnedAt: toInstant(now) }))];
    return due;
  }

  async function save(): Promise<void> {
    const saving = unsaved;
    if (saving.length === 0) {
      return;
    }
    try {
      await record.update(stored => ({ earnedBadges: mergeEarned(stored.earnedBadges, saving) }));
      unsaved = difference(unsaved, saving);
    } catch {
      // The next evaluation tries again. The user's own save has succeeded, so nothing is said.
    }
  }

  async function evaluate(): Promise<void> {
    if (holds > 0) {
      return;
    }
    const badges = grant();
    const level = currentLevel() > highestLevel ? currentLevel() : null;
    highestLevel = level ?? highestLevel;
    if (level || badges.length > 0) {
      setCelebration(({ current }) => ({
        current: {
          level: level ?? current?.level ?? null,
          badges: [...(current?.badges ?? []), ...badges],
        },
      }));
    }
    await save();
  }

  return {
    ...record,
    celebration,
    advanceCelebration: () =>
      setCelebration(({ current }) => ({
        current: current?.level && current.badges.length > 0 ? { ...current, level: null } : null,
      })),

    async batch(work) {
      holds += 1;
      try {
        return await work();
      } finally {
        holds -= 1;
        await evaluate();
      }
    },

    async open() {
      await record.open();
      highestLevel = currentLevel();
    },

    // Only now is the newest catalog in place. An older one could complete a prefecture wrongly.
    start() {
      // Makes up, quietly, for a kill between a save and the write of its badges.
      grant();
      void save();
      const stops = [
        log.subscribe((state, previous) => state.ledger !== previous.ledger && evaluate()),
        ...[credits, pro, catalog].map(source => source.subscribe(evaluate)),
      ];
      return () => stops.forEach(stop => stop());
    },
  };
}
