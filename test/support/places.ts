import { NO_OWN_ENTRIES } from '../../mobile/src/domain/places/ownEntries';
import { placesOf } from '../../mobile/src/domain/places/places';
import { ledgerOf } from '../../mobile/src/domain/progress/ledger';
import { aVisit } from './visits';

export function aPark(id: string, fields = {}) {
  return {
    id,
    name: id,
    nameJa: id,
    reading: id,
    aliases: [],
    country: 'JP',
    region: 'JP-13',
    lat: 35,
    lng: 139,
    timeZone: 'Asia/Tokyo',
    genreTags: ['amusement'],
    closed: false,
    closedYear: null,
    ...fields,
  };
}

/** The id is `park.name`. */
export function anAttraction(id: string, fields = {}) {
  const [parkId, name] = id.split('.');
  return {
    id,
    parkId,
    name,
    nameJa: null,
    reading: null,
    aliases: [],
    genre: 'coaster',
    speedKmh: null,
    heightM: null,
    lengthM: null,
    openedYear: null,
    closed: false,
    ...fields,
  };
}

/** A small catalog, with one visit to each park in `rode`, where those attractions were ridden. */
export function explored({ parks, attractions = [], rode = {}, marked = [], own = {} }) {
  const at = '2025-05-01T01:00:00.000Z';
  return {
    places: placesOf({ version: 1, parks, attractions }, { ...NO_OWN_ENTRIES, ...own }),
    ledger: ledgerOf(Object.entries(rode).map(([parkId, rides]) => aVisit(at, { parkId, rides }))),
    credits: Object.fromEntries(marked.map(id => [id, { addedAt: at }])),
  };
}

export const idsOf = entries => entries.map(entry => entry.id);
