import type { FakeDisk } from '../../dev/fakes/fake-disk';
import { createDatabaseClient } from '../../src/database/database-client';
import { SCHEMA_VERSION } from '../../src/database/migrations/migrate';
import {
  captureClip,
  capturePhoto,
  seedTrip,
  selectColumn,
  startDatabase,
  waitForIdle,
} from '../../src/database/test-support/trip-builders';
import { activateTrip } from '../../src/database/trips';
import { createFakePhone } from '../support/fake-phone';
import { createFaultyPhone, FAULT_KINDS, launchApp, type FaultKind } from './fault-injection';

type App = Awaited<ReturnType<typeof startDatabase>>;

const INITIAL_ROWS = {
  trips: ['first:active', 'second:planned'],
  entries: ['clip', 'other-photo', 'photo'],
};

const FLOWS = [
  {
    name: 'adding a photo',
    run: ({ mediaStore, disk }: App) =>
      mediaStore.saveMedia([capturePhoto(disk, 'saved', 'first')]),
    expectedRows: { ...INITIAL_ROWS, entries: [...INITIAL_ROWS.entries, 'saved'] },
  },
  {
    name: 'saving a voice clip',
    run: ({ mediaStore, disk }: App) => mediaStore.saveMedia([captureClip(disk, 'saved', 'first')]),
    expectedRows: { ...INITIAL_ROWS, entries: [...INITIAL_ROWS.entries, 'saved'] },
  },
  {
    name: 'deleting an entry',
    run: ({ mediaStore }: App) => mediaStore.deleteEntry('photo'),
    expectedRows: { ...INITIAL_ROWS, entries: ['clip', 'other-photo'] },
  },
  {
    name: 'deleting a trip',
    run: ({ mediaStore }: App) => mediaStore.deleteTrip('first'),
    expectedRows: { trips: ['second:planned'], entries: ['other-photo'] },
  },
  {
    name: 'switching the active trip',
    run: ({ database }: App) => database.write((sql) => activateTrip(sql, 'second', '2027-01-01')),
    expectedRows: { ...INITIAL_ROWS, trips: ['first:ended', 'second:active'] },
  },
];

function readRows(disk: FakeDisk) {
  return {
    trips: selectColumn(disk, "SELECT id || ':' || status FROM trips ORDER BY id"),
    entries: selectColumn(disk, 'SELECT id FROM trip_entries ORDER BY id'),
  };
}

async function seedRows({ database, disk, mediaStore }: App) {
  await seedTrip(database, { id: 'first' });
  await seedTrip(database, { id: 'second', status: 'planned', startDate: '2999-01-01' });
  await mediaStore.saveMedia([
    capturePhoto(disk, 'photo', 'first'),
    captureClip(disk, 'clip', 'first'),
    capturePhoto(disk, 'other-photo', 'second'),
  ]);
}

/** Runs the flow once for each of its operations, with the fault at that operation. */
async function runWithEachFault(run: (app: App) => Promise<unknown>, faultKind: FaultKind) {
  const runs: { app: App; wasAcknowledged: boolean }[] = [];
  for (let operationIndex = 0; ; operationIndex += 1) {
    const faulty = createFaultyPhone(await createFakePhone());
    const app = await startDatabase(faulty.phone);
    await seedRows(app);
    faulty.scheduleFault(faultKind, operationIndex);
    let wasAcknowledged = false;
    void Promise.allSettled([run(app)]).then(([result]) => {
      wasAcknowledged = result.status === 'fulfilled' && result.value !== false;
    });
    await waitForIdle();
    if (!faulty.wasFaultInjected()) return runs;
    runs.push({ app, wasAcknowledged });
  }
}

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
});

describe.each(FAULT_KINDS)('with a %s each operation', (faultKind) => {
  test.each(FLOWS)(
    '$name leaves the new rows, or the old rows if it was not acknowledged',
    async (flow) => {
      const runs = await runWithEachFault(flow.run, faultKind);

      expect(runs.length).toBeGreaterThan(4);
      for (const { app, wasAcknowledged } of runs) {
        await launchApp(app.disk);
        const allowedRows = wasAcknowledged
          ? [flow.expectedRows]
          : [flow.expectedRows, INITIAL_ROWS];
        expect(allowedRows).toContainEqual(readRows(app.disk));
      }
    },
  );

  test.each(FLOWS)('$name leaves exactly the referenced files after a restart', async (flow) => {
    for (const { app } of await runWithEachFault(flow.run, faultKind)) {
      const { disk } = await launchApp(app.disk);

      const referencedPaths = selectColumn(disk, 'SELECT file_path FROM trip_entries');
      expect([...disk.files.keys()].sort()).toEqual(referencedPaths.sort());
    }
  });

  test('the migration completes at the next launch', async () => {
    const listSchema = (disk: FakeDisk) => selectColumn(disk, 'SELECT sql FROM sqlite_master');
    const expectedSchema = listSchema((await startDatabase()).disk);
    let operationIndex = 0;

    for (; ; operationIndex += 1) {
      const faulty = createFaultyPhone(await createFakePhone());
      faulty.scheduleFault(faultKind, operationIndex);
      createDatabaseClient(faulty.phone.services).start();
      await waitForIdle();
      if (!faulty.wasFaultInjected()) break;

      const { disk } = await launchApp(faulty.phone.disk);

      expect(listSchema(disk)).toEqual(expectedSchema);
      expect(selectColumn(disk, 'PRAGMA user_version')).toEqual([SCHEMA_VERSION]);
    }
    expect(operationIndex).toBeGreaterThan(expectedSchema.filter(Boolean).length);
  });
});

describe.each(['failure before', 'failure after'] as const)(
  'after a %s each operation',
  (faultKind) => {
    test.each(FLOWS.slice(0, 2))('a retry completes $name', async (flow) => {
      for (const { app } of await runWithEachFault(flow.run, faultKind)) {
        await app.mediaStore.retryFailedSaves();

        expect(readRows(app.disk)).toEqual(flow.expectedRows);
        expect(app.disk.files.size).toBe(flow.expectedRows.entries.length);
      }
    });
  },
);
