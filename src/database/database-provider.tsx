import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import type { DatabaseClient } from './database-client';
import { DatabaseContext } from './database-context';

function createQueryClient(): QueryClient {
  // The default `networkMode` pauses offline. Data changes only through `DatabaseClient.write`.
  return new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false, staleTime: Infinity } },
  });
}

interface DatabaseProviderProps {
  client: DatabaseClient;
  children: ReactNode;
}

/** Refetches every query after each write and each successful open. */
export function DatabaseProvider({ client, children }: DatabaseProviderProps): ReactElement {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    const invalidateQueries = (): void => void queryClient.invalidateQueries();
    const unsubscribers = [client.onReady(invalidateQueries), client.onWrite(invalidateQueries)];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [client, queryClient]);

  return (
    <DatabaseContext value={client}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </DatabaseContext>
  );
}
