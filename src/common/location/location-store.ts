import { createStore, type StoreApi } from 'zustand/vanilla';

import { isFixStale } from '../../domain/fix-quality';
import type { PositionFix } from '../../domain/position';
import type { PermissionStatus } from '../../services/permissions';
import type { Services } from '../../services/services';

/** The GPS is idle between requests, which saves battery. */
const REFRESH_DELAY_MS = 30_000;
const RETRY_DELAY_MS = 5_000;
/** A first fix is often coarse, and improves within seconds. */
const GOOD_ACCURACY_METERS = 50;

export interface LocationState {
  /** `null` until the first read. */
  permission: PermissionStatus | null;
  /** The last fix, held in memory only. It outlives a failed request. */
  fix: PositionFix | null;
  /** Epoch milliseconds at which `fix` arrived. */
  receivedAt: number;
  /** Why the latest request failed. */
  failure: 'locationOff' | 'timeout' | null;
}

export interface LocationStore extends StoreApi<LocationState> {
  start(): () => void;
  /** Keeps the fix current, in the foreground, until the returned function is called. */
  requestUpdates(): () => void;
  /** Call on a tap only. Opens Settings when a request cannot change the permission. */
  requestPermission(): Promise<void>;
  retryRequest(): void;
}

export type LocationStatus =
  'requestable' | 'blocked' | 'approximate' | 'searching' | 'locationOff' | 'timeout';

export function selectLocationStatus({ permission, failure }: LocationState): LocationStatus {
  if (permission === 'requestable' || permission === 'blocked') return permission;
  // Without a network, Android may never give an approximate fix, so waiting does not help.
  if (permission === 'approximate' && failure !== 'locationOff') return permission;
  return failure ?? 'searching';
}

function isAllowed(permission: PermissionStatus | null): boolean {
  return permission === 'granted' || permission === 'approximate';
}

function getRequestDelayMs({ permission, fix, failure }: LocationState): number {
  if (failure || !fix || isFixStale(fix, Date.now())) return RETRY_DELAY_MS;
  const canImprove = permission === 'granted' && (fix.accuracyMeters ?? 0) > GOOD_ACCURACY_METERS;
  return canImprove ? RETRY_DELAY_MS : REFRESH_DELAY_MS;
}

export function createLocationStore({ appState, location, permissions }: Services): LocationStore {
  const store = createStore<LocationState>(() => ({
    permission: null,
    fix: null,
    receivedAt: 0,
    failure: null,
  }));
  let consumerCount = 0;
  let isRequestPending = false;
  let refreshTimer: ReturnType<typeof setTimeout> | undefined;

  function setPermission(permission: PermissionStatus): void {
    store.setState(
      isAllowed(permission) ? { permission } : { permission, fix: null, failure: null },
    );
  }

  async function readPermission(): Promise<void> {
    const permission = await permissions.getStatus('location');
    // Android reads a blocked permission as `requestable`; only a request reveals `blocked`.
    if (permission === 'requestable' && store.getState().permission === 'blocked') return;
    setPermission(permission);
  }

  function isFixNeeded(): boolean {
    const isForeground = appState.getVisibility() === 'foreground';
    return consumerCount > 0 && isForeground && isAllowed(store.getState().permission);
  }

  async function requestFix(): Promise<void> {
    clearTimeout(refreshTimer);
    if (isRequestPending || !isFixNeeded()) return;
    isRequestPending = true;
    const result = await location.getPosition();
    isRequestPending = false;

    if (!isAllowed(store.getState().permission)) return;
    if (result.status === 'found') {
      store.setState({ fix: result.fix, receivedAt: Date.now(), failure: null });
    } else if (result.status === 'permissionDenied') {
      setPermission('blocked');
    } else {
      store.setState({ failure: result.status });
    }

    if (isFixNeeded()) refreshTimer = setTimeout(requestFix, getRequestDelayMs(store.getState()));
  }

  async function refreshLocation(): Promise<void> {
    await readPermission();
    await requestFix();
  }

  return {
    ...store,
    start() {
      void readPermission();
      const unsubscribe = appState.subscribe((visibility) => {
        if (visibility === 'foreground') void refreshLocation();
        else clearTimeout(refreshTimer);
      });
      return () => {
        unsubscribe();
        clearTimeout(refreshTimer);
      };
    },
    requestUpdates() {
      consumerCount += 1;
      if (consumerCount === 1) store.setState({ failure: null });
      void refreshLocation();
      return () => {
        consumerCount -= 1;
        if (consumerCount === 0) clearTimeout(refreshTimer);
      };
    },
    async requestPermission() {
      const previousPermission = store.getState().permission;
      const permission = await permissions.requestPermission('location');
      setPermission(permission);
      void requestFix();
      const isRestricted = permission === 'blocked' || permission === 'approximate';
      if (isRestricted && permission === previousPermission) await permissions.openAppSettings();
    },
    retryRequest() {
      store.setState({ failure: null });
      void refreshLocation();
    },
  };
}
