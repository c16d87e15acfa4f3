import catalog from '../../../assets/catalog.json';
import { badges as en } from '../../locales/en/badges';
import { badges as ja } from '../../locales/ja/badges';
import { emblems } from '../../screens/badges/artwork/emblems';
import { BADGES, CONDITION_TYPES } from './badges';
import { mergeEarned } from './earned';
import { highlightsOf, progressOf } from './progress';

const NONE = Object.fromEntries(CONDITION_TYPES.map(type => [type, 0]));
const earned = (badgeId, year) => ({ badgeId, earnedAt: `${year}-01-01T00:00:00.000Z` });

it('has 40 or more, each with its own id, names and artwork', () => {
  expect(BADGES.length).toBeGreaterThanOrEqual(40);
  const marks = BADGES.flatMap(({ id }) => [
    id,
    en.badges.titles[id],
    ja.badges.titles[id],
    emblems()[id].areas,
  ]);
  expect(new Set(marks.filter(Boolean)).size).toBe(4 * BADGES.length);
});

it.each(CONDITION_TYPES)('has free and Pro badges for %s', type => {
  const plans = BADGES.filter(badge => badge.conditionType === type).map(badge => badge.proOnly);
  expect(new Set(plans)).toEqual(new Set([false, true]));
});

it('asks for no more prefectures than have an open park', () => {
  const open = catalog.parks.filter(park => park.country === 'JP' && !park.closed);
  const { threshold } = BADGES.findLast(badge => badge.conditionType === 'regionComplete');
  expect(threshold).toBeLessThanOrEqual(new Set(open.map(park => park.region)).size);
});

it('merges to the earlier date, and keeps a badge that it does not know', () => {
  expect(
    mergeEarned([earned('regular', 2025)], [earned('later', 2026), earned('regular', 2021)]),
  ).toEqual([earned('regular', 2021), earned('later', 2026)]);
});

it('highlights the newest badges, then the nearest', () => {
  const all = progressOf({ ...NONE, visitCount: 1, rideCount: 9 }, [
    earned('firstStub', 2020),
    earned('allAboard', 2021),
  ]);
  expect(highlightsOf(all, 4).map(({ badge, reached }) => [badge.id, reached])).toEqual([
    ['allAboard', 1],
    ['firstStub', 1],
    ['inASpin', 9],
    ['backAgain', 1],
  ]);
});
