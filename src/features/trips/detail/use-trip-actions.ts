import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Route from 'lucide-react-native/icons/route';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';

import { goBack } from '../../../common/screen/go-back';
import { useDatabase, useMediaStore } from '../../../database/database-context';
import { activateTrip, endTrip } from '../../../database/trips';
import { toCalendarDate } from '../../../domain/trips/calendar-date';
import type { Trip } from '../../../domain/trips/trip';
import type { TripAction } from '../../../domain/trips/trip-actions';
import { useServices } from '../../../services/services-context';
import { openTripForm, openTripPlan } from '../trip-routes';
import { useConfirmActivation } from '../use-confirm-activation';
import type { RunWrite } from '../use-write-action';
import type { MenuAction } from './action-menu';

export type TripActions = Record<TripAction | 'edit' | 'delete', MenuAction>;

export function useTripActions(trip: Trip, runWrite: RunWrite): TripActions {
  const { alerts } = useServices();
  const database = useDatabase();
  const mediaStore = useMediaStore();
  const confirmActivation = useConfirmActivation();

  async function requestActivation(): Promise<void> {
    await runWrite('The trip was not made active', async () => {
      if (!(await confirmActivation(trip.title))) return 'canceled';
      await database.write((sql) => activateTrip(sql, trip.id, toCalendarDate(Date.now())));
      return 'saved';
    });
  }

  async function requestEnd(): Promise<void> {
    const isConfirmed = await alerts.confirm({
      title: `End “${trip.title}”?`,
      message: 'Its log is kept. If someone has your trip plan, tell them you are safe.',
      confirmLabel: 'End trip',
    });
    if (!isConfirmed) return;
    await runWrite('The trip was not ended', () =>
      database.write((sql) => endTrip(sql, trip.id, toCalendarDate(Date.now()))),
    );
  }

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await alerts.confirm({
      title: `Delete “${trip.title}”?`,
      message: 'Its notes, photos and voice notes will be deleted too. You cannot undo this.',
      confirmLabel: 'Delete trip',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (await runWrite('The trip was not deleted', () => mediaStore.deleteTrip(trip.id))) goBack();
  }

  return {
    edit: { label: 'Edit trip', icon: Pencil, tone: 'green', onPress: () => openTripForm(trip.id) },
    activate: { label: 'Make active', icon: Route, tone: 'green', onPress: requestActivation },
    sharePlan: {
      label: 'Share trip plan',
      icon: Share,
      tone: 'blue',
      onPress: () => openTripPlan(trip.id),
    },
    end: { label: 'End trip', icon: Flag, tone: 'amber', onPress: requestEnd },
    delete: { label: 'Delete trip', icon: Trash, tone: 'red', onPress: requestDeletion },
  };
}
