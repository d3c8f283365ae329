import { expect } from '@playwright/test';

import { addContact, chooseRegion } from '../browser/contact-actions';
import { test } from '../browser/preview-test';

test('dials a pasted contact number after a reload', async ({ preview }) => {
  await preview.open({ url: '/contacts' });
  await addContact(preview, { name: 'Insurer', phone: 'tel:+44 (0)20 7946 0958' });
  await preview.reload();

  await preview.pressControl(/^Call Insurer/);

  await expect(preview.systemScreen).toContainText('+442079460958');
});

test('dials a number of the chosen region with a corrupt database', async ({ preview }) => {
  await preview.open({ url: '/contacts', settings: { storage: 'corrupt' } });
  await chooseRegion(preview, 'Australia');
  await preview.reload();

  await preview.pressControl('Call 000, All emergencies, Australia');

  await expect(preview.systemScreen).toContainText('000');
});

test('copies the number on a device that cannot call', async ({ preview }) => {
  await preview.open({ url: '/contacts', settings: { hasTelephony: false } });
  await preview.pressControl(/^Call 120/);

  await preview.pressControl('Copy number');

  expect((await preview.getDeviceState()).clipboardText).toBe('120');
});

test('shows the best match of a search in a scrolled country list', async ({ preview }) => {
  await preview.open({ url: '/region' });
  await preview.getControl('Argentina').evaluate((element) => element.scrollIntoView());

  await preview.enterText('Find a country', 's');

  await expect(preview.getControl('Saint Barthélemy')).toBeInViewport();
});
