import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { advanceTime, pressControl, renderApp } from '../../../../tests/support/render-app';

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

async function openHandover() {
  act(() => router.push('/handover'));
  await advanceTime();
}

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

  test('omits the tourniquet that the handover screen displays', async () => {
    await renderApp({ url: TOURNIQUET_STEP_URL });
    await pressControl(RECORD_TOURNIQUET);

    await openHandover();

    expect(screen.queryByRole('button', { name: /^Tourniquet on/ })).toBeNull();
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

  test('explains why an immediate repeat is not recorded', async () => {
    const { device } = await renderApp({ url: TOURNIQUET_STEP_URL });
    await pressControl(RECORD_TOURNIQUET);

    await pressControl('Record another tourniquet');

    expect(device.getState().toastTitle).toBe('Already recorded just now');
  });

  test('keeps an unsaved time on screen and says that it is not saved', async () => {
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
