import { Mutex } from 'es-toolkit';
import { Platform } from 'react-native';
import * as native from 'react-native-zip-archive';
import type { Archiver, FileRef, Watch } from '../archiver';

/** The library compares each entry with each path asked for, so past this it is given none. */
const MOST_PATHS_TO_SELECT = 64;

// The library drops `file://` without decoding the rest.
const addressOf = ({ folder, path }: FileRef): string => decodeURI(folder.uriOf(path));

export function createArchiver(): Archiver {
  // The library has one stream of progress and one cancel flag, which every call resets.
  const mutex = new Mutex();

  async function run<T>(work: () => Promise<T>, { signal, onProgress }: Watch = {}): Promise<T> {
    await mutex.acquire();
    // The library's own `signal` option rejects at once, while its thread is still writing.
    const cancel = (): void => void native.cancel();
    const progress = native.subscribe(event => onProgress?.(event.progress));
    signal?.addEventListener('abort', cancel);
    try {
      if (signal?.aborted) {
        throw new Error('Operation cancelled');
      }
      return await work();
    } finally {
      signal?.removeEventListener('abort', cancel);
      progress.remove();
      mutex.release();
    }
  }

  return {
    async pack(files, zip, { compress, signal, onProgress }) {
      const level = compress ? native.DEFAULT_COMPRESSION : native.NO_COMPRESSION;
      let events = 0;
      await run(() => native.zip(files.map(addressOf), addressOf(zip), level), {
        signal,
        // Android reports 100% after every file.
        onProgress: fraction =>
          onProgress?.(Platform.OS === 'ios' ? fraction : Math.min(1, events++ / files.length)),
      });
    },

    async list(zip) {
      const entries = await run(() => native.listContents(addressOf(zip)));
      return entries.map(({ path, size }) => ({ path, size }));
    },

    async unpack(zip, paths, into, watch) {
      if (paths.length > 0) {
        const entries = paths.length <= MOST_PATHS_TO_SELECT ? paths : undefined;
        await run(() => native.unzip(addressOf(zip), addressOf(into), { entries }), watch);
      }
    },
  };
}
