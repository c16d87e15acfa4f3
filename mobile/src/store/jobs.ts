import type { Pace } from '@hanken/sheets';
import { delay } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { Watch } from '../device/archiver';
import { stopIfCancelled } from '../storage/backup/watch';
import { createSerial } from '../storage/serial';
import type { ReadonlyStore } from './recordStore';

/** A phone's timers fire once a frame, so pausing more often would mostly be waiting. */
const WORK_BETWEEN_FRAMES_MS = 50;

const FINAL_STAGES = ['saving', 'undoing', 'erasing'] as const;

export type Stage =
  | (typeof FINAL_STAGES)[number]
  | 'checking'
  | 'writing'
  | 'packing'
  | 'opening'
  | 'comparing'
  | 'unpacking'
  | 'merging'
  | 'copying'
  | 'reading'
  | 'revising'
  | 'exporting';

/** These change the log, and are never cancelled halfway. */
export function isFinal(stage: Stage | undefined): boolean {
  return FINAL_STAGES.some(final => final === stage);
}

export interface Progress {
  stage: Stage;
  /** Of that stage. */
  percent: number;
}

export interface Job {
  /** For work that waits for no file, and so must make its own pauses. */
  pace: Pace;
  /** Moves on to another stage, unless the job has been cancelled. */
  begin(stage: Stage): Watch;
}

/**
 * Long work on the whole log: backing up, restoring, erasing, importing and exporting. One job runs
 * at a time, so none sees another's half-made changes, and each leaves the screen free to draw.
 */
export interface Jobs extends ReadonlyStore<{ progress: Progress | null }> {
  /** Null when it was cancelled. */
  run<T>(stage: Stage, work: (job: Job) => Promise<T>): Promise<T | null>;
  /** Stops each job begun so far at its next step. */
  cancel(): void;
}

export function createJobs(): Jobs {
  const { setState, ...store } = createStore(() => ({ progress: null as Progress | null }));
  const inOrder = createSerial();
  let controller = new AbortController();

  function show(stage: Stage, fraction: number): void {
    const percent = Math.floor(fraction * 100);
    const { progress } = store.getState();
    if (progress?.stage !== stage || progress.percent !== percent) {
      setState({ progress: { stage, percent } });
    }
  }

  function startJob(stage: Stage, signal?: AbortSignal): Job {
    let resumedAt = Date.now();
    const job: Job = {
      begin(next) {
        stopIfCancelled({ signal });
        stage = next;
        show(stage, 0);
        return { signal, onProgress: fraction => show(next, fraction) };
      },

      async pace(fraction) {
        if (Math.abs(Date.now() - resumedAt) >= WORK_BETWEEN_FRAMES_MS) {
          show(stage, fraction);
          await delay(0);
          resumedAt = Date.now();
        }
        stopIfCancelled({ signal });
      },
    };
    job.begin(stage);
    return job;
  }

  return {
    ...store,

    cancel() {
      controller.abort();
      controller = new AbortController();
    },

    run(stage, work) {
      const signal = isFinal(stage) ? undefined : controller.signal;
      return inOrder(async () => {
        try {
          return await work(startJob(stage, signal));
        } catch (error) {
          if (signal?.aborted) {
            return null;
          }
          throw error;
        } finally {
          setState({ progress: null });
        }
      });
    },
  };
}
