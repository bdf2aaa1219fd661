import { FlatList, StyleSheet } from 'react-native';
import { loadNextPage } from '../../hooks/usePagedQuery';
import { spacing } from '../../theme/tokens';
import { useBottomInset } from './bottomInset';
import NextPageButton from './NextPageButton';
import QueryPlaceholder from './QueryPlaceholder';
import { useRefreshControl } from './useRefreshControl';

/**
 * A virtualised list of `query.data` with every state, pull to refresh and paging.
 * Put it in a `<Screen isScrollable={false}>`.
 *
 *   <QueryList query={query} renderItem={(job) => <JobCard job={job} />} empty={<EmptyState … />} />
 */
export default function QueryList({ query, renderItem, header, footer, empty, ...listProps }) {
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(query.refetch);

  return (
    <FlatList
      data={query.data}
      renderItem={({ item, index }) => renderItem(item, index)}
      ListHeaderComponent={header}
      ListEmptyComponent={query.data ? empty : <QueryPlaceholder query={query} />}
      ListFooterComponent={query.hasNextPage ? <NextPageButton query={query} /> : footer}
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.lg }]}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      windowSize={7}
      onEndReached={() => loadNextPage(query)}
      onEndReachedThreshold={0.5}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
