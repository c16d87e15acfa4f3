export const CONDITION_TYPES = [
  'visitCount',
  'rideCount',
  'parkCount',
  'coasterCount',
  'regionComplete',
] as const;
export type ConditionType = (typeof CONDITION_TYPES)[number];

interface BadgeRule {
  /** Stored with the date that it was earned on, so it is never changed or reused. */
  id: string;
  conditionType: ConditionType;
  threshold: number;
  proOnly: boolean;
}

/** Easiest first within each condition. Titles are in the texts, and artwork beside the screens. */
export const BADGES = [
  { id: 'firstStub', conditionType: 'visitCount', threshold: 1, proOnly: false },
  { id: 'backAgain', conditionType: 'visitCount', threshold: 3, proOnly: false },
  { id: 'parkWeather', conditionType: 'visitCount', threshold: 5, proOnly: false },
  { id: 'regular', conditionType: 'visitCount', threshold: 10, proOnly: false },
  { id: 'passholder', conditionType: 'visitCount', threshold: 25, proOnly: false },
  { id: 'fullAlbum', conditionType: 'visitCount', threshold: 50, proOnly: false },
  { id: 'fireworks', conditionType: 'visitCount', threshold: 100, proOnly: true },
  { id: 'roundTheSun', conditionType: 'visitCount', threshold: 365, proOnly: true },
  { id: 'parkRoyalty', conditionType: 'visitCount', threshold: 1000, proOnly: true },

  { id: 'allAboard', conditionType: 'rideCount', threshold: 1, proOnly: false },
  { id: 'inASpin', conditionType: 'rideCount', threshold: 10, proOnly: false },
  { id: 'merryGoRound', conditionType: 'rideCount', threshold: 25, proOnly: false },
  { id: 'bumperCrop', conditionType: 'rideCount', threshold: 50, proOnly: false },
  { id: 'bigWheel', conditionType: 'rideCount', threshold: 100, proOnly: false },
  { id: 'seaLegs', conditionType: 'rideCount', threshold: 250, proOnly: false },
  { id: 'freeFall', conditionType: 'rideCount', threshold: 500, proOnly: true },
  { id: 'fullSwing', conditionType: 'rideCount', threshold: 1000, proOnly: true },
  { id: 'perpetualMotion', conditionType: 'rideCount', threshold: 5000, proOnly: true },

  { id: 'somewhereNew', conditionType: 'parkCount', threshold: 2, proOnly: false },
  { id: 'dayTripper', conditionType: 'parkCount', threshold: 3, proOnly: false },
  { id: 'mapCollector', conditionType: 'parkCount', threshold: 5, proOnly: false },
  { id: 'explorer', conditionType: 'parkCount', threshold: 10, proOnly: false },
  { id: 'alwaysPacked', conditionType: 'parkCount', threshold: 20, proOnly: false },
  { id: 'castleHopper', conditionType: 'parkCount', threshold: 30, proOnly: true },
  { id: 'grandTour', conditionType: 'parkCount', threshold: 50, proOnly: true },
  { id: 'frequentFlyer', conditionType: 'parkCount', threshold: 75, proOnly: true },
  { id: 'livingAtlas', conditionType: 'parkCount', threshold: 100, proOnly: true },

  { id: 'firstDrop', conditionType: 'coasterCount', threshold: 1, proOnly: false },
  { id: 'handsUp', conditionType: 'coasterCount', threshold: 5, proOnly: false },
  { id: 'loopTheLoop', conditionType: 'coasterCount', threshold: 10, proOnly: false },
  { id: 'thrillSeeker', conditionType: 'coasterCount', threshold: 25, proOnly: false },
  { id: 'airtime', conditionType: 'coasterCount', threshold: 50, proOnly: true },
  { id: 'escapeVelocity', conditionType: 'coasterCount', threshold: 75, proOnly: true },
  { id: 'topSpeed', conditionType: 'coasterCount', threshold: 100, proOnly: true },
  { id: 'nervesOfSteel', conditionType: 'coasterCount', threshold: 150, proOnly: true },
  { id: 'coasterLegend', conditionType: 'coasterCount', threshold: 200, proOnly: true },

  { id: 'homeTurf', conditionType: 'regionComplete', threshold: 1, proOnly: false },
  { id: 'nextDoor', conditionType: 'regionComplete', threshold: 2, proOnly: false },
  { id: 'packedLunch', conditionType: 'regionComplete', threshold: 3, proOnly: false },
  { id: 'pilgrim', conditionType: 'regionComplete', threshold: 5, proOnly: false },
  { id: 'bulletTrain', conditionType: 'regionComplete', threshold: 10, proOnly: true },
  { id: 'hotSprings', conditionType: 'regionComplete', threshold: 15, proOnly: true },
  { id: 'lanternTrail', conditionType: 'regionComplete', threshold: 20, proOnly: true },
  { id: 'blossomFront', conditionType: 'regionComplete', threshold: 30, proOnly: true },
  { id: 'topOfJapan', conditionType: 'regionComplete', threshold: 47, proOnly: true },
] as const satisfies readonly BadgeRule[];

export type Badge = (typeof BADGES)[number];
export type BadgeId = Badge['id'];
