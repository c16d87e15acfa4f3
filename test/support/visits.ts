import { v4 as uuid } from 'uuid';
import { totalsOf } from '../../mobile/src/domain/progress/totals';
import { xpOf } from '../../mobile/src/domain/progress/xp';
import { closeWithoutExit, openVisit } from '../../mobile/src/domain/visits/lifecycle';
import { plainRide, saveRide } from '../../mobile/src/domain/visits/records';

export const FUJI_Q = 'fuji-q-highland';
export const FUJIYAMA = 'fuji-q-highland.fujiyama';
export const TAKABISHA = 'fuji-q-highland.takabisha';
export const DISNEYSEA = 'tokyo-disneysea';

/** A closed visit. Each ride is an attraction's id, or some fields of a ride. */
export function aVisit(
  entryAt: string,
  { parkId = FUJI_Q, timeZone = 'Asia/Tokyo', rides = [], ...fields } = {},
) {
  const now = Date.parse(entryAt);
  const visit = rides.reduce(
    (day, ride) =>
      saveRide(
        day,
        uuid(),
        typeof ride === 'string' ? plainRide(ride) : { ...plainRide(FUJIYAMA), ...ride },
        now,
      ),
    openVisit(uuid(), { id: parkId, timeZone }, now),
  );
  return { ...closeWithoutExit(visit), ...fields };
}

/** Puts visits into a launched app's log as they are. */
export function seed({ log }, visits) {
  const byId = new Map(visits.map(visit => [visit.id, visit]));
  return log.rewrite([...byId.keys()], (_, id) => byId.get(id));
}

export async function ride({ timeline }, visitId, fields = {}) {
  const id = uuid();
  await timeline.saveRide(visitId, id, { ...plainRide(FUJIYAMA), ...fields });
  return id;
}

export function xp({ log }) {
  return xpOf(totalsOf(log.getState().ledger));
}
