import { orderBy } from 'es-toolkit';
import { BADGES, type Badge } from '../badges/badges';
import { earnedDates, type EarnedBadge } from '../badges/earned';
import { ALL_TIME, monthOf, within, yearOf, type Period } from '../stats/period';
import { statsOf, type Stats, type WholeLog } from '../stats/stats';
import type { Instant, LocalDate } from '../time';
import type { Visit } from '../visits/visit';
import { wrappedOf, type Wrapped } from '../wrapped/wrapped';

type Subject = { visitId: string } | { period: Period };

/** What every template needs, whether a visit or a period is being shared. */
export interface Material {
  isOfVisit: boolean;
  /** The visit, or the period's latest. */
  visit: Visit;
  /** The period, or all time beside a visit. */
  period: Period;
  stats: Stats;
  /** Of the period, of the visit's month, or for all time of the latest year. */
  wrapped: Wrapped;
  /** The period's coasters, the most ridden first. One that is only "ridden before" has no rides. */
  coasters: { id: string; count: number }[];
  /** The newest first. */
  badges: { badge: Badge; earnedAt: Instant }[];
}

function badgesOf(earned: readonly EarnedBadge[]): Material['badges'] {
  const badges = BADGES.flatMap(badge => {
    const earnedAt = earnedDates(earned).get(badge.id);
    return earnedAt ? [{ badge, earnedAt }] : [];
  });
  return orderBy(badges, ['earnedAt', ({ badge }) => badge.threshold], ['desc']);
}

/** Null when the subject has no visit. */
export function materialOf(
  log: WholeLog,
  earned: readonly EarnedBadge[],
  subject: Subject,
  today: LocalDate,
): Material | null {
  const isOfVisit = 'visitId' in subject;
  const period = isOfVisit ? ALL_TIME : subject.period;
  const visit = within(period, log.history).find(({ id }) => !isOfVisit || id === subject.visitId);
  const wrapped =
    visit && wrappedOf(log, period || (isOfVisit ? monthOf : yearOf)(visit.date), today);
  if (!visit || !wrapped) {
    return null;
  }
  const stats = period === wrapped.period ? wrapped.stats : statsOf(log, period);
  const logged = new Set(stats.attractions.map(({ id }) => id));
  const undated = Object.keys(period === ALL_TIME ? log.credits : {}).filter(id => !logged.has(id));
  const coasters = [...stats.attractions, ...undated.map(id => ({ id, count: 0 }))].filter(
    ({ id }) => log.places.attraction(id).genre === 'coaster',
  );
  return { isOfVisit, visit, period, stats, wrapped, coasters, badges: badgesOf(earned) };
}
