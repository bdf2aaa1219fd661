import { useInfiniteQuery } from '@tanstack/react-query';

function flattenPages(data) {
  return data.pages.flatMap((page) => page.items);
}

/** A query over `fetchPage(cursor)`. Its `data` is the items of all loaded pages. */
export function usePagedQuery({ fetchPage, ...options }) {
  return useInfiniteQuery({
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    ...options,
  });
}

/** For the end of a list. After a failure, only a `NextPageButton` requests the page again. */
export function loadNextPage(query) {
  if (query.hasNextPage && !query.isFetching && !query.isError) query.fetchNextPage();
}
