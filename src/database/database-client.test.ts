import { createFakeDisk, exportDatabase } from '../../dev/fakes/fake-disk';
import { createFakePhone } from '../../tests/support/fake-phone';
import { DEFAULT_HELP_TEMPLATE } from '../domain/profile';
import { listContacts } from './contacts';
import { createDatabaseClient } from './database-client';
import { SCHEMA_VERSION } from './migrations/migrate';
import { getProfile, updateProfile } from './profile';
import { seedTrip, selectColumn, startDatabase, waitForIdle } from './test-support/trip-builders';

const PROFILE = { displayName: 'Hiker', medicalNotes: null };

test('seeds the profile with the default help template', async () => {
  const { database } = await startDatabase();

  expect((await database.read(getProfile)).helpTemplate).toBe(DEFAULT_HELP_TEMPLATE);
});

test('enables foreign keys', async () => {
  const { disk } = await startDatabase();

  expect(selectColumn(disk, 'PRAGMA foreign_keys')).toEqual([1]);
});

test('runs a task that was requested before start', async () => {
  const database = createDatabaseClient((await createFakePhone()).services);
  const contacts = database.read(listContacts);

  database.start();

  expect(await contacts).toEqual([]);
});

test('runs the tasks of onReady listeners before tasks that waited for the open', async () => {
  const database = createDatabaseClient((await createFakePhone()).services);
  const taskNames: string[] = [];
  const waitingTask = database.read(async () => taskNames.push('waiting'));
  database.onReady(() => void database.read(async () => taskNames.push('onReady')));

  database.start();
  await waitingTask;

  expect(taskNames).toEqual(['onReady', 'waiting']);
});

test('hides a transaction that rolls back from a concurrent read', async () => {
  const { database } = await startDatabase();
  const write = database.write(async (sql) => {
    await updateProfile(sql, PROFILE);
    await waitForIdle();
    throw new Error('Injected failure');
  });

  const [, profile] = await Promise.all([Promise.allSettled([write]), database.read(getProfile)]);

  expect(profile.displayName).toBeNull();
});

test('notifies onWrite listeners after a commit', async () => {
  const { database } = await startDatabase();
  const listener = jest.fn();
  database.onWrite(listener);

  await database.write((sql) => updateProfile(sql, PROFILE));

  expect(listener).toHaveBeenCalledTimes(1);
});

test('rejects tasks after a failed open', async () => {
  const { database } = await startDatabase(await createFakePhone({ storage: 'corrupt' }));

  await expect(database.read(getProfile)).rejects.toThrow('file is not a database');
});

test('reports full storage during the first migration', async () => {
  const { database } = await startDatabase(await createFakePhone({ storage: 'full' }));

  expect(database.state.getState().status).toBe('storageFull');
});

test('opens on retry after the fault has gone', async () => {
  const { database, device } = await startDatabase(await createFakePhone({ storage: 'corrupt' }));
  device.setState({ storage: 'working' });

  database.retry();

  expect(await database.read(listContacts)).toEqual([]);
});

test('leaves a database from a newer version unchanged', async () => {
  const phone = await startDatabase();
  phone.disk.database.run(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`);
  const bytes = Buffer.from(exportDatabase(phone.disk));

  const { database } = await startDatabase(phone);

  expect(database.state.getState().status).toBe('newerVersion');
  expect(bytes.equals(exportDatabase(phone.disk))).toBe(true);
});

test('leaves a database with a damaged page unchanged', async () => {
  const source = await startDatabase();
  await seedTrip(source.database);
  const [rootPage] = selectColumn(
    source.disk,
    "SELECT rootpage FROM sqlite_master WHERE name = 'trips'",
  );
  const pageSize = Number(selectColumn(source.disk, 'PRAGMA page_size')[0]);
  const bytes = Buffer.from(exportDatabase(source.disk));
  bytes.fill(0xff, (Number(rootPage) - 1) * pageSize, Number(rootPage) * pageSize);
  const disk = await createFakeDisk(Uint8Array.from(bytes));

  const { database } = await startDatabase(await createFakePhone({}, disk));

  expect(database.state.getState().status).toBe('unreadable');
  expect(bytes.equals(exportDatabase(disk))).toBe(true);
});
