import { memoize } from 'es-toolkit';
import moment from 'moment-timezone';
import { toInstant, type Instant } from '../time';

/** What the character codes of `00` come to, read as tens and units. */
const ZEROS = '0'.charCodeAt(0) * 11;

/**
 * Reads the hour on a zone's clock. Parsing a date for each of 50,000 rides would cost more than
 * all other statistics together, so it keeps the offset until an instant lies outside its span.
 */
export const hourReaderFor = memoize((zoneName: string): ((at: Instant) => number) => {
  const { untils, offsets } = moment.tz.zone(zoneName) ?? { untils: [Infinity], offsets: [0] };
  let from = '';
  /** Null where the clocks will not change again, as in Japan. */
  let until: Instant | null = '';
  let hoursAhead = 0;
  let minutesAhead = 0;

  return function hourOf(at) {
    if (at < from || (until !== null && at >= until)) {
      const ms = Date.parse(at);
      const span = untils.findIndex(end => ms < end);
      const ahead = 24 * 60 - offsets[span];
      from = span === 0 ? '' : toInstant(untils[span - 1]);
      until = untils[span] === Infinity ? null : toInstant(untils[span]);
      hoursAhead = Math.floor(ahead / 60);
      minutesAhead = ahead % 60;
    }
    const hour = at.charCodeAt(11) * 10 + at.charCodeAt(12) - ZEROS + hoursAhead;
    const carries =
      minutesAhead > 0 && at.charCodeAt(14) * 10 + at.charCodeAt(15) - ZEROS + minutesAhead >= 60;
    return (carries ? hour + 1 : hour) % 24;
  };
});
