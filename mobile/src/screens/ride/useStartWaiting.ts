import { useTranslation } from 'react-i18next';
import { confirm } from '../../components/feedback/confirm';
import type { Visit } from '../../domain/visits/visit';
import { useFormat } from '../../hooks/useFormat';
import { usePlaces } from '../../hooks/useLog';
import { useStores } from '../../hooks/useStores';

/** Starts the queue timer, after asking if that would stop another. False when the user declines. */
export function useStartWaiting({ id, queue }: Visit): (attractionId: string) => Promise<boolean> {
  const { t } = useTranslation();
  const format = useFormat();
  const places = usePlaces();
  const { timeline } = useStores();

  return async attractionId => {
    if (queue?.attractionId === attractionId) {
      return true;
    }
    const isSure =
      !queue ||
      (await confirm({
        title: t('queue.switchTitle', { name: format.name(places.attraction(queue.attractionId)) }),
        message: t('queue.switchMessage'),
        confirmLabel: t('queue.leave'),
      }));
    if (isSure) {
      await timeline.startWaiting(id, attractionId);
    }
    return isSure;
  };
}
