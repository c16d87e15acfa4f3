import type { KeyValueStorage } from '../../mobile/src/device/keyValueStorage';

/** Android's cursor window: a larger value is written, but never read back. */
export const MAX_READABLE_BYTES = 2 * 1024 * 1024;
/** SQLite's limit on the variables of one statement. */
export const MAX_BATCH_KEYS = 999;

interface Fault {
  /** How many calls succeed first. */
  after?: number;
  /** How many calls then fail. */
  times?: number;
}

interface StorageWrite {
  kind: 'set' | 'remove';
  keys: string[];
  /** The size of the values written, as UTF-8. */
  bytes: number;
}

function bytesOf(values: Iterable<string>): number {
  return [...values].reduce((total, value) => total + Buffer.byteLength(value), 0);
}

/** Each call of the result counts as one call of the storage, and says whether it fails. */
function schedule({ after = 0, times = Infinity }: Fault): () => boolean {
  let calls = 0;
  return () => {
    calls += 1;
    return calls > after && calls <= after + times;
  };
}

/** AsyncStorage with Android's limits, which can also be slow, full or broken. */
export class PhoneStorage implements KeyValueStorage {
  readonly values: Map<string, string>;
  /** The writes that succeeded, oldest first. */
  writes: StorageWrite[] = [];
  /** The keys of each `getMany` that succeeded, oldest first. */
  reads: string[][] = [];
  /** How long each call takes. At 0 no timer is used. */
  delayMs = 0;
  /** A write that would take the values past this size fails. */
  capacityBytes = Infinity;

  private faults: { read?: () => boolean; write?: () => boolean } = {};

  constructor(values: Iterable<readonly [string, string]> = []) {
    this.values = new Map(values);
  }

  /** Fails `setMany` and `removeMany`, counting from now. */
  failWrites(fault: Fault = {}): void {
    this.faults.write = schedule(fault);
  }

  /** Fails `getMany` and `getAllKeys`, counting from now. */
  failReads(fault: Fault = {}): void {
    this.faults.read = schedule(fault);
  }

  /** Ends every fault, a full disk included. */
  heal(): void {
    this.faults = {};
    this.capacityBytes = Infinity;
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    await this.begin('read', keys);
    const found: Record<string, string | null> = {};
    for (const key of keys) {
      const value = this.values.get(key) ?? null;
      // UTF-8 takes at most 3 bytes a unit. Measuring only what might be too large keeps this
      // class out of the benchmarks' figures.
      if (value && value.length * 3 > MAX_READABLE_BYTES && bytesOf([value]) > MAX_READABLE_BYTES) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      found[key] = value;
    }
    this.reads.push([...keys]);
    return found;
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    const batch = new Map(Object.entries(entries));
    const keys = [...batch.keys()];
    await this.begin('write', keys);
    if (
      this.capacityBytes < Infinity &&
      bytesOf(new Map([...this.values, ...batch]).values()) > this.capacityBytes
    ) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
    batch.forEach((value, key) => this.values.set(key, value));
    this.writes.push({ kind: 'set', keys, bytes: bytesOf(batch.values()) });
  }

  async removeMany(keys: string[]): Promise<void> {
    await this.begin('write', keys);
    keys.forEach(key => this.values.delete(key));
    this.writes.push({ kind: 'remove', keys: [...keys], bytes: 0 });
  }

  async getAllKeys(): Promise<string[]> {
    await this.begin('read', []);
    return [...this.values.keys()];
  }

  private async begin(access: 'read' | 'write', keys: string[]): Promise<void> {
    const fails = this.faults[access]?.();
    if (this.delayMs > 0) {
      await new Promise(resolve => setTimeout(resolve, this.delayMs));
    }
    if (fails) {
      throw new Error('disk I/O error (code 10 SQLITE_IOERR)');
    }
    if (keys.length > MAX_BATCH_KEYS) {
      throw new Error('too many SQL variables (code 1 SQLITE_ERROR)');
    }
  }
}
