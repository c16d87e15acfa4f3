import type { profile as english } from '../en/profile';
import type { Translation } from '../translation';
import { notices } from './notices';

export const profile: Translation<typeof english> = {
  notices,
  about: {
    title: 'このアプリについて',
    version: 'バージョン {{version}}',
    meaning: 'パークで過ごした1日を、\n半券のように手もとに。',
    catalog:
      'カタログ第{{version}}版：パーク{{parks, number}}件、アトラクション{{attractions, number}}件',
    publisher: '運営者',
    contact: 'お問い合わせ',
    noMailApp: 'メールアプリを開けませんでした。{{email}} までご連絡ください。',
    licences: 'ライセンス',
    assets: 'フォント・アイコン・地図',
    libraries: 'ライブラリ',
  },
  themes: {
    title: 'テーマカラー',
    use: 'この色にする',
    names: {
      blue: 'ブルー',
      sky: '青空',
      ramune: 'ラムネ',
      lagoon: 'ラグーン',
      mint: 'ミント',
      melonSoda: 'メロンソーダ',
      matcha: '抹茶',
      lime: 'ライム',
      popcorn: 'ポップコーン',
      gold: 'ゴールド',
      churro: 'チュロス',
      sunset: '夕焼け',
      coral: 'コーラル',
      candyApple: 'りんご飴',
      sakura: 'さくら',
      cottonCandy: 'わたあめ',
      neon: 'ネオン',
      wisteria: '藤',
      twilight: 'トワイライト',
      steel: 'スチール',
    },
  },
  profile: {
    xpSources: 'XPの内訳',
    sources: { parkDays: '来園', parks: '初来園', rides: 'ライド', meals: '食事' },
    thisApp: 'アプリ情報',
    toNextLevel: 'レベル{{level}}まであと{{xp, number}} XP',
    settings: '設定',
    yourData: 'データ',
    language: '言語',
    languages: { system: '端末と同じ', ja: '日本語', en: 'English' },
  },
};
