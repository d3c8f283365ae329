import { expect } from '@playwright/test';

import type { PreviewPage } from '../browser/preview-page';
import { test } from '../browser/preview-test';

const SAMPLE_TRIP = { url: '/trips/sample-ridge-walk', hasSampleData: true };

test('trips-log: a new trip keeps its note, photo and voice note after a reload', async ({
  preview,
}) => {
  await preview.open({ url: '/trips' });
  await preview.pressControl('New trip');
  await preview.enterText('Title', 'Ridge walk');
  await preview.pressControl('Make active', 'switch');
  await preview.pressControl('Save');
  await preview.pressControl(/^Ridge walk, Active/);
  await preview.pressControl('Add note');
  await preview.enterText('Note', 'Filled both bottles.');
  await preview.pressControl('Save');
  await preview.pressControl('Add photo');
  await preview.pressControl('Take photo');
  await preview.pressSystemButton('Allow');
  await preview.pressSystemButton('Use photo');
  await preview.pressControl('Record voice');
  await preview.pressSystemButton('Allow');
  await preview.getText('0:01').waitFor();
  await preview.pressControl('Stop');
  await preview.getControl(/^Play voice note/).waitFor();

  await preview.reload();

  await expect(preview.getText('Filled both bottles.')).toBeVisible();
  await expect(preview.getControl(/^Photo from \d\d:\d\d$/)).toBeVisible();
  await expect(preview.getControl(/^Play voice note/)).toBeVisible();
});

test('trips-viewer: scrolling sideways shows the next photo', async ({ preview, page }) => {
  await preview.open(SAMPLE_TRIP);
  await preview
    .getControl(/^Photo from/)
    .nth(1)
    .click();
  await preview.getText(/^2 of 8$/).waitFor();

  await page.mouse.move(195, 400);
  await page.mouse.wheel(390, 0);

  await expect(preview.getText(/^3 of 8$/)).toBeVisible();
});

/** Returns a function that measures the displayed photo, relative to its initial width. */
async function openFirstPhoto(preview: PreviewPage) {
  await preview.open(SAMPLE_TRIP);
  await preview
    .getControl(/^Photo from/)
    .first()
    .click();
  await preview.getText(/^1 of 8$/).waitFor();
  const photo = preview.app.locator('img').filter({ visible: true }).first();
  const getPhotoWidth = async () => (await photo.boundingBox())?.width ?? 0;
  const initialWidth = await getPhotoWidth();
  return async () => (await getPhotoWidth()) / initialWidth;
}

test('trips-double-tap: a double tap enlarges the photo', async ({ preview, page }) => {
  const getScale = await openFirstPhoto(preview);

  await page.mouse.dblclick(195, 400, { delay: 30 });

  await expect.poll(getScale).toBeCloseTo(2.5);
});

test('trips-pinch: a pinch enlarges the photo', async ({ preview, page }) => {
  const getScale = await openFirstPhoto(preview);
  const session = await page.context().newCDPSession(page);
  const buildTouches = (distance: number) =>
    [-0.5, 0.5].map((side, id) => ({ id, x: 195, y: 400 + side * distance }));

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: buildTouches(100),
  });
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchMove',
    touchPoints: buildTouches(300),
  });
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect.poll(getScale).toBeCloseTo(3);
});

test('trips-plan: the plan reaches the share sheet without the notes', async ({ preview }) => {
  await preview.open(SAMPLE_TRIP);
  await preview.pressControl('Trip options');
  await preview.pressControl('Share trip plan');

  await preview.pressControl('Send');

  await expect(preview.systemScreen).toContainText('My trip plan: Ridge walk');
  await expect(preview.systemScreen).not.toContainText('North route');
});

test('trips-delete: deleting a trip returns to the list without it', async ({ preview }) => {
  await preview.open({ url: '/trips', hasSampleData: true });
  await preview.pressControl(/^Lake camp/);
  await preview.pressControl('Trip options');
  await preview.pressControl('Delete trip');

  await preview.pressSystemButton('Delete trip');

  await expect(preview.getControl(/^Coast path/)).toBeVisible();
  await expect(preview.getControl(/^Lake camp/)).toHaveCount(0);
});

test('trips-time-zone: a note keeps its recorded time in another time zone', async ({
  preview,
  browser,
  page,
}) => {
  await page.clock.setFixedTime('2027-06-02T06:30+08:00');
  await preview.open(SAMPLE_TRIP);
  await preview.pressControl('Add note');
  await preview.enterText('Note', 'Sunrise');
  await preview.pressControl('Save');
  await preview.getControl('Note from 06:30: Sunrise').waitFor();
  const storageState = await page.context().storageState();

  const homePage = await browser.newPage({ storageState, timezoneId: 'America/Los_Angeles' });
  await homePage.goto(page.url());

  await expect(homePage.getByLabel('Note from 06:30: Sunrise')).toBeVisible();
  await homePage.close();
});
