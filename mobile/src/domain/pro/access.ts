import { Refusal } from '../refusal';
import { HOUR, localDateOf } from '../time';
import type { Visit, VisitChange } from '../visits/visit';

export type ProFeature =
  | 'history'
  | 'backfill'
  | 'riddenBefore'
  | 'import'
  | 'stats'
  | 'cards'
  | 'themes'
  | 'badges'
  | 'noAds';

const FREE_WINDOW = 168 * HOUR;

/** What was asked for needs Pro. The screens answer it with the Paywall. */
export class ProRefusal extends Refusal {
  constructor(readonly feature: ProFeature) {
    super(`pro.locked.${feature}`);
    this.name = 'ProRefusal';
  }
}

/** The feature that it takes to add to, edit or delete this visit. Null while that is free. */
export function lockOnVisit({ entryAt }: Pick<Visit, 'entryAt'>, now: number): ProFeature | null {
  return now - Date.parse(entryAt) > FREE_WINDOW ? 'history' : null;
}

/** The feature that a user's change takes. Null when it is free. */
export function lockOnChange({ before, after }: VisitChange, now: number): ProFeature | null {
  const lock = before && lockOnVisit(before, now);
  if (lock || !after) {
    return lock;
  }
  const isBackfilling = before
    ? after.date !== before.date
    : after.isBackfilled || after.date !== localDateOf(now, after.timeZone);
  return isBackfilling ? 'backfill' : null;
}
