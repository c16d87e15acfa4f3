import { HOUR, localDateOf, type LocalDate } from '../domain/time';
import { useNow } from './useNow';
import { useStores } from './useStores';

/** On the phone's own calendar. */
export function useToday(): LocalDate {
  return localDateOf(useNow(HOUR), useStores().device.locale.timeZone());
}
