import { once, orderBy } from 'es-toolkit';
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

function coastersOf(
  { credits, places }: WholeLog,
  period: Period,
  stats: Stats,
): Material['coasters'] {
  const logged = new Set(stats.attractions.map(({ id }) => id));
  const undated = Object.keys(period === ALL_TIME ? credits : {}).filter(id => !logged.has(id));
  return [...stats.attractions, ...undated.map(id => ({ id, count: 0 }))].filter(
    ({ id }) => places.attraction(id).genre === 'coaster',
  );
}

/** Null when the subject has no visit. What takes the whole log is worked out when a card asks. */
export function materialOf(
  log: WholeLog,
  earned: readonly EarnedBadge[],
  subject: Subject,
  today: LocalDate,
): Material | null {
  const isOfVisit = 'visitId' in subject;
  const period = isOfVisit ? ALL_TIME : subject.period;
  const visit = within(period, log.history).find(({ id }) => !isOfVisit || id === subject.visitId);
  if (!visit) {
    return null;
  }
  const storyPeriod = period || (isOfVisit ? monthOf : yearOf)(visit.date);
  const wrapped = once(() => wrappedOf(log, storyPeriod, today));
  const stats = once(() => (period === ALL_TIME ? statsOf(log, period) : wrapped().stats));
  const coasters = once(() => coastersOf(log, period, stats()));
  return {
    isOfVisit,
    visit,
    period,
    badges: badgesOf(earned),
    get wrapped() {
      return wrapped();
    },
    get stats() {
      return stats();
    },
    get coasters() {
      return coasters();
    },
  };
}
