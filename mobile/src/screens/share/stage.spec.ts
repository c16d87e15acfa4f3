import { createStage } from './stage';

beforeEach(() => {
  jest.useFakeTimers();
  global.requestAnimationFrame = callback => setTimeout(callback, 16);
});
afterEach(() => jest.useRealTimers());

test('a card is drawn only once it is the one laid out and its photos have loaded', async () => {
  const stage = createStage();
  const drawn = jest.fn();
  stage.show('first');
  void stage.whenDrawn('second').then(drawn);
  await jest.advanceTimersByTimeAsync(1000);
  const release = stage.hold();
  stage.show('second');
  await jest.advanceTimersByTimeAsync(1000);
  expect(drawn).not.toHaveBeenCalled();
  release();
  await jest.advanceTimersByTimeAsync(100);
  expect(drawn).toHaveBeenCalled();
});

test('a card that never appears fails, so that Share does not wait for ever', async () => {
  const failure = createStage()
    .whenDrawn('card')
    .then(
      () => false,
      () => true,
    );
  await jest.runAllTimersAsync();
  expect(await failure).toBe(true);
});
