import sharp from 'sharp';

interface PhotoOptions {
  width?: number;
  height?: number;
  colour?: string;
  /** EXIF's: 6 is a phone held upright. */
  orientation?: number;
}

/** A JPEG as a camera leaves it, with the place where it was taken. For `app.chooseFiles`. */
export async function photoFile({
  width = 2400,
  height = 1800,
  colour = '#2563EB',
  orientation = 1,
}: PhotoOptions = {}): Promise<{ name: string; mimeType: string; buffer: Buffer }> {
  const buffer = await sharp({ create: { width, height, channels: 3, background: colour } })
    .withMetadata({ orientation })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 29/1 13/1' } })
    .jpeg()
    .toBuffer();
  return { name: 'IMG_0001.jpg', mimeType: 'image/jpeg', buffer };
}
