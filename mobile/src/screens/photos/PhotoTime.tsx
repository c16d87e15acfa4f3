import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { reportError } from '../../components/feedback/reportError';
import { useDateTimePicker } from '../../components/forms/useDateTimePicker';
import Touchable, { type TouchableProps } from '../../components/Touchable';
import { timePart, wallTimeOf } from '../../domain/time';
import type { Photo, Visit } from '../../domain/visits/visit';
import { useStores } from '../../hooks/useStores';
import { useGuardedEdit } from '../visit/useGuardedEdit';

interface PhotoTimeProps extends Omit<TouchableProps, 'onPress'> {
  visit: Pick<Visit, 'id' | 'entryAt' | 'timeZone'>;
  photos: Photo[];
}

/** Makes what it holds a button that moves these photos to another time. */
export default function PhotoTime({ visit, photos, ...props }: PhotoTimeProps): ReactElement {
  const { t } = useTranslation();
  const { timeline } = useStores();
  const guarded = useGuardedEdit(visit);
  const ids = photos.map(({ id }) => id);
  const { picker, open } = useDateTimePicker({
    mode: 'time',
    label: t('record.time'),
    value: wallTimeOf(photos[0].takenAt, visit.timeZone),
    onChange: wall => void timeline.setPhotoTimes(visit.id, ids, timePart(wall)).catch(reportError),
  });
  return (
    <>
      <Touchable {...props} onPress={guarded(open)} />
      {picker}
    </>
  );
}
