export { MorseScreen as default } from '../../../features/sos/morse/morse-screen';
