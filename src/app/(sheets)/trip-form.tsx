export { TripFormSheet as default } from '../../features/trips/forms/trip-form-sheet';
