import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import DetailHeader from '../../components/layout/DetailHeader';
import Screen from '../../components/layout/Screen';
import TopBar from '../../components/layout/TopBar';
import Surface from '../../components/Surface';
import Tag from '../../components/Tag';
import { isOwn } from '../../domain/places/ownEntries';
import { useMergedId } from '../../hooks/useExplored';
import { useFormat } from '../../hooks/useFormat';
import { useGoBack } from '../../hooks/useGoBack';
import { usePlaces } from '../../hooks/useLog';
import type { ScreenProps } from '../../navigation/params';
import { space } from '../../theme/tokens';
import EditEntryButton from '../ownEntries/EditEntryButton';
import PlaceTitle from '../park/PlaceTitle';
import Specs from './Specs';
import YourRides from './YourRides';

export default function AttractionDetailScreen({
  route,
  navigation,
}: ScreenProps<'AttractionDetail'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const places = usePlaces();
  const attraction = places.attraction(useMergedId(route.params.attractionId));
  const { id, parkId, genre, closed } = attraction;

  // Going to and fro between a park and its rides must not pile up screens to go back through.
  function handleOpenPark(): void {
    const below = navigation.getState().routes.at(-2);
    if (below?.name === 'ParkDetail') {
      goBack();
    } else {
      navigation.navigate('ParkDetail', { parkId });
    }
  }

  return (
    <Screen>
      <TopBar>
        <EditEntryButton entryId={id} />
      </TopBar>
      <Surface tone="light" style={styles.fill}>
        <ScrollView bounces={false} contentContainerStyle={{ paddingBottom: insets.bottom }}>
          <DetailHeader
            top={
              <>
                <PlaceTitle
                  place={attraction}
                  kind={format.line(t(`genres.${genre}`), isOwn(id) && t('parkPicker.own'))}
                />
                <ChipRow style={styles.park}>
                  <Chip
                    role="link"
                    icon="map-marker"
                    trailingIcon="chevron-right"
                    label={format.name(places.park(parkId))}
                    onPress={handleOpenPark}
                  />
                  {closed && <Tag label={t('common.closed')} color="secondary" />}
                </ChipRow>
                <Specs attraction={attraction} />
              </>
            }>
            <YourRides attraction={attraction} />
          </DetailHeader>
        </ScrollView>
      </Surface>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  park: { paddingVertical: space.sm },
});
