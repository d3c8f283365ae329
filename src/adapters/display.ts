import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Platform } from 'react-native';

import type { DisplayService, ReleaseRequest } from '../services/display';
import { logRejection } from './utils/log-failure';
import { createTaskQueue } from './utils/task-queue';

const KEEP_AWAKE_TAG = 'display-service';
const FULL_BRIGHTNESS = 1;

/** Calls `startEffect` for the first of overlapping requests, and its result after the last. */
function shareEffect(startEffect: () => () => void): () => ReleaseRequest {
  const requests = new Set<symbol>();
  let stopEffect: (() => void) | undefined;

  return () => {
    const request = Symbol();
    if (requests.size === 0) stopEffect = startEffect();
    requests.add(request);
    return () => {
      if (requests.delete(request) && requests.size === 0) stopEffect?.();
    };
  };
}

function startKeepAwake(): () => void {
  logRejection('activateKeepAwakeAsync', activateKeepAwakeAsync(KEEP_AWAKE_TAG));
  return () => logRejection('deactivateKeepAwake', deactivateKeepAwake(KEEP_AWAKE_TAG));
}

export function createDisplayService(): DisplayService {
  const enqueueTask = createTaskQueue();
  let savedBrightness: number | null = null;

  async function raiseBrightness(): Promise<void> {
    savedBrightness ??= await getBrightnessAsync();
    await setBrightnessAsync(FULL_BRIGHTNESS);
  }

  async function restoreBrightness(): Promise<void> {
    if (savedBrightness === null) return;
    // Android overrides only the app's window; iOS changes the device's own setting.
    if (Platform.OS === 'android') await restoreSystemBrightnessAsync();
    else await setBrightnessAsync(savedBrightness);
    savedBrightness = null;
  }

  function setFullBrightness(isFull: boolean): void {
    logRejection('setFullBrightness', enqueueTask(isFull ? raiseBrightness : restoreBrightness));
  }

  function startFullBrightness(): () => void {
    setFullBrightness(true);
    // iOS ignores a brightness change from the background, so restore already on `inactive`.
    const subscription = AppState.addEventListener('change', (state) =>
      setFullBrightness(state === 'active'),
    );
    return () => {
      subscription.remove();
      setFullBrightness(false);
    };
  }

  return {
    requestKeepAwake: shareEffect(startKeepAwake),
    requestFullBrightness: shareEffect(startFullBrightness),
  };
}
