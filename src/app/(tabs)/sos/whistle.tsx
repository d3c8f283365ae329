export { WhistleScreen as default } from '../../../features/sos/distress/whistle-screen';
