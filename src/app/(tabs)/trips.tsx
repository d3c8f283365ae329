export { TripsScreen as default } from '../../features/trips/list/trips-screen';
