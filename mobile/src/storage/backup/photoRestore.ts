import type { Device } from '../../device/device';
import { photoName } from '../../domain/backup/format';
import { photoPath, THUMBNAIL_EDGE, thumbnailPath } from '../../domain/visits/photoPaths';
import type { BackupReader } from './backupReader';

type Pictures = Pick<Device, 'cache' | 'documents' | 'imageResizer'>;

/** A photo's file never changes, so one that is shorter than the backup's was cut off. */
export async function lacksPhoto(
  { documents }: Pictures,
  reader: BackupReader,
  photoId: string,
): Promise<boolean> {
  const size = reader.sizeOf(photoName(photoId));
  return (
    size > 0 &&
    (((await documents.sizeOf(photoPath(photoId))) ?? 0) < size ||
      !(await documents.sizeOf(thumbnailPath(photoId))))
  );
}

/** Moves an unpacked photo in. Its thumbnail goes first, so a whole photo means a whole thumbnail. */
export async function restorePhoto(
  { cache, documents, imageResizer }: Pictures,
  reader: BackupReader,
  photoId: string,
): Promise<void> {
  const name = photoName(photoId);
  const uri = cache.uriOf(reader.pathOf(name));

  async function copy(
    source: string,
    path: string,
    isWhole: (size: number) => boolean,
  ): Promise<void> {
    const size = await documents.sizeOf(path);
    if (size !== null && isWhole(size)) {
      return;
    }
    if (size !== null) {
      await documents.remove(path);
    }
    await documents.copyIn(source, path);
  }

  // A picture that this phone can't shrink is still the user's, and stands as its own thumbnail.
  const thumbnail = await imageResizer.shrink(uri, THUMBNAIL_EDGE).catch(() => ({ uri }));
  await copy(thumbnail.uri, thumbnailPath(photoId), () => false);
  await copy(uri, photoPath(photoId), size => size >= reader.sizeOf(name));
  await cache.remove(reader.pathOf(name));
}
