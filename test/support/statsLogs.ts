import fc from 'fast-check';
import catalog from '../../mobile/assets/catalog.json';
import { NO_OWN_ENTRIES } from '../../mobile/src/domain/places/ownEntries';
import { placesOf } from '../../mobile/src/domain/places/places';
import { ledgerOf, newestFirst } from '../../mobile/src/domain/progress/ledger';
import { HOUR, MINUTE, toInstant } from '../../mobile/src/domain/time';
import { aVisit, DISNEYSEA, FUJI_Q } from './visits';

export const places = placesOf(catalog, NO_OWN_ENTRIES);

export function riddenBefore(...ids: string[]) {
  return Object.fromEntries(ids.map(id => [id, { addedAt: '2026-01-01T00:00:00.000Z' }]));
}

export function wholeLog(visits, credits = {}) {
  return { history: [...visits].sort(newestFirst), ledger: ledgerOf(visits), credits, places };
}

const PARKS = [FUJI_Q, DISNEYSEA, 'nagashima-spa-land', 'not-in-the-catalog'];
const ZONES = [
  'Asia/Tokyo',
  'America/Los_Angeles',
  'Europe/London',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
];
/** The ends of years and months, and nights when clocks change. */
const EDGES = [
  '2024-02-29',
  '2025-01-01',
  '2025-03-09',
  '2025-03-30',
  '2025-10-05',
  '2025-11-02',
  '2026-01-01',
];

const attractionsOf = (parkId: string) => [
  ...places
    .attractionsOf(parkId)
    .slice(0, 12)
    .map(({ id }) => id),
  `${parkId}.unknown`,
];

function arbitraryVisit(parkId: string) {
  const ride = fc.record({
    id: fc.uuid(),
    attractionId: fc.constantFrom(...attractionsOf(parkId)),
    count: fc.constantFrom(1, 1, 2, 50),
    waitMin: fc.constantFrom(null, 0, 15, 45, 600),
    seat: fc.constantFrom('', 'front', 'middle', 'back', 'other', 'row 3'),
    afterMs: fc.nat(30).map(step => step * 37 * MINUTE),
  });
  return fc
    .record({
      id: fc.uuid(),
      edge: fc.constantFrom(...EDGES),
      hours: fc.integer({ min: -24, max: 24 }),
      timeZone: fc.constantFrom(...ZONES),
      companions: fc.array(fc.constantFrom('Aki', 'ゆう', 'constructor'), { maxLength: 3 }),
      meals: fc.array(fc.record({ priceYen: fc.constantFrom(null, 0, 1200) }), { maxLength: 3 }),
      rides: fc.array(ride, { maxLength: 8 }),
    })
    .map(({ edge, hours, rides, ...fields }) => {
      const entry = Date.parse(edge) + hours * HOUR;
      return {
        ...aVisit(toInstant(entry), { parkId, ...fields }),
        rides: rides.map(({ afterMs, ...rest }) => ({
          ...rest,
          visitId: fields.id,
          note: '',
          at: toInstant(entry + afterMs),
        })),
      };
    });
}

/** Small logs that are full of ties, blanks and awkward times. */
export const arbitraryLog = fc
  .tuple(
    fc.uniqueArray(fc.oneof(...PARKS.map(arbitraryVisit)), {
      maxLength: 12,
      selector: visit => visit.id,
    }),
    fc.subarray(PARKS.flatMap(attractionsOf), { maxLength: 12 }),
  )
  .map(([visits, marked]) => wholeLog(visits, riddenBefore(...marked)));
