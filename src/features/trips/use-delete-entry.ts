import { useCallback } from 'react';

import { useMediaStore } from '../../database/database-context';
import { useServices } from '../../services/services-context';
import type { RunWrite } from './use-write-action';

type EntryName = 'note' | 'photo' | 'voice note';

/** Returns a stable function that confirms, deletes, and resolves to whether the entry is gone. */
export function useDeleteEntry(
  entryName: EntryName,
  runWrite: RunWrite,
): (entryId: string) => Promise<boolean> {
  const { alerts } = useServices();
  const mediaStore = useMediaStore();
  return useCallback(
    async (entryId) => {
      const isConfirmed = await alerts.confirm({
        title: `Delete this ${entryName}?`,
        message: 'It will be removed from this trip. You cannot undo this.',
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (!isConfirmed) return false;
      return runWrite(`The ${entryName} was not deleted`, () => mediaStore.deleteEntry(entryId));
    },
    [alerts, entryName, mediaStore, runWrite],
  );
}
