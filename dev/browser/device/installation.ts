import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Device } from '../../../mobile/src/device/device';
import type { SampleName } from '../../samples/names';
import { openFolder } from './browserFolder';

/** What one installed copy of the app keeps. Each sample log is a copy of its own. */
export type Installation = Pick<Device, 'storage' | 'keychain' | 'documents' | 'cache'>;

function nameOf(sample: SampleName | undefined, part: string): string {
  return `hanken.${sample ?? 'own'}.${part}`;
}

async function open(sample?: SampleName): Promise<Installation> {
  const secret = nameOf(sample, 'keychain');
  return {
    storage: createAsyncStorage(nameOf(sample, 'storage')),
    keychain: {
      read: async () => localStorage.getItem(secret),
      write: async value => localStorage.setItem(secret, value),
      clear: async () => localStorage.removeItem(secret),
    },
    documents: await openFolder(nameOf(sample, 'documents')),
    cache: await openFolder(nameOf(sample, 'cache')),
  };
}

export async function openInstallation(sample?: SampleName): Promise<Installation> {
  return open(sample);
}

export async function eraseInstallation(sample?: SampleName): Promise<void> {
  const { storage, keychain, documents, cache } = await open(sample);
  await storage.removeMany(await storage.getAllKeys());
  await Promise.all([keychain.clear(), documents.remove(''), cache.remove('')]);
}
