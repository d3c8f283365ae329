export { SosHubScreen as default } from '../../../features/sos/hub/sos-hub-screen';
