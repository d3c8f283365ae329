import { expect, type Page } from '@playwright/test';

import type { DeviceSettings } from '../../dev/fakes/device-settings';
import type { DeviceState, FakeDevice } from '../../dev/fakes/fake-device';

declare const window: { previewDevice: FakeDevice; loadSampleData(): Promise<void> };

export interface PreviewOptions {
  url?: string;
  settings?: Partial<DeviceSettings>;
  hasSampleData?: boolean;
}

/** Screens below the current one stay in the DOM, so every locator filters by visibility. */
export function createPreviewPage(page: Page) {
  const app = page.locator('.app');
  const systemScreen = page.locator('.system-screen');

  function getControl(name: string | RegExp, role: Parameters<Page['getByRole']>[0] = 'button') {
    return app.getByRole(role, { name, exact: true }).filter({ visible: true });
  }

  async function waitForApp() {
    await expect(app.getByRole('button').first()).toBeVisible({ timeout: 60_000 });
  }

  async function setDeviceState(state: Partial<DeviceState>) {
    await page.evaluate((value) => window.previewDevice.setState(value), state);
  }

  return {
    page,
    app,
    systemScreen,
    getControl,
    setDeviceState,
    getDeviceState: () => page.evaluate(() => window.previewDevice.getState()),
    getText: (text: string | RegExp) => app.getByText(text).filter({ visible: true }),
    pressControl: (...query: Parameters<typeof getControl>) => getControl(...query).click(),
    pressTab: (name: string) => getControl(name, 'tab').click(),
    pressSystemButton: (name: string) =>
      systemScreen.getByRole('button', { name, exact: true }).click(),
    enterText: (label: string, text: string) =>
      app.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text),
    async open({ url = '/', settings, hasSampleData }: PreviewOptions = {}) {
      await page.goto('/preview.css');
      await page.evaluate(
        (value) => localStorage.setItem('preview.settings', JSON.stringify(value)),
        settings ?? {},
      );
      await page.goto(url);
      await waitForApp();
      if (!hasSampleData) return;
      const reload = page.waitForEvent('load');
      await page.evaluate(() => void window.loadSampleData());
      await reload;
      await waitForApp();
    },
    async reload() {
      await page.reload();
      await waitForApp();
    },
  };
}

export type PreviewPage = ReturnType<typeof createPreviewPage>;
