import { createContext, domToCanvas } from 'modern-screenshot';
import type { ImageResizer } from '../../../mobile/src/device/images';
import type { ViewCapture } from '../../../mobile/src/device/views';
import { embeddedFonts } from '../fonts';
import { readUri, temporaryUri } from './fileUris';

const REDRAWS = 2;

/** Only the pixels reach the new file, so it has no metadata. */
async function encode(
  image: CanvasImageSource,
  { width, height }: { width: number; height: number },
  format: ImageEncodeOptions,
): Promise<string> {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d')!;
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  return temporaryUri(await canvas.convertToBlob(format));
}

export const imageResizer: ImageResizer = {
  async shrink(uri, longEdge) {
    const image = await createImageBitmap(readUri(uri), { imageOrientation: 'from-image' });
    const scale = Math.min(1, longEdge / Math.max(image.width, image.height));
    const size = {
      width: Math.max(1, Math.round(image.width * scale)),
      height: Math.max(1, Math.round(image.height * scale)),
    };
    const shrunk = await encode(image, size, { type: 'image/jpeg', quality: 0.85 });
    image.close();
    return { uri: shrunk, ...size };
  },
};

export const viewCapture: ViewCapture = {
  async capture(view, pixels) {
    // react-native-web gives a view's element as its ref.
    const element = view as unknown as HTMLElement;
    // The size as laid out: a parent's transform may be showing the view smaller.
    const style = getComputedStyle(element);
    const [width, height] = [style.width, style.height].map(parseFloat);
    const font = { cssText: await embeddedFonts(element) };
    const scale = pixels.width / width;
    const context = await createContext(element, {
      font,
      width,
      height,
      scale,
      autoDestruct: true,
    });
    // Chromium loads each face of a family only when a drawing needs it, and leaves that text out.
    context.drawImageCount = REDRAWS;
    const canvas = await domToCanvas(context);
    return encode(canvas, pixels, { type: 'image/png' });
  },
};
