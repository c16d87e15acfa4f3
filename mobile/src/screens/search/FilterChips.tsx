import { GENRES, type Genre } from '@hanken/contract';
import { sortBy } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import Chip from '../../components/Chip';
import type { Option } from '../../components/feedback/choose';
import { present } from '../../components/feedback/overlays';
import { GENRE_ICONS } from '../../components/icons';
import { filterChoicesOf } from '../../domain/explore/filterChoices';
import type { Filters, GenreFilter } from '../../domain/explore/filters';
import { JAPAN } from '../../domain/places/places';
import { WORLD, type Scope } from '../../domain/progress/completion';
import { usePlaces } from '../../hooks/useLog';
import { space } from '../../theme/tokens';
import { useParkTexts } from '../park/useParkTexts';
import FilterSheet from './FilterSheet';

interface FilterChipsProps {
  filters: Filters;
  onChange: (filters: Filters) => void;
}

function FilterChips({ filters, onChange }: FilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const texts = useParkTexts();
  const places = usePlaces();

  function scopeOption(value: Scope): Option<Scope> {
    return { value, label: t(`regions.${value}`, { defaultValue: value }) };
  }

  function genreOption(of: GenreFilter['of'], value: string): Option<GenreFilter> {
    const genre = value as Genre;
    return of === 'park'
      ? { value: { of, value }, label: texts.genre(value) }
      : { value: { of, value }, label: t(`genres.${genre}`), icon: GENRE_ICONS[genre] };
  }

  async function handleScope(): Promise<void> {
    const { prefectures, countries } = filterChoicesOf(places);
    const scope = await present<Scope>(close => (
      <FilterSheet
        title={t('search.areaTitle')}
        broad={[{ value: WORLD, label: t('search.anywhere') }, scopeOption(JAPAN.country)]}
        groups={[
          ...prefectures.map(([district, codes]) => ({
            title: t(`districts.${district}`),
            options: codes.map(scopeOption),
          })),
          { title: t('search.overseas'), options: sortBy(countries.map(scopeOption), ['label']) },
        ]}
        current={filters.scope}
        onClose={close}
      />
    ));
    if (scope !== undefined) {
      onChange({ ...filters, scope });
    }
  }

  async function handleGenre(): Promise<void> {
    const { parkGenres } = filterChoicesOf(places);
    const genre = await present<GenreFilter | null>(close => (
      <FilterSheet
        title={t('search.genre')}
        broad={[{ value: null, label: t('search.anyGenre') }]}
        groups={[
          {
            title: t('search.attractions'),
            options: GENRES.map(value => genreOption('attraction', value)),
          },
          { title: t('search.parks'), options: parkGenres.map(tag => genreOption('park', tag)) },
        ]}
        current={filters.genre}
        onClose={close}
      />
    ));
    if (genre !== undefined) {
      onChange({ ...filters, genre });
    }
  }

  function visitedLabel(visited: boolean): string {
    return filters.genre?.of === 'attraction'
      ? t(visited ? 'search.ridden' : 'search.unridden')
      : t(visited ? 'parkStatus.visited' : 'parkStatus.unvisited');
  }

  const menus = [
    {
      name: t('search.area'),
      chosen: filters.scope === WORLD ? null : scopeOption(filters.scope).label,
      onPress: handleScope,
    },
    {
      name: t('search.genre'),
      chosen: filters.genre && genreOption(filters.genre.of, filters.genre.value).label,
      onPress: handleGenre,
    },
  ];
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.chips}>
      {menus.map(({ name, chosen, onPress }) => (
        <Chip
          key={name}
          role="button"
          aria-checked={undefined}
          aria-label={chosen ? `${name}: ${chosen}` : name}
          label={chosen ?? name}
          trailingIcon="chevron-down"
          selected={chosen !== null}
          onPress={onPress}
        />
      ))}
      {[false, true].map(visited => (
        <Chip
          key={String(visited)}
          label={visitedLabel(visited)}
          selected={filters.visited === visited}
          onPress={() =>
            onChange({ ...filters, visited: filters.visited === visited ? null : visited })
          }
        />
      ))}
    </ScrollView>
  );
}

export default memo(FilterChips);

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.sm, paddingHorizontal: space.gutter, paddingBottom: space.md },
});
