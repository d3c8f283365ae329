import { act, fireEvent, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { router } from 'expo-router';

import { advanceTime, enterText, pressControl } from '../../../tests/support/render-app';
import { selectColumn } from '../../database/test-support/trip-builders';
import { toCalendarDate } from '../../domain/trips/calendar-date';
import { chooseTripOption, navigateTo, renderTrips } from './test-support/render-trips';

const STATUS_QUERY = "SELECT id || ':' || status FROM trips ORDER BY id";
const MICROPHONE_GRANTED = { microphonePermission: 'granted' as const };

afterEach(() => {
  jest.spyOn(console, 'warn').mockRestore();
});

describe('trips list', () => {
  test('shows the empty state', async () => {
    await renderTrips({ trips: [], url: '/trips' });

    expect(screen.getByText('No trips yet — create one before you set out')).toBeOnTheScreen();
  });

  test('recovers from a database error with Retry', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    const app = await renderTrips({ url: '/trips', settings: { storage: 'corrupt' } });
    await app.setDeviceState({ storage: 'working' });

    await pressControl('Retry');

    expect(screen.getByRole('button', { name: /^Ridge walk, Active/ })).toBeOnTheScreen();
  });

  test('activates a trip that becomes due while the app is in the background', async () => {
    const tomorrow = addDays(Date.now(), 1);
    const trips = [{ status: 'planned' as const, startDate: toCalendarDate(tomorrow) }];
    const app = await renderTrips({ trips, url: '/trips' });
    await app.setDeviceState({ visibility: 'background' });
    jest.setSystemTime(tomorrow);

    await app.setDeviceState({ visibility: 'foreground' });

    expect(screen.getByRole('button', { name: /^Ridge walk, Active/ })).toBeOnTheScreen();
  });

  test('confirms a due trip inline, not in a dialog, while another is active', async () => {
    const trips = [{ id: 'first' }, { id: 'second', status: 'planned' as const }];
    const app = await renderTrips({ trips, url: '/trips' });
    expect(app.device.getState().systemScreen).toBeNull();

    await pressControl('Make active');

    expect(selectColumn(app.disk, STATUS_QUERY)).toEqual(['first:ended', 'second:active']);
  });
});

describe('trip form', () => {
  async function openFilledForm() {
    const app = await renderTrips({ trips: [], url: '/trips' });
    await pressControl('New trip');
    await enterText('Title', 'Lake camp');
    return app;
  }

  test('writes one row when Save is tapped twice', async () => {
    const app = await openFilledForm();

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await pressControl('Save');

    expect(selectColumn(app.disk, 'SELECT title FROM trips')).toEqual(['Lake camp']);
  });

  test('says beside Save that a field is invalid', async () => {
    await renderTrips({ trips: [], url: '/trip-form' });

    await pressControl('Save');

    expect(screen.getByText('Check the fields above.')).toBeOnTheScreen();
  });

  test('asks before discarding changes', async () => {
    const app = await openFilledForm();

    await pressControl('Close');

    expect(app.device.getState().systemScreen).toMatchObject({
      request: { confirmLabel: 'Discard' },
    });
  });

  test('keeps the input and names the cause when the storage is full', async () => {
    const app = await openFilledForm();
    await app.setDeviceState({ storage: 'full' });

    await pressControl('Save');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Lake camp');
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  });
});

describe('trip detail', () => {
  test.each([
    '/trips/unknown',
    '/trips/trip/photos/unknown',
    '/trip-plan?tripId=unknown',
    '/trip-note',
  ])('shows the not-found screen for %s', async (url) => {
    await renderTrips({ url });

    expect(screen.getByText('Page not found')).toBeOnTheScreen();
  });

  test('keeps a note through a failed save and lists it after the retry', async () => {
    const app = await renderTrips();
    await pressControl('Add note');
    await enterText('Note', '泉水 "running"\nصباح');
    await app.setDeviceState({ storage: 'full' });
    await pressControl('Save');
    await app.setDeviceState({ storage: 'working' });

    await pressControl('Save');

    expect(
      screen.getByRole('button', { name: /^Note from .*泉水 "running"\sصباح$/ }),
    ).toBeOnTheScreen();
  });

  test('asks before a typed note is discarded by going back', async () => {
    const app = await renderTrips({ url: '/trip-note?tripId=trip' });
    await enterText('Note', 'Spring is dry');
    act(() => router.back());

    await app.closeSystemScreen(false);

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Spring is dry');
  });

  test('asks to stop a sounding whistle before recording', async () => {
    const app = await renderTrips({ url: '/sos/whistle', settings: MICROPHONE_GRANTED });
    await pressControl(/^Start/);
    await navigateTo('/trips/trip');

    await pressControl('Record voice');

    expect(app.device.getState()).toMatchObject({
      isRecording: false,
      systemScreen: { request: { title: 'Stop the whistle?' } },
    });
  });

  test('saves a recording when the user leaves the screen', async () => {
    const app = await renderTrips({ settings: MICROPHONE_GRANTED });
    await pressControl('Record voice');
    await advanceTime(3000);

    await pressControl('Back');

    expect(selectColumn(app.disk, 'SELECT duration_sec FROM trip_entries')).toEqual([3]);
  });

  test('offers a retry on the trips list for a recording that failed to save on leaving', async () => {
    const app = await renderTrips({ settings: { ...MICROPHONE_GRANTED, storage: 'full' } });
    await pressControl('Record voice');
    await advanceTime(3000);
    await pressControl('Back');
    await navigateTo('/trips');
    await app.setDeviceState({ storage: 'working' });

    await pressControl('Try again');

    expect(selectColumn(app.disk, 'SELECT duration_sec FROM trip_entries')).toEqual([3]);
  });

  test('plays no success haptic when switching trips is declined', async () => {
    const app = await renderTrips({ trips: [{ id: 'first' }, { status: 'planned' }] });
    const playEffect = jest.spyOn(app.services.haptics, 'playEffect');
    await pressControl('Make active');

    await app.closeSystemScreen(false);

    expect(playEffect).not.toHaveBeenCalled();
  });

  test('disables the voice button with an explanation after a denial', async () => {
    const app = await renderTrips();
    await pressControl('Record voice');

    await app.closeSystemScreen(false);

    expect(screen.getByRole('button', { name: 'Record voice' })).toBeDisabled();
    expect(screen.getByText('Microphone access is off')).toBeOnTheScreen();
  });

  test('keeps an ended trip ended after a restart', async () => {
    const app = await renderTrips();
    await chooseTripOption('End trip');
    await app.closeSystemScreen(true);

    await app.restart('/trips');

    expect(screen.getByRole('button', { name: /^Ridge walk, .* Ended$/ })).toBeOnTheScreen();
  });
});

test('shares the edited trip plan with the notes that the user opted into', async () => {
  const app = await renderTrips({ trips: [{ notes: 'North route' }] });
  await chooseTripOption('Share trip plan');
  await enterText('Message', 'Back on Friday.');
  await pressControl('Include trip notes', 'switch');

  await pressControl('Send');

  expect(app.device.getState().systemScreen).toEqual({
    kind: 'share',
    text: 'Back on Friday.\n\nNotes: North route',
  });
});

test('asks before discarding an edited trip plan whose share sheet did not open', async () => {
  const app = await renderTrips({ url: '/trip-plan?tripId=trip' });
  jest.spyOn(app.services.sharing, 'shareText').mockResolvedValue('failed');
  await enterText('Message', 'Back on Friday.');
  await pressControl('Send');

  await pressControl('Close');

  expect(app.device.getState().systemScreen).toMatchObject({
    request: { confirmLabel: 'Discard' },
  });
});

test('opens a guide when its usage event cannot be written', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  await renderTrips({ url: '/', settings: { storage: 'full' } });

  await navigateTo('/guides/camp-bowline');

  expect(screen.getByRole('heading', { name: /bowline/i })).toBeOnTheScreen();
  expect(warn).toHaveBeenCalledWith('recordUsageEvent failed with StorageFullError');
});
