import { REPORT_REASONS, type CommunityPhoto } from '@hanken/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import EmptyState from '../../components/EmptyState';
import { choose } from '../../components/feedback/choose';
import { showToast, showUndo } from '../../components/feedback/toast';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import { useFormat } from '../../hooks/useFormat';
import { usePlaces } from '../../hooks/useLog';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/params';
import Gallery from '../photos/Gallery';

/** Today's community photos, at full size. */
export default function DailyPhotosScreen({
  navigation,
  route,
}: ScreenProps<'DailyPhotos'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const places = usePlaces();
  const { dailyPhotos } = useStores();
  const photos = useStore(dailyPhotos, state => state.photos);

  async function report(photo: CommunityPhoto): Promise<void> {
    const reason = await choose(
      t('community.reportTitle'),
      REPORT_REASONS.map(value => ({ value, label: t(`community.reasons.${value}`) })),
    );
    if (reason) {
      await dailyPhotos.report(photo, reason);
      showToast({ message: t('community.reported') });
    }
  }

  async function block({ tag }: CommunityPhoto): Promise<void> {
    await dailyPhotos.block(tag);
    showUndo(t('community.blocked'), () => dailyPhotos.unblock([tag]));
  }

  async function handleOptions(photo: CommunityPhoto): Promise<void> {
    const action = await choose(t('community.options'), [
      {
        value: report,
        icon: 'flag-outline',
        label: t('community.report'),
        hint: t('community.reportHint'),
      },
      {
        value: block,
        icon: 'account-cancel-outline',
        label: t('community.block'),
        hint: t('community.blockHint'),
      },
    ]);
    await action?.(photo);
  }

  return (
    <Gallery
      photos={photos}
      first={route.params.photoKey}
      keyOf={({ key }) => key}
      uriOf={({ key }) => dailyPhotos.uriOf(key, 'image')}
      thumbnailOf={({ key }) => dailyPhotos.uriOf(key, 'thumbnail')}
      captionOf={({ takenOn }) => format.date(takenOn, 'short')}
      empty={
        <EmptyState
          icon="image-off-outline"
          title={t('community.none')}
          hint={t('community.noneHint')}
        />
      }
      renderAction={photo => (
        <IconButton
          icon="flag-outline"
          label={t('community.options')}
          onPress={() => handleOptions(photo)}
        />
      )}
      renderPanel={({ parkId }) => (
        <ListRow
          icon="map-marker-outline"
          title={format.name(places.park(parkId))}
          subtitle={format.line(format.region(places.park(parkId)), t('community.viewPark'))}
          onPress={() => navigation.navigate('ParkDetail', { parkId })}
        />
      )}
    />
  );
}
