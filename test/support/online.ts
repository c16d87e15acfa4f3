import { v4 as uuid } from 'uuid';
import { BackendError } from '../../mobile/src/api/backendError';
import { photoPath } from '../../mobile/src/domain/visits/photoPaths';
import { addPhotos } from '../../mobile/src/domain/visits/records';
import { refusal } from '../doubles/memoryBackend';
import { launch } from './app';
import { aVisit, seed } from './visits';

const running = new Map();

/** For tests of the work in the background, which gets fake timers. */
export function withFakeTime(now = '2026-05-04T12:00+09:00') {
  beforeEach(() => jest.useFakeTimers({ now: new Date(now) }));
  afterEach(() => {
    running.forEach(stop => stop());
    running.clear();
    jest.restoreAllMocks();
    jest.useRealTimers();
  });
}

/** Lets the work that is due finish. */
export const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

/** Launches the app with its work in the background, after killing any that runs on the device. */
export async function run(device?, handedIn?) {
  running.get(device)?.();
  const app = await launch(device, handedIn);
  running.set(app.device, app.start());
  await pass();
  return app;
}

export async function setOnline({ device }, isOnline: boolean) {
  device.setOnline(isOnline);
  await pass();
}

export async function signIn({ session, backend }, email = 'mika@example.com') {
  await session.requestCode('login', email);
  await session.signIn(email, backend.inbox[0].code);
  return session.getState().account;
}

/** The arguments of each request of that name, oldest first. */
export function sent({ backend }, name: string) {
  return backend.requests.filter(request => request.name === name).map(({ args }) => args);
}

export async function visitWithPhotos(app, count: number, fields = {}) {
  const visit = aVisit('2026-04-01T10:00+09:00', fields);
  const files = Array.from({ length: count }, () => {
    const id = uuid();
    app.device.disk.set(app.device.documents.uriOf(photoPath(id)), Buffer.from(id));
    return { id, localUri: photoPath(id), width: 4000, height: 3000 };
  });
  await seed(app, [addPhotos(visit, files, visit.entryAt)]);
  return app.log.visit(visit.id);
}

/** An app that is offline, with that many photos in its queue. */
export async function withQueue(count: number) {
  const app = await run();
  const visit = await visitWithPhotos(app, count);
  await signIn(app);
  await app.photoSharing.setOptIn(true);
  await setOnline(app, false);
  for (const photo of visit.photos) {
    await app.photoSharing.share(visit, photo);
  }
  return { app, visit, photo: visit.photos[0] };
}

/** As `withQueue`, once all of them have arrived. */
export async function withShared(count: number) {
  const scene = await withQueue(count);
  await setOnline(scene.app, true);
  return scene;
}

/** Where each of a visit's photos stands, such as `shared` or `waiting: offline`. */
export function states({ log, photoSharing }, visit) {
  return log
    .visit(visit.id)
    .photos.map(photo => Object.values(photoSharing.getState().statusOf(photo)).join(': '));
}

// What can become of a request, for `backend.interfere`.
export const unreachable = () => Promise.reject(new BackendError());
export const answerLost = deliver => deliver().then(unreachable);
export const refusedWith = (code, retryAfterSeconds?) => () =>
  Promise.reject(refusal(code, retryAfterSeconds));

/** Holds the next request of that name on its way there. Gives the way to let it go on. */
export function hold({ backend }, name: string, fate = deliver => deliver()) {
  let release;
  const released = new Promise(resolve => (release = resolve));
  backend.interfere(name, deliver => released.then(() => fate(deliver)));
  return () => {
    release();
    return pass();
  };
}
