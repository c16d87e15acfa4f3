import { range } from 'es-toolkit';
import { v4 as uuid } from 'uuid';
import { launch, setClock } from '../../../../test/support/app';
import {
  aVisit,
  DISNEYSEA,
  FUJI_Q,
  FUJIYAMA,
  ride,
  seed,
  xp,
} from '../../../../test/support/visits';
import { ownId } from '../../domain/places/ownEntries';
import { ledgerOf } from '../../domain/progress/ledger';
import { addDays } from '../../domain/time';

const days = count =>
  range(count).map(day =>
    aVisit(`${addDays('2020-01-01', day)}T10:00+09:00`, { rides: [FUJIYAMA] }),
  );

async function withLog(visits) {
  const app = await launch();
  await seed(app, visits);
  return app;
}

async function readBack(device) {
  const app = await launch(device);
  const atLaunch = app.log.getState().ledger;
  await app.log.loadAll();
  return { ...app, atLaunch };
}

beforeEach(() => setClock('2027-01-07T09:00+09:00'));

describe('a failing write', () => {
  const day = [
    app => app.visits.checkIn(FUJI_Q),
    (app, id) => ride(app, id),
    (app, id) =>
      app.timeline.saveMeal(id, uuid(), { item: 'うどん', priceYen: 0, photo: null, time: null }),
    (app, id) => app.visits.checkIn(DISNEYSEA, { leaving: id }),
    (app, id) => ride(app, id, { count: 2 }),
    (app, id) => app.visits.remove(id),
  ];

  it.each(range(day.length))(
    'at step %i changes nothing, in memory or on the phone',
    async failing => {
      const app = await withLog(days(2));
      let id;
      for (const [index, step] of day.entries()) {
        if (index === failing) {
          const before = app.log.history();
          app.device.storage.failWrites();
          await expect(step(app, id)).rejects.toThrow('storage.writeFailed');
          app.device.storage.heal();
          expect(app.log.history()).toEqual(before);
          expect((await readBack(app.device)).log.history()).toEqual(before);
        }
        const result = await step(app, id);
        id ??= result;
      }
      const after = await readBack(app.device);
      expect(after.log.history()).toEqual(app.log.history());
      expect(after.atLaunch).toEqual(ledgerOf(after.log.history()));
    },
  );

  it('names a full phone, whose log still opens', async () => {
    const app = await withLog(days(3));
    const id = await app.visits.checkIn(FUJI_Q);
    app.device.storage.capacityBytes = 1;
    await expect(ride(app, id)).rejects.toThrow('storage.full');
    app.device.storage.values.delete('summary/head');
    setClock('2027-01-09T09:00+09:00');
    expect(xp(await launch(app.device))).toBe(xp(app));
  });

  it('keeps a visit deleted when only the removal of its key fails', async () => {
    const app = await launch();
    const id = await app.visits.checkIn(FUJI_Q);
    app.device.storage.failWrites({ after: 1 });
    await app.visits.remove(id);
    app.device.storage.heal();
    app.device.storage.values.delete('summary/head');
    const after = await readBack(app.device);
    expect(after.log.history()).toEqual([]);
    expect(after.faults.getState()).toEqual({});
  });
});

describe('reading', () => {
  it('never takes a failed read for an empty log', async () => {
    const { device } = await withLog(days(3));
    const stored = new Map(device.storage.values);
    device.storage.failReads();
    await expect(launch(device)).rejects.toThrow('storage.readFailed');
    expect(device.storage.values).toEqual(stored);
  });

  it.each([1, 2])('reports no record for %i failed reads in a row', async times => {
    const visits = days(9);
    const app = await launch((await withLog(visits)).device);
    app.device.storage.failReads({ after: 1, times });
    await app.log.loadAll();
    expect(app.faults.getState()).toEqual({});
    expect(app.log.history()).toHaveLength(9);
  });

  it('takes back the report of a record that opens after all', async () => {
    const visits = days(2);
    const { device } = await withLog(visits);
    const stored = new Map(device.storage.values);
    device.storage.values.set(`visit/${visits[0].id}`, '{');
    const app = await launch(device);
    expect(Object.keys(app.faults.getState())).toHaveLength(1);
    stored.forEach((value, key) => device.storage.values.set(key, value));
    await app.log.loadAll();
    expect(app.faults.getState()).toEqual({});
  });

  it('closes an active visit that was unreadable when the next one began', async () => {
    const { device, visits } = await launch();
    const key = `visit/${await visits.checkIn(FUJI_Q)}`;
    const text = device.storage.values.get(key);
    device.storage.values.set(key, '{');
    setClock('2027-01-07T10:00+09:00');
    await (await launch(device)).visits.checkIn(DISNEYSEA);
    device.storage.values.set(key, text);
    await readBack(device);
    expect((await launch(device)).log.history()).toMatchObject([
      { parkId: DISNEYSEA, status: 'active' },
      { parkId: FUJI_Q, status: 'closed' },
    ]);
  });

  it.each([
    ['cut short', text => text.slice(0, 40), 'unreadable'],
    ['of the wrong shape', text => text.replace('"rides":[', '"rides":[null,'), 'unreadable'],
    ['too large for Android', text => text + ' '.repeat(3_000_000), 'unreadable'],
    ['from a newer version', text => text.replace('"v":1', '"v":2'), 'newer'],
  ])(
    'reports a record that is %s, leaves it untouched and opens the rest',
    async (_, spoil, fault) => {
      const visits = days(3);
      const { device } = await withLog(visits);
      const key = `visit/${visits[1].id}`;
      const spoilt = spoil(device.storage.values.get(key));
      device.storage.values.set(key, spoilt);

      const app = await readBack(device);
      expect(app.faults.getState()).toEqual({ [key]: fault });
      expect(app.log.history()).toEqual([visits[2], visits[0]]);
      await app.visits.checkIn(FUJI_Q);
      await expect(seed(app, [visits[1]])).rejects.toThrow('storage.untouched');
      expect(device.storage.values.get(key)).toBe(spoilt);
    },
  );

  it.each([
    ['missing', values => values.delete('summary/year/2020')],
    ['unreadable', values => values.set(`summary/park/${FUJI_Q}`, '{')],
    [
      'wrong',
      values =>
        values.set('summary/head', '{"v":1,"data":{"activeId":null,"years":[],"parkIds":[]}}'),
    ],
  ])('rebuilds a summary that is %s', async (_, spoil) => {
    const app = await withLog(days(3));
    const id = await app.visits.checkIn(DISNEYSEA);
    spoil(app.device.storage.values);
    await readBack(app.device);
    const next = await launch(app.device);
    expect(next.log.getState()).toMatchObject({
      ledger: app.log.getState().ledger,
      active: { id },
      isComplete: false,
    });
  });

  it('sets unreadable settings aside before it writes new ones, and never writes over newer ones', async () => {
    const { device } = await launch();
    device.storage.values.set('settings', 'garbage');
    await (await launch(device)).settings.set({ language: 'ja' });
    expect([...device.storage.values.values()]).toContain('garbage');
    device.storage.values.set('settings', '{"v":2,"data":{}}');
    await expect((await launch(device)).settings.set({ language: 'ja' })).rejects.toThrow(
      'storage.newer',
    );
  });
});

describe('a picture that was picked but not saved', () => {
  async function picked() {
    const app = await launch();
    const visitId = await app.visits.checkIn(FUJI_Q);
    app.device.nextPick(['pixels']);
    const { files } = await app.photoFiles.pick('camera', 1);
    const filesLeft = async () => (await app.device.documents.list('photos')).length;
    return { app, visitId, files, filesLeft };
  }

  it('stays while its form may be open, and goes after a kill', async () => {
    const { app, filesLeft } = await picked();
    await app.log.loadAll();
    expect(await filesLeft()).toBe(2);
    await readBack(app.device);
    expect(await filesLeft()).toBe(0);
  });

  it('stays with a meal that outlives a kill, and once that is saved', async () => {
    const { app, visitId, files, filesLeft } = await picked();
    const draft = { item: 'うどん', priceYen: '', photo: files[0], time: null };
    await app.mealDraft.keep({ visitId, mealId: uuid(), draft });
    app.device.storage.values.delete('summary/head');
    const next = await readBack(app.device);
    await next.timeline.saveMeal(visitId, uuid(), { ...draft, priceYen: null });
    await next.mealDraft.close(visitId, files);
    await readBack(app.device);
    expect(await filesLeft()).toBe(2);
  });
});

describe('size', () => {
  it('launches a long log from a handful of visits, and saves a ride by writing one', async () => {
    const long = await withLog(days(1200));
    const id = await long.visits.checkIn(FUJI_Q);
    const app = await launch(long.device);
    expect(app.log.history().length).toBeLessThan(10);
    expect(xp(app)).toBe(1201 * 100 + 50 + 1200 * 10);

    const setMany = jest.spyOn(app.device.storage, 'setMany');
    await ride(app, id);
    expect(setMany.mock.calls.map(([entries]) => Object.keys(entries))).toEqual([[`visit/${id}`]]);
    await app.log.loadAll();
    expect(app.log.history()).toHaveLength(1201);
  });

  it('keeps a thousand own parks and their attractions within the phone’s limits', async () => {
    const named = (name, fields) => ({ id: ownId(uuid()), name: name.repeat(80), ...fields });
    const parks = range(1000).map(() => named('園', { timeZone: 'Asia/Tokyo' }));
    const attractions = parks.flatMap(({ id }) =>
      [...'山川海'].map(name => named(name, { parkId: id, genre: 'coaster' })),
    );
    const app = await withLog(days(1000).map((day, at) => ({ ...day, parkId: parks[at].id })));
    await app.catalog.own.update(own => ({ ...own, parks, attractions }));
    const { values, reads, writes } = app.device.storage;
    values.delete('summary/head');
    await launch(app.device);

    const next = await launch(app.device);
    expect(next.catalog.own.getState()).toEqual({ parks, attractions, merges: {} });
    expect(xp(next)).toBe(1000 * 160);
    const batches = [...reads, ...writes.map(({ keys }) => keys)];
    expect(Math.max(...batches.map(keys => keys.length))).toBeLessThan(500);
    expect(Math.max(...[...values.values()].map(text => Buffer.byteLength(text)))).toBeLessThan(
      500_000,
    );
  });

  it('splits a huge visit into values under 500 KB, and leaves none behind', async () => {
    const visit = aVisit('2027-01-06T10:00+09:00');
    visit.notes = range(400).map(index => ({
      id: uuid(),
      visitId: visit.id,
      at: visit.entryAt,
      text: '🎢'.repeat(1600 + index),
    }));
    const { device } = await withLog([visit]);
    for (const value of device.storage.values.values()) {
      expect(Buffer.byteLength(value)).toBeLessThan(500_000);
      expect(value.isWellFormed()).toBe(true);
    }
    const app = await readBack(device);
    expect(app.log.history()).toEqual([visit]);
    device.storage.failWrites({ after: 1 });
    await app.visits.remove(visit.id);
    expect([...device.storage.values.values()].join()).not.toContain('🎢');
  });
});
