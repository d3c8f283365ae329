import { expect } from '@playwright/test';

import { test } from '../browser/preview-test';

const settings = { cameraPermission: 'granted' } as const;

test('the strobe keeps running on another tab and stops from the bar', async ({ preview }) => {
  await preview.open({ url: '/sos' });
  await preview.pressControl('Start');
  await preview.pressSystemButton('Allow');
  await expect(preview.getText('Signalling until you stop it')).toBeVisible();
  await preview.pressControl('Back');
  await preview.pressTab('First Aid');
  expect(await preview.getDeviceState()).toMatchObject({ isCameraSessionOpen: true });

  await preview.pressControl('Stop strobe');

  expect(await preview.getDeviceState()).toMatchObject({ isCameraSessionOpen: false });
});

test('the bar opens the whistle from a sheet, with the hub below it', async ({ preview }) => {
  await preview.open({ settings });
  await preview.pressTab('SOS');
  await preview.pressControl('Whistle');
  await preview.pressControl('Start');
  await preview.pressControl('Back');
  await preview.pressTab('Guides');
  await preview.pressControl('Share help');

  await preview.pressControl('Whistle on');
  await expect(preview.getControl('Whistle', 'heading')).toBeVisible();
  await preview.pressControl('Back');

  await expect(preview.getControl('SOS', 'heading')).toBeVisible();
});

test('a denied camera leads to the white flash', async ({ preview }) => {
  await preview.open({ url: '/sos' });
  await preview.pressControl('Start');
  await preview.pressSystemButton("Don't allow");
  await expect(preview.getText('Flashlight unavailable').last()).toBeVisible();

  await preview.pressControl('Use screen');

  await expect(preview.getControl('White screen', 'img')).toBeVisible();
  expect(await preview.getDeviceState()).toMatchObject({ fullBrightnessCount: 1 });
});

test('Morse plays a typed message once', async ({ preview }) => {
  await preview.open({ url: '/sos/morse', settings });
  await preview.enterText('Message', 'ok');
  await expect(preview.getText('--- -.-')).toBeVisible();

  await preview.pressControl('Play');

  await expect(preview.getControl('Stop')).toBeVisible();
  await expect(preview.getControl('Play')).toBeVisible({ timeout: 15_000 });
});

test('the strobe outlasts first aid, a call and the help message at 15% battery', async ({
  preview,
}) => {
  await preview.open({
    url: '/sos',
    settings: { cameraPermission: 'granted', locationPermission: 'granted', batteryPercent: 15 },
  });
  await preview.pressControl('Start');
  await preview.pressControl('Back');
  await preview.pressControl(/^Call 120/);
  await preview.pressSystemButton('Return to the app');
  await preview.pressTab('First Aid');
  await preview.pressControl(/^Heavy bleeding/);
  await preview.pressControl('Share help');
  await preview.pressControl('Send');
  await expect(preview.systemScreen).toContainText('30.13215 N');
  await preview.pressSystemButton('Return to the app');

  await preview.pressControl('Strobe on. Battery at 15%');

  await expect(preview.getText('Signalling until you stop it')).toBeVisible();
});
