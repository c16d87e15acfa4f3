import { EPOCHS } from '@hanken/sheets';
import { datePart, DAY, toInstant, type LocalDate } from '../time';
import { MINUTES_PER_DAY, plain, readTime, saysNothing } from './cells';

export const DATE_ORDERS = ['ymd', 'dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The day that a cell names under each order that can read it. */
export type Readings = Partial<Record<DateOrder, LocalDate>>;

/** `undated` is a cell with no day in it: blank, or only a year or a month. */
export type DateCell = Readings | 'undated' | 'noYear' | 'badDate';

interface Stamp {
  day: string;
  /** Minutes since midnight, on the park's clock unless `utcOffset` says otherwise. */
  time: number | null | undefined;
  utcOffset: number | null;
}

const TRAILING_TIME =
  /(?:[\sT,]|(?<=[日)）]))\s*((?:午[前後]\s*)?[\d０-９]{1,2}[:：時][^Z+-]*?)\s*(Z|UTC|[+-]\d\d:?\d\d)?$/;
const LONGEST_DATE = 60;
const WEEKDAY =
  /\([月火水木金土日祝・曜]+\)|[月火水木金土日]曜日?| [月火水木金土日]$|\(?\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*\)?/g;
const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const ERA = /^(令和?|平成?|昭和?|[rhs])\.? ?(\d{1,2}|元)(?!\d)/;
/** The year before each era's first. */
const ERAS: Record<string, number> = { 令: 2018, r: 2018, 平: 1988, h: 1988, 昭: 1925, s: 1925 };
/** A spreadsheet's serial numbers from 1954 to 2064. */
const SERIAL = /^([2-5]\d{4})(?:[.,](\d+))?$/;
/** A year or a serial number in a column that is formatted as amounts. */
const THOUSANDS = /^(\d\d?)[,. ](\d{3})$/;
/** Words that say no day, or that the date beside them is only a bound. */
const LONG_AGO =
  /^(childhood|as a (kid|child)|(years|long) ago|(before|pre)\b.*|(子供|子ども|こども|小さい|幼少|[小中]学生|高校生|学生)(の?[頃時]|期|時代)?|昔|.*(以前|より前|[上中下初]旬))$/;
/** How spreadsheets show a month: `Jun-19`. A day of one is `19-Jun`. */
const SHORT_MONTH = /^([a-z]{3})(?:-| ?['’])\d\d$/;
/** A two-digit year from here up is in the 1900s, since no visit is older than 1950. */
const CENTURY_TURN = 50;

/** Parts a cell into its date and the time after it. A plain 0:00 is how programs write no time. */
export function splitStamp(cell: string): Stamp {
  const [, serial, fraction] = SERIAL.exec(cell) ?? [];
  if (fraction) {
    const time = Math.round(Number(`0.${fraction}`) * MINUTES_PER_DAY);
    return { day: serial, time: time || null, utcOffset: null };
  }
  const match = cell.length <= LONGEST_DATE && /[:：時]/.test(cell) && TRAILING_TIME.exec(cell);
  if (!match) {
    return { day: cell, time: null, utcOffset: null };
  }
  const [, clock, zone] = match;
  const [, sign, hours = 0, minutes = 0] = /([+-])(\d\d):?(\d\d)/.exec(zone ?? '') ?? [];
  const utcOffset = zone ? (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) : null;
  const time = readTime(clock);
  return { day: cell.slice(0, match.index), time: time === 0 ? null : time, utcOffset };
}

function dateOf(year: string, month: string, day: string): LocalDate | undefined {
  const century = year.length === 2 ? (Number(year) < CENTURY_TURN ? '20' : '19') : '';
  const date = `${century}${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  const ms = /^\d{4}-\d\d-\d\d$/.test(date) ? Date.parse(date) : NaN;
  return !Number.isNaN(ms) && datePart(toInstant(ms)) === date ? date : undefined;
}

function readings(ymd?: LocalDate, dmy?: LocalDate, mdy?: LocalDate): DateCell {
  return (ymd ?? dmy ?? mdy) ? { ymd, dmy, mdy } : 'badDate';
}

const certain = (date?: LocalDate): DateCell => readings(date, date, date);
const isYear = (text = ''): boolean => /^(19|20)\d\d$/.test(text);

function readWithMonthName(word: string, numbers: string[]): DateCell {
  const month = word.length >= 3 ? MONTHS.findIndex(name => name.startsWith(word)) + 1 : 0;
  const [first, second] = numbers;
  if (month === 0 || numbers.length > 2) {
    return 'badDate';
  }
  if (second === undefined) {
    return isYear(first) ? 'undated' : 'noYear';
  }
  const [year, day] = isYear(first) ? [first, second] : [second, first];
  return certain(dateOf(year, String(month), day));
}

function readNumbers(text: string, numbers: string[]): DateCell {
  const [a, b, c] = numbers;
  if (numbers.length === 3) {
    return /^\d+ ?年/.test(text) || a.length === 4
      ? certain(dateOf(a, b, c))
      : readings(dateOf(a, b, c), dateOf(c, b, a), dateOf(c, a, b));
  }
  if (numbers.length > 3 || numbers.some(number => number.length > 2 && !isYear(number))) {
    return 'badDate';
  }
  if (numbers.some(isYear) || text.includes('年')) {
    return 'undated';
  }
  return b === undefined ? 'badDate' : 'noYear';
}

/** Reads a date without a time, as people and spreadsheets write it in English and Japanese. */
export function readDate(cell: string, epoch = EPOCHS[1900]): DateCell {
  if (saysNothing(cell) || LONG_AGO.test(plain(cell))) {
    return 'undated';
  }
  const text = plain(cell)
    .replace(THOUSANDS, '$1$2')
    .replace(SHORT_MONTH, '$1 2000')
    .replace(/^00?[./-]00?(?=[./-]\d{4}$)|(?<=^\d{4}[./-]\d\d?)[./-]00?$/, '')
    .replace(WEEKDAY, ' ')
    .replace(ERA, (_, era: string, year: string) => `${ERAS[era[0]] + (Number(year) || 1)}`)
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
    .replace(
      /(\d)(st|nd|rd|th|s)\b|\b(of|at)\b|^(circa|around|about|ca?\b)|頃|ごろ|[春夏秋冬代?~]/g,
      '$1',
    )
    .replace(/\b(spring|summer|autumn|fall|winter)\b/, '');
  if (SERIAL.test(text)) {
    return certain(datePart(toInstant(epoch + parseInt(text, 10) * DAY)));
  }
  const numbers = text.match(/\d+/g) ?? [];
  const [word, ...otherWords] = text.match(/[a-z]+/g) ?? [];
  if (otherWords.length > 0 || /[^\da-z ,./'‐–−年月日-]/.test(text)) {
    return 'badDate';
  }
  return word ? readWithMonthName(word, numbers) : readNumbers(text, numbers);
}

export function isDay(cell: string): boolean {
  return typeof readDate(splitStamp(cell).day) !== 'string';
}

/** The orders that can read every one of the cells. All of them, if the cells disagree. */
export function fittingOrders(cells: readonly DateCell[]): readonly DateOrder[] {
  const fitting = DATE_ORDERS.filter(order =>
    cells.every(cell => typeof cell === 'string' || cell[order]),
  );
  return fitting.length > 0 ? fitting : DATE_ORDERS;
}

/** The different days that a cell can name. One that none of the orders reads goes by its own. */
export function daysOf(cell: Readings, orders: readonly DateOrder[]): LocalDate[] {
  const days = [...new Set(orders.flatMap(order => cell[order] ?? []))];
  return days.length > 0 ? days : daysOf(cell, DATE_ORDERS);
}
