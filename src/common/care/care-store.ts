import type { DatabaseClient } from '../../database/database-client';
import type { Services } from '../../services/services';
import { createCareLog, type CareLog } from './care-log';
import { createCareTimers, type CareTimers } from './care-timers';
import { createMetronome, type Metronome } from './metronome';

/** The first aid state that outlives a screen. All of it works without storage. */
export interface CareStore {
  log: CareLog;
  timers: CareTimers;
  metronome: Metronome;
  /** Closes the open incidents, and stops the timers and the metronome. */
  endEmergency(): void;
  start(): () => void;
}

export function createCareStore(services: Services, database: DatabaseClient): CareStore {
  const log = createCareLog(services, database);
  const timers = createCareTimers(services, log);
  const metronome = createMetronome(services, log);
  return {
    log,
    timers,
    metronome,
    endEmergency() {
      metronome.stopBeat();
      log.closeAllIncidents();
      timers.clearTimers();
    },
    start() {
      const stopFunctions = [timers, log, metronome].map((store) => store.start());
      return () => stopFunctions.forEach((stop) => stop());
    },
  };
}
