import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import Icon from '../../components/Icon';
import { GENRE_ICONS } from '../../components/icons';
import ListRow from '../../components/ListRow';
import { isOwn } from '../../domain/places/ownEntries';
import type { Attraction, Park } from '../../domain/places/places';
import { timesRidden } from '../../domain/progress/totals';
import { useFormat } from '../../hooks/useFormat';
import { useStores } from '../../hooks/useStores';

interface AttractionRowProps {
  attraction: Attraction;
  park: Park;
  /** For a list that mixes parks. The park's name then takes the place of the figures. */
  showsPark?: boolean;
}

/** A row that opens Attraction Detail. */
function AttractionRow({ attraction, park, showsPark }: AttractionRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { log, credits } = useStores();
  const { id, genre, closed } = attraction;
  const count = useStore(log, state => timesRidden(state.ledger, park.id, id));
  const isMarked = useStore(credits, marks => id in marks);
  const ridden =
    count > 0 ? t('rideForm.ridden', { count }) : isMarked && t('attraction.riddenBefore');
  return (
    <ListRow
      icon={GENRE_ICONS[genre]}
      title={format.name(attraction)}
      subtitle={
        showsPark
          ? format.line(format.name(park), closed && t('common.closed'), ridden)
          : format.line(ridden, format.figures(attraction), isOwn(id) && t('parkPicker.own'))
      }
      detail={ridden && <Icon name="check-circle" size={20} color="accent" />}
      onPress={() => navigation.navigate('AttractionDetail', { attractionId: id })}
    />
  );
}

export default memo(AttractionRow);
