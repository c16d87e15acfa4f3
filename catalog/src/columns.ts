import {
  attractionSchema,
  GENRES,
  parkSchema,
  type CatalogAttraction,
  type CatalogPark,
} from '@hanken/contract';
import moment from 'moment-timezone';
import { z } from 'zod';
import { figure, flag, hiragana, list, names, optional, text, year } from './cells';

const TAGS = ['amusement', 'theme', 'kids', 'zoo', 'garden', 'indoor', 'water', 'history'];
const COORD_BASES = ['sourced', 'locality', 'recalled'] as const;
const PREFECTURE = /^JP-(0[1-9]|[1-3]\d|4[0-7])$/;
const UNVERIFIED_SOURCES = ['model', 'unconfirmed'];
const SOURCE_WORDS = [
  'wikidata',
  'wikipedia',
  'osm',
  'geolonia',
  'stations',
  'pages',
  'ride-lists',
  'comap',
  ...UNVERIFIED_SOURCES,
];
const ADDRESS = /\w\.\w/;
/** The hobby databases, and sites that copy their figures. */
const RESTRICTED_SOURCE = /rcdb|captain.?coaster|zekkyo-bancho|coaster\.fc2web/i;

function oneOf<const T extends readonly string[]>(values: T): z.ZodType<T[number], string> {
  return z
    .string()
    .toLowerCase()
    .refine(value => values.includes(value), `must be one of ${values.join(', ')}`);
}

function id(schema: z.ZodString, example: string): z.ZodType<string, string> {
  return text.refine(
    value => schema.safeParse(value).success,
    `must be lower-case letters, digits and hyphens, like ${example}`,
  );
}

function degrees(limit: number): z.ZodType<number, string> {
  return text
    .transform(value => Number(value.normalize('NFKC').replace(',', '.').replace('−', '-')))
    .refine(value => Math.abs(value) <= limit, `must be degrees from -${limit} to ${limit}`);
}

const source = list
  .refine(values => values.length > 0, 'is empty; name where the facts come from')
  .refine(values => !values.some(value => RESTRICTED_SOURCE.test(value)), {
    error: 'names a database that restricts reuse, or a copy of one',
    abort: true,
  })
  .refine(
    values =>
      values.every(value => SOURCE_WORDS.includes(value.toLowerCase()) || ADDRESS.test(value)),
    `must hold only pages' addresses and the words ${SOURCE_WORDS.join(', ')}`,
  );

/** Whether anything but memory or hearsay backs a row. */
export function isVerified(sources: readonly string[]): boolean {
  return sources.some(value => !UNVERIFIED_SOURCES.includes(value.toLowerCase()));
}

/** Kana read as they are written. Kanji and Latin letters don't. */
export function needsReading(nameJa: string | null): boolean {
  return /[\p{Script=Han}\p{Script=Latin}]/u.test(nameJa ?? '');
}

export const parkColumns = z
  .object({
    id: id(parkSchema.shape.id, 'fuji-q-highland'),
    name_en: text,
    name_ja: text,
    reading: hiragana,
    aliases: names,
    country: text.toUpperCase(),
    region: text,
    lat: degrees(90),
    lng: degrees(180),
    time_zone: text,
    tags: list.pipe(z.array(oneOf(TAGS)).min(1, 'is empty')),
    closed: flag,
    closed_year: optional(year),
    coord_basis: oneOf(COORD_BASES),
    source,
  })
  .superRefine((park, context) => {
    const fault = (column: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [column], message });
    const zones: string[] | null = moment.tz.zonesForCountry(park.country);
    if (!zones) {
      fault('country', 'must be a two-letter ISO code such as JP');
    } else if (!zones.includes(park.time_zone)) {
      fault('time_zone', `must be an IANA zone of ${park.country}, such as ${zones[0]}`);
    }
    if (park.closed_year !== null && !park.closed) {
      fault('closed_year', 'is set, but the park is not closed');
    }
    if (park.country === 'JP') {
      if (!PREFECTURE.test(park.region)) {
        fault('region', 'must be a prefecture code from JP-01 to JP-47');
      }
      if (park.lat < 20 || park.lat > 46) {
        fault('lat', 'is outside Japan');
      }
      if (park.lng < 122 || park.lng > 154) {
        fault('lng', 'is outside Japan');
      }
    }
  });
export type ParkRow = z.output<typeof parkColumns>;

export const attractionColumns = z
  .object({
    id: id(attractionSchema.shape.id, 'fuji-q-highland.fujiyama'),
    park_id: text,
    name_en: text,
    name_ja: optional(text),
    reading: optional(hiragana),
    aliases: names,
    genre: oneOf(GENRES),
    speed_kmh: optional(figure(300)),
    height_m: optional(figure(300)),
    length_m: optional(figure(9999)),
    opened_year: optional(year),
    closed: flag,
    source,
  })
  .refine(ride => ride.id.startsWith(`${ride.park_id}.`), {
    path: ['id'],
    error: 'must start with its park_id and a dot',
  })
  .refine(ride => !hasFigure(ride) || isVerified(ride.source), {
    path: ['source'],
    error: 'backs no speed, height or length; add the page that gives the figure',
  });
export type AttractionRow = z.output<typeof attractionColumns>;

export function hasFigure(
  ride: Record<'speed_kmh' | 'height_m' | 'length_m', number | null>,
): boolean {
  return (ride.speed_kmh ?? ride.height_m ?? ride.length_m) !== null;
}

export function toPark(row: ParkRow): CatalogPark {
  return {
    id: row.id,
    name: row.name_en,
    nameJa: row.name_ja,
    reading: row.reading,
    aliases: row.aliases,
    country: row.country,
    region: row.region,
    lat: row.lat,
    lng: row.lng,
    timeZone: row.time_zone,
    genreTags: row.tags,
    closed: row.closed,
    closedYear: row.closed_year,
  };
}

export function toAttraction(row: AttractionRow): CatalogAttraction {
  return {
    id: row.id,
    parkId: row.park_id,
    name: row.name_en,
    nameJa: row.name_ja,
    reading: row.reading,
    aliases: row.aliases,
    genre: row.genre,
    speedKmh: row.speed_kmh,
    heightM: row.height_m,
    lengthM: row.length_m,
    openedYear: row.opened_year,
    closed: row.closed,
  };
}
