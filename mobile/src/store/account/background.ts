import { createStore } from 'zustand/vanilla';
import { BackendError } from '../../api/backendError';
import type { Device } from '../../device/device';
import type { Unsubscribe } from '../../device/system';
import { pauseLeft, type Pause } from '../../domain/community/pause';
import { DAY, MINUTE, SECOND } from '../../domain/time';
import type { ReadonlyStore } from '../recordStore';

const BACK_OFF = { first: 5 * SECOND, longest: 15 * MINUTE };

export type Connection = ReadonlyStore<{ isOnline: boolean }>;

/** One piece of a job. Gives the time until the next piece, or nothing to rest until woken. */
export type Step = () => Promise<number | void>;

export interface Background {
  connection: Connection;
  /**
   * Adds a job that needs the network, and gives the way to wake it. Its steps never overlap. It
   * also wakes on reconnecting and on return to the foreground, and backs off while it fails.
   */
  add(step: Step): () => void;
  start(): Unsubscribe;
}

function createJob(step: Step, canRun: () => boolean): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isRunning = false;
  let wasWoken = false;
  let failures = 0;
  let pause: Pause | undefined;

  function backOff(error: unknown): number {
    pause = { from: Date.now(), ms: error instanceof BackendError ? error.retryAfterMs : 0 };
    return Math.min(BACK_OFF.first * 2 ** failures++, BACK_OFF.longest);
  }

  function wakeIn(ms: number): void {
    timer = setTimeout(wake, Math.min(ms, DAY));
  }

  async function run(): Promise<void> {
    isRunning = true;
    wasWoken = false;
    let rest: number | void;
    try {
      rest = await step();
      failures = 0;
    } catch (error) {
      rest = backOff(error);
    }
    isRunning = false;
    if (wasWoken || rest === 0) {
      wake();
    } else if (rest && canRun()) {
      wakeIn(rest);
    }
  }

  function wake(): void {
    clearTimeout(timer);
    wasWoken = true;
    if (isRunning || !canRun()) {
      return;
    }
    const left = pauseLeft(pause, Date.now());
    if (left > 0) {
      wakeIn(left);
    } else {
      void run();
    }
  }

  return wake;
}

export function createBackground({ connectivity, lifecycle }: Device): Background {
  const connection = createStore(() => ({ isOnline: false }));
  const jobs: (() => void)[] = [];
  const wakeAll = (): void => jobs.forEach(wake => wake());

  function setOnline(isOnline: boolean): void {
    if (isOnline !== connection.getState().isOnline) {
      connection.setState({ isOnline });
      // A job that wakes to no connection only drops its timer.
      wakeAll();
    }
  }

  return {
    connection,

    add(step) {
      const wake = createJob(step, () => connection.getState().isOnline);
      jobs.push(wake);
      return wake;
    },

    start() {
      const stops = [
        connectivity.subscribe(setOnline),
        lifecycle.subscribe(isForeground => isForeground && wakeAll()),
      ];
      return () => {
        stops.forEach(stop => stop());
        setOnline(false);
      };
    },
  };
}
