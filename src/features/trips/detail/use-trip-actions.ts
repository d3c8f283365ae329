import { useDatabase, useMediaStore } from '../../../database/database-context';
import { activateTrip, endTrip } from '../../../database/trips';
import { toCalendarDate } from '../../../domain/trips/calendar-date';
import type { Trip } from '../../../domain/trips/trip';
import { useServices } from '../../../services/services-context';
import { useConfirmActivation } from '../use-confirm-activation';
import type { RunWrite } from '../use-write-action';

export interface TripActions {
  activate: () => Promise<void>;
  end: () => Promise<void>;
  /** Resolves to whether the trip is gone. */
  delete: () => Promise<boolean>;
}

export function useTripActions(trip: Trip, runWrite: RunWrite): TripActions {
  const { alerts } = useServices();
  const database = useDatabase();
  const mediaStore = useMediaStore();
  const confirmActivation = useConfirmActivation();

  return {
    async activate() {
      await runWrite('The trip was not made active', async () => {
        if (!(await confirmActivation(trip.title))) return;
        await database.write((sql) => activateTrip(sql, trip.id, toCalendarDate(Date.now())));
      });
    },
    async end() {
      const isConfirmed = await alerts.confirm({
        title: `End “${trip.title}”?`,
        message: 'Its log is kept. If someone has your trip plan, tell them you are safe.',
        confirmLabel: 'End trip',
      });
      if (!isConfirmed) return;
      await runWrite('The trip was not ended', () =>
        database.write((sql) => endTrip(sql, trip.id, toCalendarDate(Date.now()))),
      );
    },
    async delete() {
      const isConfirmed = await alerts.confirm({
        title: `Delete “${trip.title}”?`,
        message: 'Its notes, photos and voice notes will be deleted too. You cannot undo this.',
        confirmLabel: 'Delete trip',
        isDestructive: true,
      });
      if (!isConfirmed) return false;
      return runWrite('The trip was not deleted', () => mediaStore.deleteTrip(trip.id));
    },
  };
}
