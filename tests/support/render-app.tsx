import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

import type { DeviceSettings } from '../../dev/fakes/device-settings';
import type { DeviceState } from '../../dev/fakes/fake-device';
import { AppProviders } from '../../src/app-providers';
import { createFakePhone, type FakePhone } from './fake-phone';

interface RenderOptions {
  url?: string;
  settings?: Partial<DeviceSettings>;
  /** A prepared phone, such as one with seeded data. It replaces `settings`. */
  phone?: FakePhone;
}

type Role = Parameters<typeof screen.getByRole>[0];

/** Advances the fake timers, and runs the promises and renders that follow. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs the work that follows an action: queries, their notifications and the resulting renders. */
async function flushWork() {
  for (let round = 0; round < 3; round += 1) await advanceTime(1);
}

export async function pressControl(name: string | RegExp, role: Role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushWork();
}

export async function pressTab(name: string) {
  await pressControl(name, 'tab');
}

export async function enterText(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushWork();
}

/** Renders the real routes over the fakes, with fake timers. */
export async function renderApp({ url = '/', settings, phone: preparedPhone }: RenderOptions = {}) {
  const phone = preparedPhone ?? (await createFakePhone(settings));
  function Wrapper({ children }: { children: ReactNode }) {
    return <AppProviders services={phone.services}>{children}</AppProviders>;
  }
  const view = renderRouter('./src/app', { initialUrl: url, wrapper: Wrapper });
  await flushWork();

  return {
    ...phone,
    getPathname: view.getPathname,
    async setDeviceState(state: Partial<DeviceState>) {
      act(() => phone.device.setState(state));
      await flushWork();
    },
    /** `isAccepted` confirms an alert, grants a permission or selects a photo. */
    async closeSystemScreen(isAccepted = false) {
      act(() => phone.device.closeSystemScreen(isAccepted));
      await flushWork();
    },
    /** Unmounts the app and renders a new one over the same disk and device settings. */
    async restart(restartUrl = '/') {
      view.unmount();
      const restartedPhone = await createFakePhone(phone.device.getState(), phone.disk);
      return renderApp({ url: restartUrl, phone: restartedPhone });
    },
  };
}
