import { z } from 'zod';
import { memoByIdentity } from '../memo';
import type { Places } from '../places/places';
import type { Ledger, ParkTally } from './ledger';
import { timesRidden } from './totals';

/**
 * Attractions marked "ridden before", by id. They have no date, so they count toward coaster
 * credits and a park's progress, and never toward days, rides, XP or Wrapped.
 */
export const creditsSchema = z.record(z.string().min(1), z.object({ addedAt: z.iso.datetime() }));
export type Credits = z.infer<typeof creditsSchema>;

/** Whether it was logged, or marked "ridden before". */
export function hasRidden(
  ledger: Ledger,
  credits: Credits,
  { id, parkId }: { id: string; parkId: string },
): boolean {
  return id in credits || timesRidden(ledger, parkId, id) > 0;
}

/** Remembered for each tally and each set of credits, so that a save looks only at what changed. */
const coastersAmong = memoByIdentity((places: Places) =>
  memoByIdentity((byId: ParkTally['attractions'] | Credits) =>
    Object.keys(byId)
      .map(places.attraction)
      .filter(({ genre }) => genre === 'coaster'),
  ),
);

/** The distinct coasters ever ridden, closed ones too. One that is both logged and marked is one. */
export function countCoasterCredits(ledger: Ledger, credits: Credits, places: Places): number {
  const coasters = coastersAmong(places);
  let count = coasters(credits).filter(({ id, parkId }) => !timesRidden(ledger, parkId, id)).length;
  for (const tally of Object.values(ledger.parks)) {
    count += coasters(tally.attractions).length;
  }
  return count;
}
