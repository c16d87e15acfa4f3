import Encoding from 'encoding-japanese';
import { readDelimited } from './delimited';

const TABLE = [
  ['日付', 'パーク', 'メモ'],
  ['2025/5/17', '富士急', '①最前列'],
  ['2025/11/23', 'ﾕﾆﾊﾞ', '髙橋さんと'],
];

const write = (rows, separator = ',', ending = '\n') =>
  rows.map(cells => cells.join(separator) + ending).join('');
const cellsOf = bytes => readDelimited(Uint8Array.from(bytes)).map(row => row.cells);
const read = text => cellsOf(Buffer.from(text));
const shiftJis = text => Encoding.convert(text, { from: 'UNICODE', to: 'SJIS', type: 'array' });

describe('readDelimited', () => {
  it.each([
    ['UTF-8', text => Buffer.from(text)],
    ['UTF-8 with a mark', text => Buffer.from(`\ufeff${text}`)],
    ['UTF-16LE', text => Buffer.from(`\ufeff${text}`, 'utf16le')],
    ['UTF-16BE', text => Buffer.from(`\ufeff${text}`, 'utf16le').swap16()],
    ['Shift_JIS', shiftJis],
  ])('reads %s', (_, encode) => {
    expect(cellsOf(encode(write(TABLE)))).toEqual(TABLE);
    expect(cellsOf(encode('"a,b",c'))).toEqual([['a,b', 'c']]);
  });

  it('reads Shift_JIS that holds nothing but half-width katakana', () => {
    expect(cellsOf(shiftJis('ride\nﾌｼﾞﾔﾏｰ'))).toEqual([['ride'], ['ﾌｼﾞﾔﾏｰ']]);
  });

  it('keeps emoji and other scripts', () => {
    expect(read('🎢,롯데월드,Astérix')).toEqual([['🎢', '롯데월드', 'Astérix']]);
  });

  it.each([',', '\t', ';', '|'])('finds the separator %j, also under a title', separator => {
    expect(read(write(TABLE, separator))).toEqual(TABLE);
    expect(read(`My rides, 2025; draft\n\n${write(TABLE, separator)}`).slice(1)).toEqual(TABLE);
  });

  it('is not misled by another separator inside the cells', () => {
    expect(read('ride;height\nFujiyama;79,5\nZokkon;24,0')[1]).toEqual(['Fujiyama', '79,5']);
    expect(read('id,aliases\na,b|c|d\ne,f|g|h')[1]).toEqual(['a', 'b|c|d']);
  });

  it('obeys and hides a first line that names the separator', () => {
    expect(readDelimited(Buffer.from('sep=;\r\na,b,c;d'))).toEqual([
      { number: 1, cells: ['a,b,c', 'd'] },
    ]);
  });

  it('reads any mix of line endings', () => {
    expect(read('a,1\r\nb,2\nc,3\rd,4').map(([name]) => name)).toEqual(['a', 'b', 'c', 'd']);
  });

  it('numbers rows as a spreadsheet does', () => {
    expect(readDelimited(Buffer.from('a,b\n\n , \n"two\nlines","say ""hi"""\n\u3000c ,d'))).toEqual(
      [
        { number: 1, cells: ['a', 'b'] },
        { number: 4, cells: ['two\nlines', 'say "hi"'] },
        { number: 5, cells: ['c', 'd'] },
      ],
    );
  });

  it.each(['', '\ufeff', '\n\n', ',,\n'])('finds no rows in %j', text => {
    expect(read(text)).toEqual([]);
  });

  it('refuses a quote that would swallow the rows after it', () => {
    expect(() => read('a,b\n\n"c,d\ne,f')).toThrow(
      expect.objectContaining({ reason: 'broken-quote', row: 3 }),
    );
  });

  it.each([
    ['a PNG', [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a, 0, 0, 0, 0x0d]],
    ['a JPEG', [0xff, 0xd8, 0xff, 0xe0, 0xff, 0xdb]],
  ])('refuses %s', (_, bytes) => {
    expect(() => cellsOf(bytes)).toThrow(expect.objectContaining({ reason: 'not-text' }));
  });
});
