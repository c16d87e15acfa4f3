import { useTranslation } from 'react-i18next';
import { confirm, confirmDiscard } from '../../components/feedback/confirm';
import { describeError } from '../../components/feedback/reportError';
import { showToast } from '../../components/feedback/toast';
import { ProRefusal } from '../../domain/pro/access';
import type { PhotoFile } from '../../domain/visits/inputs';
import { useRequirePro } from '../../hooks/usePro';
import { useStores } from '../../hooks/useStores';
import { usePickPhotos } from './usePickPhotos';

const PHOTOS_AT_ONCE = 20;

export function useAddPhotos(visitId: string): {
  addPhotos: () => Promise<void>;
  isPicking: boolean;
} {
  const { t } = useTranslation();
  const { timeline, photoFiles } = useStores();
  const { pickPhotos, isPicking } = usePickPhotos();
  const requirePro = useRequirePro();

  /** A picture from the camera exists nowhere else, so it is given up only when the user says so. */
  async function save(files: PhotoFile[]): Promise<void> {
    try {
      await timeline.addPhotos(visitId, files);
      showToast({ message: t('photos.added', { count: files.length }) });
    } catch (error) {
      if (error instanceof ProRefusal && (await requirePro(error.feature))) {
        return save(files);
      }
      const question = {
        title: t('photos.notSaved'),
        message: describeError(error),
        confirmLabel: t('common.retry'),
      };
      const givesUp = !(await confirm(question)) && (await confirmDiscard());
      await (givesUp ? photoFiles.discard(files) : save(files));
    }
  }

  async function addPhotos(): Promise<void> {
    const files = await pickPhotos(PHOTOS_AT_ONCE);
    if (files.length > 0) {
      await save(files);
    }
  }

  return { addPhotos, isPicking };
}
