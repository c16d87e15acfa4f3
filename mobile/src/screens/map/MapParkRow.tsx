import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import type { LocatedPark } from '../../domain/explore/mapBox';
import { lostCoastersOf, statusOf } from '../../domain/explore/parkMap';
import { useVisitCounts } from '../../hooks/useExplored';
import { useFormat } from '../../hooks/useFormat';
import { usePlaces } from '../../hooks/useLog';
import { useStores } from '../../hooks/useStores';
import { space } from '../../theme/tokens';
import { useParkTexts } from '../park/useParkTexts';
import PinImage from './PinImage';

interface MapParkRowProps {
  park: LocatedPark;
}

const PIN = 36;

function MapParkRow({ park }: MapParkRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const texts = useParkTexts();
  const navigation = useNavigation();
  const { device, mapView } = useStores();
  const places = usePlaces();
  const visits = useVisitCounts();
  const lost = useStore(mapView, view => view.showsClosed) ? lostCoastersOf(places, park.id) : [];
  const name = format.name(park);
  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('ParkDetail', { parkId: park.id })}
        style={styles.main}>
        <View style={styles.line}>
          <PinImage mark={statusOf(park, visits)} size={PIN} />
          <View style={styles.texts}>
            <Text variant="strong">{name}</Text>
            <Text variant="detail" color="secondary">
              {texts.summary(park, visits[park.id] ?? 0)}
            </Text>
          </View>
        </View>
        {lost.length > 0 && (
          <View style={styles.line}>
            <PinImage mark="lost" size={PIN} />
            <Text variant="detail" style={styles.texts}>
              {t('map.lostList', { names: lost.map(format.name).join(t('map.comma')) })}
            </Text>
          </View>
        )}
      </Touchable>
      {device.MapCanvas && (
        <IconButton
          icon="map-outline"
          label={t('map.locate', { name })}
          onPress={() => mapView.showPark(park)}
        />
      )}
    </Card>
  );
}

export default memo(MapParkRow);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    marginHorizontal: space.gutter,
    marginBottom: space.sm,
    padding: 0,
    paddingRight: space.sm,
  },
  main: { flex: 1, gap: space.xs, paddingVertical: space.md, paddingLeft: space.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  texts: { flex: 1 },
});
