import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ImageStyle } from 'react-native';
import Icon from '../../components/Icon';
import Picture from '../../components/Picture';
import Surface from '../../components/Surface';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import type { Photo } from '../../domain/visits/visit';
import { useFormat } from '../../hooks/useFormat';
import { useStores } from '../../hooks/useStores';
import { radius, space } from '../../theme/tokens';
import { SHARE_MARKS, useStatusOf } from '../community/useShareStatus';

interface ThumbnailProps {
  photo: Photo;
  label: string;
  /** Puts the name of the sharing state beside its mark. */
  spellsState?: boolean;
  style: ImageStyle;
}

/** One of the user's photos, marked if it was chosen for sharing. It opens the viewer. */
export default function Thumbnail({
  photo,
  label,
  spellsState,
  style,
}: ThumbnailProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { photoFiles } = useStores();
  const { state } = useStatusOf(photo);
  const stateName = state !== 'private' && t(`sharing.states.${state}`);
  return (
    <Touchable
      aria-label={format.line(label, stateName)}
      onPress={() =>
        navigation.navigate('PhotoViewer', { visitId: photo.visitId, photoId: photo.id })
      }>
      <Picture uri={photoFiles.thumbnailUriOf(photo)} style={[styles.picture, style]} />
      {state !== 'private' && (
        <Surface tone="dark" style={styles.mark}>
          <Icon {...SHARE_MARKS[state]} size={16} />
          {spellsState && (
            <Text variant="caption" numberOfLines={1} style={styles.stateName}>
              {stateName}
            </Text>
          )}
        </Surface>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  picture: { borderRadius: radius.control },
  mark: {
    position: 'absolute',
    left: 6,
    bottom: 6,
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    borderRadius: radius.pill,
  },
  stateName: { flexShrink: 1, paddingHorizontal: space.xs },
});
