import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { logStorageFailure } from '../../database/log-storage-failure';
import type { Services } from '../../services/services';
import type { CareLog } from './care-log';
import {
  listRunningTimers,
  timerRecordsSchema,
  type RunningTimer,
  type TimerRecords,
} from './running-timers';
import { createStorageSync, type StorageState } from './storage-sync';
import { createTimerAlarm } from './timer-alarm';

const RECORDS_PATH = 'care-timers.json';
const EMPTY_RECORDS: TimerRecords = { manualStarts: {}, stopTimes: {} };
const recordsFileSchema = v.pipe(v.string(), v.parseJson(), timerRecordsSchema);

interface CareTimersState {
  records: TimerRecords;
  runningTimers: readonly RunningTimer[];
}

export interface CareTimers {
  state: StoreApi<CareTimersState>;
  storage: StorageState;
  /** Starts or restarts a timer whose step has no care event. */
  startTimer(timerId: string, guideId: string): void;
  stopTimer(timer: RunningTimer): void;
  clearTimers(): void;
  start(): () => void;
}

export function createCareTimers(services: Services, log: CareLog): CareTimers {
  const state = createStore<CareTimersState>(() => ({ records: EMPTY_RECORDS, runningTimers: [] }));
  const alarm = createTimerAlarm(services);
  const sync = createStorageSync({
    loadData: loadRecords,
    saveData: () =>
      services.files.writeText(RECORDS_PATH, JSON.stringify(state.getState().records)),
    onFailure: (error) => logStorageFailure('Synchronizing the care timers', error),
  });
  let refreshTimer: ReturnType<typeof setTimeout> | undefined;

  async function loadRecords(): Promise<void> {
    const result = v.safeParse(recordsFileSchema, await services.files.readText(RECORDS_PATH));
    if (!result.success) return;
    const { manualStarts, stopTimes } = state.getState().records;
    refreshTimers({
      manualStarts: { ...result.output.manualStarts, ...manualStarts },
      stopTimes: { ...result.output.stopTimes, ...stopTimes },
    });
  }

  function refreshTimers(records = state.getState().records): void {
    const now = Date.now();
    const runningTimers = listRunningTimers(log.state.getState(), records, now);
    state.setState({ records, runningTimers });
    // Until the timer file is read, a stopped timer cannot be distinguished from an overdue one.
    const { isLoaded, hasFailed } = sync.state.getState();
    if (isLoaded || hasFailed) alarm.updateTimers(runningTimers, now);

    clearTimeout(refreshTimer);
    const changeTimes = runningTimers
      .flatMap(({ dueAt, expiresAt }) => (dueAt === null ? [expiresAt] : [dueAt, expiresAt]))
      .filter((time) => time > now);
    if (changeTimes.length === 0) return;
    refreshTimer = setTimeout(() => refreshTimers(), Math.min(...changeTimes) - now);
  }

  function commitChange(change: Partial<TimerRecords>): void {
    refreshTimers({ ...state.getState().records, ...change });
    sync.markChanged();
  }

  return {
    state,
    storage: sync.state,
    startTimer(timerId, guideId) {
      const { manualStarts } = state.getState().records;
      commitChange({
        manualStarts: { ...manualStarts, [timerId]: { guideId, startedAt: Date.now() } },
      });
    },
    stopTimer({ eventId, definition }) {
      const { manualStarts, stopTimes } = state.getState().records;
      if (eventId !== null) {
        return commitChange({ stopTimes: { ...stopTimes, [eventId]: Date.now() } });
      }
      const otherStarts = Object.entries(manualStarts).filter(([id]) => id !== definition.id);
      commitChange({ manualStarts: Object.fromEntries(otherStarts) });
    },
    clearTimers: () => commitChange(EMPTY_RECORDS),
    start() {
      const stopFunctions = [
        sync.start(),
        sync.state.subscribe(() => refreshTimers()),
        log.state.subscribe(() => refreshTimers()),
        services.appState.subscribe(() => refreshTimers()),
        () => clearTimeout(refreshTimer),
        alarm.release,
      ];
      return () => stopFunctions.forEach((stop) => stop());
    },
  };
}
