import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton';
import { GENRE_ICONS } from '../../components/icons';
import ListRow from '../../components/ListRow';
import Tag from '../../components/Tag';
import type { Attraction } from '../../domain/places/places';
import { useFormat } from '../../hooks/useFormat';

export interface AttractionShortcuts {
  onQuickSave?: (attractionId: string) => Promise<void>;
  onStartWaiting?: (attractionId: string) => Promise<void>;
}

interface AttractionChoiceProps extends AttractionShortcuts {
  attraction: Attraction;
  /** How often the user has ridden it. */
  count: number;
  onChoose: (attractionId: string) => void;
}

function AttractionChoice({
  attraction,
  count,
  onChoose,
  onQuickSave,
  onStartWaiting,
}: AttractionChoiceProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, genre, closed } = attraction;
  const name = format.name(attraction);
  return (
    <ListRow
      icon={GENRE_ICONS[genre]}
      title={name}
      subtitle={format.line(
        t(`genres.${genre}`),
        count > 0 ? t('rideForm.ridden', { count }) : t('rideForm.notRidden'),
      )}
      detail={closed && <Tag label={t('common.closed')} color="secondary" />}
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
