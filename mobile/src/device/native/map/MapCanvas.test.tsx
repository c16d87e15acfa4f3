import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { mapCommands } from '../../../../../test/doubles/native/views';
import type { MapCanvasProps, MapMarker } from '../../map';
import MapCanvas from './MapCanvas';

const JAPAN = { west: 128, south: 30, east: 146, north: 46 };
const PACIFIC = { west: 140, south: 20, east: -120, north: 40 };
const PLACE = { lat: 35, lng: 139 };

const canvas = (props: Partial<MapCanvasProps>) => (
  <MapCanvas
    focus={JAPAN}
    markers={[]}
    covered={{ top: 100, bottom: 90 }}
    onMove={jest.fn()}
    onMarkerPress={jest.fn()}
    {...props}
  />
);

async function emit(event: string, [west, east] = [JAPAN.west, JAPAN.east], isGesture = false) {
  mapCommands.getMapBoundaries.mockResolvedValue({
    southWest: { latitude: 30, longitude: west },
    northEast: { latitude: 46, longitude: east },
  });
  await act(async () => fireEvent(screen.getByTestId('map'), event, {}, { isGesture }));
}

beforeEach(() => jest.clearAllMocks());

test("reports the box once it is ready, and never shows the user's position", async () => {
  const onMove = jest.fn();
  render(canvas({ onMove }));
  await emit('mapReady');

  expect(onMove.mock.calls).toEqual([[JAPAN]]);
  expect(mapCommands.animateToRegion).not.toHaveBeenCalled();
  expect(screen.getByTestId('map').props.showsUserLocation).toBeUndefined();
});

test.each([
  [140, -120, 140, -120],
  [140, 240, 140, -120],
  [-220, -120, 140, -120],
  [-100, 270, -180, 180],
])('a move to %i…%i is reported as %i…%i', async (left, right, west, east) => {
  const onMove = jest.fn();
  render(canvas({ onMove }));
  await emit('regionChangeComplete', [left, right]);
  expect(onMove).toHaveBeenCalledWith({ ...JAPAN, west, east });
});

test('moves to each new focus once, waiting until the map is ready', async () => {
  render(canvas({}));
  screen.rerender(canvas({ focus: PACIFIC }));
  expect(mapCommands.animateToRegion).not.toHaveBeenCalled();

  await emit('mapReady');
  screen.rerender(canvas({ focus: PACIFIC }));
  expect(mapCommands.animateToRegion.mock.calls.map(([region]) => region)).toEqual([
    { latitude: 30, longitude: -170, latitudeDelta: 20, longitudeDelta: 100 },
  ]);

  screen.rerender(canvas({ focus: { ...PACIFIC } }));
  expect(mapCommands.animateToRegion).toHaveBeenCalledTimes(2);
});

test('a map that returns to the screen goes to its focus, unless the user has moved it', async () => {
  render(canvas({}));
  await emit('mapReady');
  screen.rerender(canvas({ focus: PACIFIC }));
  await emit('regionChangeComplete');
  await emit('mapReady');
  expect(mapCommands.animateToRegion).toHaveBeenCalledTimes(2);

  await emit('regionChangeComplete', undefined, true);
  await emit('mapReady');
  expect(mapCommands.animateToRegion).toHaveBeenCalledTimes(2);
});

test.each([
  [true, '12 parks'],
  [false, undefined],
])('with a screen reader on: %s, a marker has the title %s', async (isOn, title) => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(isOn);
  render(
    canvas({ markers: [{ ...PLACE, id: 'c', label: '12 parks', kind: 'cluster', count: 12 }] }),
  );
  await emit('mapReady');
  expect(screen.getByTestId('marker').props.title).toBe(title);
});

test.each([
  ['visited', false, 'visited'],
  ['visited', true, 'visited-lost'],
  ['unvisited', false, 'unvisited'],
  ['unvisited', true, 'unvisited-lost'],
  ['closed', false, 'closed'],
  ['closed', true, 'closed-lost'],
] as const)(
  'a %s park (lost coasters: %s) is a pressable %s pin',
  (status, lostCoasters, image) => {
    const pin: MapMarker = {
      ...PLACE,
      id: 'park',
      label: 'Park',
      kind: 'pin',
      status,
      lostCoasters,
    };
    const onMarkerPress = jest.fn();
    render(canvas({ markers: [pin], onMarkerPress }));
    const marker = screen.getByTestId('marker');
    fireEvent.press(marker);

    expect(marker.props.image.testUri).toContain(`/${image}.png`);
    expect(onMarkerPress).toHaveBeenCalledWith(pin);
  },
);

test('a cluster stops redrawing once laid out, and is drawn afresh for a new count', () => {
  const cluster = (count: number) =>
    canvas({ markers: [{ ...PLACE, id: 'cluster', label: 'Parks', kind: 'cluster', count }] });
  const redraws = () => screen.getByTestId('marker').props.tracksViewChanges;

  render(cluster(12));
  fireEvent(screen.getByText('12'), 'layout');
  expect(redraws()).toBe(false);
  screen.rerender(cluster(13));
  expect(redraws()).toBe(true);
});
