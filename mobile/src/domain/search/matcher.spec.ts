import fc from 'fast-check';
import catalog from '../../../assets/catalog.json';
import { createMatcher } from './matcher';

const named = (name, nameJa = null, reading = null, ...aliases) => ({
  name,
  nameJa,
  reading,
  aliases,
});
const over = (...names) => createMatcher(names.map(name => named(name)));
const found = (matcher, query, options) =>
  matcher.search(query, options).map(({ item, quality }) => `${item.name}: ${quality}`);

const parks = createMatcher([
  named('Fuji-Q Highland', '富士急ハイランド', 'ふじきゅうはいらんど', '富士急'),
  named('Tokyo DisneySea', '東京ディズニーシー', 'とうきょうでぃずにーしー', 'TDS'),
  named('Tochinoki', 'とちのき'),
  named('Ramen Museum', '新横浜ラーメン博物館', 'しんよこはまらーめんはくぶつかん'),
  named('Grinpa', 'ぐりんぱ'),
  named('The Flying Dinosaur', 'ザ・フライング・ダイナソー'),
  named('White Water', 'ホワイト・ウォーター'),
]);

describe('createMatcher', () => {
  it.each([
    ['fuji q highland', 'Fuji-Q Highland: exact'],
    ['フジキューハイランド', 'Fuji-Q Highland: exact'],
    ['fujikyū hairando', 'Fuji-Q Highland: exact'],
    ['huzikyuuhairanndo', 'Fuji-Q Highland: exact'],
    ['ｔｄｓ', 'Tokyo DisneySea: exact'],
    ['tōkyō dizunī shī', 'Tokyo DisneySea: exact'],
    ['totinoki', 'Tochinoki: exact'],
    ['gurimpa', 'Grinpa: exact'],
    ['shinyokohama', 'Ramen Museum: prefix'],
    ['flying dinosaur', 'The Flying Dinosaur: exact'],
    ['ﾌﾗｲﾝｸﾞﾀﾞｲﾅｿｰ', 'The Flying Dinosaur: exact'],
    ['The White Water', 'White Water: exact'],
    ['ふじｋ', 'Fuji-Q Highland: prefix'],
    ['ふじky', 'Fuji-Q Highland: prefix'],
    ['富士ｋ', 'Fuji-Q Highland: prefix'],
    ['ふし', 'Fuji-Q Highland: prefix'],
    ['ぐりんは', 'Grinpa: prefix'],
    ['ウォーター', 'White Water: partial'],
    ['横浜', 'Ramen Museum: partial'],
    ['highland fuji', 'Fuji-Q Highland: partial'],
    ['東京\u3000sea', 'Tokyo DisneySea: partial'],
    ['富士きゅう', 'Fuji-Q Highland: partial'],
    ['フラダイ', 'The Flying Dinosaur: partial'],
    ['fuji q hihgland', 'Fuji-Q Highland: typo'],
    ['dinasaur', 'The Flying Dinosaur: typo'],
    ['rinpa x', undefined],
    ['brinpa', 'Grinpa: typo'],
    ['ほわいとうおーだー', 'White Water: typo'],
    ['musem ramen', 'Ramen Museum: typo'],
    ['tdl', undefined],
    ['ふじｍ', undefined],
  ])('reads %s', (query, expected) => {
    expect(found(parks, query)).toEqual(expected ? [expected] : []);
  });

  it('ranks whole names, then beginnings, then words, then the insides of words', () => {
    expect(found(over('Starland', 'Fun Land', 'Landmark', 'Land', 'Lane'), 'land')).toEqual([
      'Land: exact',
      'Landmark: prefix',
      'Fun Land: partial',
      'Starland: partial',
    ]);
  });

  it('puts a name before the same word as an alias', () => {
    const matcher = createMatcher([named('Regina II', null, null, 'Regina'), named('Regina')]);
    expect(found(matcher, 'regina')).toEqual(['Regina: exact', 'Regina II: exact']);
  });

  it('ranks fewer slips and whole names first', () => {
    expect(found(over('Corkscrow', 'Corkscrew Jr', 'Corkscrew'), 'corksrcew')).toEqual([
      'Corkscrew: typo',
      'Corkscrew Jr: typo',
      'Corkscrow: typo',
    ]);
  });

  it('keeps ties in the given order, and filters before it limits', () => {
    const matcher = over('Jet D', 'Jet C', 'Jet B', 'Jet A');
    const options = { limit: 2, where: item => item.name !== 'Jet C' };
    expect(found(matcher, 'jet', options)).toEqual(['Jet D: prefix', 'Jet B: prefix']);
  });

  it('forgives a typo when the filter removes what matched as typed', () => {
    const where = item => item.name !== 'Bandet';
    expect(found(over('Bandet', 'Bandit'), 'bandet', { where })).toEqual(['Bandit: typo']);
  });

  it('matches nothing across two names', () => {
    expect(found(over('Big Thun', 'der Park'), 'thunder')).toEqual([]);
  });

  it.each(['', ' \u3000', '!?', 'ー', '\u0001', 'a'.repeat(10_000)])(
    'finds nothing for blank or pasted input %#',
    query => {
      expect(parks.search(query)).toEqual([]);
    },
  );

  it('is not thrown off by control characters or empty names', () => {
    const matcher = over('Odd\u0001one\u0002', '', '…', 'Jaws');
    expect(found(matcher, 'jaws')).toEqual(['Jaws: exact']);
    expect(createMatcher([]).search('jaws')).toEqual([]);
  });

  it('takes any text as a query', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), query => Array.isArray(parks.search(query))),
      { seed: 1, numRuns: 500 },
    );
  });

  it('can be prepared in steps, and searched at any point', () => {
    const matcher = over(...Array.from({ length: 1200 }, (_, n) => `Ride ${n}`));
    expect(matcher.prepare()).toBe(false);
    expect(found(matcher, 'ride 1199')).toEqual(['Ride 1199: exact']);
    expect(matcher.prepare()).toBe(true);
  });

  it('keeps every park listed through each keystroke of each of its names', () => {
    const lost = catalog.parks.flatMap(park => {
      const matcher = createMatcher([park]);
      return [park.name, park.nameJa, park.reading, ...park.aliases]
        .flatMap(name => [...name].map((_, at) => name.slice(0, at + 1)))
        .filter(typed => !['exact', 'prefix'].includes(matcher.search(typed)[0]?.quality));
    });
    expect(lost).toEqual([]);
  });
});
