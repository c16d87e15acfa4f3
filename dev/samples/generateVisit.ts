import { range } from 'es-toolkit';
import type { Language } from '../../mobile/src/domain/settings';
import { instantOf, MINUTE, toInstant, type Instant } from '../../mobile/src/domain/time';
import { photoPath } from '../../mobile/src/domain/visits/photoPaths';
import {
  SEATS,
  type RideLog,
  type Visit,
  type Weather,
} from '../../mobile/src/domain/visits/visit';
import type { Day } from './calendar';
import type { Dice } from './dice';
import {
  COMPANIONS,
  DAY_NOTES,
  MEALS,
  OWN_SEATS,
  RIDE_NOTES,
  TIMELINE_NOTES,
  type Phrase,
} from './phrases';

const USUAL_WEATHER: Weather[] = ['sunny', 'cloudy', 'rain', 'windy'];
const WINTER = /-(01|02|12)-/;

interface VisitPlan extends Day {
  rideCount: number;
  photoCount: number;
  language: Language;
}

export function generateVisit(dice: Dice, plan: VisitPlan): Visit {
  const { park, attractions, date, rideCount, photoCount, language } = plan;
  const id = dice.uuid();
  const entry =
    Date.parse(instantOf(`${date}T08:30`, park.timeZone)) + dice.between(0, 100) * MINUTE;
  const minutes = Math.min(660, 150 + rideCount * 35) + dice.between(0, 45);

  const ids = (): { id: string; visitId: string } => ({ id: dice.uuid(), visitId: id });
  const after = (elapsed: number): Instant => toInstant(entry + Math.round(elapsed) * MINUTE);
  /** Cuts the day into `count` turns, and gives a time within one. */
  const inTurn = (turn: number, count: number): Instant =>
    after(((turn + dice.between(30, 90) / 100) * minutes) / count);
  const sometimes = (probability: number, phrases: Phrase[]): string =>
    dice.chance(probability) ? dice.pick(phrases)[language] : '';

  let freeSince = entry;
  function ride(turn: number): RideLog {
    const attraction = dice.favour(attractions);
    const at = inTurn(turn, rideCount);
    const longestWait = (Date.parse(at) - freeSince) / MINUTE;
    freeSince = Date.parse(at);
    const hasSeat = attraction.genre === 'coaster' && dice.chance(0.7);
    return {
      ...ids(),
      attractionId: attraction.id,
      count: dice.chance(0.1) ? dice.between(2, 3) : 1,
      seat: hasSeat ? sometimes(0.1, OWN_SEATS) || dice.pick(SEATS) : '',
      waitMin: dice.chance(0.8) ? 5 * dice.between(0, Math.floor(longestWait / 5)) : null,
      at,
      note: sometimes(0.05, RIDE_NOTES),
    };
  }

  const mealCount = dice.pick([0, 1, 1, 2, 2, 3]);
  const companions = range(dice.pick([0, 1, 1, 1, 2])).map(() => dice.favour(COMPANIONS)[language]);
  const weather = WINTER.test(date) && dice.chance(0.05) ? 'snow' : dice.favour(USUAL_WEATHER);
  return {
    id,
    parkId: park.id,
    timeZone: park.timeZone,
    date,
    entryAt: after(0),
    exitAt: dice.chance(0.93) ? after(minutes) : null,
    weather: dice.chance(0.9) ? weather : null,
    companions: [...new Set(companions)],
    note: sometimes(0.3, DAY_NOTES),
    isBackfilled: false,
    status: 'closed',
    queue: null,
    createdAt: after(0),
    updatedAt: after(minutes),
    rides: range(rideCount).map(ride),
    meals: range(mealCount).map(turn => {
      const meal = dice.pick(MEALS);
      const priceYen = park.country === 'JP' && dice.chance(0.85) ? meal.priceYen : null;
      return {
        ...ids(),
        item: meal[language],
        priceYen,
        photoId: null,
        at: inTurn(turn, mealCount),
      };
    }),
    photos: range(photoCount).map(turn => {
      const photo = { ...ids(), width: 1200, height: 900, sharedRemoteKey: null };
      return { ...photo, localUri: photoPath(photo.id), takenAt: inTurn(turn, photoCount) };
    }),
    notes: dice.chance(0.25)
      ? [{ ...ids(), text: dice.pick(TIMELINE_NOTES)[language], at: inTurn(0, 1) }]
      : [],
  };
}
