import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Section from '../../components/layout/Section';
import ListRow from '../../components/ListRow';
import Text from '../../components/Text';
import { useStores } from '../../hooks/useStores';
import AccountSection from '../account/AccountSection';
import BackupRow from '../backup/BackupRow';
import OwnEntriesRow from '../ownEntries/OwnEntriesRow';
import AddPastVisitRow from '../pastVisit/AddPastVisitRow';
import TransferRows from '../transfer/TransferRows';
import LanguageRow from './LanguageRow';
import ThemeRow from './ThemeRow';

export default function Settings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { version } = useStores().config;
  return (
    <>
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
    </>
  );
}
