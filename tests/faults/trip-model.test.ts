import fc from 'fast-check';

import type { FakeDisk } from '../../dev/fakes/fake-disk';
import {
  captureClip,
  capturePhoto,
  seedTrip,
  selectColumn,
} from '../../src/database/test-support/trip-builders';
import { insertEntry } from '../../src/database/trip-entries';
import { activateTrip, endTrip } from '../../src/database/trips';
import { recordUsageEvent } from '../../src/database/usage-events';
import { toCalendarDate } from '../../src/domain/trips/calendar-date';
import type { TripStatus } from '../../src/domain/trips/trip';
import { createFakePhone } from '../support/fake-phone';
import { launchApp } from './fault-injection';

const FUTURE_DATE = '2999-01-01';

interface ModelTrip {
  id: string;
  status: TripStatus;
  isDue: boolean;
  entries: { id: string; hasFile: boolean }[];
  hasUsageEvent: boolean;
}

/** The model's trips are in the order of creation. */
interface Step {
  app: Awaited<ReturnType<typeof launchApp>>;
  trips: ModelTrip[];
  stepIndex: number;
}

async function createTrip({ app, trips, stepIndex }: Step, isDue: boolean) {
  const id = `trip-${stepIndex}`;
  const startDate = isDue ? toCalendarDate(Date.now()) : FUTURE_DATE;
  await seedTrip(app.database, { id, status: 'planned', startDate, createdAt: stepIndex });
  trips.push({ id, status: 'planned', isDue, entries: [], hasUsageEvent: false });
}

const APP_OPERATIONS = {
  createDueTrip: (step: Step) => createTrip(step, true),
  createFutureTrip: (step: Step) => createTrip(step, false),
  async recordToolUsage({ app, trips, stepIndex }: Step) {
    await app.database.write((sql) =>
      recordUsageEvent(sql, `usage-${stepIndex}`, { targetType: 'tool', targetId: 'compass' }, 0),
    );
    const activeTrip = trips.find((trip) => trip.status === 'active');
    if (activeTrip) activeTrip.hasUsageEvent = true;
  },
  async restartApp(step: Step) {
    step.app = await launchApp(step.app.disk);
    const dueTrip = step.trips.findLast((trip) => trip.status === 'planned' && trip.isDue);
    if (dueTrip && !step.trips.some((trip) => trip.status === 'active')) dueTrip.status = 'active';
  },
};

async function addMedia({ app, stepIndex }: Step, trip: ModelTrip, capture: typeof capturePhoto) {
  const id = `entry-${stepIndex}`;
  await app.mediaStore.saveMedia([capture(app.disk, id, trip.id)]);
  trip.entries.push({ id, hasFile: true });
}

const TRIP_OPERATIONS = {
  async activateTrip({ app, trips }: Step, trip: ModelTrip) {
    await app.database.write((sql) => activateTrip(sql, trip.id, toCalendarDate(Date.now())));
    for (const otherTrip of trips) if (otherTrip.status === 'active') otherTrip.status = 'ended';
    trip.status = 'active';
  },
  async endTrip({ app }: Step, trip: ModelTrip) {
    await app.database.write((sql) => endTrip(sql, trip.id, toCalendarDate(Date.now())));
    trip.status = 'ended';
  },
  async deleteTrip({ app, trips }: Step, trip: ModelTrip) {
    await app.mediaStore.deleteTrip(trip.id);
    trips.splice(trips.indexOf(trip), 1);
  },
  async addNote({ app, stepIndex }: Step, trip: ModelTrip) {
    const id = `entry-${stepIndex}`;
    await app.database.write((sql) =>
      insertEntry(sql, trip.id, { kind: 'text', id, text: 'Note', occurredAt: stepIndex }),
    );
    trip.entries.push({ id, hasFile: false });
  },
  addPhoto: (step: Step, trip: ModelTrip) => addMedia(step, trip, capturePhoto),
  addClip: (step: Step, trip: ModelTrip) => addMedia(step, trip, captureClip),
  async deleteOldestEntry({ app }: Step, trip: ModelTrip) {
    const entry = trip.entries.shift();
    if (entry) await app.mediaStore.deleteEntry(entry.id);
  },
};

function readStorage(disk: FakeDisk) {
  return {
    trips: selectColumn(disk, "SELECT id || ':' || status FROM trips").sort(),
    entries: selectColumn(disk, "SELECT trip_id || ':' || id FROM trip_entries").sort(),
    usageTripIds: selectColumn(disk, 'SELECT trip_id FROM usage_events').sort(),
    fileEntryIds: [...disk.files.keys()].map((path) => /entry-\d+/.exec(path)?.[0]).sort(),
  };
}

function getExpectedStorage(trips: ModelTrip[]) {
  const fileEntries = trips.flatMap((trip) => trip.entries).filter((entry) => entry.hasFile);
  return {
    trips: trips.map((trip) => `${trip.id}:${trip.status}`).sort(),
    entries: trips.flatMap((trip) => trip.entries.map((entry) => `${trip.id}:${entry.id}`)).sort(),
    usageTripIds: trips.flatMap((trip) => (trip.hasUsageEvent ? [trip.id] : [])).sort(),
    fileEntryIds: fileEntries.map((entry) => entry.id).sort(),
  };
}

const operationArbitrary = fc.record({
  operation: fc.constantFrom(...Object.entries({ ...APP_OPERATIONS, ...TRIP_OPERATIONS })),
  tripIndex: fc.nat(5),
});

test('storage matches a model after each of a random sequence of trip operations', async () => {
  const sequences = fc.array(operationArbitrary, { maxLength: 40, size: 'max' });

  await fc.assert(
    fc.asyncProperty(sequences, async (sequence) => {
      const { disk } = await createFakePhone();
      const step: Step = { app: await launchApp(disk), trips: [], stepIndex: 0 };
      for (const { operation, tripIndex } of sequence) {
        const [operationName, runOperation] = operation;
        const trip = step.trips[tripIndex % step.trips.length];
        if (operationName in TRIP_OPERATIONS && !trip) continue;
        step.stepIndex += 1;
        await runOperation(step, trip);
        expect(readStorage(disk)).toEqual(getExpectedStorage(step.trips));
      }
    }),
    { seed: 20270111, numRuns: 60 },
  );
});
