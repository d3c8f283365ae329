import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import type { DeviceSettings } from '../../../dev/fakes/device-settings';
import { createPreparedPhone } from '../../../tests/support/prepared-phone';
import {
  advanceTime,
  enterText,
  pressControl,
  pressTab,
  renderApp,
} from '../../../tests/support/render-app';

const CAMERA_READY_MS = 100;

function renderSos(url = '/sos', settings: Partial<DeviceSettings> = {}) {
  return renderApp({ url, settings: { cameraPermission: 'granted', ...settings } });
}

async function switchFlashlightOn() {
  await pressControl('Flashlight', 'switch');
  await advanceTime(CAMERA_READY_MS);
}

test.each(['/strobe', '/white-flash', '/sos/whistle', '/sos/morse'])(
  'a deep link to %s starts nothing',
  async (url) => {
    const { device } = await renderSos(url);

    await advanceTime(1_000);

    expect(device.getState().keepAwakeCount).toBe(0);
  },
);

describe('strobe', () => {
  test('Start on the hub plays continuous SOS whatever was chosen last', async () => {
    await renderSos();
    await pressControl(/^SOS strobe/);
    await pressControl('6 per min', 'radio');
    await pressControl('Battery saving', 'switch');
    await pressControl('Back');

    await pressControl('Start');

    expect(screen.getByRole('radio', { name: 'SOS' })).toBeChecked();
    expect(screen.getByRole('switch', { name: 'Battery saving' })).not.toBeChecked();
  });

  test('shows the battery level', async () => {
    await renderSos('/strobe', { batteryPercent: 64 });

    expect(screen.getByRole('img', { name: 'Battery 64%' })).toBeOnTheScreen();
  });

  test('starts with the whistle when that was selected first', async () => {
    const { device } = await renderSos('/strobe');
    await pressControl('Whistle in step', 'switch');
    expect(device.log.playedSounds).toEqual([]);

    await pressControl('Start');
    await advanceTime(CAMERA_READY_MS);

    expect(device.getState()).toMatchObject({ isTorchLit: true, isWhistleSounding: true });
  });

  test('counts down a long rest', async () => {
    await renderSos('/strobe');
    await pressControl('6 per min', 'radio');
    await pressControl('Start');

    await advanceTime(1_200);

    expect(screen.getByText('Next signal in 0:09')).toBeOnTheScreen();
  });

  test('the 15% warning on another tab leads to battery saving', async () => {
    await renderSos('/sos', { batteryPercent: 15 });
    await pressControl('Start');
    await pressControl('Back');
    await pressTab('Guides');

    await pressControl('Strobe on. Battery at 15%');
    await pressControl('Save battery');

    expect(screen.getByRole('switch', { name: 'Battery saving' })).toBeChecked();
  });
});

describe('white flash', () => {
  test('is offered with "Flashlight unavailable"', async () => {
    const app = await renderSos('/sos', { cameraPermission: 'blocked' });
    await switchFlashlightOn();
    expect(screen.getByText('Flashlight unavailable')).toBeOnTheScreen();

    await pressControl('Use screen');

    expect(screen.getByRole('img', { name: 'White screen' })).toHaveStyle({
      backgroundColor: '#FFFFFF',
    });
    expect(app.device.getState().fullBrightnessCount).toBe(1);
  });

  test('plays in step with the whistle from the whistle screen', async () => {
    const { device } = await renderSos('/sos/whistle');

    await pressControl(/^Flash screen/);

    expect(device.getState()).toMatchObject({ fullBrightnessCount: 1, isWhistleSounding: true });
  });

  test('closes on Stop', async () => {
    const app = await renderSos();
    await pressControl(/^White screen/);

    await pressControl('Stop');

    expect(app.getPathname()).toBe('/sos');
  });

  test('stops on the system back gesture', async () => {
    const { device } = await renderSos();
    await pressControl(/^White screen/);

    act(() => router.back());
    await advanceTime();

    expect(device.getState()).toMatchObject({ fullBrightnessCount: 0, keepAwakeCount: 0 });
  });

  test('closes at the end of a Morse message', async () => {
    const app = await renderSos('/sos/morse');
    await pressControl('OK');
    await pressControl(/^Flash screen/);
    expect(app.getPathname()).toBe('/white-flash');

    await advanceTime(5_000);

    expect(app.getPathname()).toBe('/sos/morse');
  });
});

describe('Morse', () => {
  test('disables Play when nothing is playable', async () => {
    await renderSos('/sos/morse');

    await enterText('Message', '救命');

    expect(screen.getByRole('button', { name: 'Play' })).toBeDisabled();
  });

  test('highlights the character that is being sent', async () => {
    await renderSos('/sos/morse');
    await pressControl('SOS');
    await pressControl('Play');

    await advanceTime(2_000);

    expect(screen.getByText('---')).toHaveStyle({ color: '#FFC247' });
  });

  test('changes the speed in steps of 50 ms', async () => {
    await renderSos('/sos/morse');

    await pressControl(/^Slower/);

    expect(screen.getByText('250 ms a dot')).toBeOnTheScreen();
  });
});

describe('signal bar', () => {
  test('is absent on a screen that has its own Stop', async () => {
    await renderSos();

    await switchFlashlightOn();

    expect(screen.queryByRole('button', { name: 'Stop flashlight' })).toBeNull();
  });

  test('stops the signal from another tab', async () => {
    const { device } = await renderSos();
    await switchFlashlightOn();
    await pressTab('Guides');
    expect(device.getState().isTorchLit).toBe(true);

    await pressControl('Stop flashlight');

    expect(device.getState().isTorchLit).toBe(false);
  });

  test('opens the running tool from a sheet', async () => {
    const app = await renderSos('/sos/whistle');
    await pressControl('Start');
    await pressTab('Guides');
    await pressControl('Share help');

    await pressControl('Whistle on');

    expect(app.getPathname()).toBe('/sos/whistle');
    expect(screen.queryByRole('button', { name: 'Close', includeHiddenElements: true })).toBeNull();
  });

  test('restarts a signal that stopped when the user left the app', async () => {
    const app = await renderSos();
    await switchFlashlightOn();
    await app.setDeviceState({ visibility: 'background' });
    await app.setDeviceState({ visibility: 'foreground' });

    await pressControl('Restart');
    await advanceTime(CAMERA_READY_MS);

    expect(app.device.getState().isTorchLit).toBe(true);
  });

  test('announces a change once although several screens are mounted', async () => {
    await renderSos('/');
    await pressTab('SOS');
    await pressControl('Whistle');
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

    await pressControl('Start');
    await advanceTime(1_000);
    await pressControl('Stop');

    expect(announce.mock.calls).toEqual([['Whistle on'], ['Whistle off']]);
  });
});

describe('during a trip', () => {
  async function startWhistleAndOpenTrip() {
    const phone = await createPreparedPhone({ microphonePermission: 'granted' });
    const app = await renderApp({ url: '/sos/whistle', phone });
    await pressControl('Start');
    act(() => router.push('/trips/trip-1'));
    await advanceTime(10);
    await advanceTime(10);
    return app;
  }

  test('the whistle writes a usage event', async () => {
    await startWhistleAndOpenTrip();

    expect(screen.getByText('Used the whistle')).toBeOnTheScreen();
  });

  test('a voice note replaces the whistle after confirmation', async () => {
    const app = await startWhistleAndOpenTrip();
    await pressControl('Record voice');

    await app.closeSystemScreen(true);

    expect(app.device.getState()).toMatchObject({ isRecording: true, isWhistleSounding: false });
    // A recording left running would be saved after the database has closed.
    await advanceTime(2000);
    await pressControl(/^Stop/);
  });

  test('the whistle continues when the confirmation is declined', async () => {
    const app = await startWhistleAndOpenTrip();
    await pressControl('Record voice');

    await app.closeSystemScreen(false);

    expect(app.device.getState()).toMatchObject({ isRecording: false, isWhistleSounding: true });
  });
});
