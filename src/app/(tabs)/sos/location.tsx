export { LocationScreen as default } from '../../../features/sos/location/location-screen';
