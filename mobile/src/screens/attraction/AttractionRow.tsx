import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import Icon from '../../components/Icon';
import { GENRE_ICONS } from '../../components/icons';
import ListRow from '../../components/ListRow';
import Text from '../../components/Text';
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
  const mark = count === 0 && isMarked && t('attraction.riddenBefore');
  return (
    <ListRow
      icon={GENRE_ICONS[genre]}
      title={format.name(attraction)}
      subtitle={
        showsPark
          ? format.line(format.name(park), closed && t('common.closed'), mark)
          : format.line(mark || format.figures(attraction), isOwn(id) && t('parkPicker.own'))
      }
      detail={
        (count > 0 || isMarked) && (
          <View style={styles.ridden}>
            <Icon name="check-circle" size={20} color="accent" />
            {count > 0 && (
              <Text variant="caption" color="accent">
                {t('rideForm.ridden', { count })}
              </Text>
            )}
          </View>
        )
      }
      onPress={() => navigation.navigate('AttractionDetail', { attractionId: id })}
    />
  );
}

export default memo(AttractionRow);

const styles = StyleSheet.create({
  ridden: { alignItems: 'flex-end' },
});
