export { EditContactSheet as default } from '../../../features/contacts/contact-sheets';
