export { HandoverScreen as default } from '../features/first-aid/handover/handover-screen';
