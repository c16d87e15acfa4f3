import { createApp } from '../../mobile/src/store/stores';
import { createMemoryBackend } from '../doubles/memoryBackend';
import { createTestDevice } from '../doubles/testDevice';

export const TEST_CONFIG = { apiUrl: 'http://127.0.0.1:9', version: '1.0.0' };

const backends = new WeakMap();

/**
 * Launches the app's stores. Launching again on the same device is a restart after a kill, and meets
 * the same backend. Nothing is sent to it in the background until `start`.
 */
export async function launch(device = createTestDevice(), handedIn = {}) {
  const restart = jest.fn();
  const backend = handedIn.backend ?? backends.get(device) ?? createMemoryBackend(device.disk);
  backends.set(device, backend);
  const app = createApp({ device, config: TEST_CONFIG, backend, ...handedIn }, restart);
  await app.open();
  return { ...app.stores, device, backend, restart, start: app.start };
}

/** Sets the phone's clock, and leaves timers alone. */
export function setClock(time: string | number) {
  jest.spyOn(Date, 'now').mockReturnValue(new Date(time).getTime());
}
