import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Section from '../../components/layout/Section';
import TabScreen from '../../components/layout/TabScreen';
import ListRow from '../../components/ListRow';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import { useIsPro } from '../../hooks/usePro';
import { useStores } from '../../hooks/useStores';
import AccountSection from '../account/AccountSection';
import BackupRow from '../backup/BackupRow';
import BadgeSection from '../badges/BadgeSection';
import Celebration from '../badges/Celebration';
import OwnEntriesRow from '../ownEntries/OwnEntriesRow';
import AddPastVisitRow from '../pastVisit/AddPastVisitRow';
import SubscriptionSection from '../pro/SubscriptionSection';
import TransferRows from '../transfer/TransferRows';
import LanguageRow from './LanguageRow';
import LevelCard from './LevelCard';
import ThemeRow from './ThemeRow';

export default function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { version } = useStores().config;
  const isPro = useIsPro();
  return (
    <TabScreen
      title={t('tabs.Profile')}
      overTitle={<Celebration />}
      accessory={isPro && <Tag label={t('pro.short')} />}>
      <LevelCard />
      <BadgeSection />
      <SubscriptionSection />
      <Section title={t('profile.settings')}>
        <ThemeRow />
        <LanguageRow />
      </Section>
      <AccountSection />
      <Section title={t('profile.yourData')}>
        <BackupRow />
        <AddPastVisitRow />
        <TransferRows />
        <OwnEntriesRow />
      </Section>
      <Section title={t('profile.thisApp')}>
        <ListRow
          icon="information-outline"
          title={t('about.title')}
          subtitle={t('about.version', { version })}
          onPress={() => navigation.navigate('About')}
        />
      </Section>
      <Text variant="detail" color="secondary" centered>
        {t('common.unofficial')}
      </Text>
    </TabScreen>
  );
}
