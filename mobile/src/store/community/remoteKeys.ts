import type { Photo } from '../../domain/visits/visit';
import type { LogStore } from '../log/logStore';

/**
 * Sharing and withdrawing are no edits, so they work on a visit of any age. `keyOf` gives undefined
 * to leave a photo alone.
 */
export function setRemoteKeys(
  log: LogStore,
  visitIds: string[],
  keyOf: (photo: Photo) => string | null | undefined,
): Promise<void> {
  return log.rewrite(visitIds, visit => {
    if (!visit) {
      return visit;
    }
    const photos = visit.photos.map(photo => {
      const key = keyOf(photo);
      return key === undefined || key === photo.sharedRemoteKey
        ? photo
        : { ...photo, sharedRemoteKey: key };
    });
    return photos.some((photo, index) => photo !== visit.photos[index])
      ? { ...visit, photos }
      : visit;
  });
}
