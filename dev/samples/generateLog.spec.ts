import { countBy, keyBy } from 'es-toolkit';
import catalog from '../../mobile/assets/catalog.json';
import { visitSchema } from '../../mobile/src/domain/visits/visit';
import { generateLog, SAMPLES } from './generateLog';

const now = Date.parse('2026-05-20T12:00+09:00');
const attractions = keyBy(catalog.attractions, attraction => attraction.id);

it('gives the same log for the same seed, and another for another', () => {
  const options = { visits: 5, rides: 20, now };
  expect(generateLog({ ...options, seed: 7 })).toEqual(generateLog({ ...options, seed: 7 }));
  expect(generateLog({ ...options, seed: 7 })).not.toEqual(generateLog({ ...options, seed: 8 }));
});

describe.each([
  ['newcomer', '2025'],
  ['fan', '2023'],
  ['lifetime', '2006'],
])('the %s sample', (name, firstYear) => {
  const log = generateLog({ ...SAMPLES[name], now });

  it('has exactly the visits and rides asked for, each with an id of its own', () => {
    expect(new Set(log.map(visit => visit.id)).size).toBe(SAMPLES[name].visits);
    const rideIds = log.flatMap(visit => visit.rides.map(ride => ride.id));
    expect(new Set(rideIds).size).toBe(SAMPLES[name].rides);
  });

  it('spans its years up to last week, with a day for each visit', () => {
    expect(log[0].date).toBe('2026-05-12');
    expect(log.at(-1).date.slice(0, 4)).toBe(firstYear);
    expect(new Set(log.map(visit => visit.date)).size).toBe(log.length);
  });

  it('holds only visits that the app would accept', () => {
    expect(log.filter(visit => !visitSchema.safeParse(visit).success)).toEqual([]);
  });

  it('has each ride in its own park and hours', () => {
    const strays = log.flatMap(({ rides, parkId, entryAt, exitAt }) =>
      rides.filter(
        ({ attractionId, at }) =>
          attractions[attractionId].parkId !== parkId || at < entryAt || at > (exitAt ?? at),
      ),
    );
    expect(strays).toEqual([]);
  });
});

it.each(['fan', 'lifetime'])('gives the %s a home park and a trip abroad', name => {
  const log = generateLog({ ...SAMPLES[name], now });
  const visitsByPark = Object.values(countBy(log, visit => visit.parkId));
  expect(Math.max(...visitsByPark)).toBeGreaterThan(log.length / 15);
  expect(log.some(visit => visit.timeZone !== 'Asia/Tokyo')).toBe(true);
});
