import { range } from 'es-toolkit';
import { riddenBefore, wholeLog } from '../../../../test/support/statsLogs';
import { aVisit, FUJIYAMA } from '../../../../test/support/visits';
import { wrappedOf } from './wrapped';

const on = (date: string, fields = {}) => aVisit(`${date}T09:00+09:00`, fields);
const photos = (name: string, count: number) => range(count).map(index => ({ id: name + index }));
const may = (visits, today = '2026-06-01') => wrappedOf(wholeLog(visits), '2026-05', today);

test('pages with nothing to say are skipped, and the story still ends on the one to share', () => {
  expect(may([on('2020-01-01'), on('2026-05-02')]).pages).toEqual(['totals', 'topPark', 'finale']);
});

test('walking straight on is no longest wait', () => {
  expect(may([on('2026-05-02', { rides: [{ waitMin: 0 }] })]).pages).not.toContain('longestWait');
});

test('a full month has every page', () => {
  const full = on('2026-05-02', {
    rides: [{ waitMin: 45 }],
    companions: ['Aki'],
    photos: photos('a', 1),
  });
  expect(may([on('2026-04-30'), full]).pages.join(' ')).toBe(
    'totals topPark topRide longestWait companions firsts photos comparison finale',
  );
});

test('a month is not said to fall short of the last until it is over', () => {
  const behind = [on('2026-04-29'), on('2026-04-30'), on('2026-05-01')];
  expect(may(behind, '2026-05-02').pages).not.toContain('comparison');
  expect(may([...behind, on('2026-05-02')], '2026-05-02').pages).toContain('comparison');
  expect(may(behind, '2026-06-01').pages).toContain('comparison');
});

test('"ridden before" is no part of a story', () => {
  const log = wholeLog([on('2026-05-02')], riddenBefore(FUJIYAMA));
  const { stats, pages } = wrappedOf(log, '2026', '2027-01-01');
  expect(stats).toMatchObject({ coasters: 0, rides: 0, newCoasters: [] });
  expect(pages).not.toContain('topRide');
});

test('the collage takes from every visit before it takes more from one', () => {
  const { collage, photoCount } = may([
    on('2026-05-01', { photos: photos('a', 9) }),
    on('2026-05-02', { photos: photos('b', 1) }),
    on('2026-05-03', { photos: photos('c', 2) }),
  ]);
  expect(collage.map(({ photo }) => photo.id)).toEqual(['a0', 'a1', 'b0', 'c0', 'c1']);
  expect(photoCount).toBe(12);
});
