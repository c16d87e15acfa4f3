import { chunk, noop, range, zipObject } from 'es-toolkit';
import type { KeyValueStorage } from '../device/keyValueStorage';
import { seal, unseal, type Stored } from './envelope';
import { createSerial } from './serial';
import { StorageError } from './storageError';

/** SQLite on Android takes 999 keys in one call. */
export const BATCH_KEYS = 400;

const PART_MARK = '#';

function partKeys(key: string, count: number): string[] {
  return range(count).map(index => key + PART_MARK + index);
}

async function attempt<T>(operation: 'read' | 'write', run: () => Promise<T>): Promise<T> {
  try {
    return await run();
  } catch (cause) {
    throw new StorageError(operation, cause);
  }
}

/** Versioned JSON records of any size on the phone's key-value storage. Writes keep their order. */
export class Records {
  private readonly inOrder = createSerial();
  private readonly partCounts = new Map<string, number>();
  private isClosed = false;

  constructor(private readonly storage: KeyValueStorage) {}

  /** One result a key, in their order. A failed read throws: it never looks like a missing record. */
  async read(keys: readonly string[]): Promise<Stored[]> {
    const texts = await this.readTexts(keys);
    const results: Stored[] = [];
    for (let index = 0; index < keys.length; index++) {
      const opened = unseal(texts[index]);
      results.push(typeof opened === 'number' ? await this.readParts(keys[index], opened) : opened);
    }
    return results;
  }

  /** All or nothing, so keep it within `BATCH_KEYS`. A null value deletes its record. */
  write(records: Record<string, unknown>): Promise<void> {
    return this.inOrder(async () => {
      const entries: Record<string, string> = {};
      const unused: string[] = [];
      const counts = new Map<string, number>();
      for (const [key, data] of Object.entries(records)) {
        const { head, parts } = seal(data);
        entries[key] = head;
        partKeys(key, parts.length).forEach((partKey, index) => (entries[partKey] = parts[index]));
        for (const partKey of partKeys(key, this.partCounts.get(key) ?? 0).slice(parts.length)) {
          entries[partKey] = '';
          unused.push(partKey);
        }
        if (data === null) {
          unused.push(key);
        }
        counts.set(key, parts.length);
      }
      await this.set(entries);
      counts.forEach((count, key) => this.partCounts.set(key, count));
      if (unused.length > 0) {
        // Removing can't share the transaction above, after which these keys mean nothing anyway.
        await this.storage.removeMany(unused).catch(noop);
      }
    });
  }

  /** Keeps a copy of a record's text, readable or not, before it is replaced. */
  setAside(key: string): Promise<void> {
    return this.inOrder(async () => {
      const copyKey = `unreadable/${key}/${Date.now()}`;
      const withParts = (head: string): string[] => [
        head,
        ...partKeys(head, this.partCounts.get(key) ?? 0),
      ];
      const texts = (await this.readTexts(withParts(key))).map(text => text ?? '');
      await this.set(zipObject(withParts(copyKey), texts));
    });
  }

  /** Refuses every later write, so that work still under way can't put back what is erased. */
  close(): void {
    this.isClosed = true;
  }

  /** Removes every record but those named. */
  clear(keep: readonly string[]): Promise<void> {
    return this.inOrder(async () => {
      const kept = new Set(keep);
      const keys = await attempt('read', () => this.storage.getAllKeys());
      const doomed = keys.filter(key => !kept.has(key.split(PART_MARK)[0]));
      for (const batch of chunk(doomed, BATCH_KEYS)) {
        await attempt('write', () => this.storage.removeMany(batch));
      }
    });
  }

  async keys(prefix: string): Promise<string[]> {
    const keys = await attempt('read', () => this.storage.getAllKeys());
    return keys.filter(key => key.startsWith(prefix) && !key.includes(PART_MARK));
  }

  private async set(entries: Record<string, string>): Promise<void> {
    if (this.isClosed) {
      throw new StorageError('write', 'The records are closed');
    }
    await attempt('write', () => this.storage.setMany(entries));
  }

  private async readTexts(keys: readonly string[]): Promise<(string | null)[]> {
    const texts: (string | null)[] = [];
    for (const batch of chunk(keys, BATCH_KEYS)) {
      const values = await attempt('read', () => this.storage.getMany(batch));
      texts.push(...batch.map(key => values[key]));
    }
    return texts;
  }

  private async readParts(key: string, count: number): Promise<Stored> {
    this.partCounts.set(key, count);
    const parts = await this.readTexts(partKeys(key, count));
    const whole = parts.every(Boolean) ? unseal(parts.join('')) : count;
    return typeof whole === 'number' ? { state: 'unreadable' } : whole;
  }
}
