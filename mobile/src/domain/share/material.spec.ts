import { riddenBefore, wholeLog } from '../../../../test/support/statsLogs';
import { aVisit, FUJIYAMA, TAKABISHA } from '../../../../test/support/visits';
import { materialOf } from './material';

const visit = aVisit('2026-05-02T09:00+09:00', { rides: [FUJIYAMA] });
const log = wholeLog([visit], riddenBefore(FUJIYAMA, TAKABISHA));
const materialFor = subject => materialOf(log, [], subject, visit.date);

test('a deleted visit and a period with no visit have nothing to share', () => {
  expect([{ visitId: 'gone' }, { period: '2026-04' }].map(materialFor)).toEqual([null, null]);
});

test('"ridden before" is stamped once in the passport of all time, and in no year’s', () => {
  const logged = { id: FUJIYAMA, count: 1 };
  expect(materialFor({ visitId: visit.id }).coasters).toMatchObject([
    logged,
    { id: TAKABISHA, count: 0 },
  ]);
  expect(materialFor({ period: '2026' }).coasters).toMatchObject([logged]);
});
