import { noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { Config } from '../config';
import type { Device } from '../device/device';
import type { Unsubscribe } from '../device/system';
import { creditsSchema, type Credits } from '../domain/progress/credits';
import { SECOND } from '../domain/time';
import { PhotoTrash } from '../storage/photoTrash';
import { Records } from '../storage/records';
import { createCatalogStore, type CatalogStore } from './catalogStore';
import { createLogStore, type LogStore } from './log/logStore';
import { createTimelineActions, type TimelineActions } from './log/timelineActions';
import { createVisitActions, type VisitActions } from './log/visitActions';
import { createMealDraftStore, type MealDraftStore } from './mealDraftStore';
import { createPhotoFiles, type PhotoFiles } from './photoFiles';
import { createRecordStore, type Faults, type Persistence, type RecordStore } from './recordStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';

const CLOSING_CHECK = 15 * SECOND;
/** The rest of the log is read once the launch is well over. */
const READ_AHEAD_DELAY = 3 * SECOND;

/** A group of stores with a life of its own. */
export interface Feature<Stores> {
  stores: Stores;
  /** Runs before any feature opens. */
  prepare?(): Promise<void>;
  /** Reads what the first screen needs. Never waits for the network. */
  open?(): Promise<void>;
  /** Starts the work in the background, once every feature is open. */
  start?(): Unsubscribe;
}

/** The log itself, which every other feature builds on. */
export interface CoreStores extends Persistence {
  device: Device;
  config: Config;
  settings: SettingsStore;
  catalog: CatalogStore;
  credits: RecordStore<Credits>;
  log: LogStore;
  visits: VisitActions;
  timeline: TimelineActions;
  photoFiles: PhotoFiles;
  mealDraft: MealDraftStore;
}

export function createCore(device: Device, config: Config): Feature<CoreStores> {
  const persistence = {
    records: new Records(device.storage),
    faults: createStore<Faults>(() => ({})),
  };
  const settings = createSettingsStore(persistence);
  const catalog = createCatalogStore(persistence, device.locale);
  const credits = createRecordStore(persistence, 'credits', creditsSchema, {});
  const trash = new PhotoTrash(persistence.records, device.documents);
  const log = createLogStore(persistence, trash);
  const photoFiles = createPhotoFiles(device, trash);
  const mealDraft = createMealDraftStore(persistence, log, photoFiles);

  return {
    stores: {
      ...persistence,
      device,
      config,
      settings,
      catalog,
      credits,
      mealDraft,
      log,
      visits: createVisitActions(log, catalog),
      timeline: createTimelineActions(log),
      photoFiles,
    },

    async open() {
      await Promise.all([settings, catalog.own, credits, mealDraft].map(store => store.open()));
      const drafted = mealDraft.getState().kept?.draft.photo;
      if (drafted) {
        trash.spare(drafted.id);
      }
      await log.open();
    },

    start() {
      // Neither failure needs a message: whatever needs the result tries again, and reports it.
      const closeOverdue = (): void => void log.closeOverdue().catch(noop);
      const readAhead = setTimeout(() => log.loadAll().catch(noop), READ_AHEAD_DELAY);
      const timer = setInterval(closeOverdue, CLOSING_CHECK);
      const unsubscribe = device.lifecycle.subscribe(closeOverdue);
      return () => {
        clearTimeout(readAhead);
        clearInterval(timer);
        unsubscribe();
      };
    },
  };
}
