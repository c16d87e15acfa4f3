import { v4 as uuid } from 'uuid';
import type { Device } from '../device/device';
import type { PhotoSource } from '../device/images';
import { Refusal } from '../domain/refusal';
import type { PhotoFile } from '../domain/visits/inputs';
import { photoPath, THUMBNAIL_EDGE, thumbnailPath } from '../domain/visits/photoPaths';
import type { PhotoTrash } from '../storage/photoTrash';
import { StorageError } from '../storage/storageError';

/** A 12-megapixel photo keeps every pixel. */
const PHOTO_EDGE = 4096;

export interface PickedPhotos {
  files: PhotoFile[];
  /** One for each picture that could not be kept. The others still are. */
  failures: unknown[];
}

export interface PhotoFiles {
  /** Lets the user choose pictures, and copies each into app storage with a thumbnail. */
  pick(source: PhotoSource, limit: number): Promise<PickedPhotos>;
  /** Removes the files of pictures that no visit came to hold. */
  discard(files: PhotoFile[]): Promise<void>;
  uriOf(photo: PhotoFile): string;
  thumbnailUriOf(photo: PhotoFile): string;
}

export function createPhotoFiles(
  { documents, photoPicker, imageResizer }: Device,
  trash: PhotoTrash,
): PhotoFiles {
  async function keep(uri: string): Promise<PhotoFile> {
    const unreadable = (): never => {
      throw new Refusal('photos.unreadable');
    };
    const image = await imageResizer.shrink(uri, PHOTO_EDGE).catch(unreadable);
    const thumbnail = await imageResizer.shrink(image.uri, THUMBNAIL_EDGE).catch(unreadable);
    const id = uuid();
    await trash.notePicked(id);
    try {
      await documents.copyIn(image.uri, photoPath(id));
      await documents.copyIn(thumbnail.uri, thumbnailPath(id));
    } catch (cause) {
      await trash.removePicked(id);
      throw new StorageError('write', cause);
    }
    return { id, localUri: photoPath(id), width: image.width, height: image.height };
  }

  return {
    async pick(source, limit) {
      const result = await photoPicker.pick(source, limit);
      const picked: PickedPhotos = { files: [], failures: [] };
      if (result.status === 'cancelled') {
        return picked;
      }
      if (result.status !== 'picked') {
        throw new Refusal(`photos.${result.status}`);
      }
      for (const uri of result.uris) {
        await keep(uri).then(
          file => picked.files.push(file),
          error => picked.failures.push(error),
        );
      }
      return picked;
    },

    async discard(files) {
      await Promise.all(files.map(({ id }) => trash.removePicked(id)));
    },

    uriOf: photo => documents.uriOf(photo.localUri),
    thumbnailUriOf: photo => documents.uriOf(thumbnailPath(photo.id)),
  };
}
