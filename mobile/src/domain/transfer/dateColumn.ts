import type { Pace } from '@hanken/sheets';
import { compact, memoize } from 'es-toolkit';
import type { LocalDate } from '../time';
import { LIMITS } from '../visits/visit';
import {
  DATE_ORDERS,
  daysOf,
  fittingOrders,
  readDate,
  splitStamp,
  type DateCell,
  type DateOrder,
  type Readings,
} from './dates';
import { columnOf, type Layout } from './layout';
import { eachInSteps, STEP } from './pace';
import { Problem, type DateQuestion } from './rideList';

export interface DateColumn {
  /** What each row of the body says, joined from its year, month and day where those stand apart. */
  texts: string[];
  /** Null for a text with no day in it. */
  dateOf(day: string): LocalDate | null | Problem;
  question: DateQuestion | null;
}

/** Gives each row's date in turn. A year or a month may be written only where it changes. */
function dateJoiner(layout: Layout, read: (day: string) => DateCell): (cells: string[]) => string {
  const [dateAt, yearAt, monthAt, dayAt] = (['date', 'year', 'month', 'day'] as const).map(role =>
    columnOf(layout, role),
  );
  let [year, month] = ['', ''];
  return cells => {
    const [date, day] = [cells[dateAt], cells[dayAt]];
    year = cells[yearAt] ? `${cells[yearAt]}年` : year;
    month = cells[monthAt] || month;
    if (date) {
      return year && read(splitStamp(date).day) === 'noYear' ? `${year} ${date}` : date;
    }
    return day && month
      ? compact([year, month, day]).join(' ')
      : cells[yearAt] || cells[monthAt]
        ? year
        : '';
  };
}

/** Reads a list's dates together, since `17/05/2025` on one row settles `03/04/2025` on another. */
export async function readDateColumn(
  layout: Layout,
  chosen: DateOrder | undefined,
  pace: Pace,
): Promise<DateColumn> {
  const cells = new Map<string, DateCell>();
  const read = memoize(readDate, { cache: cells });
  const join = dateJoiner(layout, read);
  const texts: string[] = [];
  await eachInSteps(layout.body, STEP.rows, pace, row => {
    const text = join(row.cells);
    if (text !== texts[texts.length - 1]) {
      read(splitStamp(text).day);
    }
    texts.push(text);
  });
  layout.columns.forEach(({ role, heading }) => role === 'tally' && read(splitStamp(heading).day));

  const fitting = fittingOrders([...cells.values()]);
  const orders = chosen ? [chosen] : fitting;
  const dated = [...cells].filter(
    (cell): cell is [string, Readings] => typeof cell[1] !== 'string',
  );
  const doubtful = dated.filter(([, { ymd, dmy, mdy }]) => ymd !== dmy || dmy !== mdy);
  const open = doubtful.find(([, cell]) => daysOf(cell, fitting).length > 1);
  const [example, readings] =
    open ?? doubtful.find(([, cell]) => daysOf(cell, DATE_ORDERS).length > 1) ?? [];

  return {
    texts,
    question:
      example && readings
        ? { example, readings, order: chosen ?? (open ? null : fitting[0]) }
        : null,
    dateOf: memoize((day: string) => {
      const cell = read(day);
      if (typeof cell === 'string') {
        return cell === 'undated' ? null : new Problem(cell, day);
      }
      const [date, other] = daysOf(cell, orders);
      if (other) {
        return new Problem('dateOrder', day);
      }
      return date < LIMITS.firstDate ? new Problem('tooEarly', day) : date;
    }),
  };
}
