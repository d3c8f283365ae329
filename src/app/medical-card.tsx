export { MedicalCardScreen as default } from '../features/settings/medical-card-screen';
