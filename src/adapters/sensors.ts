import { Accelerometer, Gyroscope, Magnetometer, MagnetometerUncalibrated } from 'expo-sensors';
import { Platform } from 'react-native';

import type { MotionSample, Vector3 } from '../domain/motion-sample';
import type { SensorService } from '../services/sensors';
import type { Unsubscribe } from '../services/subscription';
import { logFailure } from './utils/log-failure';

const UPDATE_INTERVAL_MS = 40;
const GRAVITY_METERS_PER_SEC2 = 9.80665;

// Both systems report g. With the phone face up, z is +1 on Android and -1 on iOS.
const ACCELERATION_SCALE =
  Platform.OS === 'ios' ? -GRAVITY_METERS_PER_SEC2 : GRAVITY_METERS_PER_SEC2;

async function hasCompassSensors(): Promise<boolean> {
  // On iOS, `Magnetometer` tests device motion; only `MagnetometerUncalibrated` tests the sensor.
  const sensors =
    Platform.OS === 'ios'
      ? [Accelerometer, Magnetometer, MagnetometerUncalibrated]
      : [Accelerometer, Magnetometer];
  try {
    const availability = await Promise.all(sensors.map((sensor) => sensor.isAvailableAsync()));
    return availability.every(Boolean);
  } catch (error) {
    logFailure('Sensor.isAvailableAsync', error);
    return false;
  }
}

/** Emits one sample per magnetometer reading, with the latest readings of the other sensors. */
function subscribeToMotion(listener: (sample: MotionSample) => void): Unsubscribe {
  let acceleration: Vector3 | null = null;
  let rotationRate: Vector3 | null = null;

  for (const sensor of [Accelerometer, Gyroscope, Magnetometer]) {
    sensor.setUpdateInterval(UPDATE_INTERVAL_MS);
  }

  const subscriptions = [
    Accelerometer.addListener(({ x, y, z }) => {
      acceleration = {
        x: x * ACCELERATION_SCALE,
        y: y * ACCELERATION_SCALE,
        z: z * ACCELERATION_SCALE,
      };
    }),
    // A missing gyroscope accepts the listener and never calls it.
    Gyroscope.addListener(({ x, y, z }) => {
      rotationRate = { x, y, z };
    }),
    Magnetometer.addListener(({ x, y, z, timestamp: timestampSec }) => {
      if (!acceleration) return;
      listener({
        timestampMs: timestampSec * 1000,
        acceleration,
        magneticField: { x, y, z },
        rotationRate,
      });
    }),
  ];

  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function createSensorService(): SensorService {
  return { hasCompassSensors, subscribe: subscribeToMotion };
}
