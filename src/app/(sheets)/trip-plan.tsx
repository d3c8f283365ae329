export { TripPlanSheet as default } from '../../features/trips/forms/trip-plan-sheet';
