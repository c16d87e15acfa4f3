import { isEqual } from 'es-toolkit';
import { applyMerges, type Merges } from '../places/merges';
import { DAY } from '../time';
import { closeWithoutExit, isDayOver } from '../visits/lifecycle';
import type { RecordKind, RecordsByKind } from '../visits/records';
import { retime, timesOf } from '../visits/times';
import { LIMITS, type Visit } from '../visits/visit';
import {
  VISIT_FIELDS,
  type Conflict,
  type Merged,
  type RecordConflict,
  type VisitField,
} from './conflicts';
import { mergeById } from './mergeById';

function isUnset(value: Visit[VisitField]): boolean {
  return value === null || value.length === 0;
}

/** A blank is filled only from a later edit. Otherwise it is the user who cleared it. */
function canFill(phone: Visit, backup: Visit, field: VisitField): boolean {
  const isExitPossible =
    phone.status === 'closed' &&
    phone.date === backup.date &&
    (backup.exitAt ?? '') > phone.entryAt;
  return (
    isUnset(phone[field]) &&
    backup.updatedAt > phone.updatedAt &&
    (field !== 'exitAt' || isExitPossible)
  );
}

/** A visit that was moved to another date took its records along, so the backup's follow it. */
function onDateOf(phone: Visit, backup: Visit): Visit {
  return phone.date === backup.date || phone.date < LIMITS.firstDate
    ? backup
    : retime(backup, { ...timesOf(phone), exit: null }, Date.parse(phone.entryAt) + 2 * DAY);
}

function conflictsOf<K extends RecordKind>(
  kind: K,
  visit: Visit,
  { differing }: { differing: { phone: RecordsByKind[K]; backup: RecordsByKind[K] }[] },
): RecordConflict<K>[] {
  return differing.map(sides => ({ kind, visit, ...sides }));
}

function mergeBoth(phone: Visit, backup: Visit): Merged<Visit> {
  // Most visits are the same on both sides, which their JSON shows many times faster.
  if (JSON.stringify(phone) === JSON.stringify(backup)) {
    return { merged: phone, conflicts: [] };
  }
  const dated = onDateOf(phone, backup);
  const rides = mergeById(phone.rides, dated.rides);
  const meals = mergeById(phone.meals, dated.meals);
  const notes = mergeById(phone.notes, dated.notes);
  // A photo can't be edited. Whether it is shared is the phone's to know.
  const photos = mergeById(phone.photos, dated.photos);
  const lists = {
    rides: rides.items,
    meals: meals.items,
    notes: notes.items,
    photos: photos.items,
  };
  const kinds = Object.keys(lists) as (keyof typeof lists)[];
  let merged = kinds.every(kind => lists[kind] === phone[kind]) ? phone : { ...phone, ...lists };

  const conflicts: Conflict[] = [];
  for (const field of VISIT_FIELDS) {
    if (isUnset(backup[field]) || isEqual(phone[field], backup[field])) {
      continue;
    }
    if (canFill(phone, backup, field)) {
      merged = { ...merged, [field]: backup[field] };
    } else {
      conflicts.push({ kind: 'visit', field, visit: phone, phone, backup });
    }
  }
  return {
    merged,
    conflicts: conflicts.concat(
      conflictsOf('rides', phone, rides),
      conflictsOf('meals', phone, meals),
      conflictsOf('notes', phone, notes),
    ),
  };
}

interface Arrival {
  /** Those of both sides, together. */
  merges: Merges;
  hasActiveVisit: boolean;
  now: number;
}

/** What the phone's visit, if it has one with that id, becomes once the backup's has joined it. */
export function mergeVisit(phone: Visit | null, backup: Visit, arrival: Arrival): Merged<Visit> {
  const { merges, hasActiveVisit, now } = arrival;
  const visit = applyMerges(backup, merges);
  if (phone) {
    return mergeBoth(applyMerges(phone, merges), visit);
  }
  const mustClose = visit.status === 'active' && (hasActiveVisit || isDayOver(visit, now));
  return { merged: mustClose ? closeWithoutExit(visit) : visit, conflicts: [] };
}
