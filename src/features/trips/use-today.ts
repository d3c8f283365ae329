import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { toCalendarDate } from '../../domain/trips/calendar-date';
import { useServices } from '../../services/services-context';

const REFRESH_INTERVAL_MS = 60_000;

/** The local date as `YYYY-MM-DD`. It changes at midnight while the screen stays open. */
export function useToday(): string {
  const { appState } = useServices();
  const [today, setToday] = useState(() => toCalendarDate(Date.now()));
  useFocusEffect(
    useCallback(() => {
      const refreshDate = (): void => setToday(toCalendarDate(Date.now()));
      refreshDate();
      const timer = setInterval(refreshDate, REFRESH_INTERVAL_MS);
      // Timers do not run while the app is suspended.
      const unsubscribe = appState.subscribe(refreshDate);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    }, [appState]),
  );
  return today;
}
