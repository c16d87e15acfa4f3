import { once } from 'node:events';
import { createServer } from 'node:http';
import { ERROR_STATUS } from '@hanken/contract';
import { attachFilesFrom } from '../../../test/doubles/phoneFormData';
import bundled from '../../assets/catalog.json';
import { account } from '../locales/en/account';
import { BackendError } from './backendError';
import { createClient } from './client';

const FIELDS = { id: crypto.randomUUID(), parkId: 'yomiuriland', takenOn: '2025-05-01' };
const UNREACHABLE = { name: 'BackendError', status: 0, message: 'backend.unreachable' };

let answer;
let client;
const server = createServer((request, response) =>
  request.resume().on('end', () => answer(response)),
);
const answerWith = (status, body, headers = {}) =>
  (answer = response => response.writeHead(status, headers).end(body));

beforeAll(async () => {
  attachFilesFrom(new Map([['file:///a.jpg', new Uint8Array(1)]]));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  client = createClient(`http://127.0.0.1:${server.address().port}`);
});

afterAll(() => {
  server.close().closeAllConnections();
  jest.restoreAllMocks();
});

describe.each([
  ['requestCode', ['login', 'mika@example.com', 'en']],
  ['signIn', ['mika@example.com', '123456']],
  ['signOut', ['token']],
  ['deleteAccount', ['token']],
  ['catalog', [0]],
  ['dailyPhotos', []],
  ['upload', ['token', FIELDS, 'file:///a.jpg']],
  ['withdraw', [[FIELDS.id]]],
  ['takedowns', [[FIELDS.id]]],
  ['report', ['p/8f2a', 'spam']],
])('%s', (name, args) => {
  it('does not take a Wi-Fi login page for an answer', async () => {
    answerWith(200, '<html>Welcome to the park’s Wi-Fi</html>');
    await expect(client[name](...args)).rejects.toMatchObject(UNREACHABLE);
  });

  it('gives up on an answer that begins and never ends', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    const begun = new Promise(resolve => (answer = response => response.write(' ', resolve)));
    const outcome = client[name](...args).catch(error => error);
    await begun;
    jest.advanceTimersByTime(['catalog', 'upload'].includes(name) ? 90_000 : 10_000);
    jest.useRealTimers();
    const stillWaiting = new Promise(resolve => setImmediate(resolve, {}));
    expect(await Promise.race([outcome, stillWaiting])).toMatchObject(UNREACHABLE);
  });

  it('asks to try again when the connection drops', async () => {
    answer = response => response.destroy();
    await expect(client[name](...args)).rejects.toMatchObject(UNREACHABLE);
  });
});

it('takes no catalog that is cut short or has one bad entry', async () => {
  const attractions = [...bundled.attractions, { ...bundled.attractions[0], speedKmh: -1 }];
  for (const body of [
    JSON.stringify(bundled).slice(0, -9),
    JSON.stringify({ ...bundled, attractions }),
  ]) {
    answerWith(200, body);
    await expect(client.catalog(0)).rejects.toMatchObject(UNREACHABLE);
  }
});

it('reads Retry-After as seconds or a date, and waits a minute when a proxy gives neither', async () => {
  const waitAfter = headers => {
    answerWith(429, 'Slow down', headers);
    return client.withdraw([FIELDS.id]).catch(error => error.values.minutes);
  };
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2026-05-02T00:00Z'));
  expect(await waitAfter({ 'Retry-After': '120' })).toBe(2);
  expect(await waitAfter({ 'Retry-After': 'Sat, 02 May 2026 00:30:00 GMT' })).toBe(30);
  expect(await waitAfter({})).toBe(1);
});

it('finds images below the address of the API, with or without its last slash', () => {
  for (const apiUrl of ['/api', '/api/']) {
    expect(createClient(apiUrl).uriOf('p/8f2a', 'thumbnail')).toBe('/api/photos/p/8f2a/thumbnail');
  }
});

it('has words for every error that the server names', () => {
  for (const [code, status] of Object.entries(ERROR_STATUS)) {
    expect(account).toHaveProperty(new BackendError({ code, status }).message);
  }
});
