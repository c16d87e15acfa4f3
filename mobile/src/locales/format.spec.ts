import { formatFor } from './format';

const [en, ja] = [formatFor('en'), formatFor('ja')];

it('writes dates, durations and places as each language does', () => {
  expect([en.date('2027-01-07'), ja.date('2027-01-07')]).toEqual([
    'Thu 7 Jan 2027',
    '2027年1月7日（木）',
  ]);
  expect([45, 420, 680].map(en.duration)).toEqual(['45 min', '7 h', '11\u00a0h\u00a020\u00a0min']);
  expect(ja.duration(680)).toBe('11時間20分');
  expect([
    ja.region({ country: 'JP', region: 'JP-19' }),
    en.region({ country: 'US', region: 'Ohio' }),
  ]).toEqual(['山梨県', 'United States']);
});

it('shows a dash for an unknown figure, never 0', () => {
  expect(en.figures({ speedKmh: 130, heightM: null, lengthM: 2045 })).toBe(
    '130\u00a0km/h · –\u00a0m · 2,045\u00a0m',
  );
});

it('holds the stopwatch at zero when the clock is set back', () => {
  expect([en.stopwatch(15_128_000), en.stopwatch(-5000)]).toEqual(['4:12:08', '0:00:00']);
});
