import { act } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { DeviceSettings } from '../../../../dev/fakes/device-settings';
import { createFakePhone } from '../../../../tests/support/fake-phone';
import { advanceTime, pressControl, renderApp } from '../../../../tests/support/render-app';
import { seedTrip, startDatabase } from '../../../database/test-support/trip-builders';
import type { Trip } from '../../../domain/trips/trip';

interface TripsOptions {
  /** By default one active trip with the id `trip`, whose detail screen opens. */
  trips?: Partial<Trip>[];
  url?: string;
  settings?: Partial<DeviceSettings>;
  seed?: (app: Awaited<ReturnType<typeof startDatabase>>) => Promise<unknown>;
}

export async function renderTrips(options: TripsOptions = {}) {
  const { trips = [{}], url = '/trips/trip', settings, seed } = options;
  const seededApp = await startDatabase();
  for (const trip of trips) await seedTrip(seededApp.database, trip);
  await seed?.(seededApp);
  return renderApp({ url, phone: await createFakePhone(settings, seededApp.disk) });
}

export async function navigateTo(url: string) {
  act(() => router.navigate(url));
  for (let round = 0; round < 3; round += 1) await advanceTime(1);
}

export async function choosePhotoAction(actionName: 'Take photo' | 'Pick from library') {
  await pressControl('Add photo');
  await pressControl(actionName);
}

export async function chooseTripOption(optionName: string) {
  await pressControl('Trip options');
  await pressControl(optionName);
}
