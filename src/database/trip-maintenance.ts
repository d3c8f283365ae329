import { toCalendarDate } from '../domain/trips/calendar-date';
import type { Services } from '../services/services';
import type { DatabaseClient } from './database-client';
import { logStorageFailure } from './log-storage-failure';
import { deleteOrphanFiles } from './media-files';
import { activateDueTrip } from './trips';

/**
 * Activates a due trip at launch and on each return to the foreground, and deletes orphan files at
 * launch. Returns a function that stops it.
 */
export function startTripMaintenance(
  database: DatabaseClient,
  { appState, files, toasts }: Pick<Services, 'appState' | 'files' | 'toasts'>,
): () => void {
  let isStopped = false;

  async function activateTripIfDue(): Promise<void> {
    try {
      const today = toCalendarDate(Date.now());
      const wasActivated = await database.write((sql) => activateDueTrip(sql, today));
      if (wasActivated) toasts.showToast('Your trip is now active');
    } catch (error) {
      logStorageFailure('activateDueTrip', error);
    }
  }

  async function runLaunchTasks(): Promise<void> {
    await activateTripIfDue();
    if (!isStopped) await deleteOrphanFiles(database, files);
  }

  const unsubscribeFromDatabase = database.onReady(() => void runLaunchTasks());
  const unsubscribeFromAppState = appState.subscribe((visibility) => {
    const isReady = database.state.getState().status === 'ready';
    if (visibility === 'foreground' && isReady) void activateTripIfDue();
  });

  return () => {
    isStopped = true;
    unsubscribeFromDatabase();
    unsubscribeFromAppState();
  };
}
