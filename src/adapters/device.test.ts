// Covers the small adapters that read or control the device's hardware and settings.
import { getBatteryLevelAsync } from 'expo-battery';
import * as Brightness from 'expo-brightness';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { Accelerometer, Gyroscope, Magnetometer, MagnetometerUncalibrated } from 'expo-sensors';
import { AppState, type AppStateStatus, Vibration } from 'react-native';

import { createAppStateService } from './app-state';
import { createBatteryService } from './battery';
import { createDisplayService } from './display';
import { createHapticsService } from './haptics';
import { createIdService } from './ids';
import { createLocaleService } from './locale';
import { createSensorService } from './sensors';
import { IS_IOS } from './test-support/platform';

jest.mock('expo-battery', () => ({ getBatteryLevelAsync: jest.fn() }));
jest.mock('expo-brightness', () => ({
  getBrightnessAsync: jest.fn(),
  setBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'native-uuid' }));
jest.mock('expo-haptics', () => ({
  impactAsync: jest.fn(async () => undefined),
  ImpactFeedbackStyle: { Heavy: 'heavy' },
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(),
  getCalendars: () => [{ timeZone: 'Europe/Oslo' }],
}));
jest.mock('expo-sensors', () => {
  const createSensor = () => {
    const listeners = new Set();
    return {
      listeners,
      isAvailableAsync: jest.fn(async () => true),
      setUpdateInterval: jest.fn(),
      addListener(listener) {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
      },
    };
  };
  const names = ['Accelerometer', 'Gyroscope', 'Magnetometer', 'MagnetometerUncalibrated'];
  return Object.fromEntries(names.map((name) => [name, createSensor()]));
});

const appStateListeners = new Set<(state: AppStateStatus) => void>();
const flushTasks = () => jest.advanceTimersByTimeAsync(0);

function changeAppState(state: AppStateStatus): void {
  AppState.currentState = state;
  appStateListeners.forEach((listener) => listener(state));
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  appStateListeners.clear();
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

test('the app state treats inactive as foreground and reports only changes', () => {
  const listener = jest.fn();
  createAppStateService().subscribe(listener);

  (['inactive', 'active', 'inactive', 'background', 'active'] as const).forEach(changeAppState);

  expect(listener.mock.calls).toEqual([['background'], ['foreground']]);
});

test.each([
  [0.149999, 15],
  [0, 0],
  [-1, null],
])('the battery level %d is %s percent', async (level, expectedPercent) => {
  jest.mocked(getBatteryLevelAsync).mockResolvedValue(level);

  expect(await createBatteryService().getLevelPercent()).toBe(expectedPercent);
});

test('ids come from the native generator', () => {
  expect(createIdService().createUuid()).toBe('native-uuid');
});

describe('locale', () => {
  test.each([
    ['NO', 'NO'],
    ['419', null],
    ['', null],
  ])("maps the region %j to %s, ignoring the language's", (regionCode, expectedCode) => {
    jest.mocked(getLocales).mockReturnValue([{ regionCode, languageRegionCode: 'US' }] as never);

    expect(createLocaleService().getRegionCode()).toBe(expectedCode);
  });

  test("accepts a region equal to the language's only on iOS, where it is always a setting", () => {
    const locale = { regionCode: 'US', languageRegionCode: 'US' };
    jest.mocked(getLocales).mockReturnValue([locale] as never);

    expect(createLocaleService().getRegionCode()).toBe(IS_IOS ? 'US' : null);
  });

  test('reads the time zone', () => {
    expect(createLocaleService().getTimeZone()).toBe('Europe/Oslo');
  });
});

describe('haptics', () => {
  test('plays a beat as a heavy impact', () => {
    createHapticsService().playEffect('beat');

    expect(Haptics.impactAsync).toHaveBeenCalledWith('heavy');
  });

  test('plays an alert as three vibrations', () => {
    const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation();

    createHapticsService().playEffect('alert');

    expect(vibrate).toHaveBeenCalledWith(IS_IOS ? [0, 600, 600] : [0, 400, 200, 400, 200, 400]);
  });
});

describe('display', () => {
  const USER_BRIGHTNESS = 0.3;
  let brightness: number;

  beforeEach(() => {
    brightness = USER_BRIGHTNESS;
    jest.mocked(Brightness.getBrightnessAsync).mockImplementation(async () => brightness);
    jest.mocked(Brightness.setBrightnessAsync).mockImplementation(async (value) => {
      brightness = value;
    });
    jest.mocked(Brightness.restoreSystemBrightnessAsync).mockImplementation(async () => {
      if (!IS_IOS) brightness = USER_BRIGHTNESS;
    });
  });

  test('stays awake until the last request is released, however often another is', () => {
    const display = createDisplayService();
    const releaseFirst = display.requestKeepAwake();
    const releaseSecond = display.requestKeepAwake();

    releaseFirst();
    releaseFirst();
    expect(deactivateKeepAwake).not.toHaveBeenCalled();
    releaseSecond();

    expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
    expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  });

  test('sets full brightness', async () => {
    createDisplayService().requestFullBrightness();
    await flushTasks();

    expect(brightness).toBe(1);
  });

  test("restores the user's brightness after rapid requests", async () => {
    const display = createDisplayService();

    display.requestFullBrightness()();
    display.requestFullBrightness()();
    await flushTasks();

    expect(brightness).toBe(USER_BRIGHTNESS);
    expect(Brightness.restoreSystemBrightnessAsync).toHaveBeenCalledTimes(IS_IOS ? 0 : 2);
  });

  test('restores the brightness before the app reaches the background', async () => {
    createDisplayService().requestFullBrightness();

    changeAppState('inactive');
    await flushTasks();

    expect(brightness).toBe(USER_BRIGHTNESS);
  });
});

describe('sensors', () => {
  const sensors = createSensorService();
  const FIELD = { x: -21.1, y: -15.5, z: -42.6 };
  const listener = jest.fn();
  let unsubscribe: () => void;

  function emitReading(sensor, vector): void {
    sensor.listeners.forEach((callback) => callback({ ...vector, timestamp: 12.5 }));
  }

  beforeEach(() => {
    unsubscribe = sensors.subscribe(listener);
  });
  afterEach(() => unsubscribe());

  test('reports +9.8 m/s² on z for a phone that lies face up', () => {
    emitReading(Accelerometer, { x: 0, y: 0, z: IS_IOS ? -1 : 1 });
    emitReading(Magnetometer, FIELD);

    expect(listener).toHaveBeenCalledWith({
      timestampMs: 12_500,
      acceleration: { x: expect.closeTo(0), y: expect.closeTo(0), z: expect.closeTo(9.81) },
      magneticField: FIELD,
      rotationRate: null,
    });
  });

  test('adds the latest rotation rate, with the same sign on both systems', () => {
    emitReading(Accelerometer, { x: 0, y: 0, z: 1 });
    emitReading(Gyroscope, { x: 0.1, y: 0.2, z: -0.3 });
    emitReading(Magnetometer, FIELD);

    expect(listener.mock.lastCall[0].rotationRate).toEqual({ x: 0.1, y: 0.2, z: -0.3 });
  });

  test('emits nothing before the first acceleration', () => {
    emitReading(Magnetometer, FIELD);

    expect(listener).not.toHaveBeenCalled();
  });

  test('stops every sensor on unsubscribe', () => {
    unsubscribe();

    const listenerCounts = [Accelerometer, Gyroscope, Magnetometer].map(
      (sensor) => sensor.listeners.size,
    );
    expect(listenerCounts).toEqual([0, 0, 0]);
  });

  test('needs the uncalibrated magnetometer only on iOS', async () => {
    jest.mocked(MagnetometerUncalibrated.isAvailableAsync).mockResolvedValue(false);

    expect(await sensors.hasCompassSensors()).toBe(!IS_IOS);
  });
});
