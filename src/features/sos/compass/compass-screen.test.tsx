import { renderHook, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Profiler } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { DeviceSettings } from '../../../../dev/fakes/device-settings';
import { createFakePhone } from '../../../../tests/support/fake-phone';
import {
  advanceTime,
  pressControl,
  pressTab,
  renderApp,
} from '../../../../tests/support/render-app';
import { AppProviders } from '../../../app-providers';
import { CompassScreen } from './compass-screen';
import { createCompassStore } from './compass-store';
import { useDialRotation } from './use-dial-rotation';

const SETTLING_TIME_MS = 1000;

async function renderCompass(settings: Partial<DeviceSettings> = {}) {
  const app = await renderApp({ url: '/sos/compass', settings });
  await advanceTime(100);
  return app;
}

function getReadout() {
  return screen.getByRole('button', { name: 'Read out the heading' });
}

test('shows 359.6° as 0° N, from magnetic north', async () => {
  await renderCompass({ headingDegrees: 359.6 });

  expect(getReadout()).toHaveTextContent('0°NMagnetic north');
});

test('asks for the location on a tap of "True north", and applies the declination', async () => {
  const app = await renderCompass({ headingDegrees: 50 });

  await pressControl('True north', 'radio');
  await app.closeSystemScreen(true);

  expect(getReadout()).toHaveTextContent('44°NETrue north');
});

test('keeps saying "Magnetic north" while true north has no position', async () => {
  await renderCompass({ locationPermission: 'granted', gps: 'searching' });

  await pressControl('True north', 'radio');

  expect(getReadout()).toHaveTextContent('47°NEMagnetic north');
});

test('shows the figure-8 message in a field of 150 µT', async () => {
  await renderCompass({ compass: 'disturbed' });

  expect(screen.getByText('Move phone in a figure-8')).toBeOnTheScreen();
});

test('shows the turn back to a held bearing', async () => {
  const app = await renderCompass({ headingDegrees: 350 });
  await pressControl('Hold this bearing');

  await app.setDeviceState({ headingDegrees: 20 });
  await advanceTime(SETTLING_TIME_MS);

  expect(screen.getByText('Turn 30° left')).toBeOnTheScreen();
});

test('announces the heading once, on request', async () => {
  await renderCompass();
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

  await pressControl('Read out the heading');
  await advanceTime(SETTLING_TIME_MS);

  expect(announce.mock.calls).toEqual([['47° NE. Magnetic north.']]);
});

test('stops the sensors when the screen loses focus', async () => {
  const app = await renderCompass();

  await pressTab('Guides');

  expect(app.device.getState().sensorSubscriptionCount).toBe(0);
});

test('leads to a navigation guide when no sample arrives', async () => {
  await renderCompass({ compass: 'silent' });
  await advanceTime(3000);

  await pressControl('How to find north');

  expect(screen.getByRole('heading', { name: 'Find north without a compass' })).toBeOnTheScreen();
});

test('rotates the dial the short way across north', async () => {
  jest.useFakeTimers();
  const compass = createCompassStore((await createFakePhone()).services);
  const { result } = renderHook(() => useDialRotation(compass, 0));

  for (const magneticHeadingDegrees of [170, 340, 10]) compass.setState({ magneticHeadingDegrees });
  await advanceTime(SETTLING_TIME_MS);

  expect(result.current.get()).toBe(370);
});

describe('rendering', () => {
  async function renderProfiledCompass() {
    const { device, services } = await createFakePhone();
    const onRender = jest.fn();
    function ProfiledCompass() {
      return (
        <Profiler id="compass" onRender={onRender}>
          <CompassScreen />
        </Profiler>
      );
    }
    renderRouter(
      { index: ProfiledCompass },
      { wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders> },
    );
    await advanceTime();
    await advanceTime(SETTLING_TIME_MS);
    onRender.mockClear();
    return { device, onRender };
  }

  function getDialLabelProps() {
    return screen.getByText('330', { includeHiddenElements: true }).props;
  }

  test('commits nothing for samples within one degree', async () => {
    const { device, onRender } = await renderProfiledCompass();

    device.setState({ headingDegrees: 47.3 });
    await advanceTime(SETTLING_TIME_MS);

    expect(onRender).not.toHaveBeenCalled();
  });

  test('renders the readout but not the dial when the degree changes', async () => {
    const { device } = await renderProfiledCompass();
    const dialLabelProps = getDialLabelProps();

    device.setState({ headingDegrees: 90 });
    await advanceTime(SETTLING_TIME_MS);

    expect(getReadout()).toHaveTextContent(/^90°E/);
    expect(getDialLabelProps()).toBe(dialLabelProps);
  });
});
