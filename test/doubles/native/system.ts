import { Platform } from 'react-native';
import { PhoneStorage } from '../phoneStorage';
import { phone } from './phone';

export const asyncStorage = {
  createAsyncStorage(name: string) {
    const database = phone.databases.get(name) ?? new PhoneStorage();
    phone.databases.set(name, database);
    return database;
  },
};

interface KeychainOptions {
  service: string;
  accessible?: string;
}

export const keychain = {
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  setGenericPassword: jest.fn(
    async (
      _user: string,
      password: string,
      { service, accessible }: KeychainOptions,
    ): Promise<object | false> => {
      phone.keychain.set(service, { password, accessible });
      return { service };
    },
  ),
  async getGenericPassword({ service }: KeychainOptions) {
    if (!phone.canDecrypt) {
      throw new Error('Could not decrypt data');
    }
    return phone.keychain.get(service) ?? false;
  },
  resetGenericPassword: async ({ service }: KeychainOptions) => phone.keychain.delete(service),
};

export const netInfo = {
  configure({ reachabilityShouldRun = (): boolean => true }) {
    phone.pollsGoogle = reachabilityShouldRun();
    phone.connectionListeners.clear();
  },
  addEventListener(listener: (state: object) => void) {
    const report = () =>
      listener({
        isConnected: phone.connected,
        isInternetReachable: phone.connected && (phone.pollsGoogle || Platform.OS === 'android'),
      });
    phone.connectionListeners.add(report);
    report();
    return () => phone.connectionListeners.delete(report);
  },
};

export const localize = {
  getLocales: () => [
    { languageCode: 'en', languageTag: 'en-JP' },
    { languageCode: 'ja', languageTag: 'ja-JP' },
  ],
  getTimeZone: () => 'Asia/Tokyo',
};
