import { randomUUID } from 'node:crypto';
import { LIMITS } from '@hanken/contract';
import { range } from 'es-toolkit';
import { DailyService } from '../src/photos/daily.service';
import { keyOf } from '../src/photos/photo-key';
import { useStage } from './support/stage';

const stage = useStage();

async function add(count: number, eligibleAt: string) {
  const account = await stage.prisma.account.create({ data: { email: randomUUID() } });
  const data = range(count).map(index => ({
    key: keyOf(randomUUID()),
    accountId: account.id,
    file: randomUUID(),
    parkId: 'seaside',
    takenOn: '2025-05-01',
    width: 4,
    height: 3,
    lot: index / count,
    eligibleAt: new Date(eligibleAt),
  }));
  await stage.prisma.photo.createMany({ data });
  return data.map(({ key }) => key);
}

async function draw(at: string | number) {
  return (await stage.api.app.get(DailyService).draw(new Date(at))).map(({ key }) => key);
}

it('keeps one full set from midnight to midnight in Japan', async () => {
  await add(200, '2025-05-02T04:00+09:00');
  const first = await draw('2025-06-01T00:00+09:00');
  await add(50, '2025-06-01T04:00+09:00');

  expect(new Set(first).size).toBe(LIMITS.dailyPhotos);
  expect(await draw('2025-06-01T23:59:59+09:00')).toEqual(first);
  expect(await draw('2025-05-31T23:59:59+09:00')).not.toEqual(first);
});

it('takes newly eligible photos at once until it is full', async () => {
  await add(3, '2025-05-02T04:00+09:00');
  const dawn = await add(2, '2025-06-01T04:00+09:00');
  await add(40, '2025-06-01T12:00+09:00');

  const night = await draw('2025-06-01T03:59:59+09:00');
  expect(night).toHaveLength(3);
  expect(await draw('2025-06-01T04:00+09:00')).toEqual([...night, ...dawn]);
  const evening = await draw('2025-06-01T18:00+09:00');
  expect(evening).toHaveLength(LIMITS.dailyPhotos);
  expect(evening.slice(0, 5)).toEqual([...night, ...dawn]);
});

it('replaces a hidden photo and keeps the rest', async () => {
  await add(30, '2025-05-02T04:00+09:00');
  const [key, ...rest] = await draw('2025-06-01T09:00+09:00');
  await stage.prisma.photo.update({ where: { key }, data: { hidden: true } });
  expect(await draw('2025-06-01T10:00+09:00')).toEqual([...rest, expect.not.stringMatching(key)]);
});

it('gives every photo its turn', async () => {
  const keys = await add(60, '2025-05-02T04:00+09:00');
  const days = await Promise.all(range(30).map(day => draw(Date.UTC(2025, 5, day))));
  expect(new Set(days.flat())).toEqual(new Set(keys));
});
