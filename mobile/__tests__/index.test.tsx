import { render, screen, userEvent } from '@testing-library/react-native';
import { cloneElement } from 'react';
import { AppRegistry, Linking } from 'react-native';
import { createNativeDevice } from '../src/device/native/createNativeDevice';

// The release entry talks to whatever API_URL names, and a test must reach nothing.
jest.mock('axios', () => {
  const axios = jest.requireActual('axios');
  axios.defaults.adapter = () => Promise.reject(new axios.AxiosError('Offline', 'ERR_NETWORK'));
  return axios;
});

const register = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../index');
const [[name, provideApp]] = register.mock.calls;

const SLOW = { timeout: 60_000 };
const press = async (label: string | RegExp, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name: label }, SLOW));

jest.setTimeout(180_000);

test('the release entry opens a fresh install on the native libraries, up to Check in', async () => {
  const App = provideApp();
  render(<App />);
  await press('Skip');

  expect(await screen.findByRole('button', { name: 'Check in' }, SLOW)).toBeEnabled();
  expect(name).toBe('Hanken');
});

test('About and the notices name the publisher, and give the address when no mail app opens', async () => {
  const app = provideApp()();
  const publisher = { name: 'The Publisher', email: 'contact@hanken.example' };
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('No activity found'));
  const device = createNativeDevice({ hasAndroidMapsKey: false });
  render(cloneElement(app, { device, config: { ...app.props.config, publisher } }));
  await press('Skip');
  await press('Profile', 'tab');
  await press(/^About/);
  expect(await screen.findByText(publisher.name)).toBeVisible();

  await press('Privacy notice');
  await press(/^Contact/);
  expect(Linking.openURL).toHaveBeenCalledWith('mailto:contact@hanken.example');
  expect(await screen.findByText(/Write to contact@hanken.example/)).toBeVisible();
});
