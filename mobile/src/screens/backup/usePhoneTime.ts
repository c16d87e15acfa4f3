import type { Instant } from '../../domain/time';
import { useFormat } from '../../hooks/useFormat';
import { usePhoneDate } from '../../hooks/usePhoneDate';
import { useStores } from '../../hooks/useStores';

type PhoneTime = Record<'date' | 'time' | 'dateAndTime', (at: Instant) => string>;

/** A backup is made in no park, so its time is shown on the phone's clock. */
export function usePhoneTime(): PhoneTime {
  const format = useFormat();
  const zone = useStores().device.locale.timeZone();
  const date = usePhoneDate();
  const time = (at: Instant): string => format.time(at, zone);
  return { date, time, dateAndTime: at => `${date(at)} ${time(at)}` };
}
