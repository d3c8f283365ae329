export { CompassScreen as default } from '../../../features/sos/compass/compass-screen';
