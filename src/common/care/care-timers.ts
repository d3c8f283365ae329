import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '../../services/services';
import type { CareLog } from './care-log';
import {
  getExpiryTime,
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
    name: 'Synchronizing the care timers',
    load: loadRecords,
    save: () => services.files.writeText(RECORDS_PATH, JSON.stringify(state.getState().records)),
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
    alarm.updateTimers(runningTimers);

    const nextChangeAt = Math.min(
      ...runningTimers.map((timer) =>
        timer.dueAt === null || timer.isDue ? getExpiryTime(timer) : timer.dueAt,
      ),
    );
    clearTimeout(refreshTimer);
    if (nextChangeAt < Infinity)
      refreshTimer = setTimeout(() => refreshTimers(), nextChangeAt - now);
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
        log.state.subscribe(() => refreshTimers()),
        services.appState.subscribe(() => refreshTimers()),
        () => clearTimeout(refreshTimer),
        alarm.release,
      ];
      return () => stopFunctions.forEach((stop) => stop());
    },
  };
}
