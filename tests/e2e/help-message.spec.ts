import { expect } from '@playwright/test';

import { addContact, chooseRegion } from '../browser/contact-actions';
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

test("texts an insurer's pasted number after a change of country", async ({ preview }) => {
  await preview.open({ url: '/contacts', settings: { timeZone: 'Europe/London' } });
  await addContact(preview, { name: 'Insurer', phone: '+44 (0)20 7946 0958', type: 'Insurance' });
  await chooseRegion(preview, 'Norway');
  await preview.pressControl('Share help');
  await preview.enterText('Message', 'EMERGENCY: I need help. Policy 88-2041.');
  await preview.pressControl('Injured', 'checkbox');

  await preview.pressControl('Text Insurer');

  await expect(preview.systemScreen).toContainText('+442079460958');
  await expect(preview.systemScreen).toContainText('Situation: Injured. Policy 88-2041.');
});
