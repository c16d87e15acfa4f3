import { launch, setClock } from '../../../../test/support/app';
import { answerName, causesOf, previewFile, ridesOf } from '../../../../test/support/imports';
import { FUJI_Q, FUJIYAMA } from '../../../../test/support/visits';

let app;
beforeEach(async () => {
  setClock('2026-05-02T12:00+09:00');
  app = await launch();
});
afterEach(() => jest.restoreAllMocks());

const preview = (...lines) => previewFile(app, lines);

describe('names', () => {
  it('asks once which of several parks is meant', async () => {
    const { list } = await preview(
      'date,park,ride',
      '2019-03-20,Disneyland,Space Mountain',
      '2019-03-21,DISNEYLAND,Space Mountain',
    );
    expect(list.rides).toEqual([]);
    expect(list.names).toMatchObject([
      { rows: 2, candidateIds: expect.arrayContaining(['tokyo-disneyland', 'disneyland']) },
    ]);
    const answered = await answerName(app, 'Disneyland', { kind: 'entry', id: 'disneyland' });
    expect(answered.list.rides[1]).toMatchObject({
      attractionId: 'disneyland.space-mountain',
      timeZone: 'America/Los_Angeles',
    });
  });

  it('forgives a slip within a certain park, and shows that it did', async () => {
    const result = await preview('park,ride', '富士急,Fujiyma', 'USJ,Flying Dinosuar');
    expect(ridesOf(result)).toEqual(['null fujiyama ×1', 'null the-flying-dinosaur ×1']);
    expect(result.list.names[0]).toMatchObject({ name: 'Fujiyma', answer: { id: FUJIYAMA } });
    expect(causesOf(await answerName(app, 'Fujiyma', { kind: 'skip' }))).toEqual(['2 skipped']);
  });

  it.each([
    ['Fuji-Q Hihgland,Fujiyama', 'whichPark'],
    ['Zzyzx Gardens,Fujiyama', 'unknownPark'],
    ['富士急,Fujiyama 2', 'whichAttraction'],
    ['富士急,FUJIYAMA 3号', 'whichAttraction'],
    ['富士急,Taka', 'whichAttraction'],
    ['富士急,Hakugei', 'unknownAttraction'],
    ['富士急,Zzyzx', 'unknownAttraction'],
    ['USJ,Hollywood Dream (Backdrop)', 'whichAttraction'],
    [',Space Mountain', 'whichAttraction'],
    [',Takabsha', 'whichAttraction'],
  ])('does not guess at %s', async (line, cause) => {
    expect(causesOf(await preview('park,ride', line))).toEqual([`2 ${cause}`]);
  });

  it('keeps a suffix in the note', async () => {
    const { list } = await preview(
      'date,park,ride,note',
      '2025-05-17,富士急,Fujiyama [left],Windy',
    );
    expect(list.rides[0]).toMatchObject({ attractionId: FUJIYAMA, note: 'Windy [left]' });
  });

  it('takes a count from a suffix that is one', async () => {
    expect(ridesOf(await preview('date,park,ride', '2025-05-17,USJ,ジョーズ（3回）'))).toEqual([
      '2025-05-17 jaws ×3',
    ]);
  });

  it('believes a name over an id that was copied with its row', async () => {
    const result = await preview(
      'park,attraction,park id,attraction id',
      `Fuji-Q Highland,Takabisha,${FUJI_Q},${FUJIYAMA}`,
      'USJ,Jaws,12,constructor',
    );
    expect(ridesOf(result)).toEqual(['null takabisha ×1', 'null jaws ×1']);
  });
});
