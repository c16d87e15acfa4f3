import type { Config } from '../config';
import type { Device } from '../device/device';
import type { Unsubscribe } from '../device/system';
import {
  createAccount,
  type AccountEnvironment,
  type AccountStores,
} from './account/accountFeature';
import { createBackup, type BackupStores } from './backup/backupFeature';
import { createCore, type CoreStores } from './coreStores';
import { createExplore, type ExploreStores } from './explore/exploreFeature';
import { createPro, type ProEnvironment, type ProStores } from './pro/proFeature';
import { createShare, type ShareStores } from './share/shareFeature';
import { createTransfer, type TransferStores } from './transfer/transferFeature';

/** What an entry point hands in. */
export type Environment = { device: Device; config: Config } & ProEnvironment & AccountEnvironment;

export type Stores = CoreStores &
  ProStores &
  AccountStores &
  ExploreStores &
  ShareStores &
  TransferStores &
  BackupStores;

export interface Application {
  stores: Stores;
  open(): Promise<void>;
  start(): Unsubscribe;
}

/** `restart` throws these stores away and launches afresh, as after erasing everything. */
export function createApp(environment: Environment, restart: () => void): Application {
  const core = createCore(environment.device, environment.config);
  const pro = createPro(core.stores, environment);
  const account = createAccount(core.stores, environment);
  const base = { ...core.stores, ...pro.stores, ...account.stores };
  const explore = createExplore(base);
  const share = createShare(base);
  const transfer = createTransfer(base);
  const backup = createBackup({ ...base, ...transfer.stores }, restart);
  const others = [pro, account, explore, share, transfer, backup];

  return {
    stores: { ...base, ...explore.stores, ...share.stores, ...transfer.stores, ...backup.stores },

    async open() {
      await Promise.all(others.map(feature => feature.prepare?.()));
      await core.open?.();
      await Promise.all(others.map(feature => feature.open?.()));
    },

    start() {
      const stops = [core, ...others].map(feature => feature.start?.());
      return () => stops.forEach(stop => stop?.());
    },
  };
}
