import { clamp, sum } from 'es-toolkit';
import { newestFirst } from '../../mobile/src/domain/progress/ledger';
import type { Language } from '../../mobile/src/domain/settings';
import { addDays, localDateOf } from '../../mobile/src/domain/time';
import type { Visit } from '../../mobile/src/domain/visits/visit';
import { planDays } from './calendar';
import { createDice } from './dice';
import { generateVisit } from './generateVisit';
import type { SampleName } from './names';

/** The newest visit is just past a free user's week for editing. */
const DAYS_SINCE_LAST = 8;

interface LogOptions {
  seed: number;
  visits: number;
  /** Ride records, over all the visits. */
  rides: number;
  /** In milliseconds. */
  now: number;
  /** How many of the newest visits have photos. Their files are the caller's to make. */
  visitsWithPhotos?: number;
  language?: Language;
}

export const SAMPLES: Record<SampleName, Omit<LogOptions, 'now'>> = {
  newcomer: { seed: 1, visits: 10, rides: 250 },
  fan: { seed: 2, visits: 60, rides: 560, visitsWithPhotos: 8 },
  lifetime: { seed: 3, visits: 2000, rides: 50_000 },
};

/** Whole shares of `total`, in proportion to the weights, that add up to it exactly. */
function apportion(total: number, weights: number[]): number[] {
  const perWeight = total / sum(weights);
  let covered = 0;
  return weights.map(weight => {
    const before = Math.round(covered * perWeight);
    covered += weight;
    return Math.round(covered * perWeight) - before;
  });
}

/** The closed visits of someone who lives in Tokyo, over up to 20 years. Newest first. */
export function generateLog({
  seed,
  visits,
  rides,
  now,
  visitsWithPhotos = 0,
  language = 'en',
}: LogOptions): Visit[] {
  const dice = createDice(seed);
  const lastDate = addDays(localDateOf(now, 'Asia/Tokyo'), -DAYS_SINCE_LAST);
  const days = planDays(dice, visits, clamp(visits / 20, 1, 20), lastDate);
  const rideCounts = apportion(
    rides,
    days.map(day => clamp(day.attractions.length, 6, 16) * dice.between(6, 14)),
  );
  return days
    .map((day, index) =>
      generateVisit(dice, {
        ...day,
        language,
        rideCount: rideCounts[index],
        photoCount: index < visitsWithPhotos ? dice.between(1, 3) : 0,
      }),
    )
    .sort(newestFirst);
}
