import { AppState, type AppStateStatus } from 'react-native';

import type { AppStateService, AppVisibility } from '../services/app-state';

function toVisibility(state: AppStateStatus): AppVisibility {
  return state === 'background' ? 'background' : 'foreground';
}

export function createAppStateService(): AppStateService {
  return {
    getVisibility: () => toVisibility(AppState.currentState),

    subscribe(listener) {
      let previousVisibility = toVisibility(AppState.currentState);
      const subscription = AppState.addEventListener('change', (state) => {
        const visibility = toVisibility(state);
        if (visibility === previousVisibility) return;
        previousVisibility = visibility;
        listener(visibility);
      });
      return () => subscription.remove();
    },
  };
}
