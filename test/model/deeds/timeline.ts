import { range } from 'es-toolkit';
import { v4 as uuid } from 'uuid';
import { plainRide, saveNote } from '../../../mobile/src/domain/visits/records';
import { all } from '../facts';

/** JSON writes each of these as six characters, so that fourteen notes overflow a stored value. */
const LONGEST_NOTE = '\u0001'.repeat(2000);

function riding({ app, dice, memory, label }, id, visitId, attractionId) {
  const fields = { attractionId, count: dice.between(1, 50), note: label };
  return {
    async run() {
      // With a wait that no list has, an import never takes it for one of its own rows.
      const ride = { ...plainRide(attractionId), ...fields, waitMin: 600 };
      const run = await app.timeline.saveRide(visitId, id, ride);
      memory.undo = { run, effect: facts => delete facts[`rides/${id}`] };
    },
    effect: facts => (facts[`rides/${id}`] = { visitId, ...fields }),
  };
}

/** `save` gets the picture once it is in app storage. */
function photographing({ app, phone, visit, label }, save, effect?) {
  const pixels = `${label}.`;
  let file;
  return {
    async run() {
      phone.device.nextPick([pixels]);
      const { files, failures } = await app.photoFiles.pick('camera', 1);
      [file] = files;
      try {
        await (file ? save(file) : Promise.reject(failures[0]));
      } catch (error) {
        await app.photoFiles.discard(files);
        throw error;
      }
    },
    effect(facts) {
      facts[`photos/${file?.id}`] = { visitId: visit.id };
      facts[`file/${file?.id}`] = { visitId: visit.id, pixels };
      effect?.(facts, file?.id);
    },
  };
}

export const TIMELINE_DEEDS = {
  ride(scene) {
    const attractionId = scene.visit && scene.attractionAt(scene.visit.parkId);
    return attractionId && riding(scene, uuid(), scene.visit.id, attractionId);
  },

  editRide(scene) {
    const ride = scene.any('rides');
    return ride && riding({ ...scene, memory: {} }, ride.id, ride.visitId, ride.attractionId);
  },

  queue({ app, visit }) {
    const attractionId = `${visit?.parkId}.cyclone`;
    return (
      visit && {
        run: () => app.timeline.startWaiting(visit.id, attractionId),
        leaves: { id: visit.id, queue: { attractionId } },
      }
    );
  },

  note({ app, dice, visit, label }) {
    const id = uuid();
    const note = { text: label, time: dice.pick([null, '00:30']) };
    return (
      visit && {
        run: () => app.timeline.saveNote(visit.id, id, note),
        effect: facts => (facts[`notes/${id}`] = { visitId: visit.id, text: label }),
      }
    );
  },

  fillWithNotes({ app, visit }) {
    const ids = range(14).map(() => uuid());
    const note = { text: LONGEST_NOTE, time: null };
    return (
      visit && {
        run: () =>
          app.log.editVisit(visit.id, (day, now) =>
            ids.reduce((longer, id) => saveNote(longer, id, note, now), day),
          ),
        effect: facts =>
          ids.forEach(id => (facts[`notes/${id}`] = { visitId: visit.id, text: note.text })),
      }
    );
  },

  photo: scene =>
    scene.visit &&
    photographing(scene, file => scene.app.timeline.addPhotos(scene.visit.id, [file])),

  meal(scene) {
    const { app, visit, label: item } = scene;
    const id = uuid();
    return (
      visit &&
      photographing(
        scene,
        photo => app.timeline.saveMeal(visit.id, id, { item, priceYen: 0, photo, time: null }),
        (facts, photoId) => (facts[`meals/${id}`] = { visitId: visit.id, item, photoId }),
      )
    );
  },

  deleteRecord({ app, dice, memory, any }) {
    const kind = dice.pick(['rides', 'meals', 'notes']);
    const { id, ...record } = any(kind) ?? {};
    return (
      id && {
        async run() {
          const run = await app.timeline.remove(record.visitId, kind, id);
          memory.undo = { run, effect: facts => (facts[`${kind}/${id}`] = record) };
        },
        effect: facts => delete facts[`${kind}/${id}`],
      }
    );
  },

  deletePhoto({ app, memory, any }) {
    const photo = any('photos');
    return (
      photo && {
        run() {
          memory.wishes = memory.wishes.filter(wish => !wish.isShared || wish.id !== photo.id);
          return app.timeline.removePhoto(photo.visitId, photo.id);
        },
        effect(facts) {
          delete facts[`photos/${photo.id}`];
          delete facts[`file/${photo.id}`];
          for (const { id, ...meal } of all(facts, 'meals')) {
            facts[`meals/${id}`] = meal.photoId === photo.id ? { ...meal, photoId: null } : meal;
          }
        },
      }
    );
  },

  undo: ({ memory }) => memory.undo && { ...memory.undo },
};
