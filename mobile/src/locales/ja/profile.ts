import type { profile as english } from '../en/profile';
import type { Translation } from '../translation';
import { notices } from './notices';

export const profile: Translation<typeof english> = {
  notices,
  profile: {
    toNextLevel: 'レベル{{level}}まであと{{xp, number}} XP',
    settings: '設定',
    yourData: 'データ',
    language: '言語',
    languages: { system: '端末の設定に合わせる', ja: '日本語', en: 'English' },
  },
};
