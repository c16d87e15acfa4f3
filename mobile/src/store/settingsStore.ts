import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '../domain/settings';
import { createRecordStore, type Persistence, type RecordStore } from './recordStore';

export interface SettingsStore extends RecordStore<Settings> {
  set(changes: Partial<Settings>): Promise<void>;
}

export function createSettingsStore(persistence: Persistence): SettingsStore {
  const store = createRecordStore(persistence, 'settings', settingsSchema, DEFAULT_SETTINGS);
  return { ...store, set: changes => store.update(settings => ({ ...settings, ...changes })) };
}
