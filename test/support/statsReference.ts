import { groupBy, orderBy, range, sum, sumBy, uniq, uniqBy } from 'es-toolkit';

/** `YYYY-MM-DD HH:mm:ss` by Node's own zone data, which the app does not use. */
const local = (at: string, timeZone: string) => new Date(at).toLocaleString('sv', { timeZone });

const ranked = (entries, score) =>
  orderBy(entries, [score, 'lastAt', 'id'], ['desc', 'desc', 'asc']);

/** One entry for each key, with the latest time among its records. */
function tally(records, keyOf, describe) {
  const groups = Object.entries(groupBy(records, record => `#${keyOf(record)}`));
  return groups.map(([key, group]) => ({
    id: key.slice(1),
    lastAt: group
      .map(record => record.at)
      .sort()
      .at(-1),
    ...describe(group),
  }));
}

const countOf = rides => sumBy(rides, ride => ride.count);

function waitsOf(rides) {
  const waits = rides.map(ride => ride.waitMin).filter(wait => wait !== null);
  return { waits: waits.length, minutes: sum(waits) };
}

const byAverage = entries =>
  ranked(
    entries.filter(entry => entry.waits > 0),
    entry => entry.minutes / entry.waits,
  );

/** Every figure of a period, each worked out on its own in the plainest way. */
export function referenceStats(log, credits, places, period: string) {
  const allVisits = orderBy(log, ['entryAt', 'id'], ['asc', 'desc']).map(visit => ({
    ...visit,
    at: visit.entryAt,
    date: local(visit.entryAt, visit.timeZone).slice(0, 10),
  }));
  const allRides = allVisits.flatMap(({ rides, date, timeZone }) =>
    orderBy(rides, ['at'], ['asc']).map(ride => ({
      ...places.attraction(ride.attractionId),
      ...ride,
      date,
      hour: Number(local(ride.at, timeZone).slice(11, 13)),
    })),
  );
  const inPeriod = records => records.filter(({ date }) => date.startsWith(period));
  const visits = inPeriod(allVisits);
  const rides = inPeriod(allRides);
  const meals = visits.flatMap(visit => visit.meals);
  const priced = meals.filter(meal => meal.priceYen !== null);
  const measured = rides.filter(ride => ride.lengthM !== null);
  const marked = Object.keys(credits).filter(id => places.attraction(id).genre === 'coaster');
  const coasterIds = rides.filter(ride => ride.genre === 'coaster').map(ride => ride.attractionId);
  const byAttraction = describe => tally(rides, ride => ride.attractionId, describe);
  const byPark = describe =>
    tally(
      visits,
      visit => visit.parkId,
      group =>
        describe(
          group.flatMap(visit => visit.rides),
          group,
        ),
    );
  const record = measure =>
    ranked(
      byAttraction(([ride]) => ({ value: ride[measure] })).filter(({ value }) => value),
      'value',
    )[0] ?? null;
  const seated = test => countOf(rides.filter(ride => test(ride.seat)));
  const [longest] = orderBy(
    rides.filter(ride => ride.waitMin),
    ['waitMin', 'at', 'id'],
    ['desc', 'desc', 'asc'],
  );

  const numbered = (kind, records, first = 1) =>
    inPeriod(
      records.map((entry, index) => ({
        kind,
        number: first + index,
        id: entry.attractionId ?? entry.parkId,
        visitId: entry.visitId ?? entry.id,
        date: entry.date,
      })),
    ).reverse();
  const newParks = numbered(
    'park',
    uniqBy(allVisits, visit => visit.parkId),
  );
  const newCoasters = numbered(
    'coaster',
    uniqBy(allRides, ride => ride.attractionId).filter(
      ride => ride.genre === 'coaster' && !marked.includes(ride.attractionId),
    ),
    marked.length + 1,
  );
  const laps = numbered(
    'ride',
    allRides.flatMap(ride => Array(ride.count).fill(ride)),
  );

  return {
    days: uniq(visits.map(visit => visit.date)).length,
    visits: visits.length,
    rides: countOf(rides),
    meals: meals.length,
    coasters: uniq([...coasterIds, ...(period === '' ? marked : [])]).length,
    parks: ranked(
      byPark((ridden, group) => ({ count: group.length, rides: countOf(ridden) })),
      'count',
    ),
    genres: new Set(
      uniq(rides.map(ride => ride.genre)).map(genre => ({
        genre,
        rides: countOf(rides.filter(ride => ride.genre === genre)),
      })),
    ),
    attractions: ranked(
      byAttraction(group => ({ count: countOf(group), ...waitsOf(group) })),
      'count',
    ),
    waited: waitsOf(rides),
    waitsByPark: byAverage(byPark(waitsOf)),
    waitsByAttraction: byAverage(
      byAttraction(group => ({ count: countOf(group), ...waitsOf(group) })),
    ),
    waitsByHour: range(24).map(hour => waitsOf(rides.filter(ride => ride.hour === hour))),
    longestWait: longest
      ? { minutes: longest.waitMin, attractionId: longest.attractionId, date: longest.date }
      : null,
    seats: {
      front: seated(seat => seat === 'front'),
      middle: seated(seat => seat === 'middle'),
      back: seated(seat => seat === 'back'),
      other: seated(seat => !['', 'front', 'middle', 'back'].includes(seat)),
    },
    distance: {
      metres: expect.closeTo(sumBy(measured, ride => ride.lengthM * ride.count)),
      rides: countOf(measured),
    },
    records: {
      speedKmh: record('speedKmh'),
      heightM: record('heightM'),
      lengthM: record('lengthM'),
    },
    companions: ranked(
      tally(
        visits.flatMap(({ companions, at }) => uniq(companions).map(name => ({ name, at }))),
        ({ name }) => name,
        group => ({ count: group.length }),
      ),
      'count',
    ),
    visitsInCompany: visits.filter(visit => visit.companions.length > 0).length,
    spending: { yen: sumBy(priced, meal => meal.priceYen), meals: priced.length },
    newParks,
    newCoasters,
    milestones: new Set([
      ...[...newParks, ...newCoasters].filter(({ number }) => [1, 10, 25, 50].includes(number)),
      ...laps.filter(({ number }) => [100, 500, 1000, 2500, 5000].includes(number)),
    ]),
  };
}
