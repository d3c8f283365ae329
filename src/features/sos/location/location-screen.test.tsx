import { screen } from '@testing-library/react-native';

import { createPreparedPhone } from '../../../../tests/support/prepared-phone';
import {
  advanceTime,
  pressControl,
  pressTab,
  renderApp,
} from '../../../../tests/support/render-app';

const url = '/sos/location';
const granted = { locationPermission: 'granted' } as const;

test('shows the position after a tap and the permission prompt', async () => {
  const app = await renderApp({ url });

  await pressControl('Show my location');
  await app.closeSystemScreen(true);

  expect(screen.getByText('30.13215° N')).toBeOnTheScreen();
  expect(screen.getByText('Within 8 m · just now')).toBeOnTheScreen();
});

test.each([
  [{ locationPermission: 'blocked' }, 'Location access is off'],
  [{ locationPermission: 'approximate' }, 'Approximate location only'],
  [{ ...granted, fixAgeMinutes: 25 }, 'This position is 25 min old'],
  [
    { ...granted, coordinates: { latitude: 88, longitude: 0 } },
    /^Not available this near the pole/,
  ],
] as const)('explains the device state %j', async (settings, expectedText) => {
  await renderApp({ url, settings });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('explains each state of the GPS while there is no fix', async () => {
  const app = await renderApp({ url, settings: { ...granted, gps: 'searching' } });
  expect(screen.getByText('Finding your location')).toBeOnTheScreen();

  await app.setDeviceState({ gps: 'off' });
  expect(screen.getByText('Location is switched off')).toBeOnTheScreen();

  await app.setDeviceState({ gps: 'timeout' });
  await pressControl('Try again');
  expect(screen.getByText('No position yet')).toBeOnTheScreen();
});

test('copies a format on a tap', async () => {
  const app = await renderApp({ url, settings: granted });

  await pressControl(/^Degrees, minutes, seconds/);

  expect(app.device.getState().clipboardText).toBe('30°07′56″ N, 118°09′59″ E');
});

test('stops requesting positions when the screen loses focus', async () => {
  const app = await renderApp({ url, settings: granted });
  await pressTab('Guides');
  const requestCount = app.device.log.positionRequestCount;

  await advanceTime(60_000);

  expect(app.device.log.positionRequestCount).toBe(requestCount);
});

test.each(['location', 'compass'])('writes a usage event when /sos/%s opens', async (toolName) => {
  const app = await renderApp({ url: `/sos/${toolName}`, phone: await createPreparedPhone() });

  const connection = await app.services.database.open();

  expect(await connection.execute('SELECT target_id FROM usage_events')).toEqual([
    { target_id: toolName },
  ]);
});
