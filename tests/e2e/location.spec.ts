import { expect } from '@playwright/test';

import { test } from '../browser/preview-test';

test('shows and copies the position after one tap and the permission prompt', async ({
  preview,
}) => {
  await preview.open({ url: '/sos' });

  await preview.pressControl(/^My location/);
  await preview.pressSystemButton('Allow');
  await preview.pressControl('Copy coordinates');

  await expect
    .poll(async () => (await preview.getDeviceState()).clipboardText)
    .toBe('30.13215 N, 118.16648 E');
});

test('shows the turn back to a held bearing', async ({ preview }) => {
  await preview.open({ url: '/sos/compass', settings: { headingDegrees: 350 } });
  await preview.pressControl('Hold this bearing');

  await preview.setDeviceState({ headingDegrees: 20 });

  await expect(preview.getText('Turn 30° left')).toBeVisible();
});

test('the compass shows true north once a position is known', async ({ preview }) => {
  await preview.open({ url: '/sos/compass', settings: { locationPermission: 'granted' } });

  await expect(preview.getControl('True north', 'radio')).toBeChecked();
});
