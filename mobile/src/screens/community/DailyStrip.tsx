import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import Section from '../../components/layout/Section';
import Picture from '../../components/Picture';
import Touchable from '../../components/Touchable';
import { useStores } from '../../hooks/useStores';
import { radius, space } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';

const TILE = 128;

export default function DailyStrip(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { card } = usePalette();
  const { dailyPhotos } = useStores();
  const photos = useStore(dailyPhotos, state => state.photos);
  if (photos.length === 0) {
    return null;
  }
  return (
    <Section title={t('community.today')}>
      <FlatList
        horizontal
        data={photos}
        initialNumToRender={4}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.tiles}
        renderItem={({ item: { key }, index }) => (
          <Touchable
            aria-label={t('community.open', { number: index + 1 })}
            onPress={() => navigation.navigate('DailyPhotos', { photoKey: key })}
            style={styles.tile}>
            <Picture
              uri={dailyPhotos.uriOf(key, 'thumbnail')}
              style={[styles.picture, { backgroundColor: card }]}
            />
          </Touchable>
        )}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.gutter },
  tiles: { paddingLeft: space.gutter, paddingRight: space.gutter - space.md },
  tile: { marginRight: space.md },
  picture: { width: TILE, height: TILE, borderRadius: radius.card },
});
