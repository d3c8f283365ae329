import { createContext, use } from 'react';

import type { DatabaseClient } from './database-client';
import type { MediaStore } from './media-store';

interface DatabaseContextValue {
  client: DatabaseClient;
  mediaStore: MediaStore;
}

export const DatabaseContext = createContext<DatabaseContextValue | null>(null);

function useDatabaseContext(): DatabaseContextValue {
  const value = use(DatabaseContext);
  if (!value) throw new Error('DatabaseContext was read outside DatabaseProvider');
  return value;
}

export function useDatabase(): DatabaseClient {
  return useDatabaseContext().client;
}

export function useMediaStore(): MediaStore {
  return useDatabaseContext().mediaStore;
}
