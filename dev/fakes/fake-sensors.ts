import type { MotionSample } from '../../src/domain/motion-sample';
import type { SensorService } from '../../src/services/sensors';
import type { DeviceState, FakeDevice } from './fake-device';

const SAMPLE_INTERVAL_MS = 40;
const HORIZONTAL_FIELD_MICROTESLA = 34;
const DOWNWARD_FIELD_MICROTESLA = 36;
const DISTURBANCE_FACTOR = 3;

/** A phone that lies face up and has no gyroscope. */
function createSample({ headingDegrees, compass }: DeviceState): MotionSample {
  const headingRadians = (headingDegrees * Math.PI) / 180;
  const scale = compass === 'disturbed' ? DISTURBANCE_FACTOR : 1;
  return {
    timestampMs: performance.now(),
    acceleration: { x: 0, y: 0, z: 9.81 },
    magneticField: {
      x: -Math.sin(headingRadians) * HORIZONTAL_FIELD_MICROTESLA * scale,
      y: Math.cos(headingRadians) * HORIZONTAL_FIELD_MICROTESLA * scale,
      z: -DOWNWARD_FIELD_MICROTESLA * scale,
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
