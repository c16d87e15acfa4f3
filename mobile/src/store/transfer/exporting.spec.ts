import { sortBy } from 'es-toolkit';
import { v4 as uuid } from 'uuid';
import { generateLog, SAMPLES } from '../../../../dev/samples/generateLog';
import { launch, setClock } from '../../../../test/support/app';
import { importFile, launchPro, previewFile } from '../../../../test/support/imports';
import { aVisit, FUJI_Q, ride, seed, TAKABISHA } from '../../../../test/support/visits';

let app;
beforeEach(async () => {
  setClock('2026-05-02T09:02:30+09:00');
  app = await launch();
});
afterEach(() => jest.restoreAllMocks());

async function exported(...tables) {
  await app.exporter.share(tables);
  return app.device.shared.at(-1).files;
}

const linesOf = bytes => Buffer.from(bytes).toString().split('\r\n');

it('writes visits, rides and meals for a free user, on the park’s clock', async () => {
  await app.settings.update(settings => ({ ...settings, language: 'ja' }));
  const id = await app.visits.checkIn(FUJI_Q, { companions: ['@aki', '母'] });
  setClock('2026-05-03T01:00+09:00');
  await ride(app, id, { time: '00:30', waitMin: 0, seat: '1-2', note: '=1+1' });
  await ride(app, id, { time: '09:50', count: 3, seat: 'front' });
  await app.timeline.saveMeal(id, uuid(), {
    item: '+チュロス',
    priceYen: 0,
    photo: null,
    time: '12:30',
  });
  await app.timeline.saveNote(id, uuid(), { text: '快晴, "最高"', time: '14:10' });
  await app.visits.setDetails(id, { weather: 'sunny', note: '-5℃' });
  await app.visits.checkOut(id);

  expect((await exported('rides', 'visits', 'meals')).map(linesOf)).toEqual([
    [
      '\ufeff日付,時刻,パーク,アトラクション,ジャンル,回数,待ち時間（分）,座席,メモ,入園時刻,タイムゾーン,パークID,アトラクションID',
      '2026-05-02,09:50,富士急ハイランド,FUJIYAMA,コースター,3,,前方,,09:02,Asia/Tokyo,fuji-q-highland,fuji-q-highland.fujiyama',
      `2026-05-02,24:30,富士急ハイランド,FUJIYAMA,コースター,1,0,"'1-2","'=1+1",09:02,Asia/Tokyo,fuji-q-highland,fuji-q-highland.fujiyama`,
      '',
    ],
    [
      '\ufeff日付,パーク,入園時刻,退園時刻,天気,同行者,ライド数,食事数,写真数,この日のメモ,メモ,タイムゾーン,パークID',
      `2026-05-02,富士急ハイランド,09:02,25:00,晴れ,"'@aki, 母",4,1,0,"'-5℃","14:10 快晴, ""最高""",Asia/Tokyo,fuji-q-highland`,
      '',
    ],
    [
      '\ufeff日付,時刻,パーク,メニュー名,金額（円）,タイムゾーン,パークID',
      `2026-05-02,12:30,富士急ハイランド,"'+チュロス",0,Asia/Tokyo,fuji-q-highland`,
      '',
    ],
  ]);
});

it('starts each export afresh', async () => {
  await seed(app, [aVisit('2025-05-17T09:00+09:00', { rides: [TAKABISHA] })]);
  expect(await exported('rides')).toEqual(await exported('rides'));
});

it('says so when the file can’t be written, and shares nothing', async () => {
  jest.spyOn(app.device.cache, 'appendBytes').mockRejectedValue(new Error('ENOSPC'));
  await expect(app.exporter.share(['rides'])).rejects.toThrow('export.failed');
  expect(app.device.shared).toEqual([]);
});

describe.each(['en', 'ja'])('the rides file in %s', language => {
  const minuteOf = at => at.slice(0, 16);
  const contentOf = ({ log, catalog, credits }) => ({
    own: catalog.own.getState().parks,
    attractions: sortBy(catalog.own.getState().attractions, ['id']),
    credits: Object.keys(credits.getState()).sort(),
    visits: log.history().map(({ parkId, date, timeZone, entryAt, rides }) => ({
      visit: [parkId, date, timeZone, minuteOf(entryAt)],
      rides: sortBy(rides, ['at']).map(({ id, visitId, at, ...rest }) => ({
        ...rest,
        at: minuteOf(at),
      })),
    })),
  });

  let file;
  beforeEach(async () => {
    await app.settings.update(settings => ({ ...settings, language }));
    app.device.locale.timeZone = () => 'Europe/Paris';
    const parkId = await app.catalog.addPark('=Disneyland');
    const add = (at, name) => app.catalog.addAttraction(at, { name, genre: 'water' });
    const texts = ['=SUM(A1)', "'+1", '-', '@a, "b"\nc', '007', 'Total', '🎢'];
    const names = await Promise.all([...texts, 'Gemini [left]'].map(name => add(parkId, name)));
    const twin = await add(FUJI_Q, 'Fujiyama');
    const marks = [TAKABISHA, await add(FUJI_Q, 'Only marked')];
    await app.credits.update(() =>
      Object.fromEntries(marks.map(id => [id, { addedAt: '2026-01-01T00:00:00.000Z' }])),
    );
    await seed(app, [
      ...generateLog({ ...SAMPLES.fan, now: Date.now(), language, visitsWithPhotos: 0 }),
      aVisit('2001-03-25T01:10+01:00', { parkId, timeZone: 'Europe/Paris', rides: names }),
      aVisit('2000-05-17T09:00+09:00', { rides: texts.map(text => ({ seat: text, note: text })) }),
      aVisit('2000-05-17T17:00+09:00', { rides: [twin, twin, { seat: 'back' }] }),
    ]);
    const tonight = await app.visits.checkIn(FUJI_Q);
    setClock('2026-05-03T00:30+09:00');
    await ride(app, tonight);
    [file] = await exported('rides');
  });

  it('imports into an empty log as it was, asking nothing', async () => {
    const other = await launchPro();
    const { unresolved } = await importFile(other, file);
    expect(unresolved).toEqual([]);
    expect(contentOf(other)).toEqual(contentOf(app));
  });

  it('adds nothing to the log that it came from', async () => {
    const { plan } = await previewFile(app, file);
    expect(plan.rows).toEqual({ read: 581, imported: 0, duplicate: 581, unresolved: 0 });
  });
});
