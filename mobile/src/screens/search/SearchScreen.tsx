import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Screen from '../../components/layout/Screen';
import { hasFilters, NO_FILTERS } from '../../domain/explore/filters';
import FilterBar from './FilterBar';
import SearchPill from './SearchPill';
import SearchResults from './SearchResults';
import Suggestions from './Suggestions';
import { usePreparedSearch } from './usePreparedSearch';

export default function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  // The field never waits for the list.
  const query = useDeferredValue(typed.trim());
  usePreparedSearch();

  return (
    <Screen>
      <SearchPill
        label={t('search.label')}
        placeholder={t('search.placeholder')}
        value={typed}
        onChangeText={setTyped}
      />
      <FilterBar filters={filters} onChange={setFilters} />
      {query || hasFilters(filters) ? (
        <SearchResults query={query} filters={filters} onFilter={setFilters} />
      ) : (
        <Suggestions onFilter={setFilters} />
      )}
    </Screen>
  );
}
