import { expect } from '@playwright/test';

import { test } from '../browser/preview-test';

test('shows the notes saved in Settings on the medical card', async ({ preview }) => {
  await preview.open({ url: '/settings' });
  await preview.enterText('Medical notes', 'Allergic to penicillin');
  await preview.pressControl('Save');
  await expect.poll(async () => (await preview.getDeviceState()).toastTitle).toBe('Details saved');

  await preview.open({ url: '/medical-card' });

  await expect(preview.getText('Allergic to penicillin')).toBeVisible();
});

test('completes a task of "Before you set out"', async ({ preview }) => {
  await preview.open({ url: '/trips' });

  await preview.pressControl(/^Add name and medical notes/);
  await preview.enterText('Your name', 'Sample Hiker');
  await preview.pressControl('Save');

  await expect(preview.getControl('All steps, 1 of 5 done')).toBeVisible();
});

test('returns to the SOS hub from the location task', async ({ preview }) => {
  await preview.open({ url: '/trips' });
  await preview.pressControl(/^All steps/);
  await preview.pressControl(/^Try your location/);

  await preview.pressControl('Back');

  await expect(preview.getControl('SOS', 'heading')).toBeVisible();
});
