import { BrieflyCached, FRESH_MS, USABLE_MS } from './briefly-cached';

jest.useFakeTimers();

function counting() {
  let loads = 0;
  return new BrieflyCached(async () => ++loads);
}

it('shares one load until it is stale', async () => {
  const cached = counting();
  expect(await Promise.all([cached.get(), cached.get()])).toEqual([1, 1]);
  jest.advanceTimersByTime(FRESH_MS - 1);
  expect(await cached.get()).toBe(1);
  jest.advanceTimersByTime(1);
  expect(await cached.get()).toBe(2);
});

it.each([
  [FRESH_MS, [2, 1]],
  [USABLE_MS, [2, 2]],
])('after %i ms gives two callers at once loads %j', async (age, loads) => {
  const cached = counting();
  await cached.get();
  jest.advanceTimersByTime(age);
  expect(await Promise.all([cached.get(), cached.get()])).toEqual(loads);
});

it('forgets even a load that is still under way', async () => {
  const cached = counting();
  const early = cached.get();
  cached.forget();
  await early;
  expect(await cached.get()).toBe(2);
});

it('keeps no failure', async () => {
  const load = jest.fn().mockRejectedValueOnce(new Error('down')).mockResolvedValue('up');
  const cached = new BrieflyCached(load);
  await expect(cached.get()).rejects.toThrow('down');
  expect(await cached.get()).toBe('up');
});
