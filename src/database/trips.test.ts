import { buildTrip, capturePhoto, seedTrip, startDatabase } from './test-support/trip-builders';
import {
  activateDueTrip,
  activateTrip,
  endTrip,
  findActiveTrip,
  findTrip,
  listTripPage,
  TRIP_PAGE_SIZE,
  upsertTrip,
} from './trips';

const TODAY = '2027-06-10';

test.each([
  ['today for an empty end date', { startDate: '2027-06-01' }, TODAY],
  ['the start date for a trip that has not started', { startDate: '2027-07-01' }, '2027-07-01'],
  ['an existing end date', { startDate: '2027-06-01', endDate: '2027-06-20' }, '2027-06-20'],
])('ends a trip with %s', async (_, dates, expectedEndDate) => {
  const { database } = await startDatabase();
  await seedTrip(database, dates);

  await database.write((sql) => endTrip(sql, 'trip', TODAY));

  expect(await database.read((sql) => findTrip(sql, 'trip'))).toMatchObject({
    status: 'ended',
    endDate: expectedEndDate,
  });
});

test('the schema rejects a second active trip', async () => {
  const { database } = await startDatabase();
  await seedTrip(database, { id: 'first' });
  await seedTrip(database, { id: 'second', status: 'planned' });

  const write = database.write((sql) => sql.execute("UPDATE trips SET status = 'active'"));

  await expect(write).rejects.toThrow('UNIQUE constraint failed');
});

test('keeps the active trip when the trip to activate does not exist', async () => {
  const { database } = await startDatabase();
  await seedTrip(database);

  await Promise.allSettled([database.write((sql) => activateTrip(sql, 'unknown', TODAY))]);

  expect((await database.read(findActiveTrip))?.id).toBe('trip');
});

test('activates the due trip with the latest start date', async () => {
  const { database } = await startDatabase();
  await seedTrip(database, { id: 'later', status: 'planned', startDate: '2027-06-09' });
  await seedTrip(database, { id: 'earlier', status: 'planned', startDate: '2027-06-01' });

  await database.write((sql) => activateDueTrip(sql, TODAY));

  expect((await database.read(findActiveTrip))?.id).toBe('later');
});

test.each([
  ['starts tomorrow', buildTrip({ status: 'planned', startDate: '2027-06-11' })],
  [
    'has a past end date',
    buildTrip({ status: 'planned', startDate: '2027-06-01', endDate: '2027-06-09' }),
  ],
  [
    'was ended within its dates',
    buildTrip({ status: 'ended', startDate: TODAY, endDate: '2027-06-12' }),
  ],
])('does not activate a trip that %s', async (_, trip) => {
  const { database } = await startDatabase();
  await seedTrip(database, trip);

  await database.write((sql) => activateDueTrip(sql, TODAY));

  expect(await database.read(findActiveTrip)).toBeNull();
});

test('does not replace the active trip with a due trip', async () => {
  const { database } = await startDatabase();
  await seedTrip(database, { id: 'active' });
  await seedTrip(database, { id: 'due', status: 'planned', startDate: TODAY });

  await database.write((sql) => activateDueTrip(sql, TODAY));

  expect((await database.read(findActiveTrip))?.id).toBe('active');
});

test('lists trips by start date, newest first', async () => {
  const { database } = await startDatabase();
  for (const startDate of ['2027-03-01', '2027-09-01', '2026-12-31']) {
    await seedTrip(database, { id: startDate, status: 'planned', startDate });
  }

  const trips = await database.read((sql) => listTripPage(sql, null));

  expect(trips.map((trip) => trip.id)).toEqual(['2027-09-01', '2027-03-01', '2026-12-31']);
});

test('pages through trips with equal dates without a gap or a repeat', async () => {
  const { database } = await startDatabase();
  const tripIds = Array.from({ length: TRIP_PAGE_SIZE + 5 }, (_, index) => `trip-${index}`);
  for (const id of tripIds) await seedTrip(database, { id, status: 'planned' });

  const firstPage = await database.read((sql) => listTripPage(sql, null));
  const secondPage = await database.read((sql) => listTripPage(sql, firstPage.at(-1) ?? null));

  expect([...firstPage, ...secondPage].map((trip) => trip.id).sort()).toEqual(tripIds.sort());
});

test('uses the latest photo as the cover', async () => {
  const { database, disk, mediaStore } = await startDatabase();
  await seedTrip(database);
  const olderPhoto = capturePhoto(disk, 'older');
  olderPhoto.entry.occurredAt = 1;

  await mediaStore.saveMedia([capturePhoto(disk, 'latest'), olderPhoto]);

  expect((await database.read(findActiveTrip))?.coverPath).toMatch(/latest\.jpg$/);
});

test('keeps the status and the creation time of a trip that is saved again', async () => {
  const { database } = await startDatabase();
  await seedTrip(database, { status: 'active', createdAt: 1 });

  await database.write((sql) => upsertTrip(sql, 'trip', buildTrip({ title: 'Renamed' }), 2));

  expect(await database.read(findActiveTrip)).toMatchObject({ title: 'Renamed', createdAt: 1 });
});
