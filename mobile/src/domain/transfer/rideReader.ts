import { memoize } from 'es-toolkit';
import { fitsIn } from '../text';
import { DAY, localDateOf, MINUTE } from '../time';
import { LIMITS } from '../visits/visit';
import { MINUTES_PER_DAY, readCount, readTime, readWait, saysNothing } from './cells';
import { minutesInto, msAt } from './clock';
import type { DateColumn } from './dateColumn';
import { splitStamp } from './dates';
import { minutesPerUnit, type Role } from './headings';
import { columnOf, type Layout } from './layout';
import { MAX_DAILY_COUNT, Problem, type ListedRide, type Surroundings } from './rideList';

/** A row whose names are settled. */
export interface PlacedRow extends Pick<
  ListedRide,
  'row' | 'parkId' | 'attractionId' | 'timeZone'
> {
  cells: string[];
  cell(role: Role): string;
  /** Its own, or its group's. */
  dateText: string;
  /** What followed the attraction's name, such as `[left]`. It is kept in the note. */
  suffix: string;
}

const COUNT_SUFFIX = /^.([x×] ?\d+|\d+[x回]).$/;

type Timing = Pick<ListedRide, 'date' | 'time'>;

/** Reads the dates, numbers and texts of rows. A row gives all of its rides or none. */
export function createRideReader(
  layout: Layout,
  dates: DateColumn,
  { words, now }: Surroundings,
): (row: PlacedRow) => ListedRide[] | Problem {
  const waitUnit = minutesPerUnit(layout.columns[columnOf(layout, 'wait')]?.heading ?? '');
  const isChecklist = columnOf(layout, 'ridden') >= 0;
  const tallies = layout.columns.flatMap(({ role, heading }, index) =>
    role === 'tally' ? { heading, index } : [],
  );
  // A long list repeats a few hundred values.
  const countOf = memoize(readCount);
  const timeOf = memoize(readTime);
  const waitOf = memoize((cell: string) => readWait(cell, waitUnit));
  const recentIn = memoize((zone: string) => localDateOf(now - 2 * DAY, zone));

  function readTiming(dateText: string, timeText: string, zone: string): Timing | Problem {
    const stamp = splitStamp(dateText);
    let date = dates.dateOf(stamp.day);
    if (typeof date !== 'string') {
      return date ?? { date, time: null };
    }
    let time = timeText ? timeOf(timeText) : stamp.time;
    if (time === undefined) {
      return new Problem('badTime', timeText || dateText);
    }
    if (time !== null && !timeText && stamp.utcOffset !== null) {
      const ms = Date.parse(date) + (time - stamp.utcOffset) * MINUTE;
      date = localDateOf(ms, zone);
      time = minutesInto(date, ms, zone);
    }
    return date >= recentIn(zone) && msAt(date, time ?? 0, zone) > now
      ? new Problem('future', `${dateText} ${timeText}`.trim())
      : { date, time };
  }

  /** The date and the count of each ride in the row, as written. */
  function occasionsOf({ cells, cell, dateText, suffix }: PlacedRow): [string, string][] {
    if (tallies.length > 0) {
      return tallies
        .filter(({ index }) => countOf(cells[index] ?? '') !== 0)
        .map(({ heading, index }) => [heading, cells[index]]);
    }
    const mark = isChecklist ? cell('ridden') : (COUNT_SUFFIX.exec(suffix)?.[1] ?? '1');
    const isUnticked = countOf(mark) === 0 && (mark !== '' || !(cell('count') || cell('date')));
    return isUnticked ? [] : [[dateText, cell('count') || mark || '1']];
  }

  return placed => {
    const { row, parkId, attractionId, timeZone, cell, suffix } = placed;
    const waitMin = waitOf(cell('wait'));
    const entry = timeOf(cell('entry'));
    const seat = words.seats.get(cell('seat').toLowerCase()) ?? cell('seat');
    const note = suffix ? `${cell('note')} ${suffix}`.trim() : cell('note');
    if (waitMin === undefined || (waitMin ?? 0) > LIMITS.waitMin.max) {
      return new Problem('badWait', cell('wait'));
    }
    if (entry === undefined || (entry ?? 0) >= MINUTES_PER_DAY) {
      return new Problem('badTime', cell('entry'));
    }
    if (!fitsIn(seat, LIMITS.seat)) {
      return new Problem('longSeat', seat);
    }
    if (!fitsIn(note, LIMITS.note)) {
      return new Problem('longNote', note);
    }

    const rides: ListedRide[] = [];
    for (const [dateText, countText] of occasionsOf(placed)) {
      const timing = readTiming(dateText, cell('time'), timeZone);
      if (timing instanceof Problem) {
        return timing;
      }
      const { date, time } = timing;
      const count = countOf(countText);
      if (count === 0 && !saysNothing(countText)) {
        break;
      }
      if (!count || (date && count > MAX_DAILY_COUNT)) {
        return new Problem('badCount', countText);
      }
      rides.push({
        row,
        parkId,
        attractionId,
        timeZone,
        date,
        time,
        entry,
        count,
        waitMin,
        seat,
        note,
      });
    }
    return rides.length > 0 ? rides : new Problem('notRidden', cell('attraction'));
  };
}
