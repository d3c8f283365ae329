import { createFakeDisk } from '../../dev/fakes/fake-disk';
import { deleteOrphanFiles } from '../../src/database/media-files';
import { SCHEMA_VERSION } from '../../src/database/migrations/migrate';
import {
  captureClip,
  capturePhoto,
  seedTrip,
  startDatabase,
  waitForIdle,
} from '../../src/database/test-support/trip-builders';
import { launchApp } from './fault-injection';

async function createAppWithPhoto() {
  const app = await startDatabase();
  await seedTrip(app.database);
  await app.mediaStore.saveMedia([capturePhoto(app.disk, 'photo')]);
  return app;
}

async function createDiskWithOrphan() {
  const { disk } = await createAppWithPhoto();
  disk.database.run('DELETE FROM trip_entries');
  return disk;
}

test('deletes an unreferenced file at launch', async () => {
  const disk = await createDiskWithOrphan();

  await launchApp(disk);

  expect(disk.files.size).toBe(0);
});

test('deletes nothing when the database fails to open', async () => {
  const disk = await createDiskWithOrphan();

  await launchApp(disk, { storage: 'corrupt' });

  expect(disk.files.size).toBe(1);
});

test('deletes nothing when the database is from a newer version', async () => {
  const disk = await createDiskWithOrphan();
  disk.database.run(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`);

  await launchApp(disk);

  expect(disk.files.size).toBe(1);
});

test('never deletes the media of a lost database, also on later launches', async () => {
  const { files } = (await createAppWithPhoto()).disk;
  const earlierPaths = [...files.keys()];
  const disk = { ...(await createFakeDisk()), files };

  const { database, mediaStore } = await launchApp(disk);
  await seedTrip(database);
  await mediaStore.saveMedia([capturePhoto(disk, 'new-photo')]);
  await mediaStore.deleteTrip('trip');
  await launchApp(disk);

  expect([...disk.files.keys()]).toEqual(earlierPaths);
});

test('keeps the temporary file of a recording in progress', async () => {
  const { database, disk, services } = await createAppWithPhoto();
  const { temporaryUri } = captureClip(disk, 'clip');

  await deleteOrphanFiles(database, services.files);

  expect(disk.temporaryFiles.has(temporaryUri)).toBe(true);
});

test('keeps a file whose row is about to be written', async () => {
  const { database, disk, mediaStore, services } = await createAppWithPhoto();
  const { importFile } = services.files;
  jest.spyOn(services.files, 'importFile').mockImplementation(async (uri, path) => {
    await importFile(uri, path);
    void deleteOrphanFiles(database, services.files);
    await waitForIdle();
  });

  await mediaStore.saveMedia([captureClip(disk, 'clip')]);
  await waitForIdle();

  expect(disk.files.size).toBe(2);
});
