import { render, screen, userEvent } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

// The release entry talks to whatever API_URL names, and a test must reach nothing.
jest.mock('axios', () => {
  const axios = jest.requireActual('axios');
  axios.defaults.adapter = () => Promise.reject(new axios.AxiosError('Offline', 'ERR_NETWORK'));
  return axios;
});

const register = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../index');
const [[name, provideApp]] = register.mock.calls;

test('the release entry opens a fresh install on the native libraries, up to Check in', async () => {
  const App = provideApp();
  render(<App />);

  await screen.findByRole('button', { name: /^(Skip|Check in)$/ }, { timeout: 60_000 });
  const skip = screen.queryByRole('button', { name: 'Skip' });
  if (skip) {
    await userEvent.press(skip);
  }

  expect(
    await screen.findByRole('button', { name: 'Check in' }, { timeout: 60_000 }),
  ).toBeEnabled();
  expect(name).toBe('Hanken');
}, 180_000);
