import { launch, setClock } from '../../../../test/support/app';
import { causesOf, previewFile, ridesOf } from '../../../../test/support/imports';

let app;
beforeEach(async () => {
  setClock('2026-05-02T12:00+09:00');
  app = await launch();
});
afterEach(() => jest.restoreAllMocks());

const preview = (...lines) => previewFile(app, lines);
const current = () => app.importer.getState().preview;
const rolesOf = ({ layout }) => layout.columns.map(({ role }) => role);

describe('columns', () => {
  it('are told from their values under headings it does not know', async () => {
    const result = await preview(
      'Datum,Freizeitpark,Bahn,Punkte',
      '17.05.2025,Fuji-Q Highland,Fujiyama,4',
      '17.05.2025,Fuji-Q Highland,Takabisha,3',
    );
    expect(ridesOf(result)).toEqual(['2025-05-17 fujiyama ×1', '2025-05-17 takabisha ×1']);
    expect(causesOf(result)).toEqual([]);
  });

  it('are told from their values with no header, and the first row is kept', async () => {
    const result = await preview(
      '1,Fujiyama,富士急,2025/5/17,10:30,3,45,done',
      '2,Jaws,USJ,2025/11/23,9:05,1,20,done',
      '3,Jaws,USJ,2025/11/23,9:45,1,0,done',
    );
    expect(rolesOf(result)).toEqual([
      null,
      'attraction',
      'park',
      'date',
      'time',
      'count',
      'wait',
      null,
    ]);
    expect(result.layout.columns[1].isGuess).toBe(true);
    expect(result.plan.rows.imported).toBe(3);
  });

  it('never takes an opening date or a rating for the ride’s', async () => {
    const result = await preview(
      'Name,Park,Opened,Opening date,Rating',
      'Fujiyama,Fuji-Q Highland,1996-07-17,1996-07-17,5',
    );
    expect(ridesOf(result)).toEqual(['null fujiyama ×1']);
  });

  it('never put a lifetime’s count on the day of the first ride', async () => {
    const result = await preview(
      'Coaster,Park,First ridden,Times ridden',
      'Fujiyama,富士急,2005-05-17,40',
    );
    expect(ridesOf(result)).toEqual(['2005-05-17 fujiyama ×1']);
  });

  it('follow the user’s correction', async () => {
    await preview('date,park,ride,count,goes', '2025-05-17,USJ,Jaws,1,4');
    await app.importer.setRole(4, 'count');
    expect(rolesOf(current()).slice(3)).toEqual([null, 'count']);
    expect(ridesOf(current())).toEqual(['2025-05-17 jaws ×4']);
  });

  it('give a wait in the unit of its heading', async () => {
    const { list } = await preview('date,park,ride,Wait (hours)', '2025-05-17,USJ,Jaws,1.5');
    expect(list.rides[0].waitMin).toBe(90);
  });

  it('may be one for each date or year', async () => {
    const result = await preview(
      'Coaster,Park,2019,2025/5/17,2025/6/1,Total',
      'Fujiyama,富士急,,2,○,3',
      'Takabisha,富士急,x,,0,1',
      'Eejanaika,富士急,,,,0',
    );
    expect(ridesOf(result)).toEqual([
      '2025-05-17 fujiyama ×2',
      '2025-06-01 fujiyama ×1',
      'null takabisha ×1',
    ]);
    expect(causesOf(result)).toEqual(['4 notRidden']);
  });

  it('may hold the year, month and day apart', async () => {
    expect(
      ridesOf(
        await preview(
          '年,月,日,パーク,ライド',
          '2025,5,17,USJ,Jaws',
          ',,18,USJ,Jaws',
          '2019,,,USJ,Jaws',
        ),
      ),
    ).toEqual(['2025-05-17 jaws ×1', '2025-05-18 jaws ×1', 'null jaws ×1']);
    expect(ridesOf(await preview('年,日付,パーク,ライド', '2025年,5月17日,USJ,Jaws'))).toEqual([
      '2025-05-17 jaws ×1',
    ]);
    expect(
      ridesOf(await preview('year,date,park,ride', '2025,17/5,USJ,Jaws', ',3/6,USJ,Jaws')),
    ).toEqual(['2025-05-17 jaws ×1', '2025-06-03 jaws ×1']);
    expect(causesOf(await preview('year,date,park,ride', '2025,3/4,USJ,Jaws'))).toEqual([
      '2 dateOrder',
    ]);
  });

  it('may tick off a checklist', async () => {
    const result = await preview(
      'Coaster,Park,Ridden?',
      'Fujiyama,富士急,yes',
      'Takabisha,富士急,no',
      'Eejanaika,富士急,',
    );
    expect(ridesOf(result)).toEqual(['null fujiyama ×1']);
    expect(causesOf(result)).toEqual(['3 notRidden', '4 notRidden']);
  });
});

describe('groups', () => {
  it('fill down a date and a park that are written once', async () => {
    const result = await preview(
      'date,park,ride',
      '2025-05-17,富士急,Fujiyama',
      ',,Takabisha',
      ',Fuji-Q Highland,Eejanaika',
      '2025-05-18,,Fujiyama',
    );
    expect(ridesOf(result)).toEqual([
      '2025-05-17 fujiyama ×1',
      '2025-05-17 takabisha ×1',
      '2025-05-17 eejanaika ×1',
      '2025-05-18 fujiyama ×1',
    ]);
  });

  it('lend no date to another park unless the user says so', async () => {
    expect(ridesOf(await preview('ride,date', 'Fujiyama,2025-05-17', 'Hakugei,'))[1]).toBe(
      'null hakugei ×1',
    );
    expect(
      ridesOf(await preview('date,park,ride', '2025-05-17,富士急,Fujiyama', ',USJ,Jaws'))[1],
    ).toBe('null jaws ×1');
    await app.importer.answer({ fillDown: 'always' });
    expect(ridesOf(current())[1]).toBe('2025-05-17 jaws ×1');
  });

  it('lend no date in a ranking', async () => {
    const result = await preview(
      'Rank,Coaster,Park,Date',
      '1,Fujiyama,富士急,2025-05-17',
      '2,Takabisha,富士急,',
    );
    expect(ridesOf(result)[1]).toBe('null takabisha ×1');
  });

  it('may be headed by rows of their own, and end in totals', async () => {
    const result = await preview(
      'date,park,ride,count',
      '2025-05-17,,,',
      ',富士急,,',
      ',,Fujiyama,2',
      ',USJ,Jaws,1',
      'date,park,ride,count',
      '2025-06-01,TDL,,',
      'Total,,,3',
    );
    expect(ridesOf(result)).toEqual(['2025-05-17 fujiyama ×2', '2025-05-17 jaws ×1']);
    expect(causesOf(result)).toEqual(['7 noAttraction']);
    expect(result.plan.rows).toEqual({ read: 3, imported: 2, duplicate: 0, unresolved: 1 });
  });

  it('may repeat a cell with a ditto mark', async () => {
    const result = await preview(
      '日付,パーク,ライド',
      '2025/5/17,富士急,高飛車',
      '---,---,---',
      '2025/5/18,USJ,ジョーズ',
      '〃,同上,〃',
    );
    expect(ridesOf(result).slice(1)).toEqual(['2025-05-18 jaws ×1', '2025-05-18 jaws ×1']);
    expect(causesOf(result)).toEqual([]);
  });

  it('share the fault of the date above', async () => {
    expect(causesOf(await preview('date,park,ride', '2025-02-30,USJ,Jaws', ',,Jaws'))).toEqual([
      '2 badDate',
      '3 badDate',
    ]);
  });
});

describe('dates', () => {
  it('take their order from the rest of the file, or from their heading', async () => {
    expect(
      ridesOf(await preview('date,park,ride', '03/04/2025,USJ,Jaws', '04/23/2025,USJ,Jaws'))[0],
    ).toBe('2025-03-04 jaws ×1');
    expect(ridesOf(await preview('Date (dd/mm/yy),park,ride', '03/04/25,USJ,Jaws'))).toEqual([
      '2025-04-03 jaws ×1',
    ]);
  });

  it.each([
    [['03/04/2025'], 'dmy', '2025-04-03'],
    [['25/05/17'], 'ymd', '2025-05-17'],
    [['03/04/2025', '13/04/2025', '04/13/2025'], 'mdy', '2025-03-04'],
  ])('%j wait for the user’s order', async (dates, dateOrder, first) => {
    const asked = await preview('date,park,ride', ...dates.map(date => `${date},USJ,Jaws`));
    expect(causesOf(asked)).toEqual(['2 dateOrder']);
    expect(asked.list.dates).toMatchObject({ example: dates[0], order: null });
    await app.importer.answer({ dateOrder });
    expect(current().list.rides).toHaveLength(dates.length);
    expect(current().list.rides[0].date).toBe(first);
  });

  it('with an offset move to the park’s clock', async () => {
    const { list } = await preview('date,park,ride', '2025-05-16T23:30:00Z,USJ,Jaws');
    expect(list.rides[0]).toMatchObject({ date: '2025-05-17', time: 8 * 60 + 30 });
  });

  it('are in the future by the park’s clock', async () => {
    const result = await preview(
      'date,time,park,ride',
      '2026-05-02,11:59,USJ,Jaws',
      '2026-05-02,12:01,USJ,Jaws',
      '2026-05-03,,USJ,Jaws',
      '2026-05-02,,Magic Kingdom,Space Mountain',
    );
    expect(causesOf(result)).toEqual(['3 future', '4 future', '5 future']);
  });
});

it('names the cause of each row that it can’t read, and reads the rest', async () => {
  const rows = {
    badCount: '2025-05-17,USJ,Jaws,2.5',
    notRidden: '2025-05-17,USJ,Jaws,0',
    badWait: '2025-05-17,USJ,Jaws,1,700',
    longSeat: `2025-05-17,USJ,Jaws,1,,${'席'.repeat(41)}`,
    longNote: `2025-05-17,USJ,Jaws,1,,,${'a'.repeat(2001)}`,
    longName: `2025-05-17,USJ,${'z'.repeat(81)}`,
    badTime: '2025-05-17 9:75,USJ,Jaws',
    noYear: '5/17,USJ,Jaws',
    tooEarly: '1925-05-17,USJ,Jaws',
  };
  const result = await preview(
    'date,park,ride,count,wait,seat,note',
    ...Object.values(rows),
    '2025-05-17,USJ,Jaws',
  );
  expect(result.list.unresolved.map(({ cause }) => cause)).toEqual(Object.keys(rows));
  expect(result.plan.rows).toEqual({ read: 10, imported: 1, duplicate: 0, unresolved: 9 });
});

it.each([
  ['', 'importFaults.empty'],
  ['date,park,ride', 'importFaults.empty'],
  ['ride\n"Jaws', 'importFaults.broken-quote'],
  ['\0\0\0', 'importFaults.not-text'],
])('refuses the file %j, keeps the open preview and leaves no copy', async (content, message) => {
  const before = await preview('ride', 'Fujiyama');
  await expect(previewFile(app, content)).rejects.toThrow(message);
  expect(current()).toBe(before);
  expect(await app.device.cache.list('import')).toEqual([]);
});

it('stops reading when it is cancelled', async () => {
  const stop = app.jobs.subscribe(app.jobs.cancel);
  expect(await preview('ride', 'Fujiyama')).toBeNull();
  stop();
  expect(ridesOf(await preview('ride', 'Fujiyama'))).toEqual(['null fujiyama ×1']);
});
