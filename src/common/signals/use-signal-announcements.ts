import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '../../services/services-context';
import { useStores } from '../stores-context';
import { getAnnouncement } from './signal-text';

/** Announces changes of signal state. Of the mounted screens, only the focused one listens. */
export function useSignalAnnouncements(): void {
  const { store } = useStores().signals;
  const { appState } = useServices();

  useFocusEffect(
    useCallback(() => {
      let announcedState = store.getState();

      // A change in the background is announced on return, when the user can hear it.
      function announceChange(): void {
        if (appState.getVisibility() === 'background') return;
        const message = getAnnouncement(store.getState(), announcedState);
        announcedState = store.getState();
        if (message) AccessibilityInfo.announceForAccessibility(message);
      }

      const stopFunctions = [store.subscribe(announceChange), appState.subscribe(announceChange)];
      return () => stopFunctions.forEach((stop) => stop());
    }, [appState, store]),
  );
}
