import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import IconButton from '../../components/IconButton';
import Screen from '../../components/layout/Screen';
import TopBar from '../../components/layout/TopBar';
import Text from '../../components/Text';
import { useStores } from '../../hooks/useStores';
import { space } from '../../theme/tokens';
import ZoomablePicture from './ZoomablePicture';

interface GalleryProps<T> {
  photos: T[];
  /** The key of the photo to open on. */
  first: string;
  keyOf: (photo: T) => string;
  uriOf: (photo: T) => string;
  /** A small copy, which shows while the photo loads. */
  thumbnailOf: (photo: T) => string;
  captionOf: (photo: T) => string;
  /** For the top bar. */
  renderAction: (photo: T) => ReactNode;
  /** Stands under the picture. */
  renderPanel: (photo: T) => ReactNode;
  empty?: ReactNode;
}

/** A whole screen that pages through photos. */
export default function Gallery<T>({
  photos,
  first,
  keyOf,
  uriOf,
  thumbnailOf,
  captionOf,
  renderAction,
  renderPanel,
  empty,
}: GalleryProps<T>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { Pager } = useStores().device;
  const keys = photos.map(keyOf);
  const [wanted, setWanted] = useState({ key: first, page: Math.max(0, keys.indexOf(first)) });
  // The photo in view stays there when the list changes. If it goes, the next takes its place.
  const page = keys.includes(wanted.key)
    ? keys.indexOf(wanted.key)
    : Math.min(wanted.page, keys.length - 1);
  const photo = photos[page];
  const turnTo = (next: number): void => setWanted({ key: keys[next], page: next });
  const positionOf = (index: number): string =>
    t('photos.position', { number: index + 1, total: photos.length });

  if (!photo) {
    return (
      <Screen>
        <TopBar />
        {empty}
      </Screen>
    );
  }
  return (
    <Screen>
      <TopBar>{renderAction(photo)}</TopBar>
      <Pager key={keys.join()} page={page} onPageChange={turnTo}>
        {photos.map((each, index) => (
          <View key={keys[index]} style={styles.fill}>
            {/* A full-size photo is heavy, so only the neighbours are decoded. */}
            {Math.abs(index - page) <= 1 && (
              <>
                <Image
                  aria-hidden
                  source={{ uri: thumbnailOf(each) }}
                  resizeMode="contain"
                  style={StyleSheet.absoluteFill}
                />
                <ZoomablePicture uri={uriOf(each)} label={positionOf(index)} />
              </>
            )}
          </View>
        ))}
      </Pager>
      <View style={styles.panel}>{renderPanel(photo)}</View>
      <View style={[styles.footer, { marginBottom: insets.bottom }]}>
        <IconButton
          icon="chevron-left"
          kind="soft"
          label={t('photos.previous')}
          disabled={page === 0}
          onPress={() => turnTo(page - 1)}
        />
        <View style={styles.fill}>
          <Text variant="strong" centered>
            {positionOf(page)}
          </Text>
          <Text variant="detail" color="secondary" centered>
            {captionOf(photo)}
          </Text>
        </View>
        <IconButton
          icon="chevron-right"
          kind="soft"
          label={t('photos.next')}
          disabled={page === photos.length - 1}
          onPress={() => turnTo(page + 1)}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panel: { paddingHorizontal: space.gutter, paddingTop: space.md },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.gutter,
    paddingVertical: space.lg,
  },
});
