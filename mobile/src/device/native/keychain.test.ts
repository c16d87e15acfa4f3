import { phone } from '../../../../test/doubles/native/phone';
import { keychain as library } from '../../../../test/doubles/native/system';
import { PhoneStorage } from '../../../../test/doubles/phoneStorage';
import { createKeychain } from './keychain';

test('keeps a secret between launches, on this phone only, until it is cleared', async () => {
  const installation = new PhoneStorage();
  await createKeychain(installation).write('token');
  expect([...phone.keychain.values()][0].accessible).toMatch(/ThisDeviceOnly/);

  const keychain = createKeychain(installation);
  expect(await keychain.read()).toBe('token');
  await keychain.clear();
  expect(await keychain.read()).toBeNull();
});

test('drops the secret that iOS kept from an earlier installation', async () => {
  await createKeychain(new PhoneStorage()).write('token');
  expect(await createKeychain(new PhoneStorage()).read()).toBeNull();
  expect(phone.keychain.size).toBe(0);
});

test('a secret that cannot be decrypted reads as none, and is kept in case that passes', async () => {
  const keychain = createKeychain(new PhoneStorage());
  await keychain.write('token');
  phone.canDecrypt = false;
  expect(await keychain.read()).toBeNull();
  phone.canDecrypt = true;
  expect(await keychain.read()).toBe('token');
});

test('a write that the keychain turns down is an error', async () => {
  library.setGenericPassword.mockResolvedValueOnce(false);
  await expect(createKeychain(new PhoneStorage()).write('token')).rejects.toThrow();
});
