import type { DeviceSettings } from '../../../dev/fakes/device-settings';
import { createFakePhone } from '../../../tests/support/fake-phone';
import { createLocationStore, selectLocationStatus } from './location-store';

const MINUTE_MS = 60_000;

async function startStore(settings: Partial<DeviceSettings> = {}) {
  const { device, services } = await createFakePhone({
    locationPermission: 'granted',
    ...settings,
  });
  jest.useFakeTimers();
  const store = createLocationStore(services);
  store.start();
  await jest.advanceTimersByTimeAsync(0);
  return { device, services, store };
}

async function startUpdates(settings: Partial<DeviceSettings> = {}) {
  const context = await startStore(settings);
  const stopUpdates = context.store.requestUpdates();
  await jest.advanceTimersByTimeAsync(0);
  return { ...context, stopUpdates };
}

afterEach(() => jest.useRealTimers());

test('requests no position until a screen needs one', async () => {
  const { device } = await startStore();

  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(device.log.positionRequestCount).toBe(0);
});

test('shows no permission prompt when a screen needs a position', async () => {
  const { device } = await startUpdates({ locationPermission: 'requestable' });

  expect(device.getState().systemScreen).toBeNull();
});

test('refreshes the fix while a screen needs it', async () => {
  const { device, store } = await startUpdates();

  device.setState({ coordinates: { latitude: 1, longitude: 2 } });
  await jest.advanceTimersByTimeAsync(30_000);

  expect(store.getState().fix).toMatchObject({ latitude: 1, longitude: 2 });
});

test('stops requesting when the last screen is closed', async () => {
  const { device, stopUpdates } = await startUpdates();

  stopUpdates();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(device.log.positionRequestCount).toBe(1);
});

test('stops requesting in the background', async () => {
  const { device } = await startUpdates();

  device.setState({ visibility: 'background' });
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(device.log.positionRequestCount).toBe(1);
});

test('shares a pending request between screens', async () => {
  const { device, store } = await startUpdates({ gps: 'searching' });

  store.requestUpdates();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(device.log.positionRequestCount).toBe(1);
});

test('keeps the last fix when a later request fails', async () => {
  const { device, store } = await startUpdates();

  device.setState({ gps: 'off' });
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(store.getState()).toMatchObject({ failure: 'locationOff', fix: { latitude: 30.13215 } });
});

test('recovers from a timeout without a tap', async () => {
  const { device, store } = await startUpdates({ gps: 'timeout' });

  device.setState({ gps: 'working' });
  await jest.advanceTimersByTimeAsync(5000);

  expect(store.getState()).toMatchObject({ failure: null, fix: { latitude: 30.13215 } });
});

test('names the approximate permission as the cause of a timeout', async () => {
  const { store } = await startUpdates({ locationPermission: 'approximate', gps: 'timeout' });

  expect(selectLocationStatus(store.getState())).toBe('approximate');
});

test('gets a fix on return from Settings with the permission granted', async () => {
  const { device, store } = await startUpdates({ locationPermission: 'blocked' });
  await store.requestPermission();

  device.setState({ locationPermission: 'granted' });
  device.closeSystemScreen();
  await jest.advanceTimersByTimeAsync(0);

  expect(store.getState().fix).not.toBeNull();
});

test('discards the fix when the permission is revoked', async () => {
  const { device, store } = await startUpdates();

  device.setState({ visibility: 'background', locationPermission: 'blocked' });
  device.setState({ visibility: 'foreground' });
  await jest.advanceTimersByTimeAsync(0);

  expect(store.getState().fix).toBeNull();
});

test('does not open Settings when the user declines the prompt', async () => {
  const { device, store } = await startUpdates({ locationPermission: 'requestable' });
  const request = store.requestPermission();

  device.closeSystemScreen(false);
  await request;

  expect(device.getState().systemScreen).toBeNull();
});

test('stays blocked when Android reads the permission as requestable', async () => {
  const { services, store } = await startUpdates({ locationPermission: 'blocked' });
  services.permissions.getStatus = async () => 'requestable';

  store.retryRequest();
  await jest.advanceTimersByTimeAsync(0);

  expect(store.getState().permission).toBe('blocked');
});
