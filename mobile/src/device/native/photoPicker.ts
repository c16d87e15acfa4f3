import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';
import type { PhotoPicker, PickResult } from '../images';

const FAILURES = {
  camera_unavailable: 'unavailable',
  permission: 'refused',
  others: 'failed',
} as const;

// Android's picker throws, and ends the app, when it is asked for more.
const MOST_AT_ONCE = 100;

function toResult({ didCancel, errorCode, assets = [] }: ImagePickerResponse): PickResult {
  if (didCancel) {
    return { status: 'cancelled' };
  }
  if (errorCode) {
    return { status: FAILURES[errorCode] };
  }
  const uris = assets.flatMap(asset => asset.uri ?? []);
  return uris.length > 0 ? { status: 'picked', uris } : { status: 'failed' };
}

export function createPhotoPicker(): PhotoPicker {
  let open = false;
  return {
    async pick(source, limit) {
      // The library keeps one callback, so a double tap would leave the first call unanswered.
      if (open) {
        return { status: 'cancelled' };
      }
      open = true;
      const selectionLimit = Math.min(limit, MOST_AT_ONCE);
      try {
        return toResult(
          source === 'camera'
            ? await launchCamera({ mediaType: 'photo', presentationStyle: 'fullScreen' })
            : await launchImageLibrary({ mediaType: 'photo', selectionLimit }),
        );
      } catch {
        return { status: 'failed' };
      } finally {
        open = false;
      }
    },
  };
}
