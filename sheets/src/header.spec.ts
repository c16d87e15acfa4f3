import { headerKey, splitAtHeader } from './header';

const toRows = grid => grid.map((cells, index) => ({ number: index + 1, cells }));
const isKnown = key => ['date', 'park', 'ride'].includes(key);

describe('headerKey', () => {
  it.each(['park_id', 'Park ID', ' PARK-ID: ', 'Ｐａｒｋ　ＩＤ'])('reads %j', heading => {
    expect(headerKey(heading)).toBe('parkid');
  });

  it('keeps Japanese letters, long marks included', () => {
    expect(headerKey('【パーク名】 待ち時間（分）')).toBe('パーク名待ち時間分');
  });
});

describe('splitAtHeader', () => {
  it('passes over a title, even one that looks like a heading', () => {
    const rows = toRows([['Ride'], ['Date', 'Park', 'Rating'], ['2025-05-17', 'Park', '5']]);
    expect(splitAtHeader(rows, isKnown)).toEqual({ header: rows[1], body: [rows[2]] });
  });

  it('gives null when no heading is known', () => {
    expect(splitAtHeader(toRows([['a', 'b']]), isKnown)).toBeNull();
    expect(splitAtHeader([], isKnown)).toBeNull();
  });
});
