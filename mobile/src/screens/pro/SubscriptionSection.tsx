import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { useStore } from 'zustand';
import Button from '../../components/Button';
import { present } from '../../components/feedback/overlays';
import { openPaywall } from '../../components/feedback/paywall';
import Sheet from '../../components/feedback/Sheet';
import Section from '../../components/layout/Section';
import ListRow from '../../components/ListRow';
import Text from '../../components/Text';
import { graceEndOf, isOutdated } from '../../domain/pro/status';
import { usePhoneDate } from '../../hooks/usePhoneDate';
import { useStores } from '../../hooks/useStores';
import Benefits from './Benefits';
import { useRestore } from './useRestore';

const SUBSCRIPTIONS_PAGE = Platform.select({
  ios: 'https://apps.apple.com/account/subscriptions',
  default: 'https://play.google.com/store/account/subscriptions',
});

export default function SubscriptionSection(): ReactElement {
  const { t } = useTranslation();
  const { pro } = useStores();
  const { isPro, answer } = useStore(pro);
  const restore = useRestore();
  const dateOf = usePhoneDate();

  function describe(): string {
    if (!isPro) {
      return t(answer.expiresAt ? 'pro.status.ended' : 'pro.status.free');
    }
    if (isOutdated(answer, Date.now())) {
      return t('pro.status.grace', { date: dateOf(graceEndOf(answer)) });
    }
    return answer.expiresAt
      ? t('pro.status.paidUntil', { date: dateOf(answer.expiresAt) })
      : t('pro.status.active');
  }

  function handleDetails(): Promise<void> {
    return present(close => (
      <Sheet title={t('pro.name')} onClose={close}>
        <Text variant="strong" color="accent">
          {describe()}
        </Text>
        <Benefits />
        <Text variant="detail" color="secondary">
          {t('pro.manageHint')}
        </Text>
        <Button
          kind="outline"
          label={t('pro.manage')}
          onPress={() => Linking.openURL(SUBSCRIPTIONS_PAGE)}
        />
      </Sheet>
    ));
  }

  return (
    <Section title={t('pro.subscription')}>
      <ListRow
        icon={isPro ? 'check-decagram' : 'star-four-points'}
        highlight={isPro ? undefined : 'accent'}
        title={t(isPro ? 'pro.name' : 'pro.upgrade')}
        subtitle={describe()}
        onPress={isPro ? handleDetails : () => openPaywall()}
      />
      <ListRow icon="restore" title={t('pro.restore')} onPress={restore} />
    </Section>
  );
}
