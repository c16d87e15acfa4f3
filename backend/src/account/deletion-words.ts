import { LIMITS } from '@hanken/contract';

const en = {
  title: 'Delete your account',
  what: 'This deletes your Hanken account, its email address and every photo you shared, at once and for good.',
  kept: 'Your visits are stored on your phone and stay there. A subscription is cancelled in the App Store or Google Play, not here.',
  email: 'Email address',
  send: 'Email me a code',
  sent: (email: string): string =>
    `We sent a code to ${email}. It works for ${LIMITS.codeMinutes} minutes.`,
  code: `${LIMITS.codeDigits}-digit code`,
  confirm: 'Delete my account',
  again: 'Start again',
  doneTitle: 'Account deleted',
  done: (email: string): string => `Hanken no longer holds an account or any photos for ${email}.`,
  badEmail: 'Check the address and try again.',
  badCode: "That isn't the code we sent. Check it and try again.",
  oldCode: 'That code no longer works. Ask for a new one.',
  tooMany: 'There have been too many tries. Try again later.',
  failed: "We couldn't do that just now. Try again in a moment.",
};

const ja: typeof en = {
  title: 'アカウントの削除',
  what: 'Hanken のアカウント、メールアドレス、共有したすべての写真をすぐに削除します。元には戻せません。',
  kept: '来園の記録はスマートフォンに保存されているため、そのまま残ります。サブスクリプションは App Store または Google Play で解約してください。',
  email: 'メールアドレス',
  send: '確認コードを送信',
  sent: email => `${email} に確認コードを送信しました。有効期限は${LIMITS.codeMinutes}分です。`,
  code: `確認コード（${LIMITS.codeDigits}桁）`,
  confirm: 'アカウントを削除',
  again: '最初からやり直す',
  doneTitle: '削除しました',
  done: email => `${email} のアカウントと写真は、Hanken に残っていません。`,
  badEmail: 'メールアドレスを確認して、もう一度お試しください。',
  badCode: '確認コードが違います。もう一度入力してください。',
  oldCode: 'この確認コードは使えなくなりました。新しいコードを送信してください。',
  tooMany: '試行回数が上限に達しました。時間をおいてお試しください。',
  failed: 'ただいま処理できません。しばらくしてからお試しください。',
};

export const DELETION_WORDS = { en, ja };
