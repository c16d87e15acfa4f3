import { debounce, isEqual } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { Unsubscribe } from '../../device/system';
import { NO_EXTRAS } from '../../domain/backup/format';
import { stampOf } from '../../domain/backup/stamp';
import { SECOND, toInstant, type Instant } from '../../domain/time';
import type { Heading } from '../../storage/backup/logWriter';
import type { SnapshotFile, SnapshotFiles } from '../../storage/backup/snapshotFiles';
import { createSerial } from '../../storage/serial';
import { visitKey } from '../../storage/visitRecords';
import type { Faults, ReadonlyStore } from '../recordStore';
import type { BackupStatusStore } from './backupStatus';
import { extrasOf, omittedKeys, type Logbook } from './extras';

/** Long enough after a launch or a save to be in the way of neither. */
export const SNAPSHOT_DELAY = 20 * SECOND;

export interface SnapshotState {
  /** Of the newest snapshot. Null also until `refresh` has run. */
  takenAt: Instant | null;
  /** A snapshot of part of the log would soon have replaced both whole ones. */
  isPaused: boolean;
  /** The newest snapshot, while it can bring back a record that the phone can no longer read. */
  repair: SnapshotFile | null;
  hasFailed: boolean;
  /** A snapshot from an earlier phone that this one could not open when it was set up. */
  stranded: SnapshotFile | null;
}

export interface SnapshotStore extends ReadonlyStore<SnapshotState> {
  /** Takes a snapshot, if the log has changed and is whole. Never rejects: see `hasFailed`. */
  refresh(): Promise<void>;
  discard(stranded: SnapshotFile): Promise<void>;
  /** Removes the snapshots, and takes none while `work` runs, nor ever again if it succeeds. */
  endWith(work: () => Promise<void>): Promise<void>;
  start(): Unsubscribe;
}

export function createSnapshotStore(
  stores: Logbook,
  status: BackupStatusStore,
  files: SnapshotFiles,
): SnapshotStore {
  const { badges, catalog, credits, device, faults, log, settings } = stores;
  const { setState, ...store } = createStore<SnapshotState>(() => ({
    takenAt: null,
    isPaused: false,
    repair: null,
    hasFailed: false,
    stranded: null,
  }));
  const inOrder = createSerial();
  /** Undefined until the files have been looked at. */
  let newest: { path: string; manifest: Heading } | null | undefined;
  /** The log as it was when a snapshot was last known to match it. */
  let matched: object | undefined;
  /** The faults that were last looked up in the snapshots, and whether those hold any of them. */
  let checked = { faults: {} as Faults, isHeld: false };
  let isEnded = false;

  async function look(): Promise<void> {
    setState({ stranded: await files.nextStranded() });
    newest = (await files.find()).snapshots[0] ?? null;
  }

  async function holdsWhatIsLost(current: Faults): Promise<boolean> {
    if (checked.faults !== current) {
      const lost = omittedKeys(current);
      const held = lost.length > 0 ? await files.visitKeys() : null;
      const isHeld = lost.some(key => held?.has(key) || !key.startsWith(visitKey('')));
      checked = { faults: current, isHeld };
    }
    return checked.isHeld;
  }

  async function take(): Promise<void> {
    if (newest === undefined) {
      await look();
    }
    await log.loadAll();
    // A newer version's snapshots can't be looked into.
    const hasNewer = Object.values(faults.getState()).includes('newer');
    const repair =
      newest && !hasNewer && (await holdsWhatIsLost(faults.getState()))
        ? await files.describe(newest.path)
        : null;
    const isPaused = hasNewer || repair !== null || status.getState().isRestoring;
    setState({ isPaused, repair });
    if (isPaused) {
      return;
    }
    const { ledger } = log.getState();
    const history = log.history();
    const extras = extrasOf(stores);
    const stamp = stampOf(history);
    const last = newest?.manifest;
    const isCurrent =
      (matched ?? ledger) === ledger &&
      stamp === (last?.snapshot?.stamp ?? stampOf([])) &&
      isEqual(extras, last?.extras ?? NO_EXTRAS);
    if (!isCurrent) {
      const manifest = {
        createdAt: toInstant(Date.now()),
        omitted: { records: omittedKeys(faults.getState()).length, photos: 0 },
        snapshot: { serial: (last?.snapshot?.serial ?? 0) + 1, stamp },
        extras,
      };
      newest = { manifest, path: await files.write(history, manifest, newest?.path) };
    }
    matched = ledger;
  }

  const refresh = (): Promise<void> =>
    inOrder(async () => {
      if (!isEnded) {
        const [{ status: outcome }] = await Promise.allSettled([take()]);
        setState({
          takenAt: newest?.manifest.createdAt ?? null,
          hasFailed: outcome === 'rejected',
        });
      }
    });

  return {
    ...store,
    refresh,

    async discard({ path }) {
      await device.documents.remove(path);
      setState({ stranded: await files.nextStranded() });
    },

    async endWith(work) {
      try {
        await inOrder(async () => {
          newest = undefined;
          await files.removeAll();
          await work();
          isEnded = true;
        });
      } finally {
        await refresh();
      }
    },

    start() {
      const refreshSoon = debounce(refresh, SNAPSHOT_DELAY);
      const stops = [
        ...[log, badges, catalog.own, credits, settings, status].map(each =>
          each.subscribe(() => refreshSoon()),
        ),
        // No timer runs once the app is out of sight, and that is when the system backs it up.
        device.lifecycle.subscribe(isInSight => (isInSight ? refreshSoon() : void refresh())),
        refreshSoon.cancel,
      ];
      refreshSoon();
      return () => stops.forEach(stop => stop());
    },
  };
}
