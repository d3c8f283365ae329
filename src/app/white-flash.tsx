export { WhiteFlashScreen as default } from '../features/sos/white-flash-screen';
