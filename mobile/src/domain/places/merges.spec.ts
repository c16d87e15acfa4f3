import { aVisit, FUJI_Q, FUJIYAMA } from '../../../../test/support/visits';
import { applyMerges, applyMergesToCredits, applyMergesToOwnEntries, mergedId } from './merges';

const merges = { 'own:p': FUJI_Q, 'own:b': 'own:a', 'own:a': FUJIYAMA };
const at = '2025-05-01T01:00:00.000Z';

test('a visit changes only in the ids that were merged', () => {
  const queue = { attractionId: 'own:a', startedAt: at };
  const visit = aVisit(at, {
    parkId: 'own:p',
    timeZone: 'Europe/Paris',
    rides: ['own:b', 'own:c'],
    queue,
  });
  expect(applyMerges(visit, merges)).toEqual({
    ...visit,
    parkId: FUJI_Q,
    queue: { ...queue, attractionId: FUJIYAMA },
    rides: [{ ...visit.rides[0], attractionId: FUJIYAMA }, visit.rides[1]],
  });
});

test('what names no merged entry comes back as the same object', () => {
  const visit = aVisit(at, { rides: [FUJIYAMA, 'own:c'] });
  const credits = { 'own:c': { addedAt: at } };
  const own = { parks: [], attractions: [{ id: 'own:c', parkId: FUJI_Q, name: 'C' }], merges };
  expect(applyMerges(visit, merges)).toBe(visit);
  expect(applyMergesToCredits(credits, merges)).toBe(credits);
  expect(applyMergesToOwnEntries(own)).toBe(own);
});

test('two marks that become one keep the earlier date', () => {
  const earlier = { addedAt: '2020-01-01T00:00:00.000Z' };
  const credits = { [FUJIYAMA]: { addedAt: at }, 'own:a': earlier };
  expect(applyMergesToCredits(credits, merges)).toEqual({ [FUJIYAMA]: earlier });
});

test('merges that point at each other settle on one entry', () => {
  const loop = { 'own:a': 'own:b', 'own:b': 'own:a' };
  expect([mergedId('own:a', loop), mergedId('own:b', loop)]).toEqual(['own:a', 'own:a']);
});
