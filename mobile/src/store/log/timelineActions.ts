import { Refusal } from '../../domain/refusal';
import type { MealInput, NoteInput, PhotoFile, RideInput } from '../../domain/visits/inputs';
import {
  addPhotos,
  putRecord,
  removePhoto,
  removeRecord,
  saveMeal,
  saveNote,
  saveRide,
  startQueue,
  type RecordKind,
} from '../../domain/visits/records';
import { spreadOverVisit } from '../../domain/visits/timeline';
import { defaultRecordTime, isFutureTime, timeInVisit } from '../../domain/visits/times';
import type { Visit } from '../../domain/visits/visit';
import type { LogStore } from './logStore';

export type Undo = () => Promise<void>;

/** A form makes its record's id when it opens, so that pressing Save twice saves one record. */
export interface TimelineActions {
  /** Undoing removes the ride, and puts the user back in the queue that it ended. */
  saveRide(visitId: string, id: string, input: RideInput): Promise<Undo>;
  saveMeal(visitId: string, id: string, input: MealInput): Promise<void>;
  saveNote(visitId: string, id: string, input: NoteInput): Promise<void>;
  remove(visitId: string, kind: RecordKind, id: string): Promise<Undo>;
  addPhotos(visitId: string, files: PhotoFile[]): Promise<void>;
  /** `time` is `HH:mm` on the park's clock. */
  setPhotoTimes(visitId: string, photoIds: string[], time: string): Promise<void>;
  removePhoto(visitId: string, photoId: string): Promise<void>;
  spread(visitId: string): Promise<void>;
  startWaiting(visitId: string, attractionId: string): Promise<void>;
  stopWaiting(visitId: string): Promise<Undo>;
}

function rejoinQueue(visit: Visit, queue: Visit['queue']): Visit {
  return visit.status === 'active' && !visit.queue ? { ...visit, queue } : visit;
}

export function createTimelineActions(log: LogStore): TimelineActions {
  /** `revert` gets the visit as it is by then, and as it was on each side of the change. */
  async function undoable(
    visitId: string,
    change: (visit: Visit, now: number) => Visit,
    revert: (visit: Visit, before: Visit, after: Visit) => Visit,
  ): Promise<Undo> {
    let sides: [Visit, Visit];
    await log.editVisit(visitId, (visit, now) => {
      sides = [visit, change(visit, now)];
      return sides[1];
    });
    return () => log.editVisit(visitId, visit => revert(visit, ...sides));
  }

  return {
    saveRide: (visitId, id, input) =>
      undoable(
        visitId,
        (visit, now) => saveRide(visit, id, input, now),
        (visit, before, after) =>
          rejoinQueue(removeRecord(visit, 'rides', id), after.queue ? null : before.queue),
      ),

    saveMeal: (visitId, id, input) =>
      log.editVisit(visitId, (visit, now) => saveMeal(visit, id, input, now)),

    saveNote: (visitId, id, input) =>
      log.editVisit(visitId, (visit, now) => saveNote(visit, id, input, now)),

    remove: (visitId, kind, id) =>
      undoable(
        visitId,
        visit => removeRecord(visit, kind, id),
        (visit, before) => {
          const record = before[kind].find(other => other.id === id);
          return record ? putRecord(visit, kind, record) : visit;
        },
      ),

    addPhotos: (visitId, files) =>
      log.editVisit(visitId, (visit, now) =>
        addPhotos(visit, files, defaultRecordTime(visit, now)),
      ),

    setPhotoTimes: (visitId, photoIds, time) =>
      log.editVisit(visitId, (visit, now) => {
        if (isFutureTime(visit, time, now)) {
          throw new Refusal('rules.future');
        }
        const takenAt = timeInVisit(visit, time);
        const photos = visit.photos.map(photo =>
          photoIds.includes(photo.id) ? { ...photo, takenAt } : photo,
        );
        return { ...visit, photos };
      }),

    removePhoto: (visitId, photoId) => log.editVisit(visitId, visit => removePhoto(visit, photoId)),

    spread: visitId => log.editVisit(visitId, spreadOverVisit),

    startWaiting: (visitId, attractionId) =>
      log.editVisit(visitId, (visit, now) => startQueue(visit, attractionId, now)),

    stopWaiting: visitId =>
      undoable(
        visitId,
        visit => ({ ...visit, queue: null }),
        (visit, before) => rejoinQueue(visit, before.queue),
      ),
  };
}
