import { orderBy } from 'es-toolkit';
import type { Manifest } from '../../domain/backup/format';
import { MEGABYTE } from '../../domain/backup/layout';
import type { Visit } from '../../domain/visits/visit';
import { StorageError } from '../storageError';
import { visitKey } from '../visitRecords';
import { BackupReader, type Files } from './backupReader';
import { LogWriter, type Heading } from './logWriter';
import { NoRoom } from './room';

/** The one folder that Android's cloud backup takes: see res/xml in the Android project. */
const FOLDER = 'snapshots';
const SLOTS = [`${FOLDER}/a.zip`, `${FOLDER}/b.zip`];
/** For snapshots that a new phone could not open, out of the way of that phone's own. */
const STRANDED = 'stranded';

const STAGING = 'snapshot';
const UNPACKED = 'snapshot-unpacked';
const PROBE = `${UNPACKED}/probe`;

/** Few, so that a tap never waits long behind the writing of one page. */
const VISITS_PER_PAGE = 20;
/** Android takes 25 MB from an app, and past that takes nothing at all. */
const CLOUD_QUOTA = 24 * MEGABYTE;

export interface Snapshot {
  path: string;
  manifest: Manifest;
  reader: BackupReader;
}

interface FoundSnapshots {
  /** Newest first. */
  snapshots: Snapshot[];
  unopenedPaths: string[];
}

export interface SnapshotFile {
  path: string;
  uri: string;
  size: number | null;
}

/** Whether an error says nothing about the snapshot, so that a later try can do better. */
export function isPhoneAtFault(error: unknown): boolean {
  return error instanceof StorageError || error instanceof NoRoom;
}

/** Two backups without photos, where the system's own backup finds them. They take turns. */
export class SnapshotFiles {
  private readonly writer: LogWriter;

  constructor(private readonly files: Files) {
    this.writer = new LogWriter(files.cache, STAGING, VISITS_PER_PAGE);
  }

  async exist(): Promise<boolean> {
    return (await this.files.documents.list(FOLDER)).length > 0;
  }

  async find(): Promise<FoundSnapshots> {
    const { documents } = this.files;
    const snapshots: Snapshot[] = [];
    const unopenedPaths: string[] = [];
    for (const [slot, path] of SLOTS.entries()) {
      if ((await documents.sizeOf(path)) === null) {
        continue;
      }
      try {
        snapshots.push(await this.tryTwice(path, () => this.open(path, `${UNPACKED}/${slot}`)));
      } catch (error) {
        if (isPhoneAtFault(error)) {
          throw error;
        }
        unopenedPaths.push(path);
      }
    }
    return {
      snapshots: orderBy(snapshots, [({ manifest }) => manifest.snapshot?.serial], ['desc']),
      unopenedPaths,
    };
  }

  /** A snapshot counts as damaged only if it fails again on a phone whose files have just worked. */
  tryTwice<T>(path: string, work: () => Promise<T>): Promise<T> {
    return work().catch(() => this.probe(path).then(work));
  }

  /** Takes the slot that `newestPath` is not in, and gives its path. */
  async write(history: readonly Visit[], heading: Heading, newestPath?: string): Promise<string> {
    const { archiver, cache, documents } = this.files;
    const [path, otherPath] = newestPath === SLOTS[0] ? [...SLOTS].reverse() : SLOTS;
    const zip = this.writer.file('next.zip');
    const log = await this.writer.write(history, heading);
    await cache.remove(zip.path);
    await archiver.pack(log, zip, { compress: true });
    await documents.remove(path);
    await documents.copyIn(cache.uriOf(zip.path), path);

    const sizes = await Promise.all(SLOTS.map(slot => documents.sizeOf(slot)));
    if ((sizes[0] ?? 0) + (sizes[1] ?? 0) > CLOUD_QUOTA) {
      await documents.remove(otherPath);
    }
    return path;
  }

  async strand(path: string): Promise<void> {
    const { documents } = this.files;
    const aside = path.replace(FOLDER, STRANDED);
    await documents.remove(aside);
    await documents.copyIn(documents.uriOf(path), aside);
    await documents.remove(path);
  }

  async describe(path: string): Promise<SnapshotFile> {
    const { documents } = this.files;
    return { path, uri: documents.uriOf(path), size: await documents.sizeOf(path) };
  }

  async nextStranded(): Promise<SnapshotFile | null> {
    const [name] = await this.files.documents.list(STRANDED);
    return name ? this.describe(`${STRANDED}/${name}`) : null;
  }

  /** The storage keys of the visits that either snapshot holds. */
  async visitKeys(): Promise<Set<string>> {
    const keys = new Set<string>();
    for (const { reader, manifest } of (await this.find()).snapshots) {
      await reader.readVisits(manifest, {}, async page =>
        page.forEach(({ id }) => keys.add(visitKey(id))),
      );
    }
    return keys;
  }

  async removeAll(): Promise<void> {
    await this.files.documents.remove(FOLDER);
    await this.files.documents.remove(STRANDED);
  }

  private async probe(path: string): Promise<void> {
    const { cache, documents } = this.files;
    try {
      await documents.readBytes(path, 0, 1);
      await cache.writeText(PROBE, path);
      await cache.readText(PROBE);
      await cache.remove(PROBE);
    } catch (error) {
      throw new StorageError('write', error);
    }
  }

  private async open(path: string, subfolder: string): Promise<Snapshot> {
    const zip = { folder: this.files.documents, path };
    const reader = await BackupReader.open(this.files, zip, subfolder);
    return { path, reader, manifest: await reader.readManifest() };
  }
}
