import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Section from '../../components/layout/Section';
import TabScreen from '../../components/layout/TabScreen';
import Text from '../../components/Text';
import AccountSection from '../account/AccountSection';
import BackupRow from '../backup/BackupRow';
import OwnEntriesRow from '../ownEntries/OwnEntriesRow';
import SubscriptionSection from '../pro/SubscriptionSection';
import TransferRows from '../transfer/TransferRows';
import LanguageRow from './LanguageRow';
import LevelCard from './LevelCard';

export default function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('tabs.Profile')}>
      <LevelCard />
      <Section title={t('profile.settings')}>
        <LanguageRow />
      </Section>
      <SubscriptionSection />
      <AccountSection />
      <Section title={t('profile.yourData')}>
        <BackupRow />
        <TransferRows />
        <OwnEntriesRow />
      </Section>
      <Text variant="detail" color="secondary" centered>
        {t('common.unofficial')}
      </Text>
    </TabScreen>
  );
}
