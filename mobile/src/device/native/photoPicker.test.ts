import { phone } from '../../../../test/doubles/native/phone';
import { createPhotoPicker } from './photoPicker';

const picker = createPhotoPicker();

test('takes one photo, or picks up to the limit', async () => {
  expect(await picker.pick('camera', 3)).toHaveProperty('uris.length', 1);
  expect(await picker.pick('library', 3)).toHaveProperty('uris.length', 3);
  expect(await picker.pick('library', 500)).toHaveProperty('uris.length', 100);
});

test('says when the user cancels', async () => {
  phone.user = 'cancels';
  expect(await picker.pick('library', 1)).toEqual({ status: 'cancelled' });
});

test.each([
  ['camera_unavailable', 'unavailable'],
  ['permission', 'refused'],
  ['others', 'failed'],
])('the error %s is %s', async (code, status) => {
  phone.pickerError = code;
  expect(await picker.pick('camera', 1)).toEqual({ status });
});

test('a double tap leaves the photo with the first tap', async () => {
  const results = await Promise.all([picker.pick('camera', 1), picker.pick('camera', 1)]);
  expect(results.map(result => result.status)).toEqual(['picked', 'cancelled']);
});
