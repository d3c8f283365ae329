import { readdirSync } from 'node:fs';

import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { insertSampleData } from '../dev/device-panel/sample-data';
import { exportDatabase } from '../dev/fakes/fake-disk';
import { createFakePhone } from './support/fake-phone';
import { advanceTime, enterText, pressControl, pressTab, renderApp } from './support/render-app';

/** Every route of the app, with `unknown` for each of its parameters. */
const ROUTE_URLS = readdirSync('src/app', { recursive: true, encoding: 'utf8' })
  .map((filePath) => `/${filePath.replaceAll('\\', '/')}`)
  .filter((filePath) => filePath.endsWith('.tsx') && !filePath.includes('_layout'))
  .map((filePath) =>
    filePath
      .replace(/\/\([^)]+\)|(\/index)?\.tsx$/g, '')
      .replace(/\[[^\]]+\]|\+not-found/g, 'unknown'),
  )
  .map((url) => url || '/');

const WRITE_DELAY_MS = 5_000;

async function createPhoneWithSlowWrites() {
  const phone = await createFakePhone();
  const connection = await phone.services.database.open();
  phone.services.database.open = async () => ({
    ...connection,
    async execute(sql, parameters) {
      if (sql.includes('INSERT INTO contacts')) {
        await new Promise((resolve) => setTimeout(resolve, WRITE_DELAY_MS));
      }
      return connection.execute(sql, parameters);
    },
  });
  return phone;
}

async function createPopulatedPhone() {
  const phone = await createFakePhone({
    cameraPermission: 'granted',
    microphonePermission: 'granted',
  });
  await insertSampleData(phone.services, phone.disk);
  return phone;
}

test('shows "Share help" in the header of every tab', async () => {
  await renderApp();

  for (const tabName of ['Guides', 'First Aid', 'SOS', 'Contacts', 'Trips']) {
    await pressTab(tabName);

    expect(screen.getByRole('heading', { name: tabName })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share help' })).toBeOnTheScreen();
  }
});

test('a save that completes after its form was closed closes no other screen', async () => {
  const app = await renderApp({ url: '/settings', phone: await createPhoneWithSlowWrites() });
  act(() => router.push('/contacts/new'));
  await advanceTime(100);
  await enterText('Name', 'Home');
  await enterText('Phone number', '+1 202 555 0142');
  await pressControl('Save');
  await pressControl('Close');
  await app.closeSystemScreen(true);

  await advanceTime(WRITE_DELAY_MS);

  expect(app.getPathname()).toBe('/settings');
});

describe('a deep link', () => {
  test.each(ROUTE_URLS.filter((url) => url.includes('unknown')))(
    'to %s shows the not-found screen',
    async (url) => {
      await renderApp({ url });

      expect(screen.getByText('Page not found')).toBeOnTheScreen();
    },
  );

  test.each(ROUTE_URLS.filter((url) => !url.includes('unknown')))(
    'to %s opens no system screen and starts no signal or recording',
    async (url) => {
      const { device } = await renderApp({
        url: `${url}?phoneNumber=120&start=true`,
        settings: { cameraPermission: 'granted', microphonePermission: 'granted' },
      });

      await advanceTime(500);

      expect(device.log).toMatchObject({ torchCommands: [], playedSounds: [] });
      expect(device.getState()).toMatchObject({
        systemScreen: null,
        isRecording: false,
        fullBrightnessCount: 0,
      });
    },
  );

  test('to a trip changes no stored data', async () => {
    const phone = await createPopulatedPhone();
    const databaseBytes = exportDatabase(phone.disk);

    await renderApp({ url: '/trips/sample-lake-camp?action=delete', phone });

    expect(Buffer.compare(exportDatabase(phone.disk), databaseBytes)).toBe(0);
  });
});

describe('a render error in the Trips tab', () => {
  async function renderFailedTripsTab() {
    const phone = await createPopulatedPhone();
    const getUri = jest.spyOn(phone.services.files, 'getUri').mockImplementation(() => {
      throw new Error('Injected render error');
    });
    // React logs every error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    return { ...(await renderApp({ url: '/trips', phone })), getUri };
  }

  afterEach(() => jest.mocked(console.error).mockRestore());

  test('offers the emergency number', async () => {
    const { device } = await renderFailedTripsTab();

    await pressControl(/^Call 120/);

    expect(device.getState().systemScreen).toEqual({ kind: 'dialer', phoneNumber: '120' });
  });

  test('leaves the other tabs working', async () => {
    await renderFailedTripsTab();

    await pressTab('Contacts');

    expect(screen.getByText('Official numbers')).toBeOnTheScreen();
  });

  test('ends with "Try again" once its cause is gone', async () => {
    const { getUri } = await renderFailedTripsTab();
    getUri.mockRestore();

    await pressControl('Try again');

    expect(screen.getByText('Ridge walk')).toBeOnTheScreen();
  });
});
