import { range } from 'es-toolkit';
import { shelve, type Shelf } from '../../domain/explore/lineUp';
import type { Attraction, Park } from '../../domain/places/places';
import { entriesByYear, type VisitEntry } from '../../domain/progress/ledger';
import type { LocalDate } from '../../domain/time';
import type { Photo, Visit } from '../../domain/visits/visit';

export const PARK_PAGES = ['attractions', 'visits', 'photos'] as const;
export type ParkPage = (typeof PARK_PAGES)[number];

/** Each page of Park Detail is flattened into these, so that one virtualised list shows any. */
export type ParkRow = { key: string } & (
  | { kind: 'shelf'; shelf: Shelf }
  | { kind: 'attraction'; attraction: Attraction }
  | { kind: 'year'; date: LocalDate; count: number }
  | { kind: 'visit'; entry: VisitEntry }
  | { kind: 'day'; date: LocalDate }
  | { kind: 'photos'; photos: Photo[]; from: number }
);

export const PHOTOS_PER_ROW = 3;

export function attractionRows(attractions: readonly Attraction[], park: Park): ParkRow[] {
  return shelve(attractions, park).flatMap(([shelf, shelved]): ParkRow[] => [
    { kind: 'shelf', key: shelf, shelf },
    ...shelved.map(attraction => ({ kind: 'attraction' as const, key: attraction.id, attraction })),
  ]);
}

export function visitRows(entries: readonly VisitEntry[], park: Park): ParkRow[] {
  return Object.entries(entriesByYear(entries.filter(entry => entry.parkId === park.id)))
    .reverse()
    .flatMap(([year, inYear]): ParkRow[] => [
      { kind: 'year', key: year, date: inYear[0].date, count: inYear.length },
      ...inYear.map(entry => ({ kind: 'visit' as const, key: entry.id, entry })),
    ]);
}

export function photoRows(history: readonly Visit[], park: Park): ParkRow[] {
  return history
    .filter(visit => visit.parkId === park.id && visit.photos.length > 0)
    .flatMap((visit): ParkRow[] => [
      { kind: 'day', key: `day/${visit.id}`, date: visit.date },
      ...range(0, visit.photos.length, PHOTOS_PER_ROW).map(from => ({
        kind: 'photos' as const,
        key: visit.photos[from].id,
        photos: visit.photos,
        from,
      })),
    ]);
}
