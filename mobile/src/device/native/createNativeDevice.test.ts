import { phone, resetPhone } from '../../../../test/doubles/native/phone';
import { createNativeDevice } from './createNativeDevice';

test.each([
  ['android', false, false],
  ['android', true, true],
  ['ios', false, true],
] as const)('%s with a Google key: %s, has a map: %s', (os, hasAndroidMapsKey, hasMap) => {
  resetPhone(os);
  expect(createNativeDevice({ hasAndroidMapsKey }).MapCanvas !== null).toBe(hasMap);
});

test('the log has a database to itself, under the name that every release must open', async () => {
  const device = createNativeDevice({ hasAndroidMapsKey: false });
  await device.keychain.write('token');
  await device.storage.setMany({ visit: '{}' });
  expect(await phone.databases.get('hanken')?.getAllKeys()).toEqual(['visit']);
});
