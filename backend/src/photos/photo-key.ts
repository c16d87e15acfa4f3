import { digest } from '../common/digest';

/** One way only: the key is public, while the id is the right to withdraw the photo. */
export function keyOf(photoId: string): string {
  return `p/${digest(photoId).slice(0, 32)}`;
}
