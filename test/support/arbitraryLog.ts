import { GENRES } from '@hanken/contract';
import fc from 'fast-check';
import { v4 as uuid } from 'uuid';
import { HOUR, toInstant } from '../../mobile/src/domain/time';
import { openVisit } from '../../mobile/src/domain/visits/lifecycle';
import { photoPath, thumbnailPath } from '../../mobile/src/domain/visits/photoPaths';
import { LIMITS, WEATHERS } from '../../mobile/src/domain/visits/visit';
import { DISNEYSEA, FUJI_Q, FUJIYAMA, seed, TAKABISHA } from './visits';

const OWN_PARK = 'own:park';
const OWN_RIDE = 'own:ride';

const text = (minLength = 0) => fc.string({ unit: 'binary', minLength, maxLength: 12 });
const name = text().map(middle => `「${middle}」`);
const ms = fc.integer({ min: Date.UTC(1951, 0), max: Date.UTC(2026, 0) });
const instant = ms.map(toInstant);
const few = <T>(item: fc.Arbitrary<T>) => fc.array(item, { maxLength: 4 });
const attractionId = fc.constantFrom(FUJIYAMA, TAKABISHA, OWN_RIDE, 'unknown-park.ride');
const timeZone = fc.constantFrom('Asia/Tokyo', 'America/Los_Angeles', 'Europe/Paris');

const visit = fc.record({
  park: fc.record({ id: fc.constantFrom(FUJI_Q, DISNEYSEA, OWN_PARK, 'unknown-park'), timeZone }),
  entry: ms,
  stay: fc.option(fc.integer({ min: 1, max: 20 * HOUR })),
  fields: fc.record({
    weather: fc.option(fc.constantFrom(...WEATHERS)),
    companions: few(text(1)),
    note: text(),
    isBackfilled: fc.boolean(),
    createdAt: instant,
    updatedAt: instant,
  }),
  rides: few(
    fc.record({
      attractionId,
      count: fc.integer(LIMITS.count),
      seat: text(),
      waitMin: fc.option(fc.integer(LIMITS.waitMin)),
      at: instant,
      note: text(),
    }),
  ),
  meals: few(
    fc.record({ item: text(1), priceYen: fc.option(fc.integer(LIMITS.priceYen)), at: instant }),
  ),
  notes: few(fc.record({ text: text(1), at: instant })),
  photos: few(
    fc.record({
      bytes: fc.uint8Array({ minLength: 1, maxLength: 300, size: 'max' }),
      width: fc.integer({ min: 1, max: 4096 }),
      height: fc.integer({ min: 1, max: 4096 }),
      takenAt: instant,
      sharedRemoteKey: fc.option(fc.constant('p/8f2a')),
    }),
  ),
});

/** The plan of a log, for `storeArbitraryLog`. */
export const arbitraryLog = fc.record({
  visits: fc.array(visit, { maxLength: 6 }),
  /** Makes the first visit the active one, standing in this queue. */
  queue: fc.option(fc.record({ attractionId, startedAt: instant }), { freq: 2 }),
  credits: fc.dictionary(attractionId, fc.record({ addedAt: instant }), { maxKeys: 3 }),
  ownEntries: fc.record({
    parks: fc.tuple(fc.record({ id: fc.constant(OWN_PARK), name, timeZone })),
    attractions: fc.tuple(
      fc.record({
        id: fc.constant(OWN_RIDE),
        parkId: fc.constant(OWN_PARK),
        name,
        genre: fc.constantFrom(...GENRES),
      }),
    ),
    merges: fc.constantFrom({}, { 'own:merged': FUJIYAMA }),
  }),
  earnedBadges: fc.uniqueArray(
    fc.record({ badgeId: fc.constantFrom('firstStub', 'fireworks', 'later'), earnedAt: instant }),
    { selector: badge => badge.badgeId, maxLength: 3 },
  ),
  settings: fc.record({
    language: fc.constantFrom('system', 'ja', 'en'),
    themeColor: fc.constantFrom('blue', 'lime'),
    dailyPhotosEnabled: fc.boolean(),
  }),
});

export async function storeArbitraryLog(app, log) {
  const { disk, documents } = app.device;
  const visits = log.visits.map(({ park, entry, stay, fields, ...records }, index) => {
    const visitId = uuid();
    const held = record => ({ id: uuid(), visitId, ...record });
    const photos = records.photos.map(held).map(({ bytes, ...photo }) => {
      [photoPath, thumbnailPath].forEach(path => disk.set(documents.uriOf(path(photo.id)), bytes));
      return { ...photo, localUri: photoPath(photo.id) };
    });
    const exitAt = stay && toInstant(entry + stay);
    return {
      ...(index === 0 && log.queue
        ? { ...openVisit(visitId, park, Date.now()), queue: log.queue }
        : { ...openVisit(visitId, park, entry), status: 'closed', exitAt }),
      ...fields,
      photos,
      rides: records.rides.map(held),
      notes: records.notes.map(held),
      meals: records.meals.map((meal, at) => held({ ...meal, photoId: photos[at]?.id ?? null })),
    };
  });
  await seed(app, visits);
  await app.credits.update(() => log.credits);
  await app.catalog.own.update(() => log.ownEntries);
  await app.settings.set(log.settings);
  const earnedBadges = [...log.earnedBadges].sort((a, b) => (a.earnedAt < b.earnedAt ? -1 : 1));
  await app.badges.batch(() => app.badges.update(() => ({ earnedBadges })));
}
