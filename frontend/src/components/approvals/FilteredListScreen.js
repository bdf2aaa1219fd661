import { useDisclosure } from '../../hooks/useDisclosure';
import { useTranslation } from '../../i18n';
import { Button, Column, EmptyState, IconButton, QueryList, Screen } from '../ui';
import FilterChips from './FilterChips';
import SearchField from './SearchField';

/**
 * A reviewer's list under filter chips, with a search in its header. `filter` holds the props of
 * `FilterChips`, where the value null means all. `empty` shows only while nothing is filtered.
 */
export default function FilteredListScreen({
  title,
  subtitle,
  filter,
  search,
  onSearch,
  empty,
  ...listProps
}) {
  const { t } = useTranslation();
  const searchField = useDisclosure();
  const isFiltered = search !== '' || filter.value !== null;

  function closeSearch() {
    searchField.onClose();
    onSearch('');
  }

  function clearFilters() {
    closeSearch();
    filter.onChange(null);
  }

  const searchButton = searchField.isVisible ? (
    <IconButton icon="close" label={t('reviewer.closeSearch')} onPress={closeSearch} />
  ) : (
    <IconButton icon="search" label={t('reviewer.search')} onPress={searchField.onOpen} />
  );
  const header = (
    <Column>
      {searchField.isVisible && <SearchField onSearch={onSearch} />}
      <FilterChips {...filter} />
    </Column>
  );
  const noMatches = (
    <EmptyState
      icon="search"
      tone="neutral"
      title={t('reviewer.noMatchesTitle')}
      message={t('reviewer.noMatchesMessage')}
    >
      <Button label={t('reviewer.showAll')} onPress={clearFilters} />
    </EmptyState>
  );

  return (
    <Screen title={title} subtitle={subtitle} headerRight={searchButton} isScrollable={false}>
      {/* Remounting returns a scrolled list to its top, where the search field is. */}
      <QueryList
        key={String(searchField.isVisible)}
        header={header}
        empty={isFiltered ? noMatches : empty}
        keyboardDismissMode="on-drag"
        {...listProps}
      />
    </Screen>
  );
}
