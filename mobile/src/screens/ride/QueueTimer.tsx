import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import { showUndo } from '../../components/feedback/toast';
import IconButton from '../../components/IconButton';
import Text from '../../components/Text';
import { SECOND } from '../../domain/time';
import { minutesInQueue, plainRide } from '../../domain/visits/records';
import type { Visit } from '../../domain/visits/visit';
import { useFormat } from '../../hooks/useFormat';
import { usePlaces } from '../../hooks/useLog';
import { useNow } from '../../hooks/useNow';
import { useStores } from '../../hooks/useStores';
import { space } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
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
  const attraction = usePlaces().attraction(queue.attractionId);
  const minutes = minutesInQueue(queue, useNow(5 * SECOND));

  async function handleLeave(): Promise<void> {
    showUndo(t('queue.left'), await timeline.stopWaiting(visitId));
  }

  // The buttons are at the top: a second press there meets no other button once this card has gone.
  return (
    <Card style={[styles.card, { borderColor: usePalette().accent }]}>
      <View style={styles.top}>
        <Text variant="label" color="accent" maxFontSizeMultiplier={1.3} style={styles.time}>
          {t('queue.inLineFor', { duration: format.duration(minutes) })}
        </Text>
        <IconButton icon="close" label={t('queue.leave')} onPress={handleLeave} />
        <Button
          compact
          label={t(attraction.genre === 'show' ? 'queue.wentIn' : 'queue.boarded')}
          onPress={() => logRide(plainRide(queue.attractionId))}
        />
      </View>
      <Text variant="strong" numberOfLines={1}>
        {format.name(attraction)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 2,
    paddingTop: space.sm,
    paddingBottom: space.md,
    paddingLeft: 14,
    paddingRight: 10,
    borderWidth: 2,
  },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  time: { flex: 1 },
});
