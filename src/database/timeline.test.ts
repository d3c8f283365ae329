import type { SqlValue } from '../services/database';
import type { SqlExecutor } from './sql';
import { seedTrip, selectColumn, startDatabase } from './test-support/trip-builders';
import { listTimelinePage, TIMELINE_PAGE_SIZE } from './timeline';
import { insertEntry } from './trip-entries';
import { listTripPage } from './trips';
import { recordUsageEvent } from './usage-events';

async function insertCareEvent(sql: SqlExecutor, occurredAt: number) {
  await sql.execute("INSERT INTO care_incidents (id, started_at) VALUES ('incident', 0)");
  await sql.execute(
    `INSERT INTO care_events (id, incident_id, trip_id, kind, occurred_at)
     VALUES ('care', 'incident', 'trip', 'cprStarted', ?)`,
    [occurredAt],
  );
}

async function listItemOfEachTable() {
  const { database } = await startDatabase();
  await seedTrip(database);
  await database.write(async (sql) => {
    await insertEntry(sql, 'trip', { kind: 'text', id: 'note', text: 'Camp', occurredAt: 2 });
    await recordUsageEvent(sql, 'usage', { targetType: 'tool', targetId: 'compass' }, 1);
    await insertCareEvent(sql, 3);
  });
  return database.read((sql) => listTimelinePage(sql, 'trip', null));
}

afterEach(() => {
  jest.restoreAllMocks();
});

test('merges entries, usage events and care events, newest first', async () => {
  const items = await listItemOfEachTable();

  expect(items.map((item) => item.kind)).toEqual(['care', 'text', 'usage']);
});

test('stores the UTC offset with an entry and a usage event', async () => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-345);

  const [, note, usage] = await listItemOfEachTable();

  expect([note?.utcOffsetMinutes, usage?.utcOffsetMinutes]).toEqual([345, 345]);
});

test('stores the current UTC offset with a care event', async () => {
  const [careItem] = await listItemOfEachTable();

  expect(careItem?.utcOffsetMinutes).toBeCloseTo(-new Date().getTimezoneOffset());
});

test('pages through items with equal times without a gap or a repeat', async () => {
  const { database } = await startDatabase();
  await seedTrip(database);
  const entryIds = Array.from({ length: TIMELINE_PAGE_SIZE + 5 }, (_, index) => `note-${index}`);
  await database.write(async (sql) => {
    for (const id of entryIds)
      await insertEntry(sql, 'trip', { kind: 'text', id, text: id, occurredAt: 1 });
  });

  const firstPage = await database.read((sql) => listTimelinePage(sql, 'trip', null));
  const secondPage = await database.read((sql) =>
    listTimelinePage(sql, 'trip', firstPage.at(-1) ?? null),
  );

  expect([...firstPage, ...secondPage].map((item) => item.id).sort()).toEqual(entryIds.sort());
});

test('keeps a care event of an open incident when its trip is deleted', async () => {
  const { database, disk, mediaStore } = await startDatabase();
  await seedTrip(database);
  await database.write((sql) => insertCareEvent(sql, 1));

  await mediaStore.deleteTrip('trip');

  expect(selectColumn(disk, 'SELECT trip_id FROM care_events')).toEqual([null]);
});

test('deletes a care event of a closed incident with its trip', async () => {
  const { database, disk, mediaStore } = await startDatabase();
  await seedTrip(database);
  await database.write((sql) => insertCareEvent(sql, 1));
  disk.database.run('UPDATE care_incidents SET closed_at = 2');

  await mediaStore.deleteTrip('trip');

  expect(selectColumn(disk, 'SELECT id FROM care_events')).toEqual([]);
});

test.each([
  ['timeline', (sql: SqlExecutor) => listTimelinePage(sql, 'trip', null)],
  ['trip', (sql: SqlExecutor) => listTripPage(sql, null)],
])('reads a %s page in index order, without sorting', async (_, listPage) => {
  const { database } = await startDatabase();
  const planSteps: unknown[] = [];

  await database.read(async (sql) => {
    async function execute(statement: string, parameters?: readonly SqlValue[]) {
      const rows = await sql.execute(`EXPLAIN QUERY PLAN ${statement}`, parameters);
      planSteps.push(...rows.map((row) => row.detail));
      return [];
    }
    await listPage({ execute });
  });

  expect(planSteps.join('\n')).toContain('USING INDEX');
  expect(planSteps.join('\n')).not.toContain('TEMP B-TREE');
});
