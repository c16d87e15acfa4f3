import type { Pace } from '@hanken/sheets';
import { compact, memoize } from 'es-toolkit';
import type { LocalDate } from '../time';
import { LIMITS } from '../visits/visit';
import { plain } from './cells';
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

/** `5月17日` follows its year. `5/17` goes before it, which leaves its order open. */
function withYear(date: string, year: string): string {
  return date.includes('月') || !/^\d/.test(year)
    ? `${year} ${date}`
    : `${date} ${parseInt(year, 10)}`;
}

/** Gives each row's date in turn. A year or a month may be written only where it changes. */
function dateJoiner(layout: Layout, read: (day: string) => DateCell): (cells: string[]) => string {
  const [dateAt, yearAt, monthAt, dayAt] = (['date', 'year', 'month', 'day'] as const).map(role =>
    columnOf(layout, role),
  );
  let [year, month] = ['', ''];
  return cells => {
    const date = cells[dateAt];
    const above = year + month;
    year = cells[yearAt] ? cells[yearAt].replace(/(\d)$/, '$1年') : year;
    month = cells[monthAt] || month;
    if (date) {
      return year && read(splitStamp(date).day) === 'noYear' ? withYear(date, year) : date;
    }
    if (cells[dayAt] && month) {
      return compact([year, month, cells[dayAt]]).join(' ');
    }
    return year + month === above ? '' : year;
  };
}

/** As in `Date (dd/mm/yyyy)`. */
function orderInHeading(layout: Layout): DateOrder | undefined {
  const heading = plain(layout.columns[columnOf(layout, 'date')]?.heading ?? '');
  const [, ...initials] = /\b([dmy])\1*[./-]([dmy])\2*[./-]([dmy])/.exec(heading) ?? [];
  return DATE_ORDERS.find(order => order === initials.join(''));
}

/** Reads a list's dates together, since `17/05/2025` on one row settles `03/04/2025` on another. */
export async function readDateColumn(
  layout: Layout,
  answer: DateOrder | undefined,
  pace: Pace,
): Promise<DateColumn> {
  const cells = new Map<string, DateCell>();
  const read = memoize((day: string) => readDate(day, layout.epoch), { cache: cells });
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
  const chosen = answer ?? orderInHeading(layout);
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
