import { createContext, use } from 'react';

import type { DatabaseClient } from './database-client';

export const DatabaseContext = createContext<DatabaseClient | null>(null);

export function useDatabase(): DatabaseClient {
  const database = use(DatabaseContext);
  if (!database) throw new Error('useDatabase was called outside DatabaseProvider');
  return database;
}
