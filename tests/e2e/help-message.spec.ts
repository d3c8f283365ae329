import { expect } from '@playwright/test';

import { test } from '../browser/preview-test';

test('opens the share sheet in two taps with a corrupt database', async ({ preview }) => {
  await preview.open({ settings: { storage: 'corrupt' } });

  await preview.pressControl('Share help');
  await preview.pressControl('Send');

  await expect(preview.systemScreen).toContainText('EMERGENCY: I need help. Trip: none.');
});

test('sends the position after "Add my location"', async ({ preview }) => {
  await preview.open({ url: '/share-help' });

  await preview.pressControl(/^Add my location/);
  await preview.pressSystemButton('Allow');
  await expect(preview.getControl('Location added', 'switch')).toBeVisible();
  await preview.pressControl('Send');

  await expect(preview.systemScreen).toContainText('Location: 30.13215 N, 118.16648 E');
});
