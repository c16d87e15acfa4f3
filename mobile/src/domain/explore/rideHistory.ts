import { maxBy } from 'es-toolkit';
import { compareText } from '../text';
import type { Visit } from '../visits/visit';

interface RideHistory {
  first: Visit;
  last: Visit;
  /** Distinct dates. */
  days: number;
  /** The seat with the most rides, and between equals the one used last. Null if none was noted. */
  usualSeat: string | null;
}

/** `history` is newest first. Null when the attraction was never logged. */
export function rideHistoryOf(
  history: readonly Visit[],
  { id, parkId }: { id: string; parkId: string },
): RideHistory | null {
  const visits: Visit[] = [];
  const seats = new Map<string, number>();
  for (const visit of history.filter(each => each.parkId === parkId)) {
    const rides = visit.rides.filter(ride => ride.attractionId === id);
    if (rides.length > 0) {
      visits.push(visit);
    }
    for (const { seat, count } of rides.sort((a, b) => compareText(b.at, a.at))) {
      seats.set(seat, (seats.get(seat) ?? 0) + count);
    }
  }
  seats.delete('');
  const usualSeat = maxBy([...seats], ([, count]) => count)?.[0] ?? null;
  const days = new Set(visits.map(visit => visit.date)).size;
  return days > 0 ? { first: visits[visits.length - 1], last: visits[0], days, usualSeat } : null;
}
