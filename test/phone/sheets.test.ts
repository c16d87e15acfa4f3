import { readFileSync } from 'node:fs';
import path from 'node:path';
import vm from 'node:vm';
import { range } from 'es-toolkit';
import writeExcelFile from 'write-excel-file/universal-single-thread';
import { reactNative, read, ROOT, scratchFolder, SLOW_MS } from './project';

jest.setTimeout(SLOW_MS);

const bundle = path.join(scratchFolder(), 'sheets.js');
// The language alone, as in Hermes. React Native adds a Blob, but one that can't hold bytes.
const phone = vm.createContext({ Blob: class {}, console });

async function onPhone(code: string, input: unknown) {
  phone.input = input;
  return JSON.parse(JSON.stringify(await vm.runInContext(code, phone)));
}

const rowsOf = async (bytes: Uint8Array) =>
  (await onPhone('sheets.readSheets(new Uint8Array(input), () => {})', bytes))[0].rows;

describe('the table readers as Metro bundles them, with no Buffer, TextDecoder or Worker', () => {
  beforeAll(async () => {
    await reactNative(
      [
        ...['bundle', '--entry-file', path.join(__dirname, 'sheetsEntry.ts'), '--max-workers', '1'],
        ...[
          '--platform',
          'android',
          '--dev',
          'false',
          '--minify',
          'false',
          '--bundle-output',
          bundle,
        ],
      ],
      { API_URL: 'https://api.hanken.example' },
    );
    vm.runInContext(read(bundle), phone);
  });

  test('read a workbook that is too large to unpack in one go', async () => {
    const data = range(10_000).map(n => [n, '高飛車 🎢', { value: 45794, format: 'yyyy/m/d' }]);
    const file = await writeExcelFile(data).toBlob();
    const rows = await rowsOf(new Uint8Array(await file.arrayBuffer()));
    expect(rows).toHaveLength(10_000);
    expect(rows.at(-1)).toEqual({ number: 10_000, cells: ['9999', '高飛車 🎢', '2025-05-17'] });
  });

  test('read Shift_JIS', async () => {
    const file = readFileSync(path.join(ROOT, 'test/fixtures/imports/japanese-excel.csv'));
    expect((await rowsOf(file))[0].cells[0]).toBe('乗車記録');
  });

  test('write UTF-8', async () => {
    const bytes = await onPhone('[...sheets.csvHeader(input)]', ['日付', '🎢𠮷']);
    expect(Buffer.from(bytes).toString()).toBe('\ufeff日付,🎢𠮷\r\n');
  });
});
