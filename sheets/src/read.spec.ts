import Encoding from 'encoding-japanese';
import { strToU8, unzipSync, zipSync } from 'fflate';
import writeExcelFile from 'write-excel-file/universal-single-thread';
import { SHEET_LIMITS } from './limits';
import { readSheets } from './read';
import { csvHeader, csvWriter, unguard } from './write';

jest.setTimeout(60_000);

const SHEET = 'xl/worksheets/sheet1.xml';
const LONG = Array.from({ length: 6000 }, (_, n) => [
  `${n}`,
  `ソ表ﾌｼﾞ,"${n % 7}"\n能`,
  'x'.repeat(1 + (n % 13)),
]);

const read = (bytes, pace = () => {}) => readSheets(Uint8Array.from(bytes), pace);
const cellsOf = async bytes => (await read(bytes))[0].rows.map(row => row.cells);
const workbookOf = async sheets =>
  Buffer.from(await (await writeExcelFile(sheets).toBlob()).arrayBuffer());
const withSheet = async (content, level = 1) =>
  zipSync({ ...unzipSync(await workbookOf([['a']])), [SHEET]: content }, { level });

describe('a long text file', () => {
  const text = Buffer.from(csvWriter()(LONG)).toString();

  it.each([
    ['UTF-8', () => Buffer.from(text)],
    ['UTF-16LE', () => Buffer.from(`\ufeff${text}`, 'utf16le')],
    ['UTF-16BE', () => Buffer.from(`\ufeff${text}`, 'utf16le').swap16()],
    ['Shift_JIS', () => Encoding.convert(text, { from: 'UNICODE', to: 'SJIS', type: 'array' })],
  ])('is read in steps that split no character, cell or line ending: %s', async (_, encode) => {
    const pace = jest.fn();
    const [{ rows }] = await read(encode(), pace);
    expect(rows).toEqual(LONG.map((cells, index) => ({ number: index + 1, cells })));
    expect(pace.mock.calls.length).toBeGreaterThan(2);
  });

  it('names the row of a quote that never closes', async () => {
    await expect(read(Buffer.from(`a,b\n"c,d\n${'e,f\n'.repeat(200_000)}`))).rejects.toMatchObject({
      reason: 'broken-quote',
      row: 2,
    });
  });

  it('is refused past either limit', async () => {
    await expect(read(Buffer.from('a\n'.repeat(SHEET_LIMITS.rows + 1)))).rejects.toMatchObject({
      reason: 'too-long',
    });
    await expect(
      readSheets(new Uint8Array(SHEET_LIMITS.bytes + 1), () => {}),
    ).rejects.toMatchObject({ reason: 'too-large' });
  });
});

describe('a workbook', () => {
  it('gives each sheet that holds anything, in order and in steps', async () => {
    const pace = jest.fn();
    const sheets = await read(
      await workbookOf([
        { sheet: '2024', data: LONG },
        { sheet: 'Blank', data: [[null]] },
        { sheet: '記録', data: [[null], [null, ' 🎢 ', 3, true]] },
      ]),
      pace,
    );
    expect(sheets).toMatchObject([
      { name: '2024', rows: LONG.map((cells, index) => ({ number: index + 1, cells })) },
      { name: '記録', rows: [{ number: 2, cells: ['', '🎢', '3', 'true'] }] },
    ]);
    expect(pace.mock.calls.length).toBeGreaterThan(5);
  });

  it('gives dates, times and durations as text', async () => {
    const cells = [
      [45794, 'dd/mm/yyyy'],
      [45794.40625, 'm/d/yy h:mm'],
      [10 / 24, 'h:mm'],
      [24.5 / 24, '[h]:mm:ss'],
    ].map(([value, format]) => ({ value, format }));
    expect(await cellsOf(await workbookOf([cells]))).toEqual([
      ['2025-05-17', '2025-05-17 09:45', '10:00', '24:30'],
    ]);
  });

  it('reads a cell in the far corner without making the rows above it', async () => {
    const xml =
      '<x:worksheet xmlns:x="a"><x:sheetData><x:row r="1048576"><x:c r="XFD1048576"><x:v>7</x:v></x:c></x:row></x:sheetData></x:worksheet>';
    const [{ rows }] = await read(await withSheet(strToU8(xml)));
    expect(rows.map(({ number, cells }) => [number, cells.at(-1)])).toEqual([[1_048_576, '7']]);
  });

  it('shows an error cell as the error', async () => {
    const xml =
      '<worksheet><sheetData><row><c r="A1" t="e"><v>#REF!</v></c></row></sheetData></worksheet>';
    expect(await cellsOf(await withSheet(strToU8(xml)))).toEqual([['#REF!']]);
  });

  it('tells which calendar its serial numbers count in', async () => {
    const files = unzipSync(await workbookOf([[44332]]));
    const xml = Buffer.from(files['xl/workbook.xml'])
      .toString()
      .replace(/<workbookPr.*?>/, '')
      .replace('<sheets>', '<workbookPr date1904="1"/><sheets>');
    const [{ epoch }] = await read(zipSync({ ...files, 'xl/workbook.xml': strToU8(xml) }));
    expect(new Date(epoch + 44332 * 86_400_000)).toEqual(new Date('2025-05-17'));
  });

  it('refuses a zip bomb before unpacking it, and one that lies as soon as it shows', async () => {
    const bomb = Buffer.from(await withSheet(new Uint8Array(SHEET_LIMITS.bytes + 1)));
    const pace = jest.fn();
    await expect(read(bomb, pace)).rejects.toMatchObject({ reason: 'too-large' });
    expect(pace).not.toHaveBeenCalled();

    const sizeInDirectory = bomb.lastIndexOf(SHEET) - 22;
    bomb.writeUInt32LE(1000, sizeInDirectory);
    await expect(read(bomb, pace)).rejects.toMatchObject({ reason: 'not-workbook' });
    expect(pace).not.toHaveBeenCalled();
  });

  it.each([
    ['cut short', async () => (await workbookOf(LONG)).subarray(0, 9000), 'not-workbook'],
    ['another kind of zip', () => zipSync({ 'content.xml': strToU8('<a/>') }), 'not-workbook'],
    [
      'of broken XML',
      () => withSheet(strToU8('<worksheet><sheetData><row><c></row></sheetData>')),
      'not-workbook',
    ],
    [
      'of unfinished XML',
      () => withSheet(strToU8('<worksheet><sheetData><row r="1"></row>')),
      'not-workbook',
    ],
    ['xls or locked', () => [0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1], 'old-workbook'],
  ])('refuses one that is %s', async (_, make, reason) => {
    await expect(read(await make())).rejects.toMatchObject({ reason });
  });
});

describe('writing CSV', () => {
  it('starts with the mark that Excel needs, and ends lines as Windows does', () => {
    expect(
      Buffer.from([...csvHeader(['日付']), ...csvWriter()([[0, null, 'a,b']])]).toString(),
    ).toBe('\ufeff日付\r\n0,,"a,b"\r\n');
  });

  it.each([
    '=1+1',
    '+81',
    '-5',
    '@home',
    '＝A1',
    '=A1\nsecond line',
    "'=1",
    '1-2',
    '３－４',
    '007',
    '1.10',
    '(3)',
    '5月17日',
    'Jan 5',
    'TRUE',
  ])('keeps %j as text, and gives it back', async text => {
    const [[, cell]] = await cellsOf(csvWriter()([['a', text]]));
    expect(cell).toBe(`'${text}`);
    expect(unguard(cell)).toBe(text);
  });

  it('leaves an apostrophe that guards nothing', () => {
    expect(unguard("'90s night")).toBe("'90s night");
  });
});
