import type { DatabaseClient } from '../../database/database-client';
import type { Services } from '../../services/services';

export interface CareStore {
  start(): () => void;
}

export function createCareStore(_services: Services, _database: DatabaseClient): CareStore {
  return { start: () => () => undefined };
}
