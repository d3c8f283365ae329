import { expect } from '@playwright/test';

import { test } from '../browser/preview-test';

test('serves a page that references only the development bundle', async ({ request }) => {
  const html = await (await request.get('/')).text();

  const scriptPaths = [...html.matchAll(/<script[^>]* src="([^"?]+)/g)].map((match) => match[1]);

  expect(scriptPaths).toEqual(['/dev/index.bundle']);
});

test('keeps a device panel setting across a reload in a wide window', async ({ page, preview }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await preview.open();
  await page.getByLabel('Connectivity').selectOption('online');

  await preview.reload();

  await expect(page.getByLabel('Connectivity')).toHaveValue('online');
});

test('shows the numbers of the time zone selected in the device panel', async ({
  page,
  preview,
}) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await preview.open({ url: '/contacts' });

  await page.getByLabel('Time zone').selectOption('Europe/Oslo');

  await expect(preview.getControl('Country or region: Norway')).toBeVisible({ timeout: 60_000 });
});
