import { FlashList } from '@shopify/flash-list';
import { sortBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/layout/Screen';
import TopBar from '../../components/layout/TopBar';
import Spinner from '../../components/Spinner';
import Text from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useHistory, usePlaces } from '../../hooks/useLog';
import { space } from '../../theme/tokens';
import Thumbnail from '../photos/Thumbnail';
import { useSharing } from './useShareStatus';

const CELL_PADDING = space.md / 2;
/** What two columns need at the usual text size, for each state's name to fit on its photo. */
const TWO_COLUMNS_WIDTH = 280;

/** Every photo that the user chose to share. Those that need attention come first. */
export default function SharedPhotosScreen(): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  const columns = width < TWO_COLUMNS_WIDTH * fontScale ? 1 : 2;
  const places = usePlaces();
  const format = useFormat();
  const history = useHistory();
  const { statusOf } = useSharing();
  const chosen = (history ?? []).flatMap(visit =>
    visit.photos
      .map(photo => ({ visit, photo, state: statusOf(photo).state }))
      .filter(({ state }) => state !== 'private'),
  );

  return (
    <Screen>
      <TopBar title={t('sharing.mine')} />
      <FlashList
        data={sortBy(chosen, [
          ({ state }) => state !== 'failed',
          ({ state }) => state === 'shared',
        ])}
        numColumns={columns}
        keyExtractor={({ photo }) => photo.id}
        contentContainerStyle={[styles.list, { paddingBottom: bottom + space.gutter }]}
        renderItem={({ item: { visit, photo } }) => {
          const park = format.name(places.park(visit.parkId));
          return (
            <View style={styles.cell}>
              <Thumbnail
                photo={photo}
                label={t('community.photoOf', { park })}
                spellsState
                style={{ ...styles.picture, aspectRatio: 2 / columns }}
              />
              <Text variant="label" numberOfLines={1} style={styles.park}>
                {park}
              </Text>
              <Text variant="detail" color="secondary">
                {format.date(visit.date, 'short')}
              </Text>
            </View>
          );
        }}
        ListEmptyComponent={
          history ? (
            <EmptyState
              icon="earth"
              title={t('sharing.mineEmpty')}
              hint={t('sharing.mineEmptyHint')}
            />
          ) : (
            <Spinner />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.gutter - CELL_PADDING },
  cell: { padding: CELL_PADDING, paddingBottom: space.md },
  picture: { width: '100%' },
  park: { paddingTop: space.sm },
});
