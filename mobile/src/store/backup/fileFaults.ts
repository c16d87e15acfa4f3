import { Refusal } from '../../domain/refusal';
import { StorageError } from '../../storage/storageError';

/** What stops a backup, a restore or an erasure with no reason of its own is the phone's files. */
export function refuseAsFileFault(error: unknown): never {
  throw error instanceof Refusal ? error : new StorageError('write', error);
}
