import { createStore } from 'zustand/vanilla';
import type { Watch } from '../../device/archiver';
import { Refusal } from '../../domain/refusal';
import { stopIfCancelled } from '../../storage/backup/watch';
import { createSerial } from '../../storage/serial';
import { StorageError } from '../../storage/storageError';
import type { ReadonlyStore } from '../recordStore';

export type Stage =
  | 'checking'
  | 'writing'
  | 'packing'
  | 'opening'
  | 'comparing'
  | 'unpacking'
  | 'merging'
  | 'copying'
  | 'erasing';

/** Begins a stage of the work, unless it has been cancelled. */
export type BeginStage = (stage: Stage) => Watch;

export interface Progress {
  stage: Stage;
  /** Of that stage. */
  percent: number;
}

/** The one backup, restore or erasure that is under way. */
export interface WorkStore extends ReadonlyStore<{ progress: Progress | null }> {
  /** Null when it was cancelled. */
  run<T>(work: (begin: BeginStage) => Promise<T>): Promise<T | null>;
  cancel(): void;
}

export function createWorkStore(): WorkStore {
  const { setState, ...store } = createStore(() => ({ progress: null as Progress | null }));
  const inOrder = createSerial();
  let controller: AbortController | undefined;

  function show(stage: Stage, fraction: number): void {
    const percent = Math.floor(fraction * 100);
    const { progress } = store.getState();
    if (progress?.stage !== stage || progress.percent !== percent) {
      setState({ progress: { stage, percent } });
    }
  }

  async function run<T>(work: (begin: BeginStage) => Promise<T>): Promise<T | null> {
    controller = new AbortController();
    const { signal } = controller;
    try {
      return await work(stage => {
        stopIfCancelled({ signal });
        show(stage, 0);
        return { signal, onProgress: fraction => show(stage, fraction) };
      });
    } catch (error) {
      if (signal.aborted) {
        return null;
      }
      throw error instanceof Refusal ? error : new StorageError('write', error);
    } finally {
      setState({ progress: null });
    }
  }

  return { ...store, run: work => inOrder(() => run(work)), cancel: () => controller?.abort() };
}
