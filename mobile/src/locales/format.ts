import { compact, memoize } from 'es-toolkit';
import moment from 'moment';
import 'moment/locale/ja';
import { JAPAN, type Attraction, type Park } from '../domain/places/places';
import type { Language } from '../domain/settings';
import {
  SECOND,
  timePart,
  wallTimeOf,
  type Instant,
  type LocalDate,
  type WallTime,
} from '../domain/time';
import { isSeat } from '../domain/visits/visit';
import type { en } from './en';
import { i18n, numberFormatFor } from './i18n';

// Importing a locale switches moment to it. Each call below names its own instead.
moment.locale('en');

/** Stands for a figure that is not known, which is never shown as 0. */
export const UNKNOWN = '–';

export interface Format {
  name(entry: { name: string; nameJa: string | null }): string;
  /** A prefecture in Japan, and elsewhere a country. Empty when it is not known. */
  region(place: Pick<Park, 'country' | 'region'>): string;
  /** Speed, height and length. Empty when none is known. */
  figures(attraction: Attraction): string;
  seat(seat: string): string;
  date(date: LocalDate, style?: keyof typeof en.dateStyles): string;
  time(at: Instant, zone: string): string;
  wallTime(wall: WallTime): string;
  /** `7 h 20 min` */
  duration(minutes: number): string;
  /** `2:35` */
  hoursAndMinutes(minutes: number): string;
  /** `4:12:08` */
  stopwatch(ms: number): string;
  number(value: number): string;
  yen(value: number): string;
  /** Joins the parts that are there with middle dots. */
  line(...parts: (string | false | null | undefined)[]): string;
}

const twoDigits = (value: number): string => String(value).padStart(2, '0');
const wallTime = (wall: WallTime): string => timePart(wall).replace(/^0/, '');
const hoursAndMinutes = (minutes: number): string =>
  `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`;

export const formatFor = memoize((language: Language): Format => {
  const t = i18n.getFixedT(language);
  const number = (value: number): string => numberFormatFor(language).format(value);
  const line: Format['line'] = (...parts) => compact(parts).join(t('common.separator'));
  const measure = (value: number | null, unit: string): string =>
    `${value === null ? UNKNOWN : number(value)}\u00a0${unit}`;

  return {
    line,
    number,
    wallTime,
    hoursAndMinutes,
    name: entry => (language === 'ja' ? (entry.nameJa ?? entry.name) : entry.name),
    seat: seat => (isSeat(seat) ? t(`seats.${seat}`) : seat),
    date: (date, style = 'full') =>
      moment
        .utc(Date.parse(date))
        .locale(language)
        .format(t(`dateStyles.${style}`)),
    time: (at, zone) => wallTime(wallTimeOf(at, zone)),
    yen: value => `¥${number(value)}`,

    region({ country, region }) {
      const code = (country === JAPAN.country && region) || country;
      return code && t(`regions.${code}`, { defaultValue: code });
    },

    figures({ speedKmh, heightM, lengthM }) {
      const isKnown = (speedKmh ?? heightM ?? lengthM) !== null;
      return isKnown
        ? [measure(speedKmh, 'km/h'), measure(heightM, 'm'), measure(lengthM, 'm')].join(' · ')
        : '';
    },

    duration(total) {
      const [hours, minutes] = [Math.floor(total / 60), total % 60];
      if (hours === 0) {
        return t('units.minutes', { minutes });
      }
      return t(minutes === 0 ? 'units.hours' : 'units.hoursAndMinutes', {
        hours: number(hours),
        minutes,
      });
    },

    stopwatch(ms) {
      const seconds = Math.max(0, Math.floor(ms / SECOND));
      return `${hoursAndMinutes(Math.floor(seconds / 60))}:${twoDigits(seconds % 60)}`;
    },
  };
});
