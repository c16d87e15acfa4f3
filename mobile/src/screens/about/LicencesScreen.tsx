import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import licences from '../../../assets/licences.json';
import Screen from '../../components/layout/Screen';
import Section from '../../components/layout/Section';
import TopBar from '../../components/layout/TopBar';
import ListRow from '../../components/ListRow';
import { space } from '../../theme/tokens';
import Passage from './Passage';
import { presentDocument } from './presentNotice';

const GROUPS = ['assets', 'libraries'] as const;

/** Lets a long package name wrap after its scope. */
const breakable = (name: string): string => name.replace('/', '/\u200b');

export default function LicencesScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <TopBar title={t('about.licences')} />
      <SectionList
        sections={GROUPS.map(group => ({ title: t(`about.${group}`), data: licences[group] }))}
        keyExtractor={({ name }) => name}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={[styles.list, { paddingBottom: insets.bottom + space.gutter }]}
        renderSectionHeader={({ section }) => <Section title={section.title} />}
        renderItem={({ item: { name, licence, text } }) => (
          <ListRow
            title={breakable(name)}
            subtitle={licence}
            onPress={() =>
              presentDocument(breakable(name), <Passage heading={licence} text={text} />)
            }
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10, paddingHorizontal: space.gutter },
});
