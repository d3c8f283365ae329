import type { PermissionResponse } from 'expo';
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import { Linking, Platform } from 'react-native';
import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  PERMISSIONS,
  request,
  requestLocationAccuracy,
  requestMultiple,
} from 'react-native-permissions';

import type { PermissionName, PermissionService, PermissionStatus } from '../services/permissions';
import { logFailure } from './utils/log-failure';

interface PermissionHandler {
  getStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

/** A key of `NSLocationTemporaryUsageDescriptionDictionary` in app.json. */
const PRECISE_LOCATION_PURPOSE_KEY = 'RescuePosition';

const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PERMISSIONS.ANDROID;
const { LOCATION_WHEN_IN_USE } = PERMISSIONS.IOS;

function toExpoStatus({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'blocked';
}

function createExpoHandler(
  getResponse: () => Promise<PermissionResponse>,
  requestResponse: () => Promise<PermissionResponse>,
): PermissionHandler {
  return {
    async getStatus() {
      const status = toExpoStatus(await getResponse());
      // On Android, `canAskAgain` is Expo's stored guess. It stays false after a dismissed dialog
      // and after the user selects "Ask every time", although a request would show the dialog.
      return status === 'blocked' && Platform.OS === 'android' ? 'requestable' : status;
    },
    requestPermission: async () => toExpoStatus(await requestResponse()),
  };
}

function toAndroidLocationStatus(results: Record<string, string>): PermissionStatus {
  if (results[ACCESS_FINE_LOCATION] === 'granted') return 'granted';
  if (results[ACCESS_COARSE_LOCATION] === 'granted') return 'approximate';
  return results[ACCESS_COARSE_LOCATION] === 'denied' ? 'requestable' : 'blocked';
}

// Android 12+ ignores a request for fine location without coarse location.
const androidLocationHandler: PermissionHandler = {
  getStatus: async () =>
    toAndroidLocationStatus(await checkMultiple([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION])),
  requestPermission: async () =>
    toAndroidLocationStatus(await requestMultiple([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION])),
};

async function getIosLocationStatus(): Promise<PermissionStatus> {
  // The library's `denied` means not yet requested, and `unavailable` means restricted.
  const result = await check(LOCATION_WHEN_IN_USE);
  if (result === 'denied') return 'requestable';
  if (result !== 'granted') return 'blocked';
  return (await checkLocationAccuracy()) === 'full' ? 'granted' : 'approximate';
}

async function requestIosLocation(): Promise<PermissionStatus> {
  if ((await getIosLocationStatus()) === 'approximate') {
    // Rejects when iOS declines to show the prompt; the approximate permission remains.
    await requestLocationAccuracy({ purposeKey: PRECISE_LOCATION_PURPOSE_KEY }).catch(
      (error: unknown) => logFailure('requestLocationAccuracy', error),
    );
  } else {
    await request(LOCATION_WHEN_IN_USE);
  }
  return getIosLocationStatus();
}

export function createPermissionService(): PermissionService {
  const handlers: Record<PermissionName, PermissionHandler> = {
    camera: createExpoHandler(
      Camera.getCameraPermissionsAsync,
      Camera.requestCameraPermissionsAsync,
    ),
    microphone: createExpoHandler(getRecordingPermissionsAsync, requestRecordingPermissionsAsync),
    location:
      Platform.OS === 'ios'
        ? { getStatus: getIosLocationStatus, requestPermission: requestIosLocation }
        : androidLocationHandler,
  };

  return {
    getStatus: (name) => handlers[name].getStatus(),
    requestPermission: (name) => handlers[name].requestPermission(),
    openAppSettings: () => Linking.openSettings(),
  };
}
