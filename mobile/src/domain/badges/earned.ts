import { memoize, sortBy, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { memoByIdentity } from '../memo';
import type { Instant } from '../time';
import { BADGES, type Badge, type ConditionType } from './badges';
import { COUNTERS, type Standing } from './measure';

/** An id that this version does not know is kept, as it may come from a later version's backup. */
const earnedBadgeSchema = z.object({ badgeId: z.string().min(1), earnedAt: z.iso.datetime() });
export type EarnedBadge = z.infer<typeof earnedBadgeSchema>;

export const badgeRecordSchema = z.object({ earnedBadges: z.array(earnedBadgeSchema) });
export type BadgeRecord = z.infer<typeof badgeRecordSchema>;

/** Every badge of both, oldest first. One that both hold keeps its earlier date. */
export function mergeEarned(a: readonly EarnedBadge[], b: readonly EarnedBadge[]): EarnedBadge[] {
  return uniqBy(sortBy([...a, ...b], ['earnedAt']), ({ badgeId }) => badgeId);
}

export const earnedDates = memoByIdentity(
  (earned: readonly EarnedBadge[]): ReadonlyMap<string, Instant> =>
    new Map(earned.map(({ badgeId, earnedAt }) => [badgeId, earnedAt])),
);

/** The badges whose condition is met and that this user may earn, but does not hold yet. */
export function dueBadges(
  standing: Standing,
  earned: readonly EarnedBadge[],
  isPro: boolean,
): Badge[] {
  const held = earnedDates(earned);
  // A condition whose badges are all held is never counted.
  const countOf = memoize((type: ConditionType) => COUNTERS[type](standing));
  return BADGES.filter(
    ({ id, conditionType, threshold, proOnly }) =>
      !held.has(id) && (isPro || !proOnly) && countOf(conditionType) >= threshold,
  );
}
