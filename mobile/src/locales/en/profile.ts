import { notices } from './notices';

export const profile = {
  notices,
  profile: {
    toNextLevel: '{{xp, number}} XP to level {{level}}',
    settings: 'Settings',
    yourData: 'Your data',
    language: 'Language',
    languages: { system: 'Same as the phone', ja: '日本語', en: 'English' },
  },
};
