import { LIMITS } from '@hanken/contract';
import { Semaphore } from 'es-toolkit';
import sharp, { type ResizeOptions } from 'sharp';
import { ApiError } from '../common/api-error';

const FORMATS = ['jpeg', 'png', 'webp'];
/** Encoding shares Node's four worker threads with every file read, so it may not take them all. */
const encoders = new Semaphore(2);

interface Encoded {
  image: Buffer;
  thumbnail: Buffer;
  width: number;
  height: number;
}

/** Keeps strangers' bytes from every other decoder, for the whole process. */
export function disableOtherDecoders(): void {
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({ operation: ['Jpeg', 'Png', 'Webp'].map(name => `VipsForeignLoad${name}Buffer`) });
}

/** Only the pixels get through: upright, in sRGB, shrunk to fit and with no metadata. */
export async function reEncode(upload: Buffer): Promise<Encoded> {
  const header = await Promise.resolve()
    .then(() => sharp(upload, { limitInputPixels: false }).metadata())
    .catch(refuse);
  if (!FORMATS.includes(header.format)) {
    refuse();
  }
  if (header.width * header.height > LIMITS.photoPixels) {
    throw new ApiError('too_many_pixels', `The image has more than ${LIMITS.photoPixels} pixels.`);
  }
  await encoders.acquire();
  return encode(upload).finally(() => encoders.release());
}

async function encode(upload: Buffer): Promise<Encoded> {
  const { data, info } = await sharp(upload, { autoOrient: true })
    .resize(within(LIMITS.photoLongEdge))
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(refuse);
  const { width, height, channels } = info;
  const pixels = sharp(data, { raw: { width, height, channels } }).jpeg({ quality: 82 });
  const image = await pixels.toBuffer();
  const thumbnail = await pixels.resize(within(LIMITS.thumbnailLongEdge)).toBuffer();
  return { image, thumbnail, width, height };
}

function within(edge: number): ResizeOptions {
  return { width: edge, height: edge, fit: 'inside', withoutEnlargement: true };
}

function refuse(): never {
  throw new ApiError('not_an_image', 'The file is not a whole JPEG, PNG or WebP image.');
}
