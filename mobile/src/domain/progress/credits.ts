import { sumBy } from 'es-toolkit';
import { z } from 'zod';
import { memoByIdentity } from '../memo';
import type { Places } from '../places/places';
import type { Ledger, ParkTally } from './ledger';
import { timesRidden } from './totals';

/**
 * Attractions marked "ridden before", by id. They have no date, so they count toward coaster
 * credits and a park's progress, and never toward days, rides, XP or Wrapped.
 */
export const creditsSchema = z.compile(
  z.record(z.string().min(1), z.object({ addedAt: z.iso.datetime() })),
);
export type Credits = z.infer<typeof creditsSchema>;

/** Whether it was logged, or marked "ridden before". */
export function hasRidden(
  ledger: Ledger,
  credits: Credits,
  { id, parkId }: { id: string; parkId: string },
): boolean {
  return id in credits || timesRidden(ledger, parkId, id) > 0;
}

/** Remembered for each tally, so that a save looks only at the park that it changed. */
const coasterCounts = memoByIdentity((places: Places) =>
  memoByIdentity((credits: Credits) => {
    const countAmong = (ids: string[]): number =>
      ids.filter(id => places.attraction(id).genre === 'coaster').length;
    return {
      marked: countAmong(Object.keys(credits)),
      unmarkedIn: memoByIdentity(({ attractions }: ParkTally) =>
        countAmong(Object.keys(attractions).filter(id => !(id in credits))),
      ),
    };
  }),
);

/** The distinct coasters ever ridden, closed ones too. One that is both logged and marked is one. */
export function countCoasterCredits(ledger: Ledger, credits: Credits, places: Places): number {
  const { marked, unmarkedIn } = coasterCounts(places)(credits);
  return marked + sumBy(Object.values(ledger.parks), unmarkedIn);
}
