import { mapValues, range } from 'es-toolkit';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { v4 as uuid } from 'uuid';
import { extrasOf } from '../../mobile/src/store/backup/extras';
import { launch } from './app';
import { aVisit, DISNEYSEA, FUJI_Q, FUJIYAMA, ride, seed, TAKABISHA } from './visits';

export const FIRST_BADGE = { badgeId: 'firstStub', earnedAt: '2019-03-01T01:00:00.000Z' };

async function addPhoto(app, visitId, content) {
  app.device.nextPick([content]);
  const { files } = await app.photoFiles.pick('library', 1);
  await app.timeline.addPhotos(visitId, files);
  return files[0];
}

/** An app with some of everything that a backup holds, and a visit under way. */
export async function usedApp(pastVisits = 2) {
  const app = await launch();
  await seed(
    app,
    range(pastVisits).map(day =>
      aVisit(new Date(Date.UTC(2019, 2, 1 + day)).toISOString(), {
        parkId: day % 2 ? DISNEYSEA : FUJI_Q,
        rides: day % 2 ? [] : [FUJIYAMA],
      }),
    ),
  );
  const visitId = await app.visits.checkIn(FUJI_Q, { companions: ['ゆい'] });
  const ownId = await app.catalog.addAttraction(FUJI_Q, { name: '足湯', genre: 'other' });
  const rideId = await ride(app, visitId, { count: 3, waitMin: 45, seat: 'front', note: '🎢' });
  await ride(app, visitId, { attractionId: ownId });
  const photo = await addPhoto(app, visitId, 'the first photo');
  await addPhoto(app, visitId, 'the second photo');
  await app.timeline.saveMeal(visitId, uuid(), { item: 'うどん', priceYen: 0, photo, time: null });
  await app.timeline.saveNote(visitId, uuid(), { text: '晴れ\n"Fuji"', time: null });
  await app.credits.update(() => ({ [TAKABISHA]: { addedAt: FIRST_BADGE.earnedAt } }));
  await app.badges.update(() => ({ earnedBadges: [FIRST_BADGE] }));
  await app.badges.batch(async () => undefined);
  await app.settings.set({ language: 'ja', themeColor: 'lime', dailyPhotosEnabled: false });
  return Object.assign(app, { visitId, rideId, ownId, photo });
}

/** All that a backup promises to bring back. */
export async function contentsOf(app) {
  const { disk, documents } = app.device;
  await app.log.loadAll();
  const photos = documents.paths().filter(path => path.startsWith('photos/'));
  return {
    visits: app.log.history(),
    extras: extrasOf(app),
    photos: Object.fromEntries(photos.map(path => [path, [...disk.get(documents.uriOf(path))]])),
  };
}

export async function backupOf(app): Promise<Uint8Array> {
  await app.backUp(async () => true);
  return app.device.shared.at(-1).files[0];
}

export async function previewOf(app, file: Uint8Array) {
  await app.restore.inspect({ uri: app.device.temporaryFile(file), size: file.length });
  return app.restore.getState().preview;
}

/** Gives what the preview showed. */
export async function restoreInto(app, file: Uint8Array) {
  const preview = await previewOf(app, file);
  await app.restore.apply();
  await app.restore.close();
  return preview;
}

/** A zip's files by name: parsed if they are JSON, and otherwise as bytes. */
export function filesIn(zip: Uint8Array) {
  return mapValues(unzipSync(zip), (bytes, name) =>
    String(name).endsWith('.json') ? JSON.parse(strFromU8(bytes)) : bytes,
  );
}

export function zipOf(files): Uint8Array {
  return zipSync(
    mapValues(files, file => (ArrayBuffer.isView(file) ? file : strToU8(JSON.stringify(file)))),
    { level: 0 },
  );
}

export function edited(zip: Uint8Array, edit: (files) => unknown): Uint8Array {
  const files = filesIn(zip);
  edit(files);
  return zipOf(files);
}
