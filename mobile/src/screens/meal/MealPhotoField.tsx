import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import Field from '../../components/forms/Field';
import Picture from '../../components/Picture';
import Spinner from '../../components/Spinner';
import type { PhotoFile } from '../../domain/visits/inputs';
import { useStores } from '../../hooks/useStores';
import { radius } from '../../theme/tokens';

interface MealPhotoFieldProps {
  photo: PhotoFile | null;
  isPicking: boolean;
  onPick: () => Promise<void>;
  onRemove: () => void;
}

export default function MealPhotoField({
  photo,
  isPicking,
  onPick,
  onRemove,
}: MealPhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const { photoFiles } = useStores();
  return (
    <Field label={t('visit.photo')}>
      <ChipRow>
        {photo ? (
          <>
            <Picture
              uri={photoFiles.thumbnailUriOf(photo)}
              label={t('visit.photo')}
              style={styles.photo}
            />
            <Chip icon="close" label={t('mealForm.removePhoto')} onPress={onRemove} />
          </>
        ) : (
          <Chip icon="camera" label={t('photos.add')} onPress={onPick} />
        )}
        {isPicking && <Spinner />}
      </ChipRow>
    </Field>
  );
}

const styles = StyleSheet.create({
  photo: { width: 128, height: 96, borderRadius: radius.control },
});
