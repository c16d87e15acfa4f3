import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { ViewCapture } from '../views';

export const viewCapture: ViewCapture = {
  async capture(view, { width, height }) {
    // iOS takes the size in points and gives a bare path; Android takes pixels and gives a URL.
    const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const file = await captureRef(view, {
      format: 'png',
      result: 'tmpfile',
      width: width / scale,
      height: height / scale,
    });
    return file.startsWith('file://') ? file : `file://${file}`;
  },
};
