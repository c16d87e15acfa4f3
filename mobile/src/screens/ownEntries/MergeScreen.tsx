import { sortBy, uniq } from 'es-toolkit';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import SearchField from '../../components/forms/SearchField';
import { GENRE_ICONS } from '../../components/icons';
import SheetScreen from '../../components/layout/SheetScreen';
import ListRow from '../../components/ListRow';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import { likelyMatchOf, mergeCandidatesOf, type Listed } from '../../domain/explore/likelyMatches';
import { isOwn } from '../../domain/places/ownEntries';
import { useFormat } from '../../hooks/useFormat';
import { useGoBack } from '../../hooks/useGoBack';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/params';
import { space } from '../../theme/tokens';
import { useMerge } from './useMerge';

export default function MergeScreen({ route }: ScreenProps<'Merge'>): ReactElement {
  const { entry } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const goBack = useGoBack();
  const merge = useMerge();
  const catalog = useStore(useStores().catalog, state => state.catalog);
  const [typed, setTyped] = useState('');
  const query = typed.trim();
  const isAttraction = 'parkId' in entry;

  const likely = useMemo(() => likelyMatchOf(catalog, entry)?.target, [catalog, entry]);
  const targets = useMemo(() => {
    const candidates = mergeCandidatesOf(catalog, entry);
    const found = candidates.search(query || entry.name).map(match => match.item);
    // A park's line-up is short enough to look through, and the list of all parks is not.
    return isAttraction && !query ? uniq([...found, ...sortBy(candidates.all, ['closed'])]) : found;
  }, [catalog, entry, isAttraction, query]);

  async function handleChoose(target: Listed): Promise<void> {
    if (await merge({ entry, target })) {
      goBack();
    }
  }

  function whyEmpty(): string {
    if (!isAttraction) {
      return t(query ? 'search.noMatch' : 'ownEntries.typeName');
    }
    if (isOwn(entry.parkId)) {
      return t('ownEntries.parkFirst');
    }
    return t(query ? 'rideForm.noMatch' : 'rideForm.noneListed');
  }

  return (
    <SheetScreen title={t('ownEntries.mergeTitle')} scrolls={false}>
      <SearchField
        label={t(isAttraction ? 'rideForm.search' : 'parkPicker.search')}
        value={typed}
        onChangeText={setTyped}
        style={styles.search}
      />
      <FlatList
        data={targets}
        renderItem={({ item }) => (
          <ListRow
            icon={'genre' in item ? GENRE_ICONS[item.genre] : 'map-marker'}
            title={format.name(item)}
            subtitle={format.line(
              'genre' in item ? t(`genres.${item.genre}`) : format.region(item),
              item.closed && t('common.closed'),
            )}
            detail={item === likely && <Tag label={t('ownEntries.likely')} />}
            onPress={() => handleChoose(item)}
          />
        )}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          query ? null : (
            <Text color="secondary">{t('ownEntries.mergeIntro', { name: entry.name })}</Text>
          )
        }
        ListEmptyComponent={<Text color="secondary">{whyEmpty()}</Text>}
      />
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: space.gutter, marginTop: space.sm, marginBottom: space.md },
  list: { gap: space.sm, paddingHorizontal: space.gutter, paddingBottom: space.gutter },
});
