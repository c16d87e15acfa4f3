import type { pro as english } from '../en/pro';
import type { Translation } from '../translation';

export const pro: Translation<typeof english> = {
  ads: { label: '広告', remove: '広告を非表示' },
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
