import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import Field from '../../components/forms/Field';
import Picture from '../../components/Picture';
import type { MealDraft, PhotoFile } from '../../domain/visits/inputs';
import { useStores } from '../../hooks/useStores';
import { radius } from '../../theme/tokens';
import { usePickPhotos } from '../photos/usePickPhotos';

interface MealPhotoFieldProps {
  visitId: string;
  mealId: string;
  draft: MealDraft;
  onChange: (photo: PhotoFile | null) => void;
}

export default function MealPhotoField({
  visitId,
  mealId,
  draft,
  onChange,
}: MealPhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const { mealDraft, photoFiles } = useStores();
  const pickPhotos = usePickPhotos();
  const picked = useRef(draft.photo ? [draft.photo] : []);

  useEffect(() => {
    const files = picked.current;
    return () => void mealDraft.close(visitId, files);
  }, [mealDraft, visitId]);

  async function handlePick(): Promise<void> {
    await mealDraft.keep({ visitId, mealId, draft });
    const [photo] = await pickPhotos(1);
    if (photo) {
      picked.current.push(photo);
      onChange(photo);
      await mealDraft.keep({ visitId, mealId, draft: { ...draft, photo } });
    }
  }

  return (
    <Field label={t('visit.photo')}>
      <ChipRow>
        {draft.photo ? (
          <>
            <Picture
              uri={photoFiles.thumbnailUriOf(draft.photo)}
              label={t('visit.photo')}
              style={styles.photo}
            />
            <Chip icon="close" label={t('mealForm.removePhoto')} onPress={() => onChange(null)} />
          </>
        ) : (
          <Chip icon="camera" label={t('photos.add')} onPress={handlePick} />
        )}
      </ChipRow>
    </Field>
  );
}

const styles = StyleSheet.create({
  photo: { width: 128, height: 96, borderRadius: radius.control },
});
