import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { createMemoryBackend } from '../../../../test/doubles/memoryBackend';
import { createTestDevice } from '../../../../test/doubles/testDevice';
import { TEST_CONFIG } from '../../../../test/support/app';
import App from '../../../App';

const PATIENCE = { timeout: 60_000 };
jest.setTimeout(180_000);

async function openMap(MapCanvas) {
  const device = createTestDevice({ MapCanvas });
  render(<App device={device} config={TEST_CONFIG} backend={createMemoryBackend(device.disk)} />);
  fireEvent.press(await screen.findByRole('button', { name: 'Skip' }, PATIENCE));
  fireEvent.press(await screen.findByRole('tab', { name: 'Map' }, PATIENCE));
  return { device, field: await screen.findByLabelText('Search parks', {}, PATIENCE) };
}

test('with no map, the drawer lists the parks, and closed ones only with the toggle on', async () => {
  const { field } = await openMap(null);
  fireEvent.changeText(field, 'Toshimaen');
  expect(screen.getByText('0 parks')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('switch', { name: 'Closed parks' }));
  expect(screen.getByText('1 park')).toBeOnTheScreen();
  expect(await screen.findByText(/^Closed coasters: .*Cyclone/, {}, PATIENCE)).toBeOnTheScreen();
});

test('typing hides the tab bar and raises the drawer, and Back lowers it', async () => {
  const { device, field } = await openMap(() => null);
  fireEvent(field, 'focus');
  act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));
  expect(screen.queryByRole('tab', { name: 'Map' })).toBeNull();
  expect(screen.getByLabelText('Show the map')).toBeOnTheScreen();

  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
  act(() => void device.pressBack());
  expect(screen.getByLabelText('Show more of the list')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
});
