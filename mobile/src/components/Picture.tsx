import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View, type ImageStyle, type StyleProp } from 'react-native';
import { usePalette } from '../theme/usePalette';
import Icon from './Icon';

interface PictureProps {
  uri: string;
  label?: string;
  fit?: 'cover' | 'contain';
  style: StyleProp<ImageStyle>;
}

/** An image that shows a placeholder when its file is missing. */
export default function Picture({ uri, label, fit = 'cover', style }: PictureProps): ReactElement {
  const { t } = useTranslation();
  const { card } = usePalette();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  if (failedUri === uri) {
    return (
      <View
        accessible
        role="img"
        aria-label={t('photos.missing')}
        style={[style, styles.missing, { backgroundColor: card }]}>
        <Icon name="image-off-outline" color="secondary" />
      </View>
    );
  }
  return (
    <Image
      source={{ uri }}
      accessible={label !== undefined}
      aria-label={label}
      resizeMode={fit}
      onError={() => setFailedUri(uri)}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  missing: { alignItems: 'center', justifyContent: 'center' },
});
