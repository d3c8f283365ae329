import type { DeviceSettings } from '../../../../dev/fakes/device-settings';
import { createFakePhone } from '../../../../tests/support/fake-phone';
import { getGeomagneticField } from '../../../domain/compass/geomagnetic-model';
import { createCompassStore } from './compass-store';

const SAMPLE_TIMEOUT_MS = 3000;

async function startCompass(settings: Partial<DeviceSettings> = {}) {
  const { device, services } = await createFakePhone(settings);
  jest.useFakeTimers();
  const compass = createCompassStore(services);
  const stop = compass.start();
  await jest.advanceTimersByTimeAsync(100);
  return { compass, device, stop };
}

afterEach(() => jest.useRealTimers());

test('is unavailable when no sample arrives before the timeout', async () => {
  const { compass } = await startCompass({ compass: 'silent' });

  await jest.advanceTimersByTimeAsync(SAMPLE_TIMEOUT_MS);

  expect(compass.getState().isAvailable).toBe(false);
});

test('is unavailable when the samples stop', async () => {
  const { compass, device } = await startCompass();

  device.setState({ compass: 'silent' });
  await jest.advanceTimersByTimeAsync(SAMPLE_TIMEOUT_MS);

  expect(compass.getState().isAvailable).toBe(false);
});

test('recovers when a sample arrives after the timeout', async () => {
  const { compass, device } = await startCompass({ compass: 'silent' });
  await jest.advanceTimersByTimeAsync(SAMPLE_TIMEOUT_MS);

  device.setState({ compass: 'working' });
  await jest.advanceTimersByTimeAsync(100);

  expect(compass.getState().isAvailable).toBe(true);
});

test('stops the sensors in the background', async () => {
  const { device } = await startCompass();

  device.setState({ visibility: 'background' });

  expect(device.getState().sensorSubscriptionCount).toBe(0);
});

test('restarts the sensors in the foreground', async () => {
  const { device } = await startCompass();
  device.setState({ visibility: 'background' });

  device.setState({ visibility: 'foreground' });

  expect(device.getState().sensorSubscriptionCount).toBe(1);
});

test('starts no sensor when it is stopped during the availability check', async () => {
  const { compass, device, stop } = await startCompass();
  stop();

  const stopAgain = compass.start();
  stopAgain();
  await jest.advanceTimersByTimeAsync(0);

  expect(device.getState().sensorSubscriptionCount).toBe(0);
});

test.each([
  ['Sydney', { latitude: -33.9, longitude: 151.2 }, false],
  ['Oslo', { latitude: 59.9, longitude: 10.8 }, true],
])("compares the field in Sydney with the model's in %s", async (_name, position, expected) => {
  const { compass } = await startCompass({ coordinates: { latitude: -33.9, longitude: 151.2 } });

  compass.setExpectedField(getGeomagneticField(position, new Date()));
  await jest.advanceTimersByTimeAsync(5000);

  expect(compass.getState().hasInterference).toBe(expected);
});
