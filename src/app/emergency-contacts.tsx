export { EmergencyContactsScreen as default } from '../features/contacts/emergency-contacts-screen';
