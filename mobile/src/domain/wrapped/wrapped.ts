import { compact, zip } from 'es-toolkit';
import { periodBefore, within, type Period } from '../stats/period';
import { figuresOf, statsOf, type Figures, type Stats, type WholeLog } from '../stats/stats';
import type { LocalDate } from '../time';
import type { Photo, Visit } from '../visits/visit';

const COLLAGE_SIZE = 5;

export type PageName =
  | 'totals'
  | 'topPark'
  | 'topRide'
  | 'longestWait'
  | 'companions'
  | 'firsts'
  | 'photos'
  | 'comparison'
  | 'finale';

export interface Wrapped {
  period: Period;
  stats: Stats;
  before: Figures & { period: Period };
  photoCount: number;
  /** Oldest first. */
  collage: { photo: Photo; visit: Visit }[];
  /** Only those with something to say. */
  pages: PageName[];
}

/** Spread over the period: no visit gives a second photo until each has given one. */
function collageOf(newestFirst: readonly Visit[]): Wrapped['collage'] {
  const withPhotos = newestFirst.filter(visit => visit.photos.length > 0).reverse();
  const length = Math.min(COLLAGE_SIZE, withPhotos.length);
  const albums = Array.from({ length }, (_, index) => {
    const visit = withPhotos[Math.floor(((index + 0.5) * withPhotos.length) / length)];
    return visit.photos.map(photo => ({ photo, visit }));
  });
  const chosen = new Set(compact(zip(...albums).flat()).slice(0, COLLAGE_SIZE));
  return albums.flat().filter(entry => chosen.has(entry));
}

/** The story of a month or a year that has a visit. */
export function wrappedOf(log: WholeLog, period: Period, today: LocalDate): Wrapped {
  const visits = within(period, log.history);
  const stats = statsOf(log, period);
  const earlier = periodBefore(period);
  const before = { ...figuresOf(within(earlier, log.history), log.places), period: earlier };
  const collage = collageOf(visits);
  // A period that is still running has not fallen short of the last one yet.
  const isComparable =
    before.visits > 0 && (stats.days >= before.days || !today.startsWith(period));
  const pages = compact<PageName | false>([
    'totals',
    'topPark',
    stats.rides > 0 && 'topRide',
    stats.longestWait !== null && 'longestWait',
    stats.companions.length > 0 && 'companions',
    stats.newParks.length + stats.newCoasters.length > 0 && 'firsts',
    collage.length > 0 && 'photos',
    isComparable && 'comparison',
    'finale',
  ]);
  const photoCount = visits.flatMap(visit => visit.photos).length;
  return { period, stats, before, photoCount, collage, pages };
}
