import type { Session } from '@hanken/contract';
import { createStore } from 'zustand/vanilla';
import type { CoreStores, Feature } from '../coreStores';
import type { ReadonlyStore } from '../recordStore';

export type AccountEnvironment = object;

export interface AccountStores {
  connection: ReadonlyStore<{ isOnline: boolean }>;
  session: ReadonlyStore<{ account: (Session & { email: string }) | null }>;
  /**
   * Queues the withdrawal of every shared or queued photo, and signs out. Gives the storage keys
   * that erasing must keep, so that those withdrawals still go out.
   */
  beforeErase(): Promise<string[]>;
}

export function createAccount(
  { device }: CoreStores,
  _environment: AccountEnvironment,
): Feature<AccountStores> {
  const connection = createStore(() => ({ isOnline: false }));
  const session = createStore(() => ({ account: null }));
  return {
    stores: { connection, session, beforeErase: () => device.keychain.clear().then(() => []) },
    start: () => device.connectivity.subscribe(isOnline => connection.setState({ isOnline })),
  };
}
