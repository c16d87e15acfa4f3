import { omit } from 'es-toolkit';
import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { Refusal } from '../domain/refusal';
import type { Fault } from '../storage/envelope';
import type { Records } from '../storage/records';
import { createSerial } from '../storage/serial';

export type ReadonlyStore<T> = Omit<StoreApi<T>, 'setState'>;

/** The stored records that could not be opened, by key. */
export type Faults = Record<string, Fault>;

export interface Persistence {
  records: Records;
  faults: StoreApi<Faults>;
}

export interface RecordStore<T> extends ReadonlyStore<T> {
  open(): Promise<void>;
  /** The state changes only once the write has succeeded. */
  update(change: (current: T) => T): Promise<void>;
}

/** State that is kept in one stored record. */
export function createRecordStore<T extends object>(
  { records, faults }: Persistence,
  key: string,
  schema: z.ZodType<T>,
  initial: T,
): RecordStore<T> {
  const { setState, ...store } = createStore<T>(() => initial);
  const inOrder = createSerial();

  async function open(): Promise<void> {
    const [stored] = await records.read([key]);
    const value = stored.state === 'ok' ? schema.safeParse(stored.data).data : undefined;
    if (value) {
      setState(value, true);
    } else if (stored.state !== 'missing') {
      faults.setState({ [key]: stored.state === 'newer' ? 'newer' : 'unreadable' });
    }
  }

  async function update(change: (current: T) => T): Promise<void> {
    const changed = change(store.getState());
    if (changed === store.getState()) {
      return;
    }
    const next = schema.parse(changed);
    const fault = faults.getState()[key];
    if (fault === 'newer') {
      throw new Refusal('storage.newer');
    }
    if (fault) {
      await records.setAside(key);
    }
    await records.write({ [key]: next });
    if (fault) {
      faults.setState(current => omit(current, [key]), true);
    }
    setState(next, true);
  }

  return { ...store, open: () => inOrder(open), update: change => inOrder(() => update(change)) };
}
