import { PixelRatio, Platform } from 'react-native';
import { phone, pictureAt, savePicture } from './phone';

const ORIGINAL = { format: 'HEIC', width: 4032, height: 3024, position: '35.48,138.78' };

let answer: (response: object) => void;

/** There is one callback slot, and failures resolve. */
function launch({ selectionLimit = 1, includeExtra = false }) {
  setTimeout(() => {
    if (phone.pickerError || includeExtra) {
      answer({ errorCode: phone.pickerError ?? 'permission' });
    } else if (phone.user === 'cancels') {
      answer({ didCancel: true });
    } else {
      const assets = Array.from({ length: selectionLimit }, (_, index) => ({
        uri: savePicture(`/tmp/picked-${index}.jpg`, ORIGINAL),
      }));
      answer({ assets });
    }
  });
  return new Promise(resolve => {
    answer = resolve;
  });
}

export const imagePicker = { launchCamera: launch, launchImageLibrary: launch };

export const resizer = {
  async createResizedImage(
    source: string,
    maxWidth: number,
    maxHeight: number,
    format: string,
    _quality: number,
    _rotation: number,
    _folder: string | null,
    keepMeta = false,
    { onlyScaleDown = false } = {},
  ) {
    const { width, height, position } = pictureAt(source);
    const scale = Math.min(maxWidth / width, maxHeight / height, onlyScaleDown ? 1 : Infinity);
    const size = { width: Math.round(width * scale), height: Math.round(height * scale) };
    const picture = { format, ...size, position: keepMeta ? position : undefined };
    return { ...size, name: 'resized.jpg', uri: savePicture('/app/Caches/resized.jpg', picture) };
  },
};

export const viewShot = {
  async captureRef(_view: unknown, options: { format: string; width: number; height: number }) {
    const ios = Platform.OS === 'ios';
    const scale = ios ? PixelRatio.get() : 1;
    const path = ios ? '/tmp/shot.png' : '/external/cache/shot.png';
    const { format, width, height } = options;
    const uri = savePicture(path, { format, width: width * scale, height: height * scale });
    return ios ? path : uri;
  },
};
