import { range } from 'es-toolkit';
import { anAttraction, aPark } from '../support/places';

export const PARKS = [
  aPark('seaside'),
  aPark('highland'),
  aPark('anaheim', { country: 'US', region: '', timeZone: 'America/Los_Angeles' }),
  aPark('auckland', { country: 'NZ', region: '', timeZone: 'Pacific/Auckland' }),
];

/** Only imports name these, and no two imports the same one. */
export const LISTED_COASTERS = range(200).map(index => anAttraction(`faraway.coaster-${index}`));

/** Small, so that a launch is quick, and fixed, so that a seed means the same after any update. */
export const CATALOG = {
  version: 1,
  parks: [...PARKS, aPark('faraway')],
  attractions: [
    ...PARKS.flatMap(({ id }) =>
      ['cyclone', 'dragon', 'meteor'].map(name => anAttraction(`${id}.${name}`)),
    ),
    ...LISTED_COASTERS,
  ],
};
