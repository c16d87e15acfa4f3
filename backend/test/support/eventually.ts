import { retry } from 'es-toolkit';

/** Waits for another process to catch up, however long a busy machine makes that. */
export function eventually<T>(check: () => T | Promise<T>) {
  return retry(async () => check(), { delay: 50, retries: 1200 });
}
