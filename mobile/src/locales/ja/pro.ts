import { BADGES } from '../../domain/badges/badges';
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
    saveAndAdd: '保存して次へ',
    added_other: '{{count}}件追加しました',
  },
  pro: {
    name: 'Hanken Pro',
    short: 'Pro',
    lock: 'Pro限定',
    pitch: 'あの日の思い出も、\nぜんぶ半券に。',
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
    benefits: {
      history: '何年前の記録でも編集できる',
      backfill: '過去の来園やライドの追加・取り込み',
      stats: '待ち時間、ヒートマップ、ランキング',
      cards: 'Pro限定のシェアカード',
      themes: '20色のテーマカラー',
      badges: `全${BADGES.length}種のバッジ`,
      noAds: '広告なし',
    },
    plans: 'プラン',
    periods: { month: '月額プラン', year: '年額プラン' },
    per: { month: '1か月', year: '1年' },
    saving: '{{percent}}%お得',
    subscribe: 'Proに登録する',
    renewal: {
      month:
        '登録時に{{price}}、以降は1か月ごとに同額が請求されます。期間終了の24時間前までにストアで解約しない限り、自動で更新されます。',
      year: '登録時に{{price}}、以降は1年ごとに同額が請求されます。期間終了の24時間前までにストアで解約しない限り、自動で更新されます。',
    },
    outcomes: {
      purchased: 'Hanken Proへようこそ',
      cancelled: '購入をキャンセルしました。料金は発生していません。',
      refused: '購入できませんでした。ストアのお支払い方法をご確認ください。',
    },
    restore: '購入を復元',
    restored: 'Hanken Proを復元しました',
    nothingToRestore: 'このストアアカウントに有効な登録はありません。',
    subscription: 'サブスクリプション',
    upgrade: 'Hanken Proに登録',
    status: {
      free: '過去の来園の追加、全バッジなど',
      ended: 'Proは終了しました。記録はすべて残っています。',
      active: '利用中',
      paidUntil: '{{date}}まで有効',
      grace: '更新を確認できませんでした。{{date}}まではProを利用できます。',
    },
    manage:
      'プランの変更や解約は、App StoreまたはGoogle Playのサブスクリプション設定から行えます。Proが終了しても、記録やバッジはすべて残ります。',
    noPlans: '現在、ストアで購入できるプランがありません。',
    unavailable: 'このバージョンのアプリでは購入できません。',
    unreachable: 'ストアに接続できませんでした。通信環境を確認して、もう一度お試しください。',
  },
};
