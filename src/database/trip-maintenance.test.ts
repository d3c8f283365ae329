import { seedTrip, startDatabase, waitForIdle } from './test-support/trip-builders';
import { startTripMaintenance } from './trip-maintenance';
import { findActiveTrip } from './trips';

test('starts no orphan cleanup after it is stopped', async () => {
  const { database, services } = await startDatabase();
  const listFiles = jest.spyOn(services.files, 'listFiles');
  const stopMaintenance = startTripMaintenance(database, services);

  stopMaintenance();
  await waitForIdle();

  expect(listFiles).not.toHaveBeenCalled();
});

test('activates no trip on a return to the foreground after it is stopped', async () => {
  const { database, device, services } = await startDatabase();
  startTripMaintenance(database, services)();
  await seedTrip(database, { status: 'planned' });

  device.setState({ visibility: 'background' });
  device.setState({ visibility: 'foreground' });

  expect(await database.read(findActiveTrip)).toBeNull();
});
