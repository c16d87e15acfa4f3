import { mergeEarned } from '../badges/earned';
import { applyMergesToCredits, applyMergesToOwnEntries, type Merges } from '../places/merges';
import type { OwnEntries } from '../places/ownEntries';
import type { Conflict, Merged } from './conflicts';
import { NO_EXTRAS, portableSettingsSchema, type Extras, type PortableSettings } from './format';
import { mergeById } from './mergeById';

/** A park that was added by hand on both phones is one park. */
function twinParks({ parks }: OwnEntries): Merges {
  const lowestIds = new Map<string, string>();
  for (const { id, name } of parks) {
    const other = lowestIds.get(name) ?? id;
    lowestIds.set(name, id < other ? id : other);
  }
  return Object.fromEntries(
    parks.map(({ id, name }) => [id, lowestIds.get(name)]).filter(([id, kept]) => id !== kept),
  );
}

function mergeOwnEntries(phone: OwnEntries, backup: OwnEntries): Merged<OwnEntries> {
  const parks = mergeById(phone.parks, backup.parks);
  const attractions = mergeById(phone.attractions, backup.attractions);
  const joined = applyMergesToOwnEntries({
    parks: parks.items,
    attractions: attractions.items,
    merges: { ...backup.merges, ...phone.merges },
  });
  // An attraction that only moved with its merged park was not edited.
  const edited = attractions.differing.filter(
    sides => sides.phone.name !== sides.backup.name || sides.phone.genre !== sides.backup.genre,
  );
  return {
    merged: applyMergesToOwnEntries({
      ...joined,
      merges: { ...joined.merges, ...twinParks(joined) },
    }),
    conflicts: [...parks.differing, ...edited].map(sides => ({ kind: 'ownEntry', ...sides })),
  };
}

/** A setting that still has its first value on this phone takes the backup's. */
function mergeSettings(
  phone: PortableSettings,
  backup: PortableSettings,
): Merged<PortableSettings> {
  let merged = phone;
  const conflicts: Conflict[] = [];
  for (const field of portableSettingsSchema.keyof().options) {
    if (phone[field] === backup[field]) {
      continue;
    }
    if (phone[field] === NO_EXTRAS.settings[field]) {
      merged = { ...merged, [field]: backup[field] };
    } else {
      conflicts.push({ kind: 'setting', field, phone, backup });
    }
  }
  return { merged, conflicts };
}

export function mergeExtras(
  phone: Extras,
  backup: Extras,
): { extras: Extras; conflicts: Conflict[] } {
  const own = mergeOwnEntries(phone.ownEntries, backup.ownEntries);
  const settings = mergeSettings(phone.settings, backup.settings);
  return {
    extras: {
      earnedBadges: mergeEarned(phone.earnedBadges, backup.earnedBadges),
      credits: applyMergesToCredits({ ...backup.credits, ...phone.credits }, own.merged.merges),
      ownEntries: own.merged,
      settings: settings.merged,
    },
    conflicts: [...settings.conflicts, ...own.conflicts],
  };
}
