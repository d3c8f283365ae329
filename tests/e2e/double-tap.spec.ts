import { expect, type Locator } from '@playwright/test';

import { test } from '../browser/preview-test';

/** Both presses arrive before the next render, as on a phone whose JavaScript thread is busy. */
function pressTwiceSynchronously(control: Locator) {
  return control.evaluate((element: { click(): void }) => {
    element.click();
    element.click();
  });
}

test('a double tap on Start leaves the whistle running', async ({ preview, page }) => {
  await page.clock.setFixedTime('2027-06-02T18:30+08:00');
  await preview.open({ url: '/sos/whistle' });

  await preview.getControl('Start').dblclick({ delay: 50 });

  await expect(preview.getText('Signalling until you stop it')).toBeVisible();
});

test('a double tap on "Call emergency" opens Contacts once', async ({ preview }) => {
  await preview.open({ url: '/first-aid/fa-bleeding' });

  await pressTwiceSynchronously(preview.getControl('Call emergency'));
  await preview.pressControl('Back');

  await expect(preview.getControl('Heavy bleeding', 'heading')).toBeVisible();
});

test('a double tap on a topic opens it once', async ({ preview }) => {
  await preview.open();

  await pressTwiceSynchronously(preview.getControl(/^Fire, /));
  await preview.pressControl('Back');

  await expect(preview.getControl('Topics', 'heading')).toBeVisible();
});

test('a double tap on a guide opens it once', async ({ preview }) => {
  await preview.open({ url: '/first-aid' });

  await pressTwiceSynchronously(preview.getControl(/^Heavy bleeding/));
  await preview.pressControl('Back');

  await expect(preview.getControl('First Aid', 'heading')).toBeVisible();
});
