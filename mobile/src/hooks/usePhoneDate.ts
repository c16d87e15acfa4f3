import { localDateOf, type Instant } from '../domain/time';
import { useFormat } from './useFormat';
import { useStores } from './useStores';

/** Writes the date of a moment that belongs to no park, on the phone's own calendar. */
export function usePhoneDate(): (at: Instant | number) => string {
  const format = useFormat();
  const { locale } = useStores().device;
  return at => format.date(localDateOf(at, locale.timeZone()), 'short');
}
