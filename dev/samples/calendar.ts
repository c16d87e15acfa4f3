import { partition, range, uniq } from 'es-toolkit';
import { addDays, type LocalDate } from '../../mobile/src/domain/time';
import type { Dice } from './dice';
import { destinationsIn, type Destination } from './sampleCatalog';

/** The prefectures within a day trip of Tokyo. */
const HOME = ['JP-11', 'JP-12', 'JP-13', 'JP-14', 'JP-19'];
const HOME_PARKS = 4;
const OUTINGS_PER_HOLIDAY = 22;

export interface Day extends Destination {
  date: LocalDate;
}

/** A day near home, a few in another prefecture, or a holiday abroad. */
function planOuting(dice: Dice, year: number, isAbroad: boolean): Destination[] {
  const [near, far] = partition(destinationsIn(year), ({ park }) => HOME.includes(park.region));
  if (!isAbroad && dice.chance(0.75)) {
    return [dice.favour(dice.chance(0.6) ? near.slice(0, HOME_PARKS) : near)];
  }
  const goal = dice.favour(far.filter(({ park }) => (park.country !== 'JP') === isAbroad));
  const around = far.filter(({ park }) => park.region === goal.park.region);
  const others = range(isAbroad ? 3 : dice.between(0, 2)).map(() => dice.favour(around));
  return [goal, ...uniq(others)];
}

function isWeekend(date: LocalDate): boolean {
  return new Date(date).getUTCDay() % 6 === 0;
}

/** Spreads outings evenly over the years that end on `lastDate`. Newest first. */
export function planDays(dice: Dice, count: number, years: number, lastDate: LocalDate): Day[] {
  const gap = (years * 365) / count;
  const dateAt = (daysAgo: number): LocalDate => addDays(lastDate, -Math.floor(daysAgo));
  const days: Day[] = [];
  for (let turn = 0; days.length < count; turn++) {
    const latest = days.length * gap;
    const isAbroad = turn % OUTINGS_PER_HOLIDAY === OUTINGS_PER_HOLIDAY / 2;
    const outing = planOuting(dice, Number(dateAt(latest).slice(0, 4)), isAbroad);
    const options = range(Math.max(1, Math.floor(gap))).map(offset => latest + offset);
    const weekends = options.filter(daysAgo => isWeekend(dateAt(daysAgo)));
    const preferred = weekends.length > 0 && dice.chance(0.7) ? weekends : options;
    const end = days.length === 0 ? 0 : dice.pick(preferred);
    days.push(
      ...outing.map((stop, index) => ({ ...stop, date: dateAt(end + index * Math.min(1, gap)) })),
    );
  }
  return days.slice(0, count);
}
