import { fflateArchiver } from '../../dev/zip/fflateArchiver';
import type { Device } from '../../mobile/src/device/device';
import type { PickedFile } from '../../mobile/src/device/files';
import type { PickResult } from '../../mobile/src/device/images';
import type { LocateResult } from '../../mobile/src/device/locator';
import type { Unsubscribe } from '../../mobile/src/device/system';
import { MemoryFolder, readFile, type Disk } from './memoryFolder';
import { PhoneStorage } from './phoneStorage';

/** The size that the resizer takes every photo to be. */
const PHOTO = { width: 4000, height: 3000 };

type Content = string | Uint8Array;

/** A phone in memory, with controls for what its user and its surroundings do. */
export interface TestDevice extends Device {
  storage: PhoneStorage;
  documents: MemoryFolder;
  cache: MemoryFolder;
  /** Both folders' files and the temporary ones. */
  disk: Disk;
  /** What each opening of the share sheet offered. */
  shared: { uris: string[]; mimeType: string; files: Uint8Array[] }[];
  settingsOpened: number;
  setOnline(online: boolean): void;
  setForeground(foreground: boolean): void;
  setLocation(result: LocateResult): void;
  /** True when a handler took the press. */
  pressBack(): boolean;
  /** Makes a file outside the app's folders, and returns its address. */
  temporaryFile(content: Content): string;
  /** Queues the photo picker's answer, or the photos' contents. With none queued it cancels. */
  nextPick(answer: PickResult | Content[]): void;
  /** Queues the document picker's answer. With none queued it cancels. */
  nextDocument(name: string, content: Content): void;
  /** Queues the share sheet's answer. With none queued it shares. */
  nextShare(answer: 'shared' | 'cancelled'): void;
}

function join<T>(members: Set<T>, member: T): Unsubscribe {
  members.add(member);
  return () => void members.delete(member);
}

/** To restart the app on the same phone, hand the same device to a new set of stores. */
export function createTestDevice<T extends Partial<Device> = object>(
  overrides?: T & Partial<Device>,
): Omit<TestDevice, keyof T> & Device & T {
  const kept = overrides?.documents;
  const disk: Disk = kept instanceof MemoryFolder ? kept.disk : new Map();
  const onlineListeners = new Set<(online: boolean) => void>();
  const foregroundListeners = new Set<(foreground: boolean) => void>();
  const backHandlers = new Set<() => boolean>();
  const picks: PickResult[] = [];
  const documents: PickedFile[] = [];
  const shares: ('shared' | 'cancelled')[] = [];
  let online = true;
  let secret: string | null = null;
  let location: LocateResult = { status: 'refused' };
  let temporaryCount = 0;

  function temporaryFile(content: Content): string {
    temporaryCount += 1;
    const uri = `file:///tmp/${temporaryCount}`;
    disk.set(uri, new Uint8Array(Buffer.from(content)));
    return uri;
  }

  const device: TestDevice = {
    storage: new PhoneStorage(),
    keychain: {
      read: async () => secret,
      write: async value => void (secret = value),
      clear: async () => void (secret = null),
    },
    documents: new MemoryFolder('documents', disk),
    cache: new MemoryFolder('cache', disk),
    diskSpace: {
      freeBytes: async () => (device.documents.full || device.cache.full ? 0 : Infinity),
      clearTemporaryFiles: () => device.cache.remove(''),
    },
    archiver: { ...fflateArchiver },
    connectivity: {
      subscribe(listener) {
        listener(online);
        return join(onlineListeners, listener);
      },
    },
    lifecycle: { subscribe: listener => join(foregroundListeners, listener) },
    backButton: { subscribe: handler => join(backHandlers, handler) },
    locale: { languages: () => ['en'], timeZone: () => 'Asia/Tokyo' },
    locator: { locate: async () => location },
    photoPicker: { pick: async () => picks.shift() ?? { status: 'cancelled' } },
    imageResizer: {
      async shrink(uri, longEdge) {
        const scale = Math.min(1, longEdge / PHOTO.width);
        return {
          uri: temporaryFile(readFile(disk, uri)),
          width: Math.round(PHOTO.width * scale),
          height: Math.round(PHOTO.height * scale),
        };
      },
    },
    documentPicker: { pick: async () => documents.shift() ?? null },
    shareSheet: {
      async share(uris, mimeType) {
        // Android's file provider reaches no other folder.
        if (!uris.every(uri => uri.startsWith(device.cache.uriOf('')))) {
          throw new Error('Only files of the cache folder can be shared');
        }
        device.shared.push({ uris, mimeType, files: uris.map(uri => readFile(disk, uri)) });
        return shares.shift() ?? 'shared';
      },
    },
    viewCapture: {
      capture: async (_view, { width, height }) => temporaryFile(`PNG ${width}x${height}`),
    },
    openSettings: async () => void (device.settingsOpened += 1),
    isScreenReaderOn: async () => false,
    DateTimePicker: () => null,
    Pager: ({ page, children }) => children[page],
    MapCanvas: null,

    disk,
    shared: [],
    settingsOpened: 0,
    setOnline(value) {
      online = value;
      onlineListeners.forEach(listener => listener(value));
    },
    setForeground: value => foregroundListeners.forEach(listener => listener(value)),
    setLocation: result => void (location = result),
    pressBack: () => [...backHandlers].reverse().some(handler => handler()),
    temporaryFile,
    nextPick(answer) {
      picks.push(
        Array.isArray(answer) ? { status: 'picked', uris: answer.map(temporaryFile) } : answer,
      );
    },
    nextDocument(name, content) {
      documents.push({ uri: temporaryFile(content), name, size: Buffer.byteLength(content) });
    },
    nextShare: answer => void shares.push(answer),
  };
  return Object.assign(device, overrides);
}
