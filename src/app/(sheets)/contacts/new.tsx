export { NewContactSheet as default } from '../../../features/contacts/contact-sheets';
