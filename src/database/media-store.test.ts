import { StorageFullError } from '../services/storage-full-error';
import { capturePhoto, seedTrip, selectColumn, startDatabase } from './test-support/trip-builders';

async function createFailedSave() {
  const app = await startDatabase();
  await seedTrip(app.database);
  app.device.setState({ storage: 'full' });
  await app.mediaStore.saveMedia([capturePhoto(app.disk, 'photo')]);
  app.device.setState({ storage: 'working' });
  return app;
}

test('stores a relative path', async () => {
  const { database, disk, mediaStore } = await startDatabase();
  await seedTrip(database);

  await mediaStore.saveMedia([capturePhoto(disk, 'photo')]);

  expect(selectColumn(disk, 'SELECT file_path FROM trip_entries')).toEqual([
    expect.stringMatching(/^media\/[0-9a-f]{16}\/photo\.jpg$/),
  ]);
});

test('deletes the temporary file after a save', async () => {
  const { database, disk, mediaStore } = await startDatabase();
  await seedTrip(database);

  await mediaStore.saveMedia([capturePhoto(disk, 'photo')]);

  expect(disk.temporaryFiles.size).toBe(0);
});

test('reports the cause of a failed save', async () => {
  const { mediaStore } = await createFailedSave();

  expect(mediaStore.state.getState().failedSaves[0]?.error).toBeInstanceOf(StorageFullError);
});

test('writes one row when a retry is requested twice', async () => {
  const { disk, mediaStore } = await createFailedSave();

  await Promise.all([mediaStore.retryFailedSaves(), mediaStore.retryFailedSaves()]);

  expect(selectColumn(disk, 'SELECT id FROM trip_entries')).toEqual(['photo']);
});

test('deletes the temporary file of a discarded save', async () => {
  const { disk, mediaStore } = await createFailedSave();

  await mediaStore.discardFailedSaves();

  expect(disk.temporaryFiles.size).toBe(0);
});

test('drops the failed saves of a deleted trip', async () => {
  const { mediaStore } = await createFailedSave();

  await mediaStore.deleteTrip('trip');

  expect(mediaStore.state.getState().failedSaves).toEqual([]);
});
