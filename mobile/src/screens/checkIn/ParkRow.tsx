import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import Text from '../../components/Text';
import { isOwn } from '../../domain/places/ownEntries';
import type { Park } from '../../domain/places/places';
import { useFormat } from '../../hooks/useFormat';
import { useLedger } from '../../hooks/useLog';

interface ParkRowProps {
  park: Park;
  km?: number;
  onChoose: (park: Park) => unknown;
}

function ParkRow({ park, km, onChoose }: ParkRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const count = useLedger().parks[park.id]?.visits ?? 0;
  return (
    <ListRow
      title={format.name(park)}
      subtitle={format.line(
        isOwn(park.id) ? t('parkPicker.own') : format.region(park),
        park.closed && t('common.closed'),
        count > 0 && t('units.visits', { count }),
      )}
      detail={km !== undefined && <Text variant="label">{`${format.number(km)} km`}</Text>}
      onPress={() => onChoose(park)}
    />
  );
}

export default memo(ParkRow);
