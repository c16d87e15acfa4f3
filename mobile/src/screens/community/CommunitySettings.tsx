import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import Button from '../../components/Button';
import { confirm } from '../../components/feedback/confirm';
import { showToast } from '../../components/feedback/toast';
import SwitchRow from '../../components/forms/SwitchRow';
import Section from '../../components/layout/Section';
import ListRow from '../../components/ListRow';
import { useFormat } from '../../hooks/useFormat';
import { useStores } from '../../hooks/useStores';
import { askToAcceptTerms } from './askToAcceptTerms';
import { useSharing } from './useShareStatus';

export default function CommunitySettings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { settings, photoSharing, dailyPhotos } = useStores();
  const { dailyPhotosEnabled, sharePhotosOptIn } = useStore(settings);
  const blockedTags = useStore(dailyPhotos, state => state.blockedTags);
  const { count } = useSharing();
  const [failed, queued] = [count('failed'), count('queued')];

  async function handleOptIn(): Promise<void> {
    if (await askToAcceptTerms()) {
      await photoSharing.setOptIn(true);
      showToast({ message: t('sharing.optedIn') });
    }
  }

  async function handleOptOut(): Promise<void> {
    const question = { title: t('sharing.optOutTitle'), message: t('sharing.optOutMessage') };
    if (await confirm({ ...question, confirmLabel: t('sharing.optOut') })) {
      await photoSharing.setOptIn(false);
    }
  }

  async function handleUnblock(): Promise<void> {
    const question = { title: t('community.unblockTitle'), message: t('community.unblockMessage') };
    if (await confirm({ ...question, confirmLabel: t('community.unblock') })) {
      await dailyPhotos.unblock(blockedTags);
    }
  }

  return (
    <Section title={t('community.title')}>
      <SwitchRow
        icon="image-multiple-outline"
        title={t('community.daily')}
        subtitle={t('community.dailyHint')}
        value={dailyPhotosEnabled}
        onChange={isOn => settings.set({ dailyPhotosEnabled: isOn })}
      />
      <SwitchRow
        icon="earth"
        title={t('sharing.optIn')}
        subtitle={t('sharing.optInHint')}
        value={sharePhotosOptIn}
        onChange={isOn => (isOn ? handleOptIn() : handleOptOut())}
      />
      <ListRow
        icon="cloud-upload-outline"
        title={t('sharing.mine')}
        subtitle={format.line(
          failed > 0 && t('sharing.failedCount', { number: failed }),
          queued > 0 && t('sharing.queuedCount', { number: queued }),
        )}
        highlight={failed > 0 ? 'danger' : undefined}
        onPress={() => navigation.navigate('SharedPhotos')}
      />
      {blockedTags.length > 0 && (
        <ListRow
          icon="account-cancel-outline"
          title={t('community.blockedPeople')}
          subtitle={t('community.people', { count: blockedTags.length })}>
          <Button compact label={t('community.unblock')} onPress={handleUnblock} />
        </ListRow>
      )}
    </Section>
  );
}
