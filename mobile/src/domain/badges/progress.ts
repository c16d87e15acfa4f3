import { orderBy, uniqBy } from 'es-toolkit';
import type { Instant } from '../time';
import { BADGES, type Badge } from './badges';
import { earnedDates, type EarnedBadge } from './earned';
import type { Counts } from './measure';

export interface BadgeProgress {
  badge: Badge;
  earnedAt: Instant | null;
  /** How much of the threshold is reached. An earned badge stays full, whatever was deleted. */
  reached: number;
}

export function progressOf(counts: Counts, earned: readonly EarnedBadge[]): BadgeProgress[] {
  return BADGES.map(badge => {
    const earnedAt = earnedDates(earned).get(badge.id) ?? null;
    const count = earnedAt ? Infinity : counts[badge.conditionType];
    return { badge, earnedAt, reached: Math.min(count, badge.threshold) };
  });
}

/** The newest badges, then those nearest to being earned: half of each where there are enough. */
export function highlightsOf(all: readonly BadgeProgress[], count: number): BadgeProgress[] {
  const variedFirst = (list: BadgeProgress[]): BadgeProgress[] => [
    ...new Set([...uniqBy(list, ({ badge }) => badge.conditionType), ...list]),
  ];
  const earned = orderBy(
    all.filter(({ earnedAt }) => earnedAt),
    ['earnedAt', ({ badge }) => badge.threshold],
    ['desc'],
  );
  const ahead = orderBy(
    all.filter(({ earnedAt }) => !earnedAt),
    [({ badge, reached }) => reached / badge.threshold],
    ['desc'],
  );
  const newest = variedFirst(earned).slice(0, Math.max(count / 2, count - ahead.length));
  return [...newest, ...variedFirst(ahead)].slice(0, count);
}
