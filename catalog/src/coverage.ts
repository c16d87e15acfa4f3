import { hasFigure, isVerified, needsReading, type AttractionRow, type ParkRow } from './columns';

export interface Measure {
  label: string;
  have: number;
  of: number;
}

function measure<T>(label: string, entries: T[], has: (entry: T) => boolean): Measure {
  return { label, have: entries.filter(has).length, of: entries.length };
}

/** How much of what could be known is there. */
export function measureCoverage(parks: ParkRow[], rides: AttractionRow[]): Measure[] {
  const ridesAt = (some: ParkRow[]): AttractionRow[] => {
    const ids = new Set(some.map(park => park.id));
    return rides.filter(ride => ids.has(ride.park_id));
  };
  const japan = parks.filter(park => park.country === 'JP');
  const open = japan.filter(park => !park.closed);
  const running = ridesAt(open).filter(ride => !ride.closed);
  const listed = new Set(running.map(ride => ride.park_id));
  const coasters = running.filter(ride => ride.genre === 'coaster');
  const overseas = ridesAt(parks.filter(park => park.country !== 'JP'));
  return [
    {
      label: 'Prefectures with an open park',
      have: new Set(open.map(park => park.region)).size,
      of: 47,
    },
    measure('Parks with a sourced point', parks, park => park.coord_basis === 'sourced'),
    measure('Open parks in Japan with an open attraction', open, park => listed.has(park.id)),
    measure('Open coasters in Japan with a speed, height or length', coasters, hasFigure),
    measure('Open coasters in Japan with an opening year', coasters, ride => !!ride.opened_year),
    measure('Attractions confirmed by a source', rides, ride => isVerified(ride.source)),
    measure('Attractions in Japan with a Japanese name', ridesAt(japan), ride => !!ride.name_ja),
    measure('Attractions overseas with a Japanese name', overseas, ride => !!ride.name_ja),
    measure(
      'Japanese names with kanji or Latin letters that have a reading',
      rides.filter(ride => needsReading(ride.name_ja)),
      ride => !!ride.reading,
    ),
    measure('Attractions with a nickname or former name', rides, ride => ride.aliases.length > 0),
  ];
}

export function formatCoverage(coverage: Measure[]): string[] {
  const width = Math.max(...coverage.map(({ label }) => label.length));
  return coverage.map(({ label, have, of }) => {
    const share = of === 0 ? '-' : `${Math.floor((100 * have) / of)}%`;
    return `  ${label.padEnd(width)} ${`${have} of ${of}`.padStart(13)} ${share.padStart(5)}`;
  });
}
