import { v4 as uuid } from 'uuid';
import {
  addDays,
  endOfParkDay,
  instantOf,
  localDateOf,
  timePart,
} from '../../../mobile/src/domain/time';
import { timesOf, withEntry } from '../../../mobile/src/domain/visits/times';
import { PARKS } from '../catalog';
import { all, withMerges } from '../facts';

/** The id that the app chose for something new. */
export function newId(facts, seen, kind: string, matches) {
  const isNew = fact => !(`${kind}/${fact.id}` in facts);
  return all(withMerges(seen), kind).find(fact => isNew(fact) && matches(fact))?.id ?? 'lost';
}

export function keysWithin(facts, visitId: string) {
  return Object.keys(facts).filter(key => facts[key].visitId === visitId);
}

function arriving({ phone }, parkId: string, run) {
  const zone = PARKS.find(({ id }) => id === parkId)?.timeZone ?? phone.zone;
  let id;
  let date;
  return {
    async run() {
      date = localDateOf(Date.now(), zone);
      id = await run();
    },
    effect(facts, seen) {
      const atPark = each => each.parkId === (seen[`merge/${parkId}`]?.into ?? parkId);
      facts[`visit/${id ?? newId(facts, seen, 'visit', atPark)}`] ??= { parkId, date, note: '' };
    },
  };
}

export const VISIT_DEEDS = {
  checkIn(scene) {
    const { app, dice, parkId } = scene;
    const leaving = dice.chance(0.7) ? app.log.getState().active?.id : undefined;
    return arriving(scene, parkId, () => app.visits.checkIn(parkId, { leaving }));
  },

  async stayOn({ app, phone }) {
    const { active } = app.log.getState();
    if (!active) {
      return null;
    }
    jest.setSystemTime(Date.parse(instantOf(endOfParkDay(active.date), active.timeZone)));
    await app.log.closeOverdue();
    return arriving({ phone }, active.parkId, () => app.visits.stayOn(active.id));
  },

  undoCheckIn: ({ app, visit }) =>
    visit && {
      run: () => app.visits.undoCheckIn(visit.id),
      effect: facts => delete facts[`visit/${visit.id}`],
    },

  checkOut: ({ app, visit }) =>
    visit && {
      run: () => app.visits.checkOut(visit.id),
      leaves: { id: visit.id, status: 'closed' },
    },

  undoCheckOut: ({ app, visit }) =>
    visit && {
      run: () => app.visits.undoCheckOut(visit.id),
      leaves: { id: visit.id, status: 'active', exitAt: null },
    },

  describeDay: ({ app, visit, label }) =>
    visit && {
      run: () =>
        app.visits.setDetails(visit.id, { note: label, weather: 'rain', companions: ['母'] }),
      effect: facts =>
        (facts[`visit/${visit.id}`] = { ...facts[`visit/${visit.id}`], note: label }),
      leaves: { id: visit.id, weather: 'rain', companions: ['母'] },
    },

  backfill({ app, dice, parkId, attractionAt }) {
    const id = uuid();
    const date = addDays('2027-01-02', -dice.between(0, 800));
    const attractionIds = [attractionAt(parkId)].filter(Boolean);
    const day = { entry: `${date}T23:30`, exit: null, weather: null, attractionIds };
    return {
      run: () => app.addPastVisit(id, parkId, day),
      effect(facts, seen) {
        facts[`visit/${id}`] = { parkId, date, note: '' };
        for (const attractionId of attractionIds) {
          const rideId = newId(facts, seen, 'rides', ({ visitId }) => visitId === id);
          facts[`rides/${rideId}`] = { visitId: id, attractionId, count: 1, note: '' };
        }
      },
      leaves: { id, status: 'closed', isBackfilled: true },
    };
  },

  async move({ app, dice, memory, visit }) {
    if (!visit) {
      return null;
    }
    await app.log.load([visit.id]);
    const times = timesOf(app.log.visit(visit.id));
    const date = addDays(visit.date, dice.pick([1, -1, -2, -120, -400]));
    memory.undo = null;
    return {
      run: () =>
        app.visits.setTimes(visit.id, withEntry(times, `${date}T${timePart(times.entry)}`)),
      effect: facts => (facts[`visit/${visit.id}`] = { ...facts[`visit/${visit.id}`], date }),
      leaves: { id: visit.id, status: 'closed', isBackfilled: true },
    };
  },

  deleteVisit: ({ app, memory, visit }) =>
    visit && {
      run() {
        memory.wishes = memory.wishes.filter(wish => !wish.isShared || wish.visitId !== visit.id);
        return app.visits.remove(visit.id);
      },
      effect: facts =>
        [`visit/${visit.id}`, ...keysWithin(facts, visit.id)].forEach(key => delete facts[key]),
    },
};
