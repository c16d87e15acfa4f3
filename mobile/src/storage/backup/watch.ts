import type { Watch } from '../../device/archiver';

export function stopIfCancelled({ signal }: Watch): void {
  if (signal?.aborted) {
    throw new Error('Cancelled');
  }
}

/** One item at a time. Each waits for a file, which is when the screen gets to draw. */
export async function eachWatched<T>(
  items: readonly T[],
  watch: Watch,
  work: (item: T, index: number) => Promise<unknown>,
): Promise<void> {
  for (const [index, item] of items.entries()) {
    stopIfCancelled(watch);
    await work(item, index);
    watch.onProgress?.((index + 1) / items.length);
  }
}
