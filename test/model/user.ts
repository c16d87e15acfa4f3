import { v4 as uuid } from 'uuid';
import { addDays, datePart, timePart } from '../../mobile/src/domain/time';
import { plainRide } from '../../mobile/src/domain/visits/records';
import { timesOf, withEntry } from '../../mobile/src/domain/visits/times';

const PARKS = ['fuji-q-highland', 'tokyo-disneysea', 'disneyland', 'disneyland-paris'];

const among = (list, pick) => list[pick % list.length];

function attractionAt(app, id, pick) {
  return among(app.catalog.getState().places.attractionsOf(app.log.visit(id).parkId), pick % 3).id;
}

/**
 * What a user can do to the visit `id`. `known` maps each visit's id to the set of its records' ids,
 * and an action changes it only once the app has acknowledged the change.
 */
export const ACTIONS = {
  async ride({ app, known, id, pick }) {
    const rideId = uuid();
    const ride = { ...plainRide(attractionAt(app, id, pick)), count: 1 + (pick % 50) };
    await app.timeline.saveRide(id, rideId, ride);
    known.get(id).add(rideId);
  },
  async meal({ app, known, id }) {
    const mealId = uuid();
    await app.timeline.saveMeal(id, mealId, { item: '🍛', priceYen: 0, photo: null, time: null });
    known.get(id).add(mealId);
  },
  async note({ app, known, id }) {
    const noteId = uuid();
    await app.timeline.saveNote(id, noteId, { text: 'メモ', time: '00:30' });
    known.get(id).add(noteId);
  },
  async photo({ app, known, id }) {
    app.device.nextPick(['pixels']);
    const { files } = await app.photoFiles.pick('camera', 1);
    await app.timeline.addPhotos(id, files);
    known.get(id).add(files[0].id);
  },
  async share({ app, id }) {
    const visit = app.log.visit(id);
    for (const photo of visit.photos) {
      await app.photoSharing.share(visit, photo);
    }
  },
  async deleteRecord({ app, known, id, pick }) {
    const kind = among(['rides', 'meals', 'notes', 'photos'], pick);
    const [record] = app.log.visit(id)[kind];
    if (record) {
      await (kind === 'photos'
        ? app.timeline.removePhoto(id, record.id)
        : app.timeline.remove(id, kind, record.id));
      known.get(id).delete(record.id);
    }
  },
  async deleteVisit({ app, known, id }) {
    await app.visits.remove(id);
    known.delete(id);
  },
  async stayOn({ app, known, id }) {
    const next = await app.visits.stayOn(id);
    known.set(next, known.get(next) ?? new Set());
  },
  move({ app, id, pick }) {
    const times = timesOf(app.log.visit(id));
    const entry = `${addDays(datePart(times.entry), -pick)}T${timePart(times.entry)}`;
    return app.visits.setTimes(id, withEntry(times, entry));
  },
  queue: ({ app, id, pick }) => app.timeline.startWaiting(id, attractionAt(app, id, pick)),
  checkOut: ({ app, id }) => app.visits.checkOut(id),
  undoCheckOut: ({ app, id }) => app.visits.undoCheckOut(id),
};

export async function checkIn({ app, known, pick }) {
  const leaving = pick % 3 === 0 ? undefined : app.log.getState().active?.id;
  const id = await app.visits.checkIn(among(PARKS, pick), { leaving });
  known.set(id, known.get(id) ?? new Set());
}
