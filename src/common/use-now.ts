import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useServices } from '../services/services-context';

/** The current epoch milliseconds, updated every `intervalMs` while the screen has focus. */
export function useNow(intervalMs: number): number {
  const { appState } = useServices();
  const [now, setNow] = useState(Date.now);
  useFocusEffect(
    useCallback(() => {
      const updateNow = (): void => setNow(Date.now());
      updateNow();
      const timer = setInterval(updateNow, intervalMs);
      // Timers do not run while the app is suspended.
      const unsubscribe = appState.subscribe(updateNow);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    }, [appState, intervalMs]),
  );
  return now;
}
