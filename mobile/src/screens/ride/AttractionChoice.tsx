import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import IconButton from '../../components/IconButton';
import { GENRE_ICONS } from '../../components/icons';
import ListRow from '../../components/ListRow';
import type { Attraction } from '../../domain/places/places';
import { useFormat } from '../../hooks/useFormat';
import { useStores } from '../../hooks/useStores';

export interface AttractionShortcuts {
  onQuickSave?: (attractionId: string) => Promise<void>;
  onStartWaiting?: (attractionId: string) => Promise<void>;
}

interface AttractionChoiceProps extends AttractionShortcuts {
  attraction: Attraction;
  /** How often the user has ridden it. */
  count: number;
  countInVisit?: number;
  onChoose: (attractionId: string) => void;
}

function AttractionChoice({
  attraction,
  count,
  countInVisit,
  onChoose,
  onQuickSave,
  onStartWaiting,
}: AttractionChoiceProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, genre, closed } = attraction;
  const name = format.name(attraction);
  const isCredit = useStore(useStores().credits, credits => id in credits);
  const unlogged = t(isCredit ? 'attraction.riddenBefore' : 'rideForm.notRidden');
  const mark = closed ? 'cancel' : GENRE_ICONS[genre];
  const ever = count > 0 ? t('rideForm.ridden', { count }) : unlogged;
  return (
    <ListRow
      icon={countInVisit ? 'check-circle' : mark}
      title={name}
      subtitle={format.line(
        t(`genres.${genre}`),
        closed && t('common.closed'),
        countInVisit ? t('rideForm.inVisit', { times: countInVisit }) : ever,
      )}
      onPress={() => onChoose(id)}>
      {onQuickSave && (
        <>
          {onStartWaiting && !closed && (
            <IconButton
              icon="timer-sand"
              label={t('queue.startFor', { name })}
              onPress={() => onStartWaiting(id)}
            />
          )}
          <IconButton
            icon="plus"
            kind="primary"
            label={t('rideForm.quickSave', { name })}
            onPress={() => onQuickSave(id)}
          />
        </>
      )}
    </ListRow>
  );
}

export default memo(AttractionChoice);
