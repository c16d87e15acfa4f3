const VOWELS = 'あいうえお';
export const B_ROW = 'ばびぶべぼ';
const COLUMNS = [
  'あかがさざただなはばぱまやらわ',
  'いきぎしじちにひびぴみり',
  'うくぐすずつぬふぶぷむゆる',
  'えけげせぜてでねへべぺめれ',
  'おこごそぞとどのほぼぽもよろ',
];
/** The vowels that only draw out a kana of each column: けい sounds as ケー, and こう as コー. */
const DRAWN_OUT_BY = ['あ', 'い', 'う', 'えい', 'おう'];

const VARIANTS = 'ぁぃぅぇぉゃゅょっゎゕゖぢづゐゑをゔ';
const STANDARD = 'あいうえおやゆよつわかけじずいえおぶ';
const KATAKANA_OFFSET = 0x60;

const LONG_VOWELS = new Set(
  COLUMNS.flatMap((column, at) =>
    [...column].flatMap(kana =>
      [...DRAWN_OUT_BY[at]].map(vowel => pair(kana.charCodeAt(0), vowel.charCodeAt(0))),
    ),
  ),
);

function pair(first: number, second: number): number {
  return first * 0x4000 + second;
}

/** The full-size hiragana that a kana of either type sounds like. */
export function plainKana(kana: string): string {
  const hiragana = kana >= 'ァ' ? String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET) : kana;
  return STANDARD[VARIANTS.indexOf(hiragana)] ?? hiragana;
}

export function isVowel(kana: string): boolean {
  return VOWELS.includes(kana);
}

/** Whether `vowel` only lengthens the kana before it. Both are codes of plain kana. */
export function lengthens(before: number, vowel: number): boolean {
  return LONG_VOWELS.has(pair(before, vowel));
}

/** ヴァ is also written バ: the code of the b-row kana with this vowel. */
export function withB(vowel: number): number {
  return B_ROW.charCodeAt(VOWELS.indexOf(String.fromCharCode(vowel)));
}

/** What the ゛゜ key of a flick keyboard can still turn a kana into: は gives ばぱ. */
export function voicedForms(kana: string): string {
  return ['\u3099', '\u309a']
    .map(mark => (kana + mark).normalize('NFC'))
    .filter(voiced => voiced.length === 1)
    .map(plainKana)
    .join('');
}
