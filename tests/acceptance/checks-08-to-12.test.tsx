import { screen } from '@testing-library/react-native';

import { selectColumn } from '../../src/database/test-support/trip-builders';
import {
  choosePhotoAction,
  chooseTripOption,
  navigateTo,
  renderTrips,
} from '../../src/features/trips/test-support/render-trips';
import { createPreparedPhone } from '../support/prepared-phone';
import { advanceTime, enterText, pressControl, pressTab, renderApp } from '../support/render-app';

const GUIDE_URL = '/first-aid/fa-blister';
const GUIDE_EVENT_TITLE = 'Read first aid: Blister';

async function addMediaAndRestart() {
  const app = await renderTrips({ settings: { microphonePermission: 'granted' } });
  await choosePhotoAction('Pick from library');
  await app.closeSystemScreen(true);
  await pressControl('Record voice');
  await advanceTime(10_000);
  await pressControl('Stop');
  app.disk.temporaryFiles.clear();
  app.device.setState({ documentDirectory: 'moved-documents' });
  return app.restart('/trips/trip');
}

test('check 8: lists an opened first aid guide and the flashlight with their times', async () => {
  await renderTrips({ url: '/sos', settings: { cameraPermission: 'granted' } });
  jest.setSystemTime(new Date(2027, 5, 1, 14, 56));
  await navigateTo(GUIDE_URL);
  await pressControl('Back');
  jest.setSystemTime(new Date(2027, 5, 1, 17, 42));
  await pressTab('SOS');
  await pressControl(/^Flashlight/, 'switch');
  await advanceTime(1000);

  await navigateTo('/trips/trip');

  expect(screen.getByLabelText('Trip log')).toHaveTextContent(
    /17:42Used the flashlight.*14:56Read first aid: Blister/,
  );
});

test('check 8: adds no entry for a guide that is reopened within 10 minutes', async () => {
  await renderTrips({ url: GUIDE_URL });
  await pressControl('Back');
  jest.setSystemTime(Date.now() + 9 * 60_000);

  await navigateTo(GUIDE_URL);
  await navigateTo('/trips/trip');

  expect(screen.getAllByText(GUIDE_EVENT_TITLE)).toHaveLength(1);
});

test('check 9: shows a photo after a restart that moved the documents and cleared the cache', async () => {
  await addMediaAndRestart();

  const tile = screen.getByRole('button', { name: /^Photo from \d\d:\d\d$/ });

  const [image] = tile.findAll((node) => node.props.source?.uri !== undefined);
  expect(image?.props.source.uri).toMatch(/^data:image.*#moved-documents\/media\//);
});

test('check 9: plays a 10-second voice note after that restart', async () => {
  await addMediaAndRestart();

  await pressControl(/^Play voice note/);
  await advanceTime(4000);

  expect(screen.getByText('0:04 / 0:10')).toBeOnTheScreen();
});

test('check 9: deleting the trip removes its files', async () => {
  const app = await addMediaAndRestart();
  const listMediaPaths = () =>
    [...app.disk.files.keys()].filter((path) => path.startsWith('media/'));
  expect(listMediaPaths()).toHaveLength(2);

  await chooseTripOption('Delete trip');
  await app.closeSystemScreen(true);

  expect(listMediaPaths()).toEqual([]);
});

async function saveActiveTripB() {
  const app = await renderTrips({ trips: [{ title: 'Trip A' }], url: '/trips' });
  await pressControl('New trip');
  await enterText('Title', 'Trip B');
  await pressControl('Make active', 'switch');
  await pressControl('Save');
  return app;
}

test('check 10: making trip B active ends trip A after confirmation', async () => {
  const app = await saveActiveTripB();

  await app.closeSystemScreen(true);

  expect(screen.getByRole('button', { name: /^Trip A, .* Ended$/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Trip B, Active/ })).toBeOnTheScreen();
});

test('check 10: trip A stays active without confirmation', async () => {
  const app = await saveActiveTripB();

  await app.closeSystemScreen(false);

  expect(selectColumn(app.disk, "SELECT title || ':' || status FROM trips")).toEqual([
    'Trip A:active',
  ]);
});

test('check 11: previews the name and trip title, and opens the share sheet', async () => {
  const app = await renderApp({ phone: await createPreparedPhone() });
  const expectedText = /^EMERGENCY: Sam needs help\. Trip: Ridge walk\./;

  await pressControl('Share help');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(expectedText);
  await pressControl('Send');

  expect(app.device.getState().systemScreen).toEqual({
    kind: 'share',
    text: expect.stringMatching(expectedText),
  });
});

test('check 12: "Take photo" with the camera denied links to the settings', async () => {
  const app = await renderTrips({ settings: { cameraPermission: 'blocked' } });

  await choosePhotoAction('Take photo');
  await pressControl('Open Settings');

  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  expect(app.device.getState().systemScreen).toEqual({ kind: 'appSettings' });
});

test('check 12: picking from the library works with the camera denied', async () => {
  const app = await renderTrips({ settings: { cameraPermission: 'blocked' } });
  await choosePhotoAction('Take photo');

  await pressControl('Pick from library');
  await app.closeSystemScreen(true);

  expect(screen.getByRole('button', { name: /^Photo from/ })).toBeOnTheScreen();
});
