import { range, sumBy } from 'es-toolkit';
import type { FileRef, Watch } from '../../device/archiver';
import type { Device } from '../../device/device';
import { MANIFEST_NAME, pageName, parseManifest, type Manifest } from '../../domain/backup/format';
import { layoutOf, type Layout } from '../../domain/backup/layout';
import { Refusal } from '../../domain/refusal';
import { requireRoom } from './room';
import { eachWatched } from './watch';

export type Files = Pick<Device, 'archiver' | 'cache' | 'diskSpace' | 'documents'>;

/** A visit as it stands in a page: unchecked but for its id. */
type RawVisit = { id: string };

const ZIP_SIGNATURE = [0x50, 0x4b].join();

const damaged = (): Refusal => new Refusal('backupFile.damaged');

/** A backup or a snapshot, unpacked as far as needed into a subfolder of the cache. */
export class BackupReader {
  private constructor(
    private readonly files: Files,
    private readonly zip: FileRef,
    private readonly subfolder: string,
    private readonly layout: Layout,
  ) {}

  static async open(files: Files, zip: FileRef, subfolder: string): Promise<BackupReader> {
    await files.cache.remove(subfolder);
    const entries = await files.archiver.list(zip).catch(async () => {
      const start = await zip.folder.readBytes(zip.path, 0, 2);
      throw start.join() === ZIP_SIGNATURE ? damaged() : new Refusal('backupFile.foreign');
    });
    return new BackupReader(files, zip, subfolder, layoutOf(entries));
  }

  /** In bytes, and 0 for a file that the backup lacks. */
  sizeOf(name: string): number {
    return this.layout.sizes.get(name) ?? 0;
  }

  /** Where a file is in the cache, once unpacked. */
  pathOf(name: string): string {
    return `${this.subfolder}/${this.layout.root}${name}`;
  }

  /** Once this resolves, each file is there, whole. */
  async unpack(names: string[], watch: Watch = {}): Promise<void> {
    const { archiver, cache, diskSpace } = this.files;
    const paths = names.map(name => this.layout.root + name);
    await requireRoom(
      diskSpace,
      sumBy(names, name => this.sizeOf(name)),
    );
    try {
      await archiver.unpack(this.zip, paths, { folder: cache, path: this.subfolder }, watch);
    } catch {
      // On iOS a full phone and a bad file fail alike.
      await requireRoom(diskSpace, 0);
      throw damaged();
    }
    await eachWatched(names, { signal: watch.signal }, async name => {
      if ((await cache.sizeOf(this.pathOf(name))) !== this.sizeOf(name)) {
        throw damaged();
      }
    });
  }

  async readManifest(): Promise<Manifest> {
    await this.unpack([MANIFEST_NAME]);
    const manifest = parseManifest(await this.readJson(MANIFEST_NAME));
    if (manifest.pages >= this.layout.sizes.size) {
      throw damaged();
    }
    return manifest;
  }

  /** Rejects, after the last page, if the pages did not hold each of the visits exactly once. */
  async readVisits(
    manifest: Manifest,
    watch: Watch,
    onPage: (visits: RawVisit[]) => Promise<void>,
  ): Promise<void> {
    const names = range(manifest.pages).map(pageName);
    const ids = new Set<string>();
    await this.unpack(names, { signal: watch.signal });
    await eachWatched(names, watch, async name => {
      const page = await this.readJson(name);
      const isNew = (id: unknown): unknown => typeof id === 'string' && !ids.has(id) && ids.add(id);
      if (!Array.isArray(page) || !page.every(visit => isNew(visit?.id))) {
        throw damaged();
      }
      await onPage(page);
    });
    if (ids.size !== manifest.visits) {
      throw damaged();
    }
  }

  private async readJson(name: string): Promise<unknown> {
    const text = await this.files.cache.readText(this.pathOf(name));
    try {
      // Trimming drops the byte order mark that a Windows editor adds.
      return JSON.parse(text.trim());
    } catch {
      throw damaged();
    }
  }
}
