import { createTemporaryFile, type FakeDisk } from '../../../dev/fakes/fake-disk';
import { createFakePhone, type FakePhone } from '../../../tests/support/fake-phone';
import { toCalendarDate } from '../../domain/trips/calendar-date';
import type { Trip } from '../../domain/trips/trip';
import { createDatabaseClient, type DatabaseClient } from '../database-client';
import type { CapturedMedia } from '../media-files';
import { createMediaStore } from '../media-store';
import { activateTrip, endTrip, upsertTrip } from '../trips';

/** Starts a client over `phone`, or over a new one. A later client replaces its connection. */
export async function startDatabase(existingPhone?: FakePhone) {
  const phone = existingPhone ?? (await createFakePhone());
  const database = createDatabaseClient(phone.services);
  database.start();
  await Promise.allSettled([database.read(async () => undefined)]);
  return { ...phone, database, mediaStore: createMediaStore(database, phone.services.files) };
}

export function buildTrip(overrides: Partial<Trip> = {}): Trip {
  return {
    id: 'trip',
    title: 'Ridge walk',
    startDate: toCalendarDate(Date.now()),
    endDate: null,
    expectedReturnTime: null,
    notes: '',
    status: 'active',
    createdAt: 0,
    ...overrides,
  };
}

export async function seedTrip(database: DatabaseClient, overrides: Partial<Trip> = {}) {
  const trip = buildTrip(overrides);
  await database.write(async (sql) => {
    await upsertTrip(sql, trip.id, trip, trip.createdAt);
    if (trip.status === 'active') await activateTrip(sql, trip.id, trip.startDate);
    if (trip.status === 'ended') await endTrip(sql, trip.id, trip.startDate);
  });
}

export function capturePhoto(disk: FakeDisk, id: string, tripId = 'trip'): CapturedMedia {
  return {
    tripId,
    temporaryUri: createTemporaryFile(disk, 'jpg', `data:image/jpeg,${id}`),
    entry: { kind: 'photo', id, occurredAt: Date.now() },
  };
}

export function captureClip(disk: FakeDisk, id: string, tripId = 'trip'): CapturedMedia {
  return {
    tripId,
    temporaryUri: createTemporaryFile(disk, 'm4a', 'data:audio/mp4,10000'),
    entry: { kind: 'voice', id, occurredAt: Date.now(), durationSec: 10, levels: [20, 80] },
  };
}

/** The first column of `statement`, read past the client. */
export function selectColumn(disk: FakeDisk, statement: string) {
  return disk.database.exec(statement)[0]?.values.map((row) => row[0]) ?? [];
}

/** Resolves when the fakes, which use only promises, have no work left. Needs real timers. */
export function waitForIdle() {
  return new Promise((resolve) => setImmediate(resolve));
}
