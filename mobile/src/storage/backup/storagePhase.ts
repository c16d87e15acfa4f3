import { noop } from 'es-toolkit';
import { z } from 'zod';
import { PHOTO_FOLDER } from '../../domain/visits/photoPaths';
import type { Records } from '../records';
import { adoptSnapshot } from './adoption';
import type { Files } from './backupReader';
import type { SnapshotFiles } from './snapshotFiles';

const KEY = 'storage';

/** With no marker, the storage was never initialised. */
const markerSchema = z.discriminatedUnion('phase', [
  z.object({ phase: z.enum(['adopting', 'ready']) }),
  z.object({ phase: z.literal('erasing'), keep: z.array(z.string()) }),
]);
type Marker = z.infer<typeof markerSchema>;

/** The beginning and the end of the phone's storage. A launch finishes either, before any read. */
export class StoragePhase {
  constructor(
    private readonly records: Records,
    private readonly files: Files,
    private readonly snapshots: SnapshotFiles,
  ) {}

  /** On all but the first launch, this is one read. */
  async prepare(): Promise<void> {
    const [stored] = await this.records.read([KEY]);
    const marker = stored.state === 'ok' ? markerSchema.safeParse(stored.data).data : undefined;
    if (marker?.phase === 'erasing') {
      await this.wipe(marker.keep);
      await this.mark({ phase: 'ready' });
    } else if (marker?.phase === 'adopting') {
      await this.adopt();
    } else if (stored.state === 'missing') {
      await this.initialise();
    }
  }

  /** From here on erasing is certain: if `wipe` does not finish it, the next launch does. */
  beginErasing(keep: string[]): Promise<void> {
    return this.mark({ phase: 'erasing', keep });
  }

  async wipe(keep: string[]): Promise<void> {
    await this.snapshots.removeAll();
    await this.records.clear([KEY, ...keep]);
    await this.files.documents.remove(PHOTO_FOLDER);
    await this.files.diskSpace.clearTemporaryFiles();
  }

  private async initialise(): Promise<void> {
    if ((await this.snapshots.exist()) && (await this.records.keys('')).length === 0) {
      await this.mark({ phase: 'adopting' });
      await this.adopt();
    } else {
      // A full phone must still open. Without the marker, any record shows the storage to be in use.
      await this.mark({ phase: 'ready' }).catch(noop);
    }
  }

  private async adopt(): Promise<void> {
    await adoptSnapshot(this.records, this.snapshots, () => this.records.clear([KEY]));
    await this.mark({ phase: 'ready' });
  }

  private mark(marker: Marker): Promise<void> {
    return this.records.write({ [KEY]: marker });
  }
}
