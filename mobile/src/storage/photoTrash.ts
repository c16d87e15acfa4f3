import type { Folder } from '../device/files';
import { photoPath, thumbnailPath } from '../domain/visits/photoPaths';
import type { Records } from './records';

const PREFIX = 'trash/';

export async function removePhotoFiles(documents: Folder, photoId: string): Promise<void> {
  await documents.remove(photoPath(photoId));
  await documents.remove(thumbnailPath(photoId));
}

/** Written with the visit that drops the photos, so that a kill can't leave their files behind. */
export function trashWrites(photoIds: string[]): Record<string, unknown> {
  return photoIds.length === 0 ? {} : { [PREFIX + photoIds[0]]: photoIds };
}

/** `isHeld` spares a photo that came back, as one from a restored backup does. */
export async function emptyTrash(
  records: Records,
  documents: Folder,
  keys: string[],
  isHeld: (photoId: string) => boolean = () => false,
): Promise<void> {
  for (const key of keys) {
    const [stored] = await records.read([key]);
    const photoIds: string[] =
      stored.state === 'ok' && Array.isArray(stored.data) ? stored.data : [];
    for (const photoId of photoIds.filter(id => !isHeld(id))) {
      await removePhotoFiles(documents, photoId);
    }
    await records.write({ [key]: null });
  }
}

export function trashKeys(records: Records): Promise<string[]> {
  return records.keys(PREFIX);
}
