import { noop } from 'es-toolkit';
import type { Folder } from '../device/files';
import { photoPath, thumbnailPath } from '../domain/visits/photoPaths';
import type { Records } from './records';

const PREFIX = 'trash/';

const droppedKey = (photoIds: string[]): string => PREFIX + photoIds[0];
const pickedKey = (photoId: string): string => `${PREFIX}picked/${photoId}`;

/**
 * Notes the photo files that no visit holds, so that a kill can't leave them behind: those of deleted
 * photos, and of pictures that are picked but not yet saved. What fails to go is left for `sweep`.
 */
export class PhotoTrash {
  /** A form may yet save these. */
  private readonly spared = new Set<string>();

  constructor(
    private readonly records: Records,
    private readonly documents: Folder,
  ) {}

  /** Comes before the picture's files are written. */
  notePicked(photoId: string): Promise<void> {
    this.spare(photoId);
    return this.records.write({ [pickedKey(photoId)]: [photoId] });
  }

  spare(photoId: string): void {
    this.spared.add(photoId);
  }

  /** The records to write with the visits that gain and lose these photos. */
  writesFor(added: string[], dropped: string[]): Record<string, unknown> {
    const saved = added.filter(id => this.spared.has(id)).map(id => [pickedKey(id), null]);
    return {
      ...Object.fromEntries(saved),
      ...(dropped.length > 0 && { [droppedKey(dropped)]: dropped }),
    };
  }

  removePicked(photoId: string): Promise<void> {
    return this.remove(pickedKey(photoId), [photoId]).catch(noop);
  }

  removeDropped(photoIds: string[]): Promise<void> {
    return this.remove(droppedKey(photoIds), photoIds).catch(noop);
  }

  /** `isHeld` spares a photo that came back, as one from a restored backup does. */
  async sweep(isHeld: (photoId: string) => boolean): Promise<void> {
    const keys = await this.records.keys(PREFIX);
    for (const [index, stored] of (await this.records.read(keys)).entries()) {
      const ids: string[] = stored.state === 'ok' && Array.isArray(stored.data) ? stored.data : [];
      if (!ids.some(id => this.spared.has(id))) {
        await this.remove(
          keys[index],
          ids.filter(id => !isHeld(id)),
        );
      }
    }
  }

  private async remove(key: string, photoIds: string[]): Promise<void> {
    for (const photoId of photoIds) {
      await this.documents.remove(photoPath(photoId));
      await this.documents.remove(thumbnailPath(photoId));
    }
    await this.records.write({ [key]: null });
  }
}
