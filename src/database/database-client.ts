import type { Services } from '../services/services';

export interface DatabaseClient {
  start(): () => void;
}

export function createDatabaseClient(_services: Services): DatabaseClient {
  return { start: () => () => undefined };
}
