import { range } from 'es-toolkit';
import { completionByPrefecture, completionOf, percentOf } from './completion';

const park = (id, fields = {}) => ({
  id,
  country: 'JP',
  region: 'JP-13',
  closed: false,
  ...fields,
});
const parks = [
  ...range(10).map(index => park(`open-${index}`, index < 2 && { region: 'JP-19' })),
  park('gone', { closed: true }),
  park('missed', { closed: true }),
  park('abroad', { country: 'US', region: 'Ohio' }),
];
const visited = { 'open-0': 1, 'open-1': 1, 'open-2': 1, gone: 1, 'own:1': 1 };

it('counts a closed park only if it was visited, and no park outside the catalog', () => {
  expect(completionOf(parks, visited, 'JP')).toMatchObject({ visited: 4, total: 11 });
  expect(completionOf(parks, visited)).toMatchObject({ visited: 4, total: 12 });
});

it('splits Japan by prefecture', () => {
  expect(completionByPrefecture(parks, visited)).toEqual({
    'JP-19': { visited: 2, total: 2, remaining: [] },
    'JP-13': { visited: 2, total: 9, remaining: parks.slice(3, 10) },
  });
});

it('never rounds up to 100%', () => {
  expect(percentOf({ visited: 236, total: 237 })).toBe(99);
});
