import { router } from 'expo-router';

export function openTrip(tripId: string): void {
  router.navigate(`/trips/${tripId}`);
}

/** Without `tripId`, the form creates a trip. */
export function openTripForm(tripId?: string): void {
  router.navigate({ pathname: '/trip-form', params: tripId ? { tripId } : {} });
}

export function openTripPlan(tripId: string): void {
  router.navigate({ pathname: '/trip-plan', params: { tripId } });
}

export function openNewNote(tripId: string): void {
  router.navigate({ pathname: '/trip-note', params: { tripId } });
}

export function openNote(entryId: string): void {
  router.navigate({ pathname: '/trip-note', params: { entryId } });
}

export function openPhoto(tripId: string, entryId: string): void {
  router.navigate(`/trips/${tripId}/photos/${entryId}`);
}
