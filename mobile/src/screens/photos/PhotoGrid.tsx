import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Picture from '../../components/Picture';
import Touchable from '../../components/Touchable';
import type { Photo } from '../../domain/visits/visit';
import { useStores } from '../../hooks/useStores';
import { radius, space } from '../../theme/tokens';

interface PhotoGridProps {
  photos: Photo[];
}

/** Thumbnails that open the viewer. */
export default function PhotoGrid({ photos }: PhotoGridProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { photoFiles } = useStores();
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          aria-label={t('photos.open', { number: index + 1 })}
          onPress={() =>
            navigation.navigate('PhotoViewer', { visitId: photo.visitId, photoId: photo.id })
          }>
          <Picture uri={photoFiles.thumbnailUriOf(photo)} style={styles.thumbnail} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  thumbnail: { width: 112, height: 84, borderRadius: radius.control },
});
