import { useCallback } from 'react';

import { useDatabase } from '../../database/database-context';
import { logStorageFailure } from '../../database/log-storage-failure';
import { recordUsageEvent } from '../../database/usage-events';
import type { UsageTarget } from '../../domain/usage-target';
import { useServices } from '../../services/services-context';

/** Returns a stable function that writes a usage event to the active trip. It never throws. */
export function useRecordUsage(): (target: UsageTarget) => void {
  const database = useDatabase();
  const { ids } = useServices();
  return useCallback(
    (target) => {
      const now = Date.now();
      database
        .write((sql) => recordUsageEvent(sql, ids.createUuid(), target, now))
        .catch((error: unknown) => {
          // A database that failed to open is reported by the screens that need it.
          const isReady = database.state.getState().status === 'ready';
          if (isReady) logStorageFailure('recordUsageEvent', error);
        });
    },
    [database, ids],
  );
}
