import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { advanceTime, pressControl, renderApp } from '../../../tests/support/render-app';

const MINUTE_MS = 60_000;
const CPR_URL = '/first-aid/fa-cpr-adult';
const BURN_STEP_URL = '/first-aid/fa-burns/steps?step=2';
const TOURNIQUET_STEP_URL = '/first-aid/fa-bleeding/steps?step=5';
const RECORD_TOURNIQUET = 'Record the time: Tourniquet applied';

type App = Awaited<ReturnType<typeof renderApp>>;

async function skipTimeInBackground(app: App, durationMs: number) {
  await app.setDeviceState({ visibility: 'background' });
  jest.setSystemTime(Date.now() + durationMs);
  await app.setDeviceState({ visibility: 'foreground' });
}

async function pressFirstSource() {
  const [link] = screen.getAllByRole('link');
  if (link) fireEvent.press(link);
  await advanceTime();
}

async function openHandover() {
  act(() => router.push('/handover'));
  await advanceTime();
}

afterEach(() => jest.restoreAllMocks());

describe('a guide', () => {
  test('shows "Link needs internet" for a source while offline', async () => {
    const { device } = await renderApp({ url: CPR_URL, settings: { connectivity: 'offline' } });

    await pressFirstSource();

    expect(device.getState()).toMatchObject({
      toastTitle: 'Link needs internet',
      systemScreen: null,
    });
  });

  test.each(['online', 'unknown'] as const)(
    'opens a source with %s connectivity',
    async (connectivity) => {
      const { device } = await renderApp({ url: CPR_URL, settings: { connectivity } });

      await pressFirstSource();

      expect(device.getState().systemScreen?.kind).toBe('browser');
    },
  );

  test('opens Contacts from "Call emergency" and returns to the same mounted guide', async () => {
    const app = await renderApp({ url: CPR_URL });
    const title = screen.getByRole('heading', { name: 'CPR for an adult' });

    await pressControl('Call emergency');
    expect(app.getPathname()).toBe('/emergency-contacts');
    await pressControl('Back');

    expect(screen.getByRole('heading', { name: 'CPR for an adult' }) === title).toBe(true);
  });
});

test.each(['/first-aid/missing', '/first-aid/missing/steps', '/triage/missing'])(
  'shows the not-found screen for %s',
  async (url) => {
    await renderApp({ url });

    expect(screen.getByText('Page not found')).toBeOnTheScreen();
  },
);

test('returns to the previous triage question on Back', async () => {
  await renderApp({ url: '/triage' });
  await pressControl('Yes');
  await pressControl('No');

  await pressControl('Back');

  expect(screen.getByRole('heading', { name: 'Are they bleeding heavily?' })).toBeOnTheScreen();
});

describe('step mode', () => {
  test('opens the first step for an invalid step parameter', async () => {
    await renderApp({ url: `${CPR_URL}/steps?step=99` });

    expect(screen.getByText('Step 1 of 8')).toBeOnTheScreen();
  });

  test('shows the "Do not" items with a step', async () => {
    await renderApp({ url: BURN_STEP_URL });

    expect(screen.getByRole('heading', { name: 'Do not' })).toBeOnTheScreen();
  });

  test('keeps the screen awake until it is closed', async () => {
    const { device } = await renderApp({ url: BURN_STEP_URL });
    expect(device.getState().keepAwakeCount).toBe(1);

    await pressControl('Close');

    expect(device.getState().keepAwakeCount).toBe(0);
  });

  test('dials the regional number and stays on the step', async () => {
    const app = await renderApp({ url: '/first-aid/fa-bleeding/steps?step=2' });

    await pressControl('Call 120 (China). Use speaker and keep going');
    expect(app.device.getState().systemScreen).toEqual({ kind: 'dialer', phoneNumber: '120' });
    await app.closeSystemScreen();

    expect(screen.getByText('Step 2 of 8')).toBeOnTheScreen();
  });

  test('reads each step aloud once asked', async () => {
    const { device } = await renderApp({ url: `${CPR_URL}/steps` });
    await pressControl('Read aloud');

    await pressControl('Next');

    expect(device.getState().spokenText).toMatch(/^Check breathing/);
  });

  test('stops reading when it is closed', async () => {
    const { device } = await renderApp({ url: `${CPR_URL}/steps` });
    await pressControl('Read aloud');

    await pressControl('Close');

    expect(device.getState().spokenText).toBeNull();
  });

  test('explains a voice that fails', async () => {
    await renderApp({ url: `${CPR_URL}/steps`, settings: { isSpeechWorking: false } });

    await pressControl('Read aloud');

    expect(screen.getByText('This phone could not read aloud')).toBeOnTheScreen();
  });
});

test('does not render the metronome panel again for a beat', async () => {
  const { device } = await renderApp({ url: `${CPR_URL}/steps` });
  await pressControl('Start the compression beat');
  const expectedProps = screen.getByText('Push').props;

  await advanceTime(2_000);

  expect(device.log.playedSounds).toHaveLength(4);
  expect(screen.getByText('Push').props === expectedProps).toBe(true);
});

describe('the care bar', () => {
  test('omits the metronome that the screen has pinned', async () => {
    await renderApp({ url: `${CPR_URL}/steps` });

    await pressControl('Start the compression beat');

    expect(screen.getAllByRole('button', { name: 'Stop the beat' })).toHaveLength(1);
  });

  test('shows the alert of a due timer on another step', async () => {
    const app = await renderApp({ url: BURN_STEP_URL });
    await pressControl('Start timer: Cool the burn');
    await pressControl('Next');

    await skipTimeInBackground(app, 20 * MINUTE_MS);

    expect(screen.getByText(/^20 minutes of cooling are done/)).toBeOnTheScreen();
  });

  test("leads to a timer's step from another step", async () => {
    await renderApp({ url: BURN_STEP_URL });
    await pressControl('Start timer: Cool the burn');
    await pressControl('Next');

    await pressControl(/^Cool the burn.*Open the guide$/);

    expect(screen.getByText('Step 2 of 6')).toBeOnTheScreen();
  });

  test('leads back to the guide from a sheet', async () => {
    const app = await renderApp({ url: CPR_URL });
    await pressControl('Start the compression beat');
    await pressControl('Share help');

    await pressControl(/^Compression beat is running/);

    expect(app.getPathname()).toBe(CPR_URL);
  });
});

describe('the care log', () => {
  test('offers to record again after Undo', async () => {
    await renderApp({ url: TOURNIQUET_STEP_URL });
    await pressControl(RECORD_TOURNIQUET);

    await pressControl('Undo: Tourniquet applied');

    expect(screen.getByRole('button', { name: RECORD_TOURNIQUET })).toBeOnTheScreen();
  });

  test('keeps an unsaved time on screen and says that it is not saved', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    await renderApp({ url: TOURNIQUET_STEP_URL, settings: { storage: 'corrupt' } });

    await pressControl(RECORD_TOURNIQUET);

    expect(screen.getByText(/^\d\d:\d\d · just now$/)).toBeOnTheScreen();
    expect(screen.getByText('Not saved on this phone')).toBeOnTheScreen();
  });

  test('shows a dated tourniquet time and asks about the emergency on the next day', async () => {
    const app = await renderApp({ url: TOURNIQUET_STEP_URL });
    await pressControl(RECORD_TOURNIQUET);
    await skipTimeInBackground(app, 25 * 60 * MINUTE_MS);

    await pressControl(/^Tourniquet on.*Open the care log$/);

    expect(screen.getByText(/^\d+ \w{3}( \d{4})?, \d\d:\d\d$/)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Is this the same emergency?' })).toBeOnTheScreen();
  });

  test.each([
    [true, 'Nothing recorded yet'],
    [false, 'Tourniquet applied'],
  ])('after Clear with confirmation %s, shows "%s"', async (isConfirmed, expectedText) => {
    const app = await renderApp({ url: TOURNIQUET_STEP_URL });
    await pressControl(RECORD_TOURNIQUET);
    await openHandover();

    await pressControl('Clear');
    await app.closeSystemScreen(isConfirmed);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
