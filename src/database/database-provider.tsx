import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { useServices } from '../services/services-context';
import type { DatabaseClient } from './database-client';
import { DatabaseContext } from './database-context';
import { createMediaStore } from './media-store';
import { startTripMaintenance } from './trip-maintenance';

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
  const services = useServices();
  const [queryClient] = useState(createQueryClient);
  const [value] = useState(() => ({
    client,
    mediaStore: createMediaStore(client, services.files),
  }));

  useEffect(() => startTripMaintenance(client, services), [client, services]);

  useEffect(() => {
    function invalidateQueries(): void {
      // A screen that opens later must not take its initial state from outdated data.
      void queryClient.resetQueries({ type: 'inactive' });
      void queryClient.invalidateQueries();
    }
    const unsubscribers = [client.onReady(invalidateQueries), client.onWrite(invalidateQueries)];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [client, queryClient]);

  return (
    <DatabaseContext value={value}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </DatabaseContext>
  );
}
