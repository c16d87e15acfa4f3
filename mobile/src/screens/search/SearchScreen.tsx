import { useCallback, useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import Screen from '../../components/layout/Screen';
import { hasFilters, NO_FILTERS } from '../../domain/explore/filters';
import type { Scope } from '../../domain/progress/completion';
import FilterChips from './FilterChips';
import SearchPill from './SearchPill';
import SearchResults from './SearchResults';
import Suggestions from './Suggestions';
import { useBackWhile } from './useBackWhile';
import { usePreparedSearch } from './usePreparedSearch';

export default function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  // The field never waits for the list.
  const query = useDeferredValue(typed.trim());
  usePreparedSearch();

  const leave = useCallback(() => {
    Keyboard.dismiss();
    setTyped('');
    setFilters(NO_FILTERS);
  }, []);
  const handleArea = useCallback((scope: Scope) => {
    Keyboard.dismiss();
    setTyped('');
    setFilters(current => ({ ...current, scope }));
  }, []);
  const isSearching = query !== '' || hasFilters(filters);
  useBackWhile(isSearching, leave);

  return (
    <Screen>
      <SearchPill
        label={t('search.label')}
        placeholder={t('search.placeholder')}
        value={typed}
        onChangeText={setTyped}
        onLeave={isSearching ? leave : undefined}
      />
      <FilterChips filters={filters} onChange={setFilters} />
      {isSearching ? (
        <SearchResults query={query} filters={filters} onFilter={setFilters} onArea={handleArea} />
      ) : (
        <Suggestions onFilter={setFilters} />
      )}
    </Screen>
  );
}
