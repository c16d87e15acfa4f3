import writeExcelFile from 'write-excel-file/universal-single-thread';
import { launch, setClock } from '../../../../test/support/app';
import { answerName, causesOf, previewFile, ridesOf } from '../../../../test/support/imports';

let app;
beforeEach(async () => {
  setClock('2026-05-02T12:00+09:00');
  app = await launch();
});
afterEach(() => jest.restoreAllMocks());

const preview = (...lines) => previewFile(app, lines);
const idsOf = ({ list }) => list.rides.map(ride => ride.attractionId);
const datesOf = ({ list }) => list.rides.map(ride => ride.date);
const countsOf = ({ list }) => list.rides.map(ride => ride.count);

describe('a list of credits', () => {
  it.each([
    ['Coaster,Park,Date', 'Maverick,Cedar Point,2018-06-14', 'Raptor,Cedar Point,'],
    ['First ridden,Park,Coaster', '2018-06-14,Cedar Point,Maverick', ',,Raptor'],
    [
      'Date,Park,Coaster',
      ...Array(3).fill('2018-06-14,Cedar Point,Maverick'),
      ',Cedar Point,Raptor',
    ],
  ])('under %s lends no date to an undated row', async (...lines) => {
    expect(datesOf(await preview(...lines)).slice(-2)).toEqual(['2018-06-14', null]);
  });

  it('in a workbook gets no day where the cell shows only a month', async () => {
    const rows = ['mmm-yy', 'yyyy"年"m"月"', 'd-mmm-yy'].map(format => [
      'Takabisha',
      { value: 43617, format },
    ]);
    const book = await writeExcelFile([['Coaster', 'Date'], ...rows]).toBlob();
    const file = new Uint8Array(await book.arrayBuffer());
    expect(datesOf(await previewFile(app, file))).toEqual([null, null, '2019-06-01']);
  });

  it('that writes its parks out lends none to a row without one', async () => {
    const rows = ['Maverick', 'Raptor', 'Gemini'].map(name => `${name},Cedar Point`);
    const result = await preview('Coaster,Park', ...rows, 'Corkscrew,', 'Takabisha,');
    expect(causesOf(result)).toEqual(['5 whichAttraction']);
    expect(idsOf(result)[3]).toBe('fuji-q-highland.takabisha');
  });

  it.each([
    ['Count', [101, 102, 103, 104]],
    ['Count', [4, 3, 2, 1]],
    ['回数（通算）', [31, 12, 7, 9]],
    ['回数', ['初', '2回目', '3回目', '４回目']],
  ])('does not take %s %j for a day’s rides', async (heading, counts) => {
    const rows = counts.map(count => `${count},Jaws,USJ,2025-05-17`);
    expect(countsOf(await preview(`${heading},Ride,Park,Date`, ...rows))).toEqual([1, 1, 1, 1]);
  });

  it('takes no numbering for names, no length for a time and no timestamp for the date', async () => {
    const { list } = await preview(
      'Timestamp,Coaster #,Coaster name,Park #,Park,Date,Ride time',
      '2025/06/01 21:00:00,1,Maverick,1,Cedar Point,2018-06-14,2:30',
    );
    expect(list.rides).toMatchObject([
      { attractionId: 'cedar-point.maverick', date: '2018-06-14', time: null },
    ]);
  });

  it.each([
    ['Status', 'Ridden', 'Want to ride', 1],
    ['Credit?', 'Y', 'N', 1],
    ['状況', '乗車済', '未乗車', 1],
    ['制覇', '○', '', 1],
    ['', 'TRUE', 'FALSE', 1],
    ['Operating?', 'Yes', 'No', 2],
    ['Status', 'Operating', 'Defunct', 2],
    ['', '○', '', 2],
  ])('under “%s”, with %s and “%s”, has %i', async (heading, first, second, credits) => {
    const lines = [
      `${heading},Coaster,Park`,
      `${first},Fujiyama,富士急`,
      `${second},高飛車,富士急`,
    ];
    expect((await preview(...lines)).plan.credits).toHaveLength(credits);
  });

  it.each([
    ['1. Raptor (Cedar Point)', '2. Raptor (Gardaland)', '3. Maverick (Zzyzx Gardens)'],
    ['Raptor - Cedar Point', 'Raptor - Gardaland', 'Maverick - Zzyzx Gardens'],
    ['Cedar Point', 'Raptor', '', 'Gardaland', 'Raptor', '', 'Zzyzx Gardens', 'Maverick'],
    ['Cedar Point:', '- Raptor', 'Gardaland:', '- Raptor', 'Zzyzx Gardens:', '- Maverick'],
    ['【Cedar Point】', '・Raptor', '【Gardaland】', '・Raptor', '【Zzyzx Gardens】', '・Maverick'],
  ])('may name its parks as in %s', async (...lines) => {
    const result = await preview(...lines);
    expect(idsOf(result)).toEqual(['cedar-point.raptor', 'gardaland.raptor']);
    expect(result.list.unresolved).toMatchObject([
      { cause: 'unknownPark', value: 'Zzyzx Gardens' },
    ]);
  });

  it('may have brackets and dashes within its names', async () => {
    const result = await preview(
      'Big Thunder Mountain - Disneyland Park (Paris)',
      'Space Mountain (Disneyland Park (California))',
      'Hollywood Dream - The Ride (USJ)',
    );
    expect(result.list.rides.map(ride => ride.parkId)).toEqual([
      'disneyland-paris',
      'disneyland',
      'universal-studios-japan',
    ]);
  });

  it('may have a column for each park', async () => {
    expect(idsOf(await preview('Cedar Point,Gardaland', 'Raptor,Raptor', 'Maverick,'))).toEqual([
      'cedar-point.raptor',
      'gardaland.raptor',
      'cedar-point.maverick',
    ]);
  });

  it.each([
    ['Fujiyama,富士急', 'coaster'],
    ['Jaws,USJ', 'other'],
  ])('beside %s, adds what the catalog lacks as %s', async (known, genre) => {
    await preview('Name,Park', known, 'Twister,Zzyzx Gardens');
    const { plan } = await answerName(app, 'Zzyzx Gardens', { kind: 'own' });
    expect(plan.newEntries.attractions).toMatchObject([{ name: 'Twister', genre }]);
  });
});

describe('a diary', () => {
  it.each([
    ['日付,パーク,乗ったもの', '"FUJIYAMA、高飛車×2"'],
    ['Date,Park,Rides', '"Fujiyama, Takabisha x2"'],
    ['日付,パーク,ライド', '"・FUJIYAMA\n・高飛車（２回）"'],
    ['日付,パーク,アトラクション①,アトラクション②', 'FUJIYAMA,高飛車 2回'],
    ['Date,Park,Ride', 'Fujiyama,Takabisha (2x)'],
  ])('under %s may hold a day’s rides in one row', async (header, rides) => {
    const result = await preview(header, `2025/5/17,富士急,${rides}`, '2025/6/1,USJ,Jaws');
    expect(ridesOf(result)).toEqual([
      '2025-05-17 fujiyama ×1',
      '2025-05-17 takabisha ×2',
      '2025-06-01 jaws ×1',
    ]);
    expect(result.plan.rows).toEqual({ read: 3, imported: 3, duplicate: 0, unresolved: 0 });
  });

  it('does not share out one count among several rides', async () => {
    const result = await preview('date,park,ride,count', '2025-05-17,富士急,FUJIYAMA、高飛車,2');
    expect(result.plan.rows).toMatchObject({ imported: 0, unresolved: 1 });
  });

  it('keeps a name whole that only looks like a list or a count', async () => {
    const parkId = await app.catalog.addPark('Zzyzx');
    const add = name => app.catalog.addAttraction(parkId, { name, genre: 'flat' });
    const ids = [await add('Up, Up and Away'), await add('Spinner x2')];
    const result = await preview(
      'park,ride',
      'Zzyzx,"Up, Up and Away"',
      'Zzyzx,Spinner x2',
      '富士急,"Fujiyama, Takabisha"',
    );
    expect(idsOf(result).slice(0, 2)).toEqual(ids);
  });

  it('keeps a pass that stands for the wait in the note', async () => {
    const rows = ['DPA', '20分(PP)', '5分以内'].map(wait => `2025/5/17,USJ,ジョーズ,${wait}`);
    const { list } = await preview('インパ日,パーク,乗り物,並んだ時間', ...rows);
    expect(list.rides).toMatchObject([
      { waitMin: null, note: 'DPA' },
      { waitMin: 20, note: '(PP)' },
      { waitMin: 5, note: '' },
    ]);
  });

  it.each([
    ['11:30', 13],
    ['23:30', 1],
  ])('after %s, reads 1:15 as in hour %i', async (before, hour) => {
    const rows = [before, '1:15'].map(time => `2025-05-17,USJ,Jaws,${time}`);
    const { list } = await preview('date,park,ride,time', ...rows);
    expect(list.rides[1].time).toBe(hour * 60 + 15);
  });
});
