import { PixelRatio, type View } from 'react-native';
import { pictureAt, PLATFORMS, resetPhone } from '../../../../test/doubles/native/phone';
import { viewCapture } from './viewCapture';

test.each(PLATFORMS)('%s gives the URL of a PNG with exactly the pixels asked for', async os => {
  resetPhone(os);
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  const uri = await viewCapture.capture({} as View, { width: 1080, height: 1920 });
  expect(pictureAt(uri)).toEqual({ format: 'png', width: 1080, height: 1920 });
});
