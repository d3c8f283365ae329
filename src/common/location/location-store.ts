import type { Services } from '../../services/services';

export interface LocationStore {
  start(): () => void;
}

export function createLocationStore(_services: Services): LocationStore {
  return { start: () => () => undefined };
}
