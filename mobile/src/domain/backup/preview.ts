import { differenceBy, isEqual, sumBy } from 'es-toolkit';
import { earnedDates } from '../badges/earned';
import type { OwnEntries } from '../places/ownEntries';
import { rideCountOf } from '../visits/timeline';
import type { Visit } from '../visits/visit';
import { VISIT_FIELDS, type Conflict } from './conflicts';
import { portableSettingsSchema, type Extras } from './format';
import { mergeExtras } from './mergeExtras';
import { mergeVisit } from './mergeVisit';

const NO_GAINS = {
  visits: 0,
  rides: 0,
  /** Those whose record or whose file the phone lacks. */
  photos: 0,
  meals: 0,
  notes: 0,
  /** Blank fields of the phone's visits that the backup fills. */
  details: 0,
  credits: 0,
  /** Parks, attractions and merges. */
  ownEntries: 0,
  /** New ones, and those that get an earlier date. */
  badges: 0,
  settings: 0,
};
export type Gains = typeof NO_GAINS;

function ownItems({ parks, attractions, merges }: OwnEntries): { id: string }[] {
  return [...parks, ...attractions, ...Object.keys(merges).map(id => ({ id: `merged ${id}` }))];
}

function gainsInExtras(before: Extras, after: Extras): Partial<Gains> {
  const dates = earnedDates(before.earnedBadges);
  const settings = portableSettingsSchema.keyof().options;
  return {
    credits: Object.keys(after.credits).filter(id => !(id in before.credits)).length,
    ownEntries: differenceBy(
      ownItems(after.ownEntries),
      ownItems(before.ownEntries),
      ({ id }) => id,
    ).length,
    badges: after.earnedBadges.filter(each => dates.get(each.badgeId) !== each.earnedAt).length,
    settings: settings.filter(name => before.settings[name] !== after.settings[name]).length,
  };
}

/** Adds up what restoring would do, a visit at a time, by the very rules that it restores with. */
export class RestorePreview {
  readonly gains: Gains;
  readonly conflicts: Conflict[];
  private readonly extras: Extras;

  constructor(onPhone: Extras, inBackup: Extras) {
    ({ extras: this.extras, conflicts: this.conflicts } = mergeExtras(onPhone, inBackup));
    this.gains = { ...NO_GAINS, ...gainsInExtras(onPhone, this.extras) };
  }

  /** `filesToCopy` are the ids of the photos whose files the backup has and the phone lacks. */
  add(phone: Visit | null, backup: Visit, filesToCopy: ReadonlySet<string>): void {
    const { gains } = this;
    // Whether a new visit stays active changes no figure here.
    const arrival = { merges: this.extras.ownEntries.merges, hasActiveVisit: true, now: 0 };
    const { merged, conflicts } = mergeVisit(phone, backup, arrival);
    const heldPhotos = phone?.photos.length ?? 0;
    conflicts.forEach(conflict => this.conflicts.push(conflict));
    gains.photos += sumBy(merged.photos, ({ id }, index) =>
      Number(index >= heldPhotos || filesToCopy.has(id)),
    );
    if (merged === phone) {
      return;
    }
    gains.visits += phone ? 0 : 1;
    gains.rides += rideCountOf(merged) - (phone ? rideCountOf(phone) : 0);
    gains.meals += merged.meals.length - (phone?.meals.length ?? 0);
    gains.notes += merged.notes.length - (phone?.notes.length ?? 0);
    gains.details += sumBy(VISIT_FIELDS, field =>
      Number(phone !== null && field !== 'parkId' && !isEqual(phone[field], merged[field])),
    );
  }
}

export function addsAnything(gains: Gains): boolean {
  return Object.values(gains).some(count => count > 0);
}
