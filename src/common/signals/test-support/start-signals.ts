import type { DeviceSettings } from '../../../../dev/fakes/device-settings';
import { createFakePhone } from '../../../../tests/support/fake-phone';
import type { Services } from '../../../services/services';
import { createSignalController } from '../signal-controller';
import { selectRunningTools, type Light, type LightTool } from '../signal-state';
import { selectNotice } from '../signal-text';
import { trackSystemScreens } from '../track-system-screens';

export const SOS_CYCLE_MS = 6_000;
const CAMERA_START_DELAY_MS = 100;

/** Starts a controller over the fakes, with fake timers. `overrides` replaces single services. */
export async function startSignals(
  settings: Partial<DeviceSettings> = {},
  overrides: Partial<Services> = {},
) {
  jest.useRealTimers();
  const { device, services: fakeServices } = await createFakePhone({
    cameraPermission: 'granted',
    cameraStartDelayMs: CAMERA_START_DELAY_MS,
    ...settings,
  });
  jest.useFakeTimers();
  const deviceServices = { ...fakeServices, ...overrides };
  const signals = createSignalController(deviceServices);
  signals.start();

  return {
    device,
    signals,
    services: trackSystemScreens(deviceServices, signals),
    getRunningTools: () => selectRunningTools(signals.store.getState()),
    getNotice: () => selectNotice(signals.store.getState()),
    /** Resolves when a working torch has become ready. */
    async startLight(tool: LightTool, output: Light['output'] = 'torch') {
      signals.startLight({ tool, output });
      await jest.advanceTimersByTimeAsync(CAMERA_START_DELAY_MS);
    },
    async setVisibility(visibility: 'foreground' | 'background') {
      device.setState({ visibility });
      await jest.advanceTimersByTimeAsync(CAMERA_START_DELAY_MS);
    },
    async closeSystemScreen(isAccepted = false) {
      device.closeSystemScreen(isAccepted);
      await jest.advanceTimersByTimeAsync(CAMERA_START_DELAY_MS);
    },
  };
}
