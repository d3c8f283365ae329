// Covers the permission adapter and the two adapters that depend on it: location and photos.
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import GetLocation from 'react-native-get-location';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import * as NativePermissions from 'react-native-permissions';

import type { PermissionService, PermissionStatus } from '../services/permissions';
import { createLocationService } from './location';
import { createPermissionService } from './permissions';
import { createPhotoService } from './photos';
import { createNativeError, IS_IOS } from './test-support/platform';

jest.mock('expo-audio', () => ({
  getRecordingPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
}));
jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));
jest.mock('react-native-get-location', () => ({ getCurrentPosition: jest.fn() }));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

const nativePermissions = jest.mocked(NativePermissions);
const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';

function createFixedPermissions(status: PermissionStatus): PermissionService {
  return {
    getStatus: async () => status,
    requestPermission: jest.fn(),
    openAppSettings: jest.fn(),
  };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});

describe.each([
  ['camera', Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync],
  ['microphone', getRecordingPermissionsAsync, requestRecordingPermissionsAsync],
] as const)('%s permission', (name, getResponse, requestResponse) => {
  test.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'requestable'],
    [{ granted: false, canAskAgain: false }, 'blocked'],
  ])('maps the request result %j to %s', async (response, expectedStatus) => {
    jest.mocked(requestResponse).mockResolvedValue(response as never);

    expect(await createPermissionService().requestPermission(name)).toBe(expectedStatus);
  });

  test('trusts a stored denial only on iOS', async () => {
    jest.mocked(getResponse).mockResolvedValue({ granted: false, canAskAgain: false } as never);

    expect(await createPermissionService().getStatus(name)).toBe(
      IS_IOS ? 'blocked' : 'requestable',
    );
  });
});

describe('location permission', () => {
  if (IS_IOS) {
    test.each([
      ['granted', 'full', 'granted'],
      ['granted', 'reduced', 'approximate'],
      ['denied', 'full', 'requestable'],
      ['blocked', 'full', 'blocked'],
      ['unavailable', 'full', 'blocked'],
    ] as const)('maps %s with %s accuracy to %s', async (result, accuracy, expectedStatus) => {
      nativePermissions.check.mockResolvedValue(result);
      nativePermissions.checkLocationAccuracy.mockResolvedValue(accuracy);

      expect(await createPermissionService().getStatus('location')).toBe(expectedStatus);
    });

    test('returns the answer to the first request', async () => {
      nativePermissions.check.mockResolvedValue('denied');
      nativePermissions.request.mockImplementation(async () => {
        nativePermissions.check.mockResolvedValue('blocked');
        return 'blocked';
      });

      expect(await createPermissionService().requestPermission('location')).toBe('blocked');
    });

    test('requests full accuracy under a purpose key that app.json declares', async () => {
      const { infoPlist } = require('../../app.json').expo.ios;
      const [purposeKey] = Object.keys(infoPlist.NSLocationTemporaryUsageDescriptionDictionary);
      nativePermissions.check.mockResolvedValue('granted');
      nativePermissions.checkLocationAccuracy.mockResolvedValue('reduced');

      await createPermissionService().requestPermission('location');

      expect(nativePermissions.requestLocationAccuracy).toHaveBeenCalledWith({ purposeKey });
    });
  } else {
    test.each([
      ['granted', 'granted', 'granted'],
      ['blocked', 'granted', 'approximate'],
      ['denied', 'denied', 'requestable'],
      ['blocked', 'blocked', 'blocked'],
    ])('requests both and maps fine %s, coarse %s to %s', async (fine, coarse, expectedStatus) => {
      nativePermissions.requestMultiple.mockResolvedValue({
        [FINE]: fine,
        [COARSE]: coarse,
      } as never);

      expect(await createPermissionService().requestPermission('location')).toBe(expectedStatus);
      expect(nativePermissions.requestMultiple).toHaveBeenCalledWith([FINE, COARSE]);
    });
  }
});

describe('location', () => {
  const getCurrentPosition = jest.mocked(GetLocation.getCurrentPosition);
  const NATIVE_LOCATION = {
    latitude: 61.6,
    longitude: 8.3,
    accuracy: 8,
    altitude: 2469,
    speed: 0,
    time: 1_800_000_000_000.4,
    ...(IS_IOS && { verticalAccuracy: 12 }),
  };
  const NEWER_LOCATION = { ...NATIVE_LOCATION, time: 1_800_000_060_000 };

  async function getPosition(status: PermissionStatus = 'granted') {
    const result = createLocationService(createFixedPermissions(status)).getPosition();
    await jest.advanceTimersByTimeAsync(30_000);
    return result;
  }

  beforeEach(() => {
    getCurrentPosition.mockReset().mockResolvedValue(NATIVE_LOCATION);
  });

  test('returns the fix with the time of its measurement', async () => {
    expect(await getPosition()).toEqual({
      status: 'found',
      fix: {
        latitude: 61.6,
        longitude: 8.3,
        accuracyMeters: 8,
        altitudeMeters: 2469,
        measuredAt: 1_800_000_000_000,
      },
    });
  });

  test('reports a missing altitude as null', async () => {
    const missingAltitude = IS_IOS ? { verticalAccuracy: -1 } : { altitude: 0 };
    getCurrentPosition.mockResolvedValue({ ...NATIVE_LOCATION, ...missingAltitude });

    expect(await getPosition()).toMatchObject({ fix: { altitudeMeters: null } });
  });

  test.each(['requestable', 'blocked'] as const)('does not prompt when %s', async (status) => {
    expect(await getPosition(status)).toEqual({ status: 'permissionDenied' });
    expect(getCurrentPosition).not.toHaveBeenCalled();
  });

  test('uses low accuracy under an approximate permission', async () => {
    await getPosition('approximate');

    expect(getCurrentPosition).toHaveBeenCalledWith({ enableHighAccuracy: false, timeout: 30_000 });
  });

  test('shares a request only while it is pending', async () => {
    const location = createLocationService(createFixedPermissions('granted'));

    await Promise.all([location.getPosition(), location.getPosition()]);
    getCurrentPosition.mockResolvedValue(NEWER_LOCATION);
    await location.getPosition();

    expect(getCurrentPosition).toHaveBeenCalledTimes(2);
  });

  test.each([
    ['UNAUTHORIZED', 'permissionDenied'],
    ['UNAVAILABLE', IS_IOS ? 'found' : 'locationOff'],
    ['TIMEOUT', 'found'],
  ])('gives for an early %s error the result %s', async (code, status) => {
    getCurrentPosition.mockRejectedValueOnce(createNativeError(code));

    expect(await getPosition()).toMatchObject({ status });
  });

  test('keeps requesting while the library repeats the previous fix', async () => {
    const location = createLocationService(createFixedPermissions('granted'));
    await location.getPosition();

    const result = location.getPosition();
    await jest.advanceTimersByTimeAsync(10_000);
    getCurrentPosition.mockResolvedValue(NEWER_LOCATION);
    await jest.advanceTimersByTimeAsync(1_000);

    expect(await result).toMatchObject({ fix: { measuredAt: NEWER_LOCATION.time } });
  });

  test('times out when no newer fix follows the previous one', async () => {
    const location = createLocationService(createFixedPermissions('granted'));
    await location.getPosition();

    const result = location.getPosition();
    await jest.advanceTimersByTimeAsync(30_000);

    expect(await result).toEqual({ status: 'timeout' });
  });

  test('never returns coordinates that are marked invalid', async () => {
    getCurrentPosition.mockResolvedValue({ ...NATIVE_LOCATION, accuracy: -1 });

    expect(await getPosition()).toEqual({ status: 'timeout' });
  });

  test('times out when the library never answers', async () => {
    getCurrentPosition.mockReturnValue(new Promise(jest.fn()));

    expect(await getPosition()).toEqual({ status: 'timeout' });
  });
});

describe('photos', () => {
  const photos = createPhotoService(createFixedPermissions('granted'));

  test.each([
    [
      { assets: [{ uri: 'file:///a.jpg' }] },
      { status: 'selected', temporaryUris: ['file:///a.jpg'] },
    ],
    [{ didCancel: true }, { status: 'canceled' }],
    [{ errorCode: 'permission' }, { status: 'permissionDenied' }],
    [{ errorCode: 'camera_unavailable' }, { status: 'cameraUnavailable' }],
    [{ errorCode: 'others' }, { status: 'failed' }],
  ])('maps the response %j', async (response, expectedResult) => {
    jest.mocked(launchCamera).mockResolvedValue(response as never);

    expect(await photos.takePhoto()).toEqual(expectedResult);
  });

  test('does not open the camera without its permission', async () => {
    const result = await createPhotoService(createFixedPermissions('blocked')).takePhoto();

    expect(result).toEqual({ status: 'permissionDenied' });
    expect(launchCamera).not.toHaveBeenCalled();
  });

  test('has library photos downscaled and re-encoded, which drops their GPS position', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

    await photos.pickPhotos();

    expect(launchImageLibrary).toHaveBeenCalledWith(
      expect.objectContaining({ quality: 0.8, maxWidth: 2048, maxHeight: 2048 }),
    );
  });
});
