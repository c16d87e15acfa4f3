import type { Pace } from '@hanken/sheets';
import { SHEET_LIMITS } from '@hanken/sheets/limits';
import type { Folder, PickedFile } from '../../device/files';
import { Refusal } from '../../domain/refusal';

const COPY = 'import/table';
/** Bytes cross from native code as base64, which is decoded on the app's own thread. */
const PIECE_BYTES = 262_144;

function refuseUnreadable(): never {
  throw new Refusal('importFaults.unreadable');
}

function checkSize(size: number | null): number {
  if (size !== null && size > SHEET_LIMITS.bytes) {
    throw new Refusal('importFaults.too-large');
  }
  return size ?? 0;
}

/** Reads through a copy in the cache, which is removed again. */
export async function readPickedFile(
  cache: Folder,
  file: PickedFile,
  pace: Pace,
): Promise<Uint8Array> {
  const removeCopy = (): Promise<void> => cache.remove(COPY).catch(() => undefined);
  checkSize(file.size);
  await removeCopy();
  try {
    await cache.copyIn(file.uri, COPY).catch(refuseUnreadable);
    const bytes = new Uint8Array(checkSize(await cache.sizeOf(COPY).catch(refuseUnreadable)));
    for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
      await pace(start / bytes.length);
      bytes.set(await cache.readBytes(COPY, start, PIECE_BYTES).catch(refuseUnreadable), start);
    }
    return bytes;
  } finally {
    await removeCopy();
  }
}
