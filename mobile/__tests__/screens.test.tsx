import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { generateLog, SAMPLES } from '../../dev/samples/generateLog';
import { storeLog } from '../../dev/samples/storeLog';
import { createMemoryBackend } from '../../test/doubles/memoryBackend';
import { proBilling } from '../../test/doubles/testBilling';
import { TEST_CONFIG } from '../../test/support/app';
import App from '../App';
import { createNativeDevice } from '../src/device/native/createNativeDevice';
import { rootNavigation } from '../src/navigation/stack';

const visits = generateLog({ ...SAMPLES.newcomer, visitsWithPhotos: 1, now: Date.now() });
const visit = visits.find(({ photos }) => photos.length > 0)!;
const period = visit.date.slice(0, 4);
/** Each screen takes what it needs of these. */
const PARAMS = {
  visitId: visit.id,
  parkId: visit.parkId,
  photoId: visit.photos[0].id,
  attractionId: visit.rides[0].attractionId,
  entry: { id: 'own', name: 'Fuji', timeZone: visit.timeZone },
  name: 'parks',
  scope: 'JP',
  period,
};

/** Charts and cards draw nothing until they know their size. */
function layOut() {
  const layout = { x: 0, y: 0, width: 390, height: 600 };
  screen.root
    .findAll(view => view.type === 'View' && view.props.onLayout)
    .forEach(view => fireEvent(view, 'layout', { nativeEvent: { layout }, persist() {} }));
}

function looseTexts({ type, children }): string[] {
  return type === 'Text'
    ? []
    : (children ?? []).flatMap(child => (typeof child === 'string' ? child : looseTexts(child)));
}

// A browser forgives text outside a Text, a list inside a list, and an SVG that a phone can't parse.
test("every screen renders on React Native's own components with no complaint", async () => {
  const complaints: string[] = [];
  jest.spyOn(console, 'error').mockImplementation((...parts) => complaints.push(parts.join(' ')));
  const device = createNativeDevice({ hasAndroidMapsKey: true });
  const backend = createMemoryBackend(new Map());
  await storeLog(device.storage, visits);
  render(<App device={device} config={TEST_CONFIG} backend={backend} billing={proBilling()} />);
  await screen.findByRole('tab', { name: 'Home' }, { timeout: 60_000 });

  const { routeNames, routes } = rootNavigation.getRootState();
  const stops = [
    ...routeNames.filter(name => name !== 'Tabs').map(name => [name, PARAMS]),
    ...routes[0].state.routeNames.map(tab => ['Tabs', { screen: tab }]),
  ];
  for (const [name, params] of stops) {
    await act(async () => rootNavigation.navigate(name, params));
    layOut();
    expect(rootNavigation.getCurrentRoute().name).toBe(params.screen ?? name);
    expect(looseTexts(screen.toJSON())).toEqual([]);
    await act(async () => name !== 'Tabs' && rootNavigation.goBack());
  }
  expect(complaints.filter(text => !text.includes('not wrapped in act'))).toEqual([]);
}, 300_000);
