import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import Screen from '../../components/layout/Screen';
import Ticket from '../../components/layout/Ticket';
import TopBar from '../../components/layout/TopBar';
import ListRow from '../../components/ListRow';
import Text from '../../components/Text';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/params';
import { space } from '../../theme/tokens';
import { presentNotice } from './presentNotice';
import Publisher from './Publisher';

const NOTICES = [
  { notice: 'privacy', icon: 'shield-lock-outline' },
  { notice: 'terms', icon: 'file-document-outline' },
  { notice: 'credits', icon: 'database-outline' },
] as const;

export default function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const stores = useStores();
  const { version, parks, attractions } = useStore(stores.catalog, state => state.catalog);
  const stub = (
    <>
      <Text variant="label">{t('common.unofficial')}</Text>
      <Text variant="detail" color="secondary">
        {t('about.catalog', { version, parks: parks.length, attractions: attractions.length })}
      </Text>
    </>
  );
  return (
    <Screen>
      <TopBar title={t('about.title')} />
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.gutter }]}>
        <Ticket stub={stub}>
          <Text variant="section" color="accent">
            {t('about.version', { version: stores.config.version })}
          </Text>
          <Text variant="display">{t('common.appName')}</Text>
          <Text color="secondary">{t('about.meaning')}</Text>
        </Ticket>
        {NOTICES.map(({ notice, icon }) => (
          <ListRow
            key={notice}
            icon={icon}
            title={t(`notices.${notice}.title`)}
            onPress={() => presentNotice(notice)}
          />
        ))}
        <ListRow
          icon="license"
          title={t('about.licences')}
          onPress={() => navigation.navigate('Licences')}
        />
        <Publisher />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, paddingHorizontal: space.gutter, paddingTop: space.sm },
});
