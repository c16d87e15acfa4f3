import type { Genre } from '@hanken/contract';
import type { Cell } from '@hanken/sheets';
import { sumBy } from 'es-toolkit';
import type { Places } from '../places/places';
import type { Credits } from '../progress/credits';
import { compareText } from '../text';
import type { Instant } from '../time';
import { isSeat, type Seat, type Visit, type Weather } from '../visits/visit';
import { clockText, listedTime, minutesInto } from './clock';

export const EXPORT_COLUMNS = {
  rides: [
    'date',
    'time',
    'park',
    'attraction',
    'genre',
    'count',
    'wait',
    'seat',
    'note',
    'entry',
    'timeZone',
    'parkId',
    'attractionId',
  ],
  visits: [
    'date',
    'park',
    'entry',
    'exit',
    'weather',
    'companions',
    'rides',
    'meals',
    'photos',
    'dayNote',
    'notes',
    'timeZone',
    'parkId',
  ],
  meals: ['date', 'time', 'park', 'item', 'price', 'timeZone', 'parkId'],
} as const;

export type ExportTable = keyof typeof EXPORT_COLUMNS;
export const EXPORT_TABLES = Object.keys(EXPORT_COLUMNS) as ExportTable[];

type Line<Table extends ExportTable> = Partial<
  Record<(typeof EXPORT_COLUMNS)[Table][number], Cell>
>;

/** The words of the language that a file is written in. */
interface Wording {
  name(entry: { name: string; nameJa: string | null }): string;
  genres: Record<Genre, string>;
  seats: Record<Seat, string>;
  weather: Record<Weather, string>;
}

function inTimeOrder<T extends { at: Instant }>(records: T[]): T[] {
  return [...records].sort((a, b) => compareText(a.at, b.at));
}

function cellsOf<Table extends ExportTable>(table: Table, lines: Line<Table>[]): Cell[][] {
  const columns: readonly (keyof Line<Table>)[] = EXPORT_COLUMNS[table];
  return lines.map(line => columns.map(column => line[column] ?? null));
}

/** One visit's rows of a table. Every date and time is on the park's clock. */
export function visitRows(
  table: ExportTable,
  visit: Visit,
  places: Places,
  words: Wording,
): Cell[][] {
  const { date, timeZone, parkId, exitAt } = visit;
  const timeOf = (at: Instant): string => clockText(listedTime(visit, at));
  const park = words.name(places.park(parkId));
  const entry = timeOf(visit.entryAt);
  switch (table) {
    case 'rides':
      return cellsOf(
        table,
        inTimeOrder(visit.rides).map(({ at, attractionId, count, waitMin, seat, note }) => ({
          date,
          time: timeOf(at),
          park,
          attraction: words.name(places.attraction(attractionId)),
          genre: words.genres[places.attraction(attractionId).genre],
          count,
          wait: waitMin,
          seat: isSeat(seat) ? words.seats[seat] : seat,
          note,
          entry,
          timeZone,
          parkId,
          attractionId,
        })),
      );
    case 'meals':
      return cellsOf(
        table,
        inTimeOrder(visit.meals).map(({ at, item, priceYen }) => ({
          date,
          time: timeOf(at),
          park,
          item,
          price: priceYen,
          timeZone,
          parkId,
        })),
      );
    case 'visits':
      return cellsOf(table, [
        {
          date,
          park,
          entry,
          exit: exitAt && clockText(minutesInto(date, Date.parse(exitAt), timeZone)),
          weather: visit.weather && words.weather[visit.weather],
          companions: visit.companions.join(', '),
          rides: sumBy(visit.rides, ride => ride.count),
          meals: visit.meals.length,
          photos: visit.photos.length,
          dayNote: visit.note,
          notes: inTimeOrder(visit.notes)
            .map(({ at, text }) => `${timeOf(at)} ${text}`)
            .join('\n'),
          timeZone,
          parkId,
        },
      ]);
  }
}

/** "Ridden before" marks, as the undated rows that end the rides table. */
export function creditRows(credits: Credits, places: Places, words: Wording): Cell[][] {
  return cellsOf(
    'rides',
    Object.keys(credits)
      .sort()
      .map(places.attraction)
      .map(attraction => ({
        park: words.name(places.park(attraction.parkId)),
        attraction: words.name(attraction),
        genre: words.genres[attraction.genre],
        timeZone: places.park(attraction.parkId).timeZone,
        parkId: attraction.parkId,
        attractionId: attraction.id,
      })),
  );
}
