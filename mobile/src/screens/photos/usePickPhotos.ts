import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { choose } from '../../components/feedback/choose';
import { describeError, reportError } from '../../components/feedback/reportError';
import { showToast } from '../../components/feedback/toast';
import type { PhotoSource } from '../../device/images';
import { Refusal } from '../../domain/refusal';
import type { PhotoFile } from '../../domain/visits/inputs';
import { useStores } from '../../hooks/useStores';

/** Asks for the camera or the library, and gives the pictures once they are in app storage. */
export function usePickPhotos(): {
  pickPhotos: (limit: number) => Promise<PhotoFile[]>;
  /** Copying many pictures takes seconds. */
  isPicking: boolean;
} {
  const { t } = useTranslation();
  const { device, photoFiles } = useStores();
  const [isPicking, setPicking] = useState(false);

  async function pickPhotos(limit: number): Promise<PhotoFile[]> {
    const source = await choose<PhotoSource>(t('photos.add'), [
      // iOS reports no error when the camera is refused: its preview is just black.
      {
        value: 'camera',
        icon: 'camera',
        label: t('photos.camera'),
        hint: Platform.select({ ios: t('photos.cameraHint') }),
      },
      { value: 'library', icon: 'image-multiple', label: t('photos.library') },
    ]);
    if (!source) {
      return [];
    }
    setPicking(true);
    try {
      const { files, failures } = await photoFiles.pick(source, limit);
      failures.slice(0, 1).forEach(reportError);
      return files;
    } catch (error) {
      if (!(error instanceof Refusal && error.message === 'photos.refused')) {
        throw error;
      }
      const action = { label: t('common.openSettings'), onPress: () => device.openSettings() };
      showToast({ message: describeError(error), isError: true, action });
      return [];
    } finally {
      setPicking(false);
    }
  }

  return { pickPhotos, isPicking };
}
