import fc from 'fast-check';
import { foldText } from './fold';

describe('foldText', () => {
  it.each([
    ['case and width', 'ＵＳＪ', 'usj'],
    ['kana type and width', 'ﾃﾞｨｽﾞﾆｰ', 'でぃずにー'],
    ['decomposed kana', 'ドドンパ'.normalize('NFD'), 'どどんぱ'],
    ['spaces and punctuation', ' Fuji-Q\u3000Highland! ', 'fujiqhighland'],
    ['Japanese punctuation', 'タワー・オブ・テラー「～」', 'タワーオブテラー'],
    ['apostrophes', 'Pooh’s', 'poohs'],
    ['trade marks', 'Jaws™ Ride®', 'jaws ride'],
    ['macrons and accents', 'Tōkyō España', 'tokyo espana'],
    ['long vowels', 'フジキュー', 'ふじきゅう'],
    ['a long e', 'スペイン', 'すぺーん'],
    ['small kana', 'ウェスタン', 'ウエスタン'],
    ['ヴ', 'ヴィーナス ビリーヴ', 'ビーナス ビリーブ'],
    ['kana that sound alike', 'づぢを', 'ずじお'],
    ['ヶ', '向ヶ丘', '向ケ丘'],
  ])('ignores %s', (_, one, other) => {
    expect(foldText(one)).toBe(foldText(other));
  });

  it.each([
    ['バス', 'パス'],
    ['Regina', 'Regina II'],
    ['Zola 7', 'Zola 8'],
    ['롯데', '로데'],
    ['𠮷田', '𠀋田'],
    ['🎢', '🎡'],
  ])('keeps %s apart from %s', (one, other) => {
    expect(foldText(one)).not.toBe(foldText(other));
  });

  it('changes nothing the second time', () => {
    const texts = fc.string({ unit: fc.constantFrom(...'あいうえおァィーヴこけきゅっ ・aÉ富1') });
    fc.assert(
      fc.property(texts, text => foldText(foldText(text)) === foldText(text)),
      { seed: 1, numRuns: 1000 },
    );
  });

  it('folds a text too long to pass as arguments', () => {
    expect(foldText('Ab '.repeat(200_000))).toHaveLength(400_000);
  });
});
