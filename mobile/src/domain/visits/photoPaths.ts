export const PHOTO_FOLDER = 'photos';
export const THUMBNAIL_EDGE = 480;

export function photoPath(photoId: string): string {
  return `${PHOTO_FOLDER}/${photoId}.jpg`;
}

export function thumbnailPath(photoId: string): string {
  return `${PHOTO_FOLDER}/${photoId}.thumb.jpg`;
}
