import type { AppStateService, AppVisibility } from '../../services/app-state';

export function createFakeAppState(): AppStateService & {
  setVisibility(visibility: AppVisibility): void;
} {
  const listeners = new Set<(visibility: AppVisibility) => void>();
  let currentVisibility: AppVisibility = 'foreground';

  return {
    getVisibility: () => currentVisibility,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setVisibility(visibility) {
      currentVisibility = visibility;
      listeners.forEach((listener) => listener(visibility));
    },
  };
}
