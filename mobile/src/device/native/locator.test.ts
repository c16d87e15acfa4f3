import { AppState, PermissionsAndroid } from 'react-native';
import { setRNConfiguration } from '../../../../test/doubles/native/geolocation';
import { phone, PLATFORMS, resetPhone } from '../../../../test/doubles/native/phone';
import { createLocator } from './locator';

const FOUND = { status: 'found', position: { lat: 35.487, lng: 138.78 } };
const request = jest.spyOn(PermissionsAndroid, 'request');

jest.useFakeTimers();
beforeEach(() => request.mockReset().mockResolvedValue('granted'));

async function locateWithin(seconds: number) {
  const settled = jest.fn();
  createLocator().locate().then(settled);
  await jest.advanceTimersByTimeAsync(seconds * 1000);
  return settled.mock.calls[0]?.[0];
}

describe.each(PLATFORMS)('on %s', os => {
  test.each([
    ['fix', FOUND],
    ['denied', { status: 'refused' }],
    ['timeout', { status: 'noFix' }],
    ['silence', { status: 'noFix' }],
  ] as const)('answers within 15 seconds after %s', async (outcome, expected) => {
    resetPhone(os);
    phone.location = [outcome];
    expect(await locateWithin(15)).toEqual(expected);
  });
});

test.each(['denied', 'never_ask_again'] as const)(
  'Android is asked for the approximate position alone, and %s is a refusal',
  async answer => {
    resetPhone('android');
    request.mockResolvedValue(answer);
    expect(await locateWithin(0)).toEqual({ status: 'refused' });
    expect(request.mock.calls).toEqual([['android.permission.ACCESS_COARSE_LOCATION']]);
    expect(setRNConfiguration.mock.lastCall[0].skipPermissionRequests).toBe(true);
  },
);

test('iOS is asked for foreground use, and may take its time over the prompt', async () => {
  AppState.currentState = 'inactive';
  phone.location = ['timeout', 'timeout', 'fix'];
  expect(await locateWithin(25)).toEqual(FOUND);
  expect(setRNConfiguration.mock.lastCall[0]).toMatchObject({
    skipPermissionRequests: false,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });
});
