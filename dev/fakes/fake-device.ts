import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ConfirmationRequest } from '../../src/services/alerts';
import type { AppVisibility } from '../../src/services/app-state';
import type { SoundName } from '../../src/services/audio';
import type { HapticEffect } from '../../src/services/haptics';
import type { PermissionName } from '../../src/services/permissions';
import { DEFAULT_DEVICE_SETTINGS, type DeviceSettings } from './device-settings';

export type SystemScreen =
  | { kind: 'alert'; request: ConfirmationRequest }
  | { kind: 'permission'; name: PermissionName }
  | { kind: 'dialer'; phoneNumber: string }
  | { kind: 'share'; text: string }
  | { kind: 'sms'; phoneNumber: string; text: string }
  | { kind: 'browser'; url: string }
  | { kind: 'appSettings' }
  | { kind: 'camera' }
  | { kind: 'photoLibrary' };

/** What the simulated phone is currently doing. */
interface DeviceOutputs {
  visibility: AppVisibility;
  systemScreen: SystemScreen | null;
  toastTitle: string | null;
  clipboardText: string | null;
  isCameraSessionOpen: boolean;
  isTorchLit: boolean;
  isWhistleSounding: boolean;
  isRecording: boolean;
  spokenText: string | null;
  keepAwakeCount: number;
  fullBrightnessCount: number;
  sensorSubscriptionCount: number;
}

export type DeviceState = DeviceSettings & DeviceOutputs;

interface DeviceLog {
  torchCommands: { isLit: boolean; atMs: number }[];
  playedSounds: { name: SoundName; atMs: number }[];
  hapticEffects: HapticEffect[];
  positionRequestCount: number;
}

export interface FakeDevice extends StoreApi<DeviceState> {
  log: DeviceLog;
  /** Resolves to the argument of the `closeSystemScreen` call that closes the screen. */
  openSystemScreen(screen: SystemScreen): Promise<boolean>;
  /** `isAccepted` confirms an alert, grants a permission or selects a photo. */
  closeSystemScreen(isAccepted?: boolean): void;
  waitUntil(predicate: (state: DeviceState) => boolean): Promise<void>;
}

const INITIAL_OUTPUTS: DeviceOutputs = {
  visibility: 'foreground',
  systemScreen: null,
  toastTitle: null,
  clipboardText: null,
  isCameraSessionOpen: false,
  isTorchLit: false,
  isWhistleSounding: false,
  isRecording: false,
  spokenText: null,
  keepAwakeCount: 0,
  fullBrightnessCount: 0,
  sensorSubscriptionCount: 0,
};

export function createFakeDevice(settings: Partial<DeviceSettings> = {}): FakeDevice {
  const store = createStore<DeviceState>(() => ({
    ...DEFAULT_DEVICE_SETTINGS,
    ...settings,
    ...INITIAL_OUTPUTS,
  }));
  let resolveSystemScreen: ((isAccepted: boolean) => void) | null = null;

  return {
    ...store,
    log: { torchCommands: [], playedSounds: [], hapticEffects: [], positionRequestCount: 0 },
    openSystemScreen(screen) {
      resolveSystemScreen?.(false);
      // As on Android, every system screen except an alert pauses the app.
      const visibility = screen.kind === 'alert' ? 'foreground' : 'background';
      return new Promise((resolve) => {
        resolveSystemScreen = resolve;
        store.setState({ systemScreen: screen, visibility });
      });
    },
    closeSystemScreen(isAccepted = false) {
      if (!resolveSystemScreen) throw new Error('closeSystemScreen: no system screen is open');
      resolveSystemScreen(isAccepted);
      resolveSystemScreen = null;
      store.setState({ systemScreen: null, visibility: 'foreground' });
    },
    waitUntil(predicate) {
      if (predicate(store.getState())) return Promise.resolve();
      return new Promise((resolve) => {
        const unsubscribe = store.subscribe((state) => {
          if (!predicate(state)) return;
          unsubscribe();
          resolve();
        });
      });
    },
  };
}
