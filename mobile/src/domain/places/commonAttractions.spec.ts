import { genreInName } from './commonAttractions';

it.each([
  ['Dragon Coaster', 'coaster'],
  ['ちびっこ こーすたー', 'coaster'],
  ['大観覧車', 'flat'],
  ['Night Parade', 'show'],
  ['Panda car', undefined],
])('reads the genre of %s as %s', (name, genre) => {
  expect(genreInName(name)).toBe(genre);
});
