import { LIMITS } from '@hanken/contract';
import type { Language } from '../common/caller.decorator';
import type { Letter } from '../mail/mail.service';

export type CodePurpose = 'signIn' | 'deleteAccount';

const WORDS = {
  en: {
    signIn: { subject: 'Your Hanken sign-in code', lead: 'Enter this code in Hanken to sign in:' },
    deleteAccount: {
      subject: 'Your code to delete your Hanken account',
      lead: 'Enter this code to delete your Hanken account and the photos you shared:',
    },
    terms: `It works once, for ${LIMITS.codeMinutes} minutes. Don't give it to anyone.`,
    unasked: "If you didn't ask for it, you can ignore this message.",
  },
  ja: {
    signIn: {
      subject: 'Hanken サインイン用の確認コード',
      lead: 'Hanken にサインインするには、次の確認コードを入力してください。',
    },
    deleteAccount: {
      subject: 'Hanken アカウント削除用の確認コード',
      lead: 'Hanken のアカウントと共有した写真を削除するには、次の確認コードを入力してください。',
    },
    terms: `有効期限は${LIMITS.codeMinutes}分で、一度だけ使えます。ほかの人には教えないでください。`,
    unasked: 'お心当たりがない場合は、このメールを破棄してください。',
  },
};

export function codeLetter(code: string, purpose: CodePurpose, language: Language): Letter {
  const { [purpose]: opening, terms, unasked } = WORDS[language];
  return { subject: opening.subject, text: `${opening.lead}\n\n${code}\n\n${terms}\n${unasked}\n` };
}
