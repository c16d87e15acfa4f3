import type { Language } from '../../mobile/src/domain/settings';

export type Phrase = Record<Language, string>;

export const COMPANIONS: Phrase[] = [
  { ja: '家族', en: 'Family' },
  { ja: '妹', en: 'Sister' },
  { ja: 'パートナー', en: 'Partner' },
  { ja: '大学の友達', en: 'College friends' },
  { ja: 'コースター仲間', en: 'Coaster club' },
  { ja: '同僚', en: 'Coworkers' },
  { ja: 'いとこ', en: 'Cousin' },
];

export const MEALS: (Phrase & { priceYen: number })[] = [
  { ja: 'カツカレー', en: 'Katsu curry', priceYen: 1300 },
  { ja: 'チュロス', en: 'Churro', priceYen: 550 },
  { ja: 'しょうゆラーメン', en: 'Shoyu ramen', priceYen: 980 },
  { ja: 'バーガーセット', en: 'Burger and fries', priceYen: 1480 },
  { ja: 'ソフトクリーム', en: 'Soft serve', priceYen: 450 },
  { ja: 'キャラメルポップコーン', en: 'Caramel popcorn', priceYen: 500 },
  { ja: 'たこ焼き', en: 'Takoyaki', priceYen: 700 },
  { ja: '肉うどん', en: 'Beef udon', priceYen: 900 },
  { ja: 'からあげ', en: 'Fried chicken', priceYen: 650 },
  { ja: 'いちごクレープ', en: 'Strawberry crepe', priceYen: 680 },
  { ja: 'マルゲリータ', en: 'Margherita pizza', priceYen: 1600 },
];

export const OWN_SEATS: Phrase[] = [
  { ja: '3列目の右', en: 'Row 3, right' },
  { ja: '最後尾の左', en: 'Last row, left' },
  { ja: '2両目', en: 'Second car' },
];

export const RIDE_NOTES: Phrase[] = [
  { ja: '何度乗っても最高', en: 'Never gets old' },
  { ja: '表示より早く乗れた', en: 'Quicker than the posted wait' },
  { ja: '今日いちばん', en: 'Best of the day' },
  { ja: '途中で一時運休', en: 'Stopped for a while as we queued' },
  { ja: '前より楽しめた', en: 'Better than I remembered' },
];

export const TIMELINE_NOTES: Phrase[] = [
  { ja: 'ベンチでひと休み。足がもう限界', en: 'A rest on a bench. My feet are done.' },
  { ja: '奥のエリアは空いている', en: 'The far end of the park is much quieter.' },
  { ja: 'おみやげに缶入りクッキーを買った', en: 'Bought a tin of cookies to take home.' },
  { ja: 'ロッカーは入口の左。小銭が必要', en: 'Lockers are left of the gate. Bring coins.' },
];

export const DAY_NOTES: Phrase[] = [
  { ja: '乗りたかったものは全部乗れた。', en: 'Got on everything I came for.' },
  {
    ja: '午後から混んできた。次は平日に来たい。',
    en: 'Busy after lunch. Try a weekday next time.',
  },
  { ja: '帰りの電車でぐっすり。', en: 'Slept the whole way back.' },
  { ja: '2万歩。また来たい。', en: 'Twenty thousand steps, and worth every one.' },
];
