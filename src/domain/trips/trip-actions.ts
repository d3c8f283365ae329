import type { Trip } from './trip';

export type TripAction = 'activate' | 'sharePlan' | 'end';

/** The actions that the trip's status permits. */
export function listAvailableActions({ status }: Trip): TripAction[] {
  if (status === 'planned') return ['activate', 'sharePlan'];
  return status === 'active' ? ['sharePlan', 'end'] : ['activate'];
}

/** The available actions that are likely next on `today`, and so are shown outside the menu. */
export function listSuggestedActions(trip: Trip, today: string): TripAction[] {
  if (trip.status === 'planned') return listAvailableActions(trip);
  if (trip.status === 'ended') return [];
  const actions: TripAction[] = [];
  if (today <= trip.startDate) actions.push('sharePlan');
  if (trip.endDate !== null && today >= trip.endDate) actions.push('end');
  return actions;
}
