import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Photo } from '../../domain/visits/visit';
import { space } from '../../theme/tokens';
import Thumbnail from './Thumbnail';

interface PhotoGridProps {
  photos: Photo[];
}

export default function PhotoGrid({ photos }: PhotoGridProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <View key={photo.id} style={styles.cell}>
          <Thumbnail
            photo={photo}
            label={t('photos.open', { number: index + 1 })}
            style={styles.thumbnail}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  cell: { width: '47%', maxWidth: 110 },
  thumbnail: { width: '100%', aspectRatio: 4 / 3 },
});
