import { sortBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { confirm } from '../../components/feedback/confirm';
import IconButton from '../../components/IconButton';
import Screen from '../../components/layout/Screen';
import TopBar from '../../components/layout/TopBar';
import Text from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useGoBack } from '../../hooks/useGoBack';
import { useStores } from '../../hooks/useStores';
import { space } from '../../theme/tokens';
import { withVisit, type VisitScreenProps } from '../visit/withVisit';
import ZoomablePicture from './ZoomablePicture';

function PhotoViewerScreen({ visit, params }: VisitScreenProps<'PhotoViewer'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const { device, photoFiles, timeline } = useStores();
  const photos = sortBy(visit.photos, ['takenAt']);
  const [wantedPage, setPage] = useState(() => photos.findIndex(({ id }) => id === params.photoId));
  const page = Math.min(wantedPage, photos.length - 1);
  const photo = photos[page];
  const positionOf = (index: number): string =>
    t('photos.position', { number: index + 1, total: photos.length });

  async function handleDelete(): Promise<void> {
    const question = { title: t('photos.deleteTitle'), message: t('photos.deleteMessage') };
    if (await confirm({ ...question, confirmLabel: t('common.delete'), destructive: true })) {
      await timeline.removePhoto(visit.id, photo.id);
      if (photos.length === 1) {
        goBack();
      }
    }
  }

  if (!photo) {
    return (
      <Screen>
        <TopBar />
      </Screen>
    );
  }
  return (
    <Screen>
      <TopBar>
        <IconButton icon="trash-can-outline" label={t('photos.delete')} onPress={handleDelete} />
      </TopBar>
      <device.Pager key={photos.length} page={page} onPageChange={setPage}>
        {photos.map((each, index) => (
          <View key={each.id} style={styles.fill}>
            {/* A full-size photo is heavy, so only the neighbours are decoded. */}
            {Math.abs(index - page) <= 1 && (
              <ZoomablePicture uri={photoFiles.uriOf(each)} label={positionOf(index)} />
            )}
          </View>
        ))}
      </device.Pager>
      <View style={[styles.footer, { marginBottom: insets.bottom }]}>
        <IconButton
          icon="chevron-left"
          kind="soft"
          label={t('photos.previous')}
          disabled={page === 0}
          onPress={() => setPage(page - 1)}
        />
        <View style={styles.fill}>
          <Text variant="strong" centered>
            {positionOf(page)}
          </Text>
          <Text variant="detail" color="secondary" centered>
            {format.line(
              format.date(visit.date, 'short'),
              format.time(photo.takenAt, visit.timeZone),
            )}
          </Text>
        </View>
        <IconButton
          icon="chevron-right"
          kind="soft"
          label={t('photos.next')}
          disabled={page === photos.length - 1}
          onPress={() => setPage(page + 1)}
        />
      </View>
    </Screen>
  );
}

export default withVisit(PhotoViewerScreen);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { flexDirection: 'row', alignItems: 'center', padding: space.gutter },
});
