import { expect } from '@playwright/test';

import { test } from '../browser/preview-test';

test('opens an illustrated guide from a misspelled search', async ({ preview }) => {
  await preview.open();

  await preview.enterText('Search guides', 'bowlien knot');
  await preview.pressControl(/^Bowline/);

  await expect(preview.getControl('Bowline', 'heading')).toBeVisible();
  await expect(preview.getControl(/rope/i, 'img').first()).toBeVisible();
});

test('leads from a search in Guides to the first aid guide', async ({ preview }) => {
  await preview.open();

  await preview.enterText('Search guides', 'snake bite');
  await preview.pressControl(/^Snakebite/);

  await expect(preview.getControl('Call emergency')).toBeVisible();
});

test('returns from a related guide to the guide that linked to it', async ({ preview }) => {
  await preview.open({ url: '/guides/camp-campfire' });
  await preview.pressControl(/^Put out a campfire/);
  await expect(preview.getControl('Put out a campfire', 'heading')).toBeVisible();

  await preview.pressControl('Back');

  await expect(preview.getControl('Build a campfire', 'heading')).toBeVisible();
});
