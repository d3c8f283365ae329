import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import { useDatabase } from './database-context';
import type { SqlExecutor } from './sql';

export interface PagedQuery<Item> {
  /** The items of all loaded pages. */
  data: Item[] | undefined;
  isError: boolean;
  loadNextPage: () => void;
}

/** Keyset pagination: `listPage` receives the last item of the previous page. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  pageSize: number,
  listPage: (sql: SqlExecutor, previousItem: Item | null) => Promise<Item[]>,
): PagedQuery<Item> {
  const database = useDatabase();
  const { data, isError, isFetching, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey,
    initialPageParam: null as Item | null,
    queryFn: ({ pageParam }) => database.read((sql) => listPage(sql, pageParam as Item | null)),
    // A short page has no item at this index, which ends the pagination.
    getNextPageParam: (lastPage) => lastPage[pageSize - 1],
  });
  const pageCount = data?.pages.length ?? 0;
  const [requestedPageCount, setRequestedPageCount] = useState(0);

  // A list requests each page once. The refetch after a write would cancel or absorb a direct fetch.
  const shouldFetchNextPage =
    requestedPageCount > pageCount && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (shouldFetchNextPage) void fetchNextPage({ cancelRefetch: false });
  }, [shouldFetchNextPage, fetchNextPage, data]);

  return {
    data: useMemo(() => data?.pages.flat(), [data]),
    isError,
    loadNextPage: () => setRequestedPageCount(pageCount + 1),
  };
}
