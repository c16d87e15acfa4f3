import { PATHS } from '@hanken/contract';
import { chunk, countBy, delay, range, sumBy } from 'es-toolkit';
import sharp from 'sharp';
import { keyOf } from '../../src/photos/photo-key';
import { outcome, type Client } from './client';
import { eventually } from './eventually';
import { canvas } from './fixtures';
import { FROM_SOURCE, serve } from './serve';
import type { Stage } from './stage';
import { Visitor } from './visitor';

const CONNECTIONS = 200;
const MOST_ACTIONS = 100_000;

interface Plan {
  outages: number;
  stop(): unknown;
  start(): unknown;
  /** How many are acknowledged before each outage, and after the last. */
  uploadsBetween: number;
  photoWidth: number;
  settings?: Record<string, string>;
}

/** Keeps one server busy through outages of its database, then checks all that it acknowledged. */
export async function holdLoadThrough(stage: Stage, plan: Plan) {
  const { api, child, lines } = await serve(stage, FROM_SOURCE, plan.settings);
  const pictures = await Promise.all(
    range(plan.photoWidth, plan.photoWidth - 20, -1).map(async width => ({
      width,
      jpeg: await canvas(width, plan.photoWidth * 0.75)
        .jpeg()
        .toBuffer(),
    })),
  );
  const visitors = range(CONNECTIONS).map(() => new Visitor(api.url, stage.mail.inbox, pictures));
  await inBatches(visitors, async visitor => expect(await visitor.signIn()).toBe(true));

  const timings = await drive(visitors, plan).finally(() =>
    expect(lines.filter(line => !line.startsWith('{') || line.includes('internal_'))).toEqual([]),
  );
  const connections = sumBy(visitors, ({ sockets }) => sockets.size);
  expect(connections).toBe(CONNECTIONS);
  await audit(stage, api, visitors);
  child.kill();

  const uploads = visitors.flatMap(visitor => visitor.uploads);
  const signOuts = sumBy(visitors, ({ signedOut }) => signedOut.length);
  return { connections, ...timings, uploads: countBy(uploads, ({ state }) => state), signOuts };
}

async function inBatches<T>(items: T[], work: (item: T) => Promise<unknown>) {
  for (const batch of chunk(items, 20)) {
    await Promise.all(batch.map(work));
  }
}

async function drive(visitors: Visitor[], { outages, stop, start, uploadsBetween }: Plan) {
  const figures = { done: 0, refused: 0, slowestMs: 0, recoveryMs: [] as number[] };
  const acknowledged = () =>
    sumBy(visitors, ({ uploads }) => uploads.filter(({ key }) => key).length);
  let isOver = false;

  async function keepActing(visitor: Visitor) {
    while (!isOver && figures.done + figures.refused < MOST_ACTIONS) {
      const began = Date.now();
      const isDone = await visitor.act();
      figures[isDone ? 'done' : 'refused']++;
      figures.slowestMs = Math.max(figures.slowestMs, Date.now() - began);
      await delay(isDone ? 0 : 250);
    }
  }

  function risen(count: () => number, by: number) {
    const goal = count() + by;
    return eventually(() => isOver || expect(count()).toBeGreaterThanOrEqual(goal));
  }

  async function playOutages() {
    await risen(acknowledged, uploadsBetween);
    for (let played = 0; played < outages && !isOver; played++) {
      await stop();
      await risen(() => figures.refused, CONNECTIONS);
      await start();
      const started = Date.now();
      await risen(acknowledged, 1);
      figures.recoveryMs.push(Date.now() - started);
      await risen(acknowledged, uploadsBetween);
    }
  }

  const work = [playOutages(), ...visitors.map(keepActing)];
  await Promise.allSettled(work.map(each => each.finally(() => (isOver = true))));
  await Promise.all(work);
  expect(figures.done + figures.refused).toBeLessThan(MOST_ACTIONS);
  return figures;
}

async function audit(stage: Stage, api: Client, visitors: Visitor[]) {
  const rows = new Set((await stage.prisma.photo.findMany()).map(({ key }) => key));
  const latecomer = await api.signIn();

  await inBatches(visitors, async ({ uploads, signedOut, user }) => {
    for (const { id, width, state } of uploads) {
      const key = keyOf(id);
      if (state === 'stored') {
        expect(rows.has(key)).toBe(true);
        const { body } = await api.image(key).expect(200);
        const { info } = await sharp(body).raw().toBuffer({ resolveWithObject: true });
        expect(info.width).toBe(width);
        await api.http.get(PATHS.thumbnail(key)).expect(200);
      } else if (state === 'withdrawn') {
        expect(rows.has(key)).toBe(false);
        await api.image(key).expect(404);
        expect(outcome(await api.upload(latecomer, { id }))).toBe('photo_withdrawn');
      }
    }
    for (const revoked of signedOut) {
      await api.logout(revoked).expect(401);
    }
    if (user) {
      await api.logout(user).expect(204);
    }
  });

  await stage.sweepLooseFiles();
  expect(await stage.files()).toHaveLength(2 * rows.size);
}
