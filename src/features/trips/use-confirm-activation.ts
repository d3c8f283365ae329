import { useDatabase } from '../../database/database-context';
import { findActiveTrip } from '../../database/trips';
import { useServices } from '../../services/services-context';

/** Returns a function that resolves to `true` when no trip is active or the user agrees to end it. */
export function useConfirmActivation(): (tripTitle: string) => Promise<boolean> {
  const database = useDatabase();
  const { alerts } = useServices();
  return async (tripTitle) => {
    const activeTrip = await database.read(findActiveTrip);
    if (!activeTrip) return true;
    return alerts.confirm({
      title: `End “${activeTrip.title}”?`,
      message: `Only one trip can be active. “${tripTitle}” will become your active trip.`,
      confirmLabel: 'End and switch',
    });
  };
}
