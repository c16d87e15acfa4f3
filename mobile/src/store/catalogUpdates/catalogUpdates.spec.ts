import { launch } from '../../../../test/support/app';
import { pass, run, sent, unreachable, withFakeTime } from '../../../../test/support/online';
import bundled from '../../../assets/catalog.json';
import { MINUTE } from '../../domain/time';
import { cacheCatalog } from '../../storage/catalogCache';

withFakeTime();

const [park] = bundled.parks;
const [attraction] = bundled.attractions;

/** The catalog some versions after the bundled one, with one more park. */
const release = (step, fields = {}) => ({
  ...bundled,
  version: bundled.version + step,
  parks: [...bundled.parks, { ...park, id: 'new-land', name: `New Land ${step}` }],
  ...fields,
});

const stepOf = app => app.catalog.getState().catalog.version - bundled.version;
const cacheKeys = ({ device }) =>
  [...device.storage.values.keys()].filter(key => key.startsWith('catalog/'));

async function offer(app, catalog) {
  app.backend.interfere('catalog', async () => catalog);
  app.device.setForeground(true);
  await pass();
}

it('takes a newer catalog, keeps the user’s own entries, and starts from it next time', async () => {
  const app = await run();
  const ownId = await app.catalog.addPark('The fair by our house');
  await offer(app, release(1));
  const next = await run(app.device);
  for (const { places } of [app.catalog.getState(), next.catalog.getState()]) {
    expect(places.park('new-land').name).toBe('New Land 1');
    expect(places.park(ownId).name).toBe('The fair by our house');
  }
  expect(sent(app, 'catalog').at(-1)).toEqual([bundled.version + 1]);
});

it('keeps one copy, in values that Android can read', async () => {
  const first = await run();
  await offer(first, release(1));
  const before = cacheKeys(first);
  const app = await run(first.device);
  await offer(app, release(2));
  expect(cacheKeys(app)).toHaveLength(before.length);
  expect(cacheKeys(app).filter(key => before.includes(key))).toEqual([]);
  const sizes = [...app.device.storage.values.values()].map(value => Buffer.byteLength(value));
  expect(Math.max(...sizes)).toBeLessThan(500_000);
});

it.each([
  ['the same version', release(1, { parks: release(2).parks })],
  ['an older version', release(0)],
  ['a newer version with empty lists', release(2, { parks: [], attractions: [] })],
  ['a removed id', release(2, { attractions: bundled.attractions.slice(1) })],
  ['an id used twice', release(2, { parks: [...release(2).parks, park] })],
  [
    'an unknown zone',
    release(2, { parks: [...release(2).parks, { ...park, id: 'x', timeZone: 'Mars/Base' }] }),
  ],
  [
    'a ride with no park',
    release(2, {
      attractions: [...bundled.attractions, { ...attraction, id: 'x.y', parkId: 'x' }],
    }),
  ],
])('keeps the cache when offered %s', async (_, catalog) => {
  const app = await run();
  await offer(app, release(1));
  await offer(app, catalog);
  expect(app.catalog.getState().places.park('new-land').name).toBe('New Land 1');
  expect(stepOf(await launch(app.device))).toBe(1);
});

it('tries again after a failed update', async () => {
  const { device, backend } = await launch();
  backend.publish(release(1));
  backend.interfere('catalog', unreachable);
  const app = await run(device);
  expect(stepOf(app)).toBe(0);
  await pass(MINUTE);
  expect(stepOf(app)).toBe(1);
});

it.each([
  ['the entries', 0, 1],
  ['the pointer', 1, 1],
  ['clearing the old copy', 2, 2],
])('starts from a whole catalog after a kill at %s', async (_, after, step) => {
  const app = await run();
  await offer(app, release(1));
  app.device.storage.failWrites({ after });
  await offer(app, release(2));
  expect((await launch(app.device)).catalog.getState().catalog).toEqual(release(step));
});

it('starts from the bundle once an update of the app has caught up with the cache', async () => {
  const { device, records } = await launch();
  await cacheCatalog(records, release(0));
  expect((await launch(device)).catalog.getState().catalog).toBe(bundled);
});

it('starts from the bundle when the cache is damaged, and repairs it', async () => {
  const { device, records, backend } = await launch();
  await cacheCatalog(records, release(1));
  device.storage.values.delete(cacheKeys({ device }).at(-1));
  expect(stepOf(await launch(device))).toBe(0);
  backend.publish(release(1));
  await run(device);
  expect(stepOf(await launch(device))).toBe(1);
});
