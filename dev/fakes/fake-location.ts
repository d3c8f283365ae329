import type { LocationService } from '../../src/services/location';
import type { FakeDevice } from './fake-device';

const PRECISE_ACCURACY_METERS = 8;
const APPROXIMATE_ACCURACY_METERS = 2000;
const ALTITUDE_METERS = 1612;

export function createFakeLocation(device: FakeDevice): LocationService {
  return {
    async getPosition() {
      device.log.positionRequestCount += 1;
      const { locationPermission } = device.getState();
      const isPrecise = locationPermission === 'granted';
      if (!isPrecise && locationPermission !== 'approximate') return { status: 'permissionDenied' };

      await device.waitUntil((state) => state.gps !== 'searching');
      const { gps, coordinates, fixAgeMinutes } = device.getState();
      if (gps === 'off') return { status: 'locationOff' };
      if (gps === 'timeout') return { status: 'timeout' };
      return {
        status: 'found',
        fix: {
          ...coordinates,
          accuracyMeters: isPrecise ? PRECISE_ACCURACY_METERS : APPROXIMATE_ACCURACY_METERS,
          altitudeMeters: isPrecise ? ALTITUDE_METERS : null,
          measuredAt: Date.now() - fixAgeMinutes * 60_000,
        },
      };
    },
  };
}
