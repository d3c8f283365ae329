export { CallUnavailableSheet as default } from '../../features/contacts/call-unavailable-sheet';
