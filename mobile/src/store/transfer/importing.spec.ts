import { range, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { createTestBilling } from '../../../../test/doubles/testBilling';
import { launch, setClock } from '../../../../test/support/app';
import { answerName, importFile, launchPro, previewFile } from '../../../../test/support/imports';
import {
  aVisit,
  FUJI_Q,
  FUJIYAMA,
  ride,
  seed,
  TAKABISHA,
  xp,
} from '../../../../test/support/visits';
import { addDays } from '../../domain/time';

const HEADER = 'date,park,ride,count,wait,time';
const DAY = '2025-05-17,富士急';

let app;
beforeEach(async () => {
  setClock('2026-05-02T12:00+09:00');
  app = await launchPro();
});
afterEach(() => jest.restoreAllMocks());

const allRides = ({ log }) => log.history().flatMap(visit => visit.rides);

async function restart({ device }) {
  const next = await launchPro(device);
  await Promise.all([next.log.loadAll(), next.importer.receipts.open()]);
  return next;
}

describe('importing', () => {
  it('makes a closed, back-filled visit of each day at each park', async () => {
    await importFile(app, [
      HEADER,
      `${DAY},Fujiyama,3,45,11:20`,
      `${DAY},Takabisha,1,,0:30`,
      '2025-05-17,USJ,Jaws',
    ]);
    expect((await restart(app)).log.history()).toMatchObject([
      {
        parkId: FUJI_Q,
        date: '2025-05-17',
        entryAt: '2025-05-17T02:20:00.000Z',
        exitAt: null,
        status: 'closed',
        isBackfilled: true,
        rides: [
          { attractionId: FUJIYAMA, count: 3, waitMin: 45 },
          { at: '2025-05-17T15:30:00.000Z' },
        ],
      },
      { parkId: 'universal-studios-japan', entryAt: '2025-05-17T01:00:00.000Z' },
    ]);
  });

  it('marks undated rows "ridden before", with no day, ride or XP', async () => {
    const { plan } = await importFile(app, [
      HEADER,
      '2019,富士急,Fujiyama,80',
      '?,富士急,Fujiyama',
    ]);
    expect(Object.keys(app.credits.getState())).toEqual([FUJIYAMA]);
    expect(plan.rows).toEqual({ read: 2, imported: 1, duplicate: 1, unresolved: 0 });
    expect(xp(app)).toBe(0);
  });

  it('splits a count over 50, which stays one wait', async () => {
    await importFile(app, [HEADER, `${DAY},Fujiyama,120,45`]);
    expect(allRides(app).map(({ count, waitMin }) => [count, waitMin])).toEqual([
      [50, 45],
      [50, null],
      [20, null],
    ]);
  });

  it('previews for free, and keeps the answers until Pro is bought', async () => {
    const free = await launch(undefined, { billing: createTestBilling() });
    await previewFile(free, [HEADER, '2019-03-20,Disneyland,Space Mountain']);
    await answerName(free, 'Disneyland', { kind: 'entry', id: 'tokyo-disneyland' });
    await expect(free.importer.commit()).rejects.toMatchObject({ feature: 'import' });
    expect(allRides(free)).toEqual([]);

    await free.pro.purchase((await free.pro.getPlans())[0].id);
    await free.importer.commit();
    expect(allRides(free)).toMatchObject([{ attractionId: 'tokyo-disneyland.space-mountain' }]);
  });

  it('never disturbs the active visit', async () => {
    const id = await app.visits.checkIn(FUJI_Q);
    await ride(app, id);
    const { active } = app.log.getState();
    const { plan } = await importFile(app, [
      HEADER,
      '2026-05-02,富士急,Fujiyama',
      '2026-05-02,富士急,Takabisha',
    ]);
    expect(app.log.getState().active).toBe(active);
    expect(plan.rows).toMatchObject({ imported: 1, duplicate: 1 });
  });

  it('adds once for a double press, with one celebration', async () => {
    const stop = app.badges.start();
    const celebrations = jest.fn();
    app.badges.celebration.subscribe(celebrations);
    await previewFile(app, [
      HEADER,
      ...range(250).map(n => `${addDays('2020-01-01', n)},富士急,Fujiyama`),
    ]);
    await Promise.all([app.importer.commit(), app.importer.commit()]);
    stop();
    expect(allRides(app)).toHaveLength(250);
    expect(celebrations).toHaveBeenCalledTimes(1);
  });

  it('adds an unknown park as the user’s own, with its coasters', async () => {
    const file = ['date,park,coaster', '2025-05-17,Zzyzx Gardens,Wild Mouse', ',,WILD MOUSE'];
    await previewFile(app, file);
    await answerName(app, 'Zzyzx Gardens', { kind: 'own' });
    await app.importer.commit();
    const { parks, attractions } = app.catalog.own.getState();
    expect(attractions).toMatchObject([
      { name: 'Wild Mouse', genre: 'coaster', parkId: parks[0].id },
    ]);
    expect((await previewFile(app, file)).plan.rows).toMatchObject({ read: 2, duplicate: 2 });
  });
});

describe('duplicates', () => {
  it('keeps identical rows apart, and adds only what a longer file has gained', async () => {
    const row = `${DAY},Fujiyama,1,30`;
    await importFile(app, [HEADER, row, row]);
    expect(allRides(app)).toHaveLength(2);
    const { plan } = await importFile(app, [HEADER, row, row, row]);
    expect(plan.rows).toMatchObject({ imported: 1, duplicate: 2 });
    expect(app.log.history().map(visit => visit.rides.length)).toEqual([3]);
  });

  it('knows the rides that were logged by hand, and adds the rest to their visit', async () => {
    await seed(app, [aVisit('2025-05-17T09:00+09:00', { rides: [{ waitMin: 45 }, FUJIYAMA] })]);
    const { plan } = await importFile(app, [
      HEADER,
      `${DAY},Fujiyama,3`,
      `${DAY},Fujiyama,1,,15:00`,
    ]);
    expect(plan).toMatchObject({ rides: 2, newVisits: 0 });
    expect(app.log.history()).toMatchObject([{ isBackfilled: false }]);
  });

  it('adds nothing the second time, whatever the log held', async () => {
    const row = fc.tuple(
      fc.constantFrom('2025-05-17', '2025-05-17', '2019'),
      fc.constant('富士急'),
      fc.constantFrom('Fujiyama', 'Fujiyama', 'Takabisha'),
      fc.constantFrom(1, 2, 3, 60),
      fc.constantFrom('', 0, 45),
      fc.constantFrom('', '10:00', '15:30', '0:30'),
    );
    const file = fc
      .array(row, { minLength: 1, maxLength: 10 })
      .map(rows => [HEADER, ...rows.map(String)]);
    await fc.assert(
      fc.asyncProperty(file, file, async (earlier, lines) => {
        const phone = await launchPro();
        await importFile(phone, earlier);
        const before = sumBy(allRides(phone), ({ count }) => count);
        const { plan } = await importFile(phone, lines);
        expect(sumBy(allRides(phone), ({ count }) => count)).toBe(before + plan.rides);
        expect((await previewFile(phone, lines)).plan.rows.duplicate).toBe(lines.length - 1);
      }),
      { seed: 7, numRuns: 300 },
    );
  }, 120_000);
});

describe('undo', () => {
  it('removes only that import’s records, also after a restart', async () => {
    await seed(app, [aVisit('2025-05-17T09:00+09:00', { rides: [FUJIYAMA] })]);
    await importFile(app, [HEADER, '2024-01-05,USJ,Jaws', '2019,USJ,Jaws'], 'first.csv');
    const before = { rides: allRides(app), credits: app.credits.getState(), xp: xp(app) };
    await previewFile(app, [
      HEADER,
      `${DAY},Takabisha`,
      '2024-01-05,USJ,フラダイ',
      '2023-02-03,Zzyzx,Mouse',
      '2019,富士急,Fujiyama',
      '2019,USJ,Jaws',
    ]);
    await answerName(app, 'Zzyzx', { kind: 'own' });
    await app.importer.commit();

    const next = await restart(app);
    await next.importer.undo(next.importer.receipts.getState().receipts[0]);
    const last = await restart(next);
    expect({ rides: allRides(last), credits: last.credits.getState(), xp: xp(last) }).toEqual(
      before,
    );
    expect(last.catalog.own.getState()).toMatchObject({ parks: [], attractions: [] });
    expect(last.importer.receipts.getState().receipts).toMatchObject([{ fileName: 'first.csv' }]);
  });

  it('keeps a visit that the user has added to, and the entries that it needs', async () => {
    await previewFile(app, [HEADER, '2023-02-03,Zzyzx,Mouse']);
    await answerName(app, 'Zzyzx', { kind: 'own' });
    await app.importer.commit();
    await app.visits.setDetails(app.log.history()[0].id, { note: 'Birthday' });
    await app.importer.undo(app.importer.getState().result.receipt);
    expect(app.log.history()).toMatchObject([{ note: 'Birthday', rides: [] }]);
    expect(app.catalog.own.getState()).toMatchObject({
      parks: [{ name: 'Zzyzx' }],
      attractions: [],
    });
  });
});

describe.each(range(7))('an import whose write number %i fails', after => {
  const file = [
    HEADER,
    ...range(250).map(n => `${addDays('2020-01-01', n)},富士急,Zzyzx`),
    '2019,富士急,Takabisha',
  ];

  async function run(phone) {
    const { list } = await previewFile(phone, file);
    if (list.names.length > 0) {
      await answerName(phone, 'Zzyzx', { kind: 'own' });
    }
    await phone.importer.commit();
  }

  beforeEach(async () => {
    await app.log.loadAll();
    app.device.storage.failWrites({ after });
    await expect(run(app)).rejects.toThrow('storage.');
    app.device.storage.heal();
  });

  it('can be tried again from the same preview', async () => {
    await app.importer.commit();
    expect(allRides(app)).toHaveLength(250);
    expect(app.catalog.own.getState().attractions).toHaveLength(1);
  });

  it('can be run again after a restart, and is then undone as one', async () => {
    const next = await restart(app);
    await run(next);
    expect(allRides(next)).toHaveLength(250);
    expect(Object.keys(next.credits.getState())).toEqual([TAKABISHA]);
    const { receipts } = next.importer.receipts.getState();
    expect(receipts).toMatchObject([{ isFinished: true, rides: 250 }]);

    await next.importer.undo(receipts[0]);
    expect([
      next.log.history(),
      next.credits.getState(),
      next.catalog.own.getState().attractions,
    ]).toEqual([[], {}, []]);
  });
});
