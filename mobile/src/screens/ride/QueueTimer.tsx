import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import { showUndo } from '../../components/feedback/toast';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import { SECOND } from '../../domain/time';
import { minutesInQueue, plainRide } from '../../domain/visits/records';
import type { Visit } from '../../domain/visits/visit';
import { useFormat } from '../../hooks/useFormat';
import { usePlaces } from '../../hooks/useLog';
import { useNow } from '../../hooks/useNow';
import { useStores } from '../../hooks/useStores';
import { useLogRide } from './useLogRide';

interface QueueTimerProps {
  visitId: string;
  queue: NonNullable<Visit['queue']>;
}

export default function QueueTimer({ visitId, queue }: QueueTimerProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { timeline } = useStores();
  const logRide = useLogRide(visitId);
  const minutes = minutesInQueue(queue, useNow(5 * SECOND));

  async function handleLeave(): Promise<void> {
    showUndo(t('queue.left'), await timeline.stopWaiting(visitId));
  }

  return (
    <ListRow
      icon="timer-sand"
      highlight="accent"
      title={format.name(usePlaces().attraction(queue.attractionId))}
      subtitle={t('queue.inLineFor', { duration: format.duration(minutes) })}>
      <IconButton icon="close" label={t('queue.leave')} onPress={handleLeave} />
      <Button
        compact
        label={t('queue.boarded')}
        onPress={() => logRide(plainRide(queue.attractionId))}
      />
    </ListRow>
  );
}
