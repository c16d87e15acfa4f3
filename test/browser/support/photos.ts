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

/** The part of an image that has about this colour. */
export async function coverage(png: Buffer, colour: string) {
  const wanted = Buffer.from(colour.slice(1), 'hex');
  const pixels = await sharp(png).removeAlpha().raw().toBuffer();
  let count = 0;
  for (let at = 0; at < pixels.length; at += 3) {
    count += wanted.every((value, channel) => Math.abs(pixels[at + channel] - value) < 8) ? 3 : 0;
  }
  return count / pixels.length;
}

/** The mean difference between two pictures at a small size, from 0 to 255. */
export async function difference(...images: Buffer[]) {
  const [a, b] = await Promise.all(
    images.map(image =>
      sharp(image).resize(45, 80, { fit: 'fill' }).removeAlpha().raw().toBuffer(),
    ),
  );
  return a.reduce((sum, value, index) => sum + Math.abs(value - b[index]), 0) / a.length;
}
