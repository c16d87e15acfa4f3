import type { pro as english } from '../en/pro';
import type { Translation } from '../translation';

export const pro: Translation<typeof english> = {
  ads: { label: '広告', remove: '広告を非表示' },
  pastVisit: {
    title: '過去の来園を追加',
    parkHint: 'どのパークに行きましたか？閉園したパークも選べます。',
    noMatch: '一致するパークはありません。',
    changePark: '変更',
    rides: '乗ったアトラクション',
    ridesHint: '回数や食事、写真は、保存したあとに追加できます。',
    alreadyLogged: 'この日のこのパークは、すでに記録されています。',
    twiceTitle: '同じ日の来園をもう1件追加しますか？',
    saveAndAdd: '保存して続けて追加',
    added_other: '{{count}}件追加しました',
  },
  pro: {
    name: 'Hanken Pro',
    short: 'Pro',
    lock: 'Pro限定',
    pitch: 'これまでのパークの思い出を、すべてひとつに。',
    locked: {
      history: '7日を過ぎた記録の編集はPro限定です。',
      backfill: '過去の日付での記録はPro限定です。',
      riddenBefore: '「乗ったことがある」の登録はPro限定です。',
      import: '表データの取り込みはPro限定です。',
      stats: '詳しい統計はPro限定です。',
      cards: 'このシェアカードはPro限定です。',
      themes: 'テーマカラーの変更はPro限定です。',
      badges: 'このバッジの獲得はPro限定です。',
      noAds: '広告の非表示はPro限定です。',
    },
    unavailable: 'このバージョンのアプリでは購入できません。',
    unreachable: 'ストアに接続できませんでした。通信環境を確認して、もう一度お試しください。',
  },
};
