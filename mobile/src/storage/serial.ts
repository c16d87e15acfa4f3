import { Mutex } from 'es-toolkit';

type Serial = <T>(task: () => Promise<T>) => Promise<T>;

/** Runs tasks one at a time, in the order given. One that fails does not stop the next. */
export function createSerial(): Serial {
  const mutex = new Mutex();
  return async task => {
    await mutex.acquire();
    try {
      return await task();
    } finally {
      mutex.release();
    }
  };
}
