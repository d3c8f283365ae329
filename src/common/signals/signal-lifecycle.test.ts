import type { Services } from '../../services/services';
import { startSignals } from './test-support/start-signals';

const SYSTEM_SCREENS: [string, (services: Services) => Promise<unknown>][] = [
  ['dialer', ({ dialer }) => dialer.openDialer('120')],
  ['share sheet', ({ sharing }) => sharing.shareText('Help')],
  ['SMS composer', ({ sharing }) => sharing.composeSms('120', 'Help')],
  ['photo picker', ({ photos }) => photos.pickPhotos()],
  ['camera', ({ photos }) => photos.takePhoto()],
  ['browser', ({ links }) => links.openUrl('https://example.org')],
  ['system settings', ({ permissions }) => permissions.openAppSettings()],
];

/** A share sheet that leaves the app in the foreground, as on iOS. */
function createSharing(result: Promise<'opened'>): Partial<Services> {
  return { sharing: { shareText: () => result, composeSms: () => result } };
}

const PENDING_RESULT = new Promise<never>(() => undefined);

afterEach(() => jest.useRealTimers());

describe('leaving the app', () => {
  test('stops every signal and releases the device', async () => {
    const { device, signals, startLight, setVisibility } = await startSignals();
    await startLight('flashlight');
    signals.startWhistle();

    await setVisibility('background');

    expect(device.getState()).toMatchObject({
      isTorchLit: false,
      isWhistleSounding: false,
      isCameraSessionOpen: false,
      keepAwakeCount: 0,
    });
  });

  test('is reported on return, and nothing restarts by itself', async () => {
    const app = await startSignals();
    await app.startLight('strobe');

    await app.setVisibility('background');
    await app.setVisibility('foreground');

    expect(app.getNotice()?.title).toBe('Strobe stopped when you left the app');
    expect(app.getRunningTools()).toEqual([]);
  });

  test('stops the light also right after a return from the dialer', async () => {
    const app = await startSignals();
    await app.startLight('strobe');
    await app.services.dialer.openDialer('120');
    await app.closeSystemScreen();

    await app.setVisibility('background');

    expect(app.getRunningTools()).toEqual([]);
  });
});

describe.each(SYSTEM_SCREENS)('the %s', (_name, openScreen) => {
  test.each(['flashlight', 'strobe'] as const)('pauses the %s until the return', async (tool) => {
    const app = await startSignals();
    await app.startLight(tool);

    void openScreen(app.services);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(app.device.getState().isCameraSessionOpen).toBe(false);
    await app.closeSystemScreen();

    expect(app.device.getState().isTorchLit).toBe(true);
  });

  test('stops Morse and the whistle, with an offer to restart', async () => {
    const app = await startSignals();
    app.signals.updateMorse({ text: 'SOS' });
    await app.startLight('morse');
    app.signals.startWhistle();

    void openScreen(app.services);
    await app.closeSystemScreen();

    expect(app.getRunningTools()).toEqual([]);
    expect(app.getNotice()?.title).toBe('Morse and whistle stopped when you left the app');
  });
});

describe('a system screen that leaves the app in the foreground', () => {
  test('stops the whistle and keeps the light on', async () => {
    const app = await startSignals({}, createSharing(PENDING_RESULT));
    await app.startLight('flashlight');
    app.signals.startWhistle();

    void app.services.sharing.shareText('Help');

    expect(app.device.getState()).toMatchObject({ isTorchLit: true, isWhistleSounding: false });
  });

  test.each([
    ['resolved 1 s', Promise.resolve('opened' as const), 1_000, ['strobe']],
    ['resolved 10 s', Promise.resolve('opened' as const), 10_000, []],
    ['opened 1 min', PENDING_RESULT, 60_000, ['strobe']],
    ['opened 10 min', PENDING_RESULT, 600_000, []],
  ])(
    '%s before the app is left, decides what resumes',
    async (_, result, delayMs, expectedTools) => {
      const app = await startSignals({}, createSharing(result));
      await app.startLight('strobe');
      void app.services.sharing.shareText('Help');
      await jest.advanceTimersByTimeAsync(delayMs);

      await app.setVisibility('background');
      await app.setVisibility('foreground');

      expect(app.getRunningTools()).toEqual(expectedTools);
    },
  );

  test('closes the torch session while the camera is open, and reopens it afterwards', async () => {
    const sessionStates: boolean[] = [];
    async function takePhoto() {
      sessionStates.push(app.device.getState().isCameraSessionOpen);
      return { status: 'canceled' } as const;
    }
    const app = await startSignals({}, { photos: { takePhoto, pickPhotos: takePhoto } });
    await app.startLight('flashlight');

    await app.services.photos.takePhoto();
    await jest.advanceTimersByTimeAsync(1_000);

    expect(sessionStates).toEqual([false]);
    expect(app.device.getState().isTorchLit).toBe(true);
  });
});

test('a dialer that cannot open leaves the whistle on', async () => {
  const app = await startSignals({ hasTelephony: false });
  app.signals.startWhistle();

  await app.services.dialer.openDialer('120');

  expect(app.getRunningTools()).toEqual(['whistle']);
  expect(app.getNotice()).toBeNull();
});

describe('a permission dialog', () => {
  test('for the camera does not stop the light that asked for it', async () => {
    const app = await startSignals({ cameraPermission: 'requestable' });
    await app.startLight('flashlight');

    await app.closeSystemScreen(true);

    expect(app.device.getState().isTorchLit).toBe(true);
  });

  test('for another feature stops nothing', async () => {
    const app = await startSignals();
    await app.startLight('strobe');
    app.signals.startWhistle();

    void app.services.permissions.requestPermission('location');
    await app.closeSystemScreen(true);

    expect(app.getRunningTools()).toEqual(['strobe', 'whistle']);
  });

  test('that stays in the background for over a minute counts as leaving the app', async () => {
    const app = await startSignals();
    await app.startLight('flashlight');
    app.signals.startWhistle();
    void app.services.permissions.requestPermission('location');
    await jest.advanceTimersByTimeAsync(61_000);

    await app.closeSystemScreen();

    expect(app.device.getState()).toMatchObject({ isTorchLit: false, isWhistleSounding: false });
    expect(app.getNotice()?.kind).toBe('interruption');
  });
});
