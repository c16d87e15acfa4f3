import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '../../components/feedback/confirm';
import { useFormat } from '../../hooks/useFormat';
import { usePlaces } from '../../hooks/useLog';
import { useStores } from '../../hooks/useStores';

/** Starts the queue timer, after asking if that would stop another. False when the user declines. */
export function useStartWaiting(visitId: string): (attractionId: string) => Promise<boolean> {
  const { t } = useTranslation();
  const format = useFormat();
  const places = usePlaces();
  const { log, timeline } = useStores();

  return useCallback(
    async attractionId => {
      const queue = log.visit(visitId)?.queue;
      if (queue?.attractionId === attractionId) {
        return true;
      }
      const isSure =
        !queue ||
        (await confirm({
          title: t('queue.switchTitle', {
            name: format.name(places.attraction(queue.attractionId)),
          }),
          message: t('queue.switchMessage'),
          confirmLabel: t('queue.leave'),
        }));
      if (isSure) {
        await timeline.startWaiting(visitId, attractionId);
      }
      return isSure;
    },
    [t, format, places, log, timeline, visitId],
  );
}
