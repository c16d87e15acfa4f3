import { Refusal } from '../domain/refusal';

// SQLite on both phones, and the file systems, say it in these words.
const FULL = /disk is full|SQLITE_FULL|ENOSPC|no space|quota/i;

export class StorageError extends Refusal {
  constructor(
    operation: 'read' | 'write',
    readonly cause: unknown,
  ) {
    const isFull = operation === 'write' && FULL.test(String(cause));
    super(isFull ? 'storage.full' : `storage.${operation}Failed`);
    this.name = 'StorageError';
  }
}
