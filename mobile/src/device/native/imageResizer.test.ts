import { pictureAt, savePicture } from '../../../../test/doubles/native/phone';
import { imageResizer } from './imageResizer';

test.each([
  [4032, 3024, 1600, 1200],
  [3024, 4032, 1200, 1600],
  [640, 480, 640, 480],
])('%i×%i becomes a %i×%i JPEG with no position', async (fromWidth, fromHeight, width, height) => {
  const original = { format: 'HEIC', width: fromWidth, height: fromHeight, position: '35,139' };
  const result = await imageResizer.shrink(savePicture('/tmp/photo', original), 1600);

  expect(result).toMatchObject({ width, height });
  expect(pictureAt(result.uri)).toEqual({ format: 'JPEG', width, height });
});
