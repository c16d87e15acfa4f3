import { useTranslation } from 'react-i18next';
import { confirm } from '../../components/feedback/confirm';
import type { Park } from '../../domain/places/places';
import { toInstant } from '../../domain/time';
import { useFormat } from '../../hooks/useFormat';
import { useStores } from '../../hooks/useStores';

type CheckIn = (park: Park, options?: { isConfirmed?: boolean }) => Promise<string | null>;

/** Asks once, then checks in. Gives the new visit's id, or null when the user thinks better of it. */
export function useCheckIn(): CheckIn {
  const { t } = useTranslation();
  const format = useFormat();
  const { log, catalog, visits } = useStores();

  return async (park, { isConfirmed } = {}) => {
    await log.closeOverdue();
    const { active } = log.getState();
    if (isConfirmed && !active) {
      return visits.checkIn(park.id);
    }
    const name = format.name(park);
    const isSure = await confirm(
      active
        ? {
            title: t('checkIn.switchTitle', {
              park: format.name(catalog.getState().places.park(active.parkId)),
            }),
            message: t('checkIn.switchMessage', { park: name }),
            confirmLabel: t('checkIn.switchAction'),
          }
        : {
            title: t('checkIn.confirmTitle', { park: name }),
            message: t('checkIn.confirmMessage', {
              time: format.time(toInstant(Date.now()), park.timeZone),
            }),
            confirmLabel: t('checkIn.action'),
          },
    );
    // Whoever came along to the first park comes along to the next.
    return isSure
      ? visits.checkIn(park.id, { leaving: active?.id, companions: active?.companions })
      : null;
  };
}
