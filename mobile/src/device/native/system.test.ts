import { AppState, BackHandler } from 'react-native';
import { phone, setConnected } from '../../../../test/doubles/native/phone';
import { backButton, createConnectivity, lifecycle, locale } from './system';

test('is offline only without a connection, and polls nobody to find out', () => {
  const seen: boolean[] = [];
  const stop = createConnectivity().subscribe(online => seen.push(online));
  [null, false, false, true].forEach(setConnected);
  stop();
  setConnected(false);

  expect(seen).toEqual([true, false, true]);
  expect(phone.pollsGoogle).toBe(false);
});

test('leaving through the app switcher and returning are one event each', () => {
  const remove = jest.fn();
  const listen = jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove });
  const seen: boolean[] = [];
  const stop = lifecycle.subscribe(foreground => seen.push(foreground));
  for (const state of ['inactive', 'background', 'active'] as const) {
    listen.mock.calls[0][1](state);
  }
  stop();

  expect(seen).toEqual([false, true]);
  expect(remove).toHaveBeenCalled();
});

test('hands Back presses to a handler until it unsubscribes', () => {
  const remove = jest.fn();
  const listen = jest.spyOn(BackHandler, 'addEventListener').mockReturnValue({ remove });
  const handler = () => true;
  backButton.subscribe(handler)();

  expect(listen).toHaveBeenCalledWith('hardwareBackPress', handler);
  expect(remove).toHaveBeenCalled();
});

test('gives languages without their regions, and the zone', () => {
  expect([locale.languages(), locale.timeZone()]).toEqual([['en', 'ja'], 'Asia/Tokyo']);
});
