import { readdirSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import { insertSampleData } from '../dev/device-panel/sample-data';
import { exportDatabase } from '../dev/fakes/fake-disk';
import { createFakePhone } from './support/fake-phone';
import { advanceTime, pressControl, pressTab, renderApp } from './support/render-app';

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
