import { LIMITS, type CatalogPark } from '@hanken/contract';
import moment from 'moment-timezone';
import { ApiError } from '../common/api-error';
import type { Prisma } from '../prisma/prisma.service';

type Place = Pick<CatalogPark, 'timeZone' | 'closedYear'>;

/** Refuses a date on which no one can have been at the park. */
export function checkTakenOn(takenOn: string, { timeZone, closedYear }: Place, now: Date): void {
  const today = moment.tz(now, timeZone).format('YYYY-MM-DD');
  const fault =
    (takenOn > today && 'is in the future at this park') ||
    (takenOn < LIMITS.earliestTakenOn && `is before ${LIMITS.earliestTakenOn}`) ||
    (closedYear !== null && takenOn > `${closedYear}-12-31` && 'is after this park closed');
  if (fault) {
    throw new ApiError('impossible_date', `The date in takenOn ${fault}.`);
  }
}

/** No sooner than 04:00 on the next day at the park, so that it never shows where someone is now. */
export function eligibleFrom(takenOn: string, { timeZone }: Place, now: Date): Date {
  const nextDay = moment.utc(takenOn).add(1, 'day').format('YYYY-MM-DD');
  return moment.max(moment.tz(`${nextDay} 04:00`, timeZone), moment(now)).toDate();
}

/** The photos that other people may see. */
export function shownAt(now: Date): Pick<Prisma.PhotoWhereInput, 'hidden' | 'eligibleAt'> {
  return { hidden: false, eligibleAt: { lte: now } };
}
