import { compact, memoize } from 'es-toolkit';
import { fitsIn } from '../text';
import { DAY, localDateOf, MINUTE } from '../time';
import { LIMITS } from '../visits/visit';
import { isPass, MINUTES_PER_DAY, readCount, readTime, readWait, saysNothing } from './cells';
import { minutesInto, msAt } from './clock';
import type { DateColumn } from './dateColumn';
import { splitStamp } from './dates';
import { minutesPerUnit, type Role } from './headings';
import { columnOf, isOurFile, SAMPLE, type Layout } from './layout';
import { splitSuffix } from './names';
import { MAX_DAILY_COUNT, Problem, type ListedRide, type Surroundings } from './rideList';

/** A row's texts, by their columns' roles. A role that no column has is blank. */
export type Fields = Record<Role, string>;

/** A row whose names are settled. */
interface PlacedRow extends Pick<
  ListedRide,
  'row' | 'line' | 'parkId' | 'attractionId' | 'timeZone'
> {
  cells: string[];
  fields: Fields;
  /** Its own, or its group's. */
  dateText: string;
  /** What followed the attraction's name, such as `[left]`. It is kept in the note. */
  suffix: string;
}

type Timing = Pick<ListedRide, 'date' | 'time'>;

/** `20 (Fast Lane)` is a wait and a remark for the note, and `Fast Lane` a remark alone. */
function splitWait(cell: string): [string, string] {
  return isPass(cell) ? ['', cell] : splitSuffix(cell);
}

/** In a list that never writes `13:15` or `09:15`, `1:15` is in the afternoon. */
function clockReader(layout: Layout): typeof readTime {
  const at = columnOf(layout, 'time');
  const hasLongClock =
    isOurFile(layout) ||
    layout.body.slice(0, SAMPLE.rows).some(({ cells }) => /^(0|1[3-9]|2\d)/.test(cells[at]));
  return cell => readTime(!hasLongClock && /^[1-6]:\d\d$/.test(cell) ? `${cell} pm` : cell);
}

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
  const timeOf = memoize(clockReader(layout));
  const stampOf = memoize(splitStamp);
  const waitOf = memoize((cell: string) => {
    const [amount, remark] = splitWait(cell);
    return { waitMin: readWait(amount, waitUnit), remark };
  });
  const recentIn = memoize((zone: string) => localDateOf(now - 2 * DAY, zone));

  function readTiming(dateText: string, timeText: string, zone: string): Timing | Problem {
    const stamp = stampOf(dateText);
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
  function occasionsOf({ cells, fields, dateText }: PlacedRow): [string, string][] {
    if (tallies.length > 0) {
      return tallies
        .filter(({ index }) => countOf(cells[index] ?? '') !== 0)
        .map(({ heading, index }) => [heading, cells[index]]);
    }
    const mark = isChecklist ? fields.ridden : '1';
    const isUnticked = countOf(mark) === 0 && (mark !== '' || !(fields.count || fields.date));
    return isUnticked ? [] : [[dateText, fields.count || mark || '1']];
  }

  return placed => {
    const { row, line, parkId, attractionId, timeZone, fields, suffix } = placed;
    const { waitMin, remark } = waitOf(fields.wait);
    const entry = timeOf(fields.entry);
    const seat = words.seats.get(fields.seat.toLowerCase()) ?? fields.seat;
    const note = suffix || remark ? compact([fields.note, suffix, remark]).join(' ') : fields.note;
    if (waitMin === undefined || (waitMin ?? 0) > LIMITS.waitMin.max) {
      return new Problem('badWait', fields.wait);
    }
    if (entry === undefined || (entry ?? 0) >= MINUTES_PER_DAY) {
      return new Problem('badTime', fields.entry);
    }
    if (!fitsIn(seat, LIMITS.seat)) {
      return new Problem('longSeat', seat);
    }
    if (!fitsIn(note, LIMITS.note)) {
      return new Problem('longNote', note);
    }

    const rides: ListedRide[] = [];
    for (const [dateText, countText] of occasionsOf(placed)) {
      const timing = readTiming(dateText, fields.time, timeZone);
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
        line,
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
    return rides.length > 0 ? rides : new Problem('notRidden', fields.attraction);
  };
}
