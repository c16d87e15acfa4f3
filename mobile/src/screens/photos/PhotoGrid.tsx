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
        <Thumbnail
          key={photo.id}
          photo={photo}
          label={t('photos.open', { number: index + 1 })}
          style={styles.thumbnail}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  thumbnail: { width: 110, height: 84 },
});
