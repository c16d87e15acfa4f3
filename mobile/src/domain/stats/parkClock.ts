import { memoize } from 'es-toolkit';
import moment from 'moment-timezone';
import { toInstant, type Instant } from '../time';

const DAY_MINUTES = 24 * 60;
/** What the character codes of `00:00` add up to in `hourOf`. */
const ZEROS = '0'.charCodeAt(0) * (600 + 60 + 10 + 1);

/**
 * Reads the hour on a zone's clock. Parsing a date for each of 50,000 rides would cost more than
 * all other statistics together, so it keeps the offset until an instant lies outside its span.
 */
export const hourReaderFor = memoize((zoneName: string): ((at: Instant) => number) => {
  const { untils, offsets } = moment.tz.zone(zoneName) ?? { untils: [Infinity], offsets: [0] };
  let from = '';
  let until = '';
  let shift = 0;

  return function hourOf(at) {
    if (at < from || at >= until) {
      const ms = Date.parse(at);
      const span = untils.findIndex(end => ms < end);
      from = span === 0 ? '' : toInstant(untils[span - 1]);
      until = untils[span] === Infinity ? '9999' : toInstant(untils[span]);
      shift = DAY_MINUTES - offsets[span] - ZEROS;
    }
    const minutes =
      at.charCodeAt(11) * 600 + at.charCodeAt(12) * 60 + at.charCodeAt(14) * 10 + at.charCodeAt(15);
    return Math.floor(((minutes + shift) % DAY_MINUTES) / 60);
  };
});
