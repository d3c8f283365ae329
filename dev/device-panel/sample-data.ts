import { addDays } from 'date-fns/addDays';

import { insertContact } from '../../src/database/contacts';
import { createDatabaseClient } from '../../src/database/database-client';
import { insertMediaEntry } from '../../src/database/media-files';
import { updateProfile } from '../../src/database/profile';
import type { SqlExecutor } from '../../src/database/sql';
import { insertEntry } from '../../src/database/trip-entries';
import { activateTrip, endTrip, findTrip, upsertTrip } from '../../src/database/trips';
import { recordUsageEvent } from '../../src/database/usage-events';
import { parseCalendarDate, toCalendarDate } from '../../src/domain/trips/calendar-date';
import { summarizeLevels } from '../../src/domain/trips/waveform';
import type { Services } from '../../src/services/services';
import { createClipContent } from '../fakes/fake-audio';
import { createTemporaryFile, type FakeDisk } from '../fakes/fake-disk';
import { createSamplePhoto } from './sample-photo';
import {
  SAMPLE_CONTACTS,
  SAMPLE_PROFILE,
  SAMPLE_TRIPS,
  type SampleEvent,
  type SampleTrip,
} from './sample-records';

interface SampleContext {
  sql: SqlExecutor;
  services: Services;
  disk: FakeDisk;
}

function getRelativeDate(dayOffset: number): string {
  return toCalendarDate(addDays(Date.now(), dayOffset));
}

/** Today's times are scaled into the part of the day that has passed, so none is in the future. */
function getEventTime({ dayOffset, time }: SampleEvent): number {
  const calendarDate = getRelativeDate(dayOffset);
  const eventAt = parseCalendarDate(calendarDate, time).getTime();
  if (dayOffset < 0) return eventAt;
  const dayStartAt = parseCalendarDate(calendarDate, '00:00').getTime();
  const latestEventAt = parseCalendarDate(calendarDate, '12:00').getTime();
  const scale = Math.min(1, (Date.now() - dayStartAt) / (latestEventAt - dayStartAt));
  return Math.floor(dayStartAt + (eventAt - dayStartAt) * scale);
}

function createSpeechLevels(durationSec: number): number[] {
  const levels = Array.from({ length: 28 }, (_, index) =>
    Math.abs(Math.sin(index * 0.9 + durationSec) * Math.cos(index * 0.23)),
  );
  return summarizeLevels(levels);
}

async function insertEvent(
  context: SampleContext,
  tripId: string,
  event: SampleEvent,
): Promise<void> {
  const { sql, services, disk } = context;
  const item = { id: services.ids.createUuid(), occurredAt: getEventTime(event) };
  switch (event.kind) {
    case 'text':
      return insertEntry(sql, tripId, { ...item, kind: 'text', text: event.text });
    case 'usage':
      return recordUsageEvent(sql, item.id, event.target, item.occurredAt);
    case 'photo':
      return insertMediaEntry(sql, services.files, {
        tripId,
        temporaryUri: createTemporaryFile(disk, 'jpg', createSamplePhoto(disk.files.size)),
        entry: { ...item, kind: 'photo' },
      });
    case 'voice': {
      const { durationSec } = event;
      return insertMediaEntry(sql, services.files, {
        tripId,
        temporaryUri: createTemporaryFile(disk, 'm4a', createClipContent(durationSec * 1000)),
        entry: { ...item, kind: 'voice', durationSec, levels: createSpeechLevels(durationSec) },
      });
    }
  }
}

async function insertSampleTrip(context: SampleContext, trip: SampleTrip): Promise<void> {
  const { sql } = context;
  const today = getRelativeDate(0);
  const dates = {
    startDate: getRelativeDate(trip.startDayOffset),
    endDate: getRelativeDate(trip.endDayOffset),
  };
  await upsertTrip(sql, trip.id, { ...trip, ...dates }, Date.now());
  if (trip.status === 'planned') return;
  // Usage events are written only to the active trip.
  await activateTrip(sql, trip.id, today);
  for (const event of trip.events) await insertEvent(context, trip.id, event);
  if (trip.status === 'ended') await endTrip(sql, trip.id, today);
}

/** Adds the sample records once, through a connection that replaces the running app's. */
export async function insertSampleData(services: Services, disk: FakeDisk): Promise<void> {
  const database = createDatabaseClient(services);
  database.start();
  await database.write(async (sql) => {
    for (const trip of SAMPLE_TRIPS) {
      if (await findTrip(sql, trip.id)) return;
    }
    await updateProfile(sql, SAMPLE_PROFILE);
    for (const contact of SAMPLE_CONTACTS) {
      await insertContact(sql, services.ids.createUuid(), contact, Date.now());
    }
    for (const trip of SAMPLE_TRIPS) await insertSampleTrip({ sql, services, disk }, trip);
  });
}
