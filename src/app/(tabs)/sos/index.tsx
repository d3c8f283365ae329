export { SosHubScreen as default } from '../../../features/sos/sos-hub-screen';
