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
