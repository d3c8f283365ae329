import { getGeomagneticField } from '../../src/domain/compass/geomagnetic-model';
import { toRadians } from '../../src/domain/compass/heading';
import type { MotionSample } from '../../src/domain/motion-sample';
import type { SensorService } from '../../src/services/sensors';
import type { DeviceState, FakeDevice } from './fake-device';

const SAMPLE_INTERVAL_MS = 40;
/** Of a nearby magnet: outside the range of the Earth's field everywhere. */
const DISTURBED_FIELD_MICROTESLA = 150;

/** A phone that lies face up in the model's field at its position, and has no gyroscope. */
function createSample({ headingDegrees, compass, coordinates }: DeviceState): MotionSample {
  const { strengthMicrotesla, dipDegrees } = getGeomagneticField(coordinates, new Date());
  const strength = compass === 'disturbed' ? DISTURBED_FIELD_MICROTESLA : strengthMicrotesla;
  const horizontalStrength = strength * Math.cos(toRadians(dipDegrees));
  return {
    timestampMs: performance.now(),
    acceleration: { x: 0, y: 0, z: 9.81 },
    magneticField: {
      x: -horizontalStrength * Math.sin(toRadians(headingDegrees)),
      y: horizontalStrength * Math.cos(toRadians(headingDegrees)),
      z: -strength * Math.sin(toRadians(dipDegrees)),
    },
    rotationRate: null,
  };
}

export function createFakeSensors(device: FakeDevice): SensorService {
  function addSubscriptions(count: number): void {
    device.setState((state) => ({
      sensorSubscriptionCount: state.sensorSubscriptionCount + count,
    }));
  }

  return {
    hasCompassSensors: async () => device.getState().compass !== 'missing',
    subscribe(listener) {
      addSubscriptions(1);
      const timer = setInterval(() => {
        const state = device.getState();
        const isDelivering = state.compass === 'working' || state.compass === 'disturbed';
        if (isDelivering) listener(createSample(state));
      }, SAMPLE_INTERVAL_MS);
      return () => {
        clearInterval(timer);
        addSubscriptions(-1);
      };
    },
  };
}
