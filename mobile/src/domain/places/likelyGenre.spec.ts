import { range } from 'es-toolkit';
import { aVisit } from '../../../../test/support/visits';
import { ledgerOf } from '../progress/ledger';
import { likelyGenre } from './likelyGenre';

const ids = (genre, count) => range(count).map(index => `${genre}.${index}`);
const rider = (coasters, others) => ({
  ledger: ledgerOf([aVisit('2027-01-07T09:00+09:00', { rides: ids('dark', others) })]),
  credits: Object.fromEntries(ids('coaster', coasters).map(id => [id, {}])),
  places: { attraction: id => ({ id, genre: id.split('.')[0] }) },
});

it.each([
  ['Dragon Coaster', 0, 0, 'coaster'],
  ['ちびっこ こーすたー', 0, 0, 'coaster'],
  ['Night Parade', 0, 0, 'show'],
  ['大観覧車', 40, 0, 'flat'],
  ['Viper', 40, 5, 'coaster'],
  ['Viper', 12, 30, 'other'],
  ['Viper', 2, 0, 'other'],
])('takes %s, after %i coasters and %i other rides, for %s', (name, coasters, others, genre) => {
  expect(likelyGenre(name, rider(coasters, others))).toBe(genre);
});
