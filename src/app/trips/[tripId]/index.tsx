export { TripDetailScreen as default } from '../../../features/trips/detail/trip-detail-screen';
