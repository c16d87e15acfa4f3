import type { Config } from '../config';
import type { Device } from '../device/device';
import { createCore, type CoreStores, type Feature } from './coreStores';

/** What an entry point hands in. */
export interface Environment {
  device: Device;
  config: Config;
}

export type Stores = CoreStores;

export function createApp({ device, config }: Environment): Feature<Stores> {
  return createCore(device, config);
}
