export { StrobeScreen as default } from '../features/sos/distress/strobe-screen';
