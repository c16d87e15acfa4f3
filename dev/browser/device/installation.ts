import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Device } from '../../../mobile/src/device/device';
import type { Locale } from '../../../mobile/src/device/system';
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

async function erase({ storage, keychain, documents, cache }: Installation): Promise<void> {
  await storage.removeMany(await storage.getAllKeys());
  await Promise.all([keychain.clear(), documents.remove(''), cache.remove('')]);
}

/** A sample is written on its first launch, in the phone's language at that time. */
export async function openInstallation(
  sample: SampleName | undefined,
  locale: Locale,
): Promise<Installation> {
  const installation = await open(sample);
  const seeded = nameOf(sample, 'seeded');
  if (sample && !localStorage.getItem(seeded)) {
    const { seedSample } = await import('../seedSample');
    // A reload may have cut an earlier attempt short.
    await erase(installation);
    await seedSample(installation, sample, locale);
    localStorage.setItem(seeded, 'true');
  }
  return installation;
}

export async function eraseInstallation(sample?: SampleName): Promise<void> {
  localStorage.removeItem(nameOf(sample, 'seeded'));
  await erase(await open(sample));
}
