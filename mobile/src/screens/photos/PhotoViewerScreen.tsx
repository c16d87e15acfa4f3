import { sortBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '../../components/feedback/confirm';
import IconButton from '../../components/IconButton';
import IconDisc from '../../components/IconDisc';
import { isOnServer } from '../../domain/community/shares';
import type { Photo } from '../../domain/visits/visit';
import { useFormat } from '../../hooks/useFormat';
import { useGoBack } from '../../hooks/useGoBack';
import { useStores } from '../../hooks/useStores';
import SharePanel from '../community/SharePanel';
import { useGuardedEdit } from '../visit/useGuardedEdit';
import { withVisit, type VisitScreenProps } from '../visit/withVisit';
import Gallery from './Gallery';
import PhotoTime from './PhotoTime';

function PhotoViewerScreen({ visit, params }: VisitScreenProps<'PhotoViewer'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const guarded = useGuardedEdit(visit);
  const goBack = useGoBack();
  const { photoFiles, photoSharing, timeline } = useStores();

  async function handleDelete(photo: Photo): Promise<void> {
    const isShared = isOnServer(photoSharing.getState().statusOf(photo));
    const message = t(isShared ? 'sharing.deleteMessage' : 'photos.deleteMessage');
    const question = { title: t('photos.deleteTitle'), message };
    if (await confirm({ ...question, confirmLabel: t('common.delete'), destructive: true })) {
      await timeline.removePhoto(visit.id, photo.id);
      if (visit.photos.length === 1) {
        goBack();
      }
    }
  }

  return (
    <Gallery
      photos={sortBy(visit.photos, ['takenAt'])}
      first={params.photoId}
      keyOf={({ id }) => id}
      uriOf={photoFiles.uriOf}
      thumbnailOf={photoFiles.thumbnailUriOf}
      captionOf={({ takenAt }) =>
        format.line(format.date(visit.date, 'short'), format.time(takenAt, visit.timeZone))
      }
      renderAction={photo => (
        <>
          {/* A meal's photo takes the meal's time. */}
          {!visit.meals.some(meal => meal.photoId === photo.id) && (
            <PhotoTime visit={visit} photos={[photo]} aria-label={t('photos.changeTime')}>
              <IconDisc icon="clock-edit-outline" kind="plain" />
            </PhotoTime>
          )}
          <IconButton
            icon="trash-can-outline"
            label={t('photos.delete')}
            onPress={guarded(() => handleDelete(photo))}
          />
        </>
      )}
      renderPanel={photo => <SharePanel visit={visit} photo={photo} />}
    />
  );
}

export default withVisit(PhotoViewerScreen);
