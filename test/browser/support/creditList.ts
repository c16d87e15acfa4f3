import Papa from 'papaparse';
import catalog from '../../../mobile/assets/catalog.json';

/** Made-up parks, so that no catalog ever has them. The last two resemble ones that it has. */
const UNLISTED_PARKS = [
  'Quillfeather Grove',
  'Zzyzx Boardwalk',
  'Wexcombe Sands',
  'Kings Islet',
  'Dollywoods',
];
const UNLISTED_COASTERS = ['Wild Mouse', 'Comet', 'Dragon Wagon'];

const parkNames = new Map(catalog.parks.map(({ id, name }) => [id, name]));
const elsewhere = catalog.attractions
  .filter(
    ({ genre, parkId }) => genre === 'coaster' && /^(six-flags|kings|busch|fuji|naga)/.test(parkId),
  )
  .slice(0, 200)
  .map(({ name, parkId }) => [name, parkNames.get(parkId)]);

/** A counter's credits, each a coaster and its park. */
export const CREDITS = [
  ['Millennium Force', 'Cedar Point'],
  ['Raptor', 'Cedar Point'],
  ['Magnum XL-200', 'Cedar Point'],
  ['Gemini Junior', 'Cedar Point'],
  ['Qwoxel Express', 'Kings Island'],
  ...elsewhere,
  ...UNLISTED_PARKS.flatMap(park => UNLISTED_COASTERS.map(name => [name, park])),
];

/** Every other row has a date. */
export const CREDIT_LIST = {
  name: 'My coaster credits.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(
    Papa.unparse([
      ['#', 'Name', 'Park', 'Type', 'Date'],
      ...CREDITS.map(([name, park], index) => [
        index + 1,
        name,
        park,
        'Steel',
        index % 2 ? '' : `6/${13 + (park.length % 15)}/${2000 + (park.length % 25)}`,
      ]),
    ]),
  ),
};
