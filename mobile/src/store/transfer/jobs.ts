import type { Pace } from '@hanken/sheets';
import { delay } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { createSerial } from '../../storage/serial';
import type { ReadonlyStore } from '../recordStore';

/** A phone's timers fire once a frame, so pausing more often would mostly be waiting. */
const WORK_BETWEEN_FRAMES_MS = 50;

export type Task = 'reading' | 'checking' | 'saving' | 'undoing' | 'exporting';

/** These change the log, and are never cancelled halfway. */
export function isWriting(task: Task | undefined): boolean {
  return task === 'saving' || task === 'undoing';
}

export interface Progress {
  task: Task;
  fraction: number;
}

/** Long work, one job at a time, that leaves the screen free to draw its progress. */
export interface Jobs extends ReadonlyStore<{ progress: Progress | null }> {
  /** Undefined when it was cancelled. */
  run<T>(task: Task, work: (pace: Pace) => Promise<T>): Promise<T | undefined>;
  /** Stops each job begun so far at its next step. */
  cancel(): void;
}

class Cancelled extends Error {}

export function createJobs(): Jobs {
  const { setState, ...store } = createStore<{ progress: Progress | null }>(() => ({
    progress: null,
  }));
  const inOrder = createSerial();
  let cancellations = 0;

  return {
    ...store,
    cancel: () => void cancellations++,

    run(task, work) {
      const cancellationsBefore = cancellations;
      let resumedAt = Date.now();
      async function pace(fraction: number): Promise<void> {
        if (Math.abs(Date.now() - resumedAt) >= WORK_BETWEEN_FRAMES_MS) {
          setState({ progress: { task, fraction } });
          await delay(0);
          resumedAt = Date.now();
        }
        if (cancellations !== cancellationsBefore && !isWriting(task)) {
          throw new Cancelled();
        }
      }
      return inOrder(async () => {
        setState({ progress: { task, fraction: 0 } });
        try {
          return await work(pace);
        } catch (error) {
          if (error instanceof Cancelled) {
            return undefined;
          }
          throw error;
        } finally {
          setState({ progress: null });
        }
      });
    },
  };
}
