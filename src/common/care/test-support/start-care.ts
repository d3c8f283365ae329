import type { DeviceSettings } from '../../../../dev/fakes/device-settings';
import type { FakeDisk } from '../../../../dev/fakes/fake-disk';
import { createFakePhone, type FakePhone } from '../../../../tests/support/fake-phone';
import { createDatabaseClient } from '../../../database/database-client';
import { createCareStore } from '../care-store';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const START_TIME = new Date(2027, 4, 1, 18, 0).getTime();

export async function advanceTime(durationMs = 0) {
  await jest.advanceTimersByTimeAsync(durationMs);
}

export function installFakeClock() {
  beforeEach(() => {
    jest.useFakeTimers({ now: START_TIME });
  });
  afterEach(() => {
    jest.clearAllTimers();
    jest.useRealTimers();
    jest.restoreAllMocks();
  });
}

export async function startCare(settings: Partial<DeviceSettings> = {}, disk?: FakeDisk) {
  return startCareOnPhone(await createFakePhone(settings, disk));
}

/** Starts a care store over the fakes and real SQL. Requires `installFakeClock`. */
export async function startCareOnPhone(phone: FakePhone) {
  const database = createDatabaseClient(phone.services);
  const care = createCareStore(phone.services, database);
  const stopFunctions = [database.start(), care.start()];
  await advanceTime();

  return {
    ...phone,
    ...care,
    database,
    listCurrentEvents: () => care.log.state.getState().currentIncident?.events ?? [],
    listEarlierIncidents: () => care.log.state.getState().earlierIncidents,
    listTimers: () => care.timers.state.getState().runningTimers,
    listSoundTimes: (soundName: string) =>
      phone.device.log.playedSounds
        .filter(({ name }) => name === soundName)
        .map(({ atMs }) => atMs),
    async selectRows(statement: string) {
      await advanceTime();
      return database.read((sql) => sql.execute(statement));
    },
    /** Restarts the app over the same disk, with working storage. */
    async restart(downtimeMs = 0) {
      await advanceTime();
      stopFunctions.forEach((stop) => stop());
      await advanceTime(downtimeMs);
      return startCare({}, phone.disk);
    },
  };
}

export async function startWithTourniquet(...parameters: Parameters<typeof startCare>) {
  const care = await startCare(...parameters);
  care.log.recordEvent('tourniquetApplied', 'fa-bleeding');
  await advanceTime();
  return care;
}

export function getFirst<Item>(items: readonly Item[]): Item {
  const [item] = items;
  if (item === undefined) throw new Error('getFirst: items is empty');
  return item;
}
