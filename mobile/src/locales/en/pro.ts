export const pro = {
  ads: { label: 'Advertisement', remove: 'Remove ads' },
  pro: {
    name: 'Hanken Pro',
    short: 'Pro',
    lock: 'Needs Pro',
    pitch: 'Every park day you ever had, in one log.',
    locked: {
      history: 'Editing a visit after 7 days needs Pro.',
      backfill: 'Logging a visit on a past date needs Pro.',
      riddenBefore: 'Marking rides as ridden before needs Pro.',
      import: 'Importing a spreadsheet needs Pro.',
      stats: 'Advanced statistics need Pro.',
      cards: 'This share card needs Pro.',
      themes: 'Theme colors need Pro.',
      badges: 'Earning this badge needs Pro.',
      noAds: 'Removing ads needs Pro.',
    },
    unavailable: 'Purchases are unavailable in this version of the app.',
    unreachable: 'The store could not be reached. Check your connection and try again.',
  },
};
