import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import { confirm } from '../../components/feedback/confirm';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import type { ChosenStatus } from '../../domain/community/shares';
import { isDayOver } from '../../domain/visits/lifecycle';
import type { Photo, Visit } from '../../domain/visits/visit';
import { useStores } from '../../hooks/useStores';
import { space } from '../../theme/tokens';
import { useSignIn } from '../account/useSignIn';
import { askToAcceptTerms } from './askToAcceptTerms';
import { SHARE_MARKS, useStatusOf } from './useShareStatus';

interface SharePanelProps {
  visit: Visit;
  photo: Photo;
}

const STATUS_WIDTH = 180;
const WAYS_OUT = {
  waiting: 'common.cancel',
  sending: 'common.cancel',
  failed: 'common.cancel',
  shared: 'sharing.withdraw',
  hidden: 'sharing.withdraw',
  removed: 'sharing.dismiss',
} as const;

function explain(status: ChosenStatus, visit: Visit, t: TFunction): string {
  switch (status.state) {
    case 'waiting':
      return t(`sharing.waits.${status.wait}`);
    case 'failed':
      return t(`sharing.failures.${status.failure}`);
    case 'shared':
      if (status.knownFrom) {
        return t('sharing.hints.backup');
      }
      return t(isDayOver(visit, Date.now()) ? 'sharing.hints.shared' : 'sharing.hints.tomorrow');
    default:
      return t(`sharing.hints.${status.state}`);
  }
}

/** Says whether one of the user's photos is shared with the community, and changes that. */
export default function SharePanel({ visit, photo }: SharePanelProps): ReactElement {
  const { t } = useTranslation();
  const { photoSharing, settings } = useStores();
  const signIn = useSignIn();
  const status = useStatusOf(photo);
  const flexBasis = STATUS_WIDTH * useWindowDimensions().fontScale;

  async function queue(): Promise<void> {
    if (await signIn()) {
      await photoSharing.setOptIn(true);
      await photoSharing.share(visit, photo);
    }
  }

  async function handleShare(): Promise<void> {
    const question = { title: t('sharing.shareTitle'), message: t('sharing.shareMessage') };
    const isWanted = settings.getState().sharePhotosOptIn
      ? status.state === 'failed' ||
        (await confirm({ ...question, confirmLabel: t('sharing.confirm') }))
      : await askToAcceptTerms();
    if (isWanted) {
      await queue();
    }
  }

  if (status.state === 'private') {
    return photoSharing.canShareFrom(visit) ? (
      <Button kind="outline" icon="earth" label={t('sharing.share')} onPress={handleShare} />
    ) : (
      <Text variant="detail" color="secondary" centered>
        {t('sharing.ownPark')}
      </Text>
    );
  }

  const { state } = status;
  return (
    <Card style={styles.panel}>
      <View accessible aria-live="polite" style={[styles.status, { flexBasis }]}>
        <View style={styles.line}>
          <Icon {...SHARE_MARKS[state]} size={18} />
          <Text variant="strong">{t(`sharing.states.${state}`)}</Text>
        </View>
        <Text variant="detail" color="secondary">
          {explain(status, visit, t)}
        </Text>
      </View>
      {state !== 'withdrawing' && (
        <View style={[styles.line, styles.actions]}>
          <Chip label={t(WAYS_OUT[state])} onPress={() => photoSharing.withdraw(photo)} />
          {state === 'failed' && (
            <Button compact label={t('sharing.retry')} onPress={handleShare} />
          )}
          {status.state === 'waiting' && status.wait === 'signIn' && (
            <Button compact label={t('signIn.login')} onPress={signIn} />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: space.md,
  },
  status: { flexGrow: 1, flexShrink: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  actions: { flexShrink: 1, flexWrap: 'wrap', justifyContent: 'flex-end' },
});
