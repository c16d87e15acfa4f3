import { isDeepStrictEqual } from 'node:util';
import { groupBy, mapValues, orderBy, pick, sumBy } from 'es-toolkit';
import { addDays, localDateOf } from '../../mobile/src/domain/time';
import { all } from './facts';

/** As `toEqual`, which is too slow to run after every step. */
export function expectEqual(found, expected) {
  if (!isDeepStrictEqual(found, expected)) {
    expect(found).toEqual(expected);
  }
}

function tallyOf(visits) {
  const rides = visits.flatMap(visit => visit.rides);
  const countOf = some => sumBy(some, ride => ride.count);
  const byAttraction = groupBy(rides, ride => ride.attractionId);
  return {
    visits: visits.length,
    meals: sumBy(visits, visit => visit.meals.length),
    rides: countOf(rides),
    attractions: mapValues(byAttraction, countOf),
  };
}

/** The app shows what is stored, however little of the log it has read. */
export function expectShown({ log, faults }, visits) {
  const { ledger, active, isComplete } = log.getState();
  const entries = visits.map(visit => pick(visit, ['id', 'parkId', 'date', 'entryAt']));
  const byPark = groupBy(visits, visit => visit.parkId);
  expectEqual(faults.getState(), {});
  expectEqual(ledger.entries, orderBy(entries, ['entryAt', 'id'], ['desc', 'asc']));
  expectEqual(ledger.parks, mapValues(byPark, tallyOf));
  expectEqual(active, visits.find(visit => visit.status === 'active') ?? null);
  for (const visit of visits.filter(({ id }) => isComplete || log.visit(id))) {
    expectEqual(log.visit(visit.id), visit);
  }
}

export function expectRecordsOnTheirDays(visits) {
  for (const { date, timeZone, rides, meals, notes, photos } of visits) {
    const days = [date, addDays(date, 1)];
    const strays = [...rides, ...meals, ...notes, ...photos].filter(
      ({ at, takenAt }) => !days.includes(localDateOf(at ?? takenAt, timeZone)),
    );
    expectEqual(strays, []);
  }
}

/** A restore may only make a badge's date earlier. */
export function expectBadgesKept(before, after) {
  const isKept = ({ badgeId, earnedAt }) =>
    after.some(badge => badge.badgeId === badgeId && badge.earnedAt <= earnedAt);
  expectEqual(before.filter(isKept), before);
}

export function expectNoStrayFiles({ documents }, facts) {
  const ids = documents.paths().flatMap(path => /^photos\/([^.]+)/.exec(path)?.[1] ?? []);
  expect(ids.filter(id => !facts[`photos/${id}`])).toEqual([]);
}

/** Once all is sent, the server has each photo that is wanted there, once, and no other. */
export function expectWishesMet(app, facts, wishes) {
  const served = [...app.backend.photos.values()].map(({ bytes }) => String(Buffer.from(bytes)));
  const stateOf = ({ id, visitId }) => {
    const photo = app.log.visit(visitId).photos.find(each => each.id === id);
    return app.photoSharing.getState().statusOf(photo).state;
  };
  const allowed = all(facts, 'file')
    .filter(file => stateOf(file) !== 'private')
    .filter(file => wishes.find(({ id }) => id === file.id)?.isShared !== false)
    .map(({ pixels }) => pixels);
  expect(served.sort()).toEqual(allowed.filter(pixels => served.includes(pixels)).sort());
  const unsent = wishes.filter(({ isShared, pixels }) => isShared && !served.includes(pixels));
  expect(unsent.filter(wish => stateOf(wish) !== 'failed')).toEqual([]);
}
