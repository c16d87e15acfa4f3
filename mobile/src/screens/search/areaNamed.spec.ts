import { areaNamed } from './areaNamed';

test.each([
  ['chiba', 'JP-12'],
  ['千葉', 'JP-12'],
  ['千葉県', 'JP-12'],
  ['京都', 'JP-26'],
  ['Ōsaka', 'JP-27'],
  ['hongkong', 'HK'],
  ['tokyo disney', undefined],
  ['京', undefined],
  ['・', undefined],
])('%s names the area %s', (text, scope) => {
  expect(areaNamed(text)).toBe(scope);
});
