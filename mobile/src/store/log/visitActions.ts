import { v4 as uuid } from 'uuid';
import { Refusal } from '../../domain/refusal';
import { SECOND } from '../../domain/time';
import {
  canResume,
  checkOut,
  closedItselfToday,
  isBlank,
  openVisit,
  resume,
} from '../../domain/visits/lifecycle';
import { retime, type TimesInput } from '../../domain/visits/times';
import type { Visit } from '../../domain/visits/visit';
import type { CatalogStore } from '../catalogStore';
import type { LogStore } from './logStore';

/** A second check-in at the same park, asked for this soon after the first, is the same press. */
const DOUBLE_PRESS = 2 * SECOND;

export type VisitDetails = Partial<Pick<Visit, 'weather' | 'companions' | 'note'>>;

export interface VisitActions {
  /** Gives the visit's id. Refused while another is active, unless that is the one in `leaving`. */
  checkIn(parkId: string, options?: { leaving?: string; companions?: string[] }): Promise<string>;
  /** Refused once the visit holds anything, since only `remove` may delete memories. */
  undoCheckIn(visitId: string): Promise<void>;
  checkOut(visitId: string): Promise<void>;
  undoCheckOut(visitId: string): Promise<void>;
  /** Starts a new visit with the park and companions of one that closed itself today. */
  stayOn(visitId: string): Promise<string>;
  setDetails(visitId: string, details: VisitDetails): Promise<void>;
  setTimes(visitId: string, times: TimesInput): Promise<void>;
  remove(visitId: string): Promise<void>;
}

export function createVisitActions(log: LogStore, catalog: CatalogStore): VisitActions {
  const checkIn: VisitActions['checkIn'] = async (parkId, { leaving, companions = [] } = {}) => {
    const park = catalog.arriveAt(parkId);
    if (park.closed) {
      throw new Refusal('rules.parkClosed');
    }
    const pressedAt = Date.now();
    let id = uuid();
    await log.edit([], now => {
      const { active } = log.getState();
      const arrival = { before: null, after: { ...openVisit(id, park, now), companions } };
      if (!active) {
        return [arrival];
      }
      if (active.id === leaving) {
        return [{ before: active, after: checkOut(active, now) }, arrival];
      }
      if (active.parkId === parkId && pressedAt - Date.parse(active.createdAt) < DOUBLE_PRESS) {
        id = active.id;
        return [];
      }
      throw new Refusal('rules.alreadyActive');
    });
    return id;
  };

  return {
    checkIn,

    undoCheckIn: visitId =>
      log.editVisit(visitId, visit => {
        if (!isBlank(visit)) {
          throw new Refusal('rules.notBlank');
        }
        return null;
      }),

    checkOut: visitId =>
      log.editVisit(visitId, (visit, now) =>
        visit.status === 'active' ? checkOut(visit, now) : visit,
      ),

    undoCheckOut: visitId =>
      log.editVisit(visitId, (visit, now) => {
        if (visit.status === 'active') {
          return visit;
        }
        if (!canResume(visit, now)) {
          throw new Refusal('rules.dayOver');
        }
        return resume(visit);
      }),

    async stayOn(visitId) {
      const visit = log.visit(visitId);
      if (!visit || !closedItselfToday(visit, Date.now())) {
        throw new Refusal('rules.dayOver');
      }
      return checkIn(visit.parkId, { companions: visit.companions });
    },

    setDetails: (visitId, details) => log.editVisit(visitId, visit => ({ ...visit, ...details })),
    setTimes: (visitId, times) => log.editVisit(visitId, (visit, now) => retime(visit, times, now)),
    remove: visitId => log.editVisit(visitId, () => null),
  };
}
