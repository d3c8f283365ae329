import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import type { PositionFix } from '../../domain/position';
import { useStores } from '../stores-context';
import { useNow } from '../use-now';
import { selectLocationStatus, type LocationStatus } from './location-store';
import { LOCATION_NOTICES, type LocationNotice } from './location-notices';

const CLOCK_INTERVAL_MS = 15_000;

export interface CurrentLocation {
  /** The last fix, which may be stale. Always show its age. */
  fix: PositionFix | null;
  /** Why there is no fix, or no better one. */
  status: LocationStatus;
  /** The text for `status`. */
  notice: LocationNotice;
  isApproximate: boolean;
  /** Epoch milliseconds, for the age of `fix`. */
  now: number;
  /** The action that `notice.actionLabel` names. Call on a tap only: it can show a prompt. */
  runAction(): void;
}

/** Keeps the position current while the screen has focus and `isEnabled`. It never prompts. */
export function useLocation(isEnabled = true): CurrentLocation {
  const { location } = useStores();
  const state = useStore(location);
  // A fix can arrive between two ticks of the clock.
  const now = Math.max(useNow(CLOCK_INTERVAL_MS), state.receivedAt);
  useFocusEffect(
    useCallback(() => (isEnabled ? location.requestUpdates() : undefined), [location, isEnabled]),
  );

  const status = selectLocationStatus(state);
  const hasFailed = status === 'locationOff' || status === 'timeout';
  return {
    fix: state.fix,
    status,
    notice: LOCATION_NOTICES[status],
    isApproximate: state.permission === 'approximate',
    now,
    runAction: hasFailed ? location.retryRequest : () => void location.requestPermission(),
  };
}
