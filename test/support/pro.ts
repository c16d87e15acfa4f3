import { setImmediate } from 'node:timers/promises';
import { createTestBilling } from '../doubles/testBilling';
import { createTestDevice } from '../doubles/testDevice';
import { launch } from './app';

const stops: (() => void)[] = [];

export function stopApps() {
  stops.splice(0).forEach(stop => stop());
}

afterEach(() => {
  stopApps();
  jest.restoreAllMocks();
});

/** Lets the work that a call set off in the background finish. */
export const settle = () => setImmediate();

/** Launches and starts the app, offline so that only billing is ever asked anything. */
export async function run(billing = createTestBilling(), device = createTestDevice()) {
  device.setOnline(false);
  const app = await launch(device, { billing });
  stops.push(app.start());
  await settle();
  return { ...app, billing };
}

export async function earnedIds({ badges }) {
  await settle();
  return badges.getState().earnedBadges.map(({ badgeId }) => badgeId);
}

export function pastDay(entry: string, fields = {}) {
  return { entry, exit: null, weather: null, attractionIds: [], ...fields };
}
