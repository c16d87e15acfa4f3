import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Photo } from '../../domain/visits/visit';
import { space } from '../../theme/tokens';
import Thumbnail from '../photos/Thumbnail';
import { PHOTOS_PER_ROW } from './parkRows';

interface PhotoLineProps {
  /** All of a visit's photos, and the index of the first on this line. */
  photos: Photo[];
  from: number;
}

/** Its cells are keyed by column, so that the list reuses their views as it scrolls. */
export default function PhotoLine({ photos, from }: PhotoLineProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.line}>
      {range(from, from + PHOTOS_PER_ROW).map((index, column) => (
        <View key={column} style={styles.cell}>
          {photos[index] && (
            <Thumbnail
              photo={photos[index]}
              label={t('photos.open', { number: index + 1 })}
              style={styles.thumbnail}
            />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.sm },
  cell: { flex: 1 },
  thumbnail: { width: '100%', aspectRatio: 1 },
});
