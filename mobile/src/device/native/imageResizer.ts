import Resizer from '@bam.tech/react-native-image-resizer';
import type { ImageResizer } from '../images';

const QUALITY = 85;
// The library turns the pixels upright by itself, and keeping metadata would keep the position.
const ROTATION = 0;
const KEEP_METADATA = false;

export const imageResizer: ImageResizer = {
  async shrink(source, longEdge) {
    const { uri, width, height } = await Resizer.createResizedImage(
      source,
      longEdge,
      longEdge,
      'JPEG',
      QUALITY,
      ROTATION,
      null,
      KEEP_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    );
    return { uri, width, height };
  },
};
