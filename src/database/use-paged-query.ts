import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';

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
  const { data, isError, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey,
    initialPageParam: null as Item | null,
    queryFn: ({ pageParam }) => database.read((sql) => listPage(sql, pageParam as Item | null)),
    // A short page has no item at this index, which ends the pagination.
    getNextPageParam: (lastPage) => lastPage[pageSize - 1],
  });
  return {
    data: useMemo(() => data?.pages.flat(), [data]),
    isError,
    loadNextPage() {
      // Canceling would drop the refetch that follows a write.
      if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
    },
  };
}
