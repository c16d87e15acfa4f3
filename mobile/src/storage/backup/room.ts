import type { DiskSpace } from '../../device/diskSpace';
import { MEGABYTE } from '../../domain/backup/layout';
import { Refusal } from '../../domain/refusal';

/** Left free, so that the log can still be saved meanwhile. */
const SPARE_BYTES = 10 * MEGABYTE;

export class NoRoom extends Refusal {}

export async function requireRoom(diskSpace: DiskSpace, bytes: number): Promise<void> {
  const lacking = bytes + SPARE_BYTES - (await diskSpace.freeBytes());
  if (lacking > 0) {
    throw new NoRoom('backupFile.noRoom', { megabytes: Math.ceil(lacking / MEGABYTE) });
  }
}
