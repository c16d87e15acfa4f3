import { DAY, type Instant } from '../time';

export interface ProStatus {
  isPro: boolean;
  /** When Pro ends unless it renews, the store's own grace period included. Null for never. */
  expiresAt: Instant | null;
}

export const FREE: ProStatus = { isPro: false, expiresAt: null };

const GRACE = 3 * DAY;

function endOf({ expiresAt }: ProStatus): number {
  return expiresAt === null ? Infinity : Date.parse(expiresAt);
}

/** The last moment at which an answer of "Pro" is believed. */
export function graceEndOf(answer: ProStatus): number {
  return endOf(answer) + GRACE;
}

/** Whether the period that the answer spoke of is over, so that billing has to be asked again. */
export function isOutdated(answer: ProStatus, now: number): boolean {
  return answer.isPro && now > endOf(answer);
}

/**
 * Goes by billing's last answer. A check that succeeds replaces that answer, so the grace is only
 * ever reached while checks fail.
 */
export function isProAt(answer: ProStatus, now: number): boolean {
  return answer.isPro && now <= graceEndOf(answer);
}
