import type { Services } from '../../services/services';

export interface PreferencesStore {
  start(): () => void;
}

export function createPreferencesStore(_services: Services): PreferencesStore {
  return { start: () => () => undefined };
}
