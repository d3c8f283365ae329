import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

import { useDatabase } from './database-context';
import type { SqlExecutor } from './sql';

/** Pending while the database opens, an error when it fails, and refetched after every write. */
export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  task: (sql: SqlExecutor) => Promise<Data>,
): UseQueryResult<Data> {
  const database = useDatabase();
  return useQuery({ queryKey, queryFn: () => database.read(task) });
}
