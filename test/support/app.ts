import { createApp } from '../../mobile/src/store/stores';
import { createTestDevice } from '../doubles/testDevice';

export const TEST_CONFIG = { apiUrl: 'http://127.0.0.1:9', version: '1.0.0' };

/** Launches the app's stores. Launching again on the same device is a restart after a kill. */
export async function launch(device = createTestDevice(), handedIn = {}) {
  const restart = jest.fn();
  const app = createApp({ device, config: TEST_CONFIG, ...handedIn }, restart);
  await app.open();
  return { ...app.stores, device, restart, start: app.start };
}

/** Sets the phone's clock, and leaves timers alone. */
export function setClock(time: string | number) {
  jest.spyOn(Date, 'now').mockReturnValue(new Date(time).getTime());
}
