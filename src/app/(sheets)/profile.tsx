export { ProfileSheet as default } from '../../features/settings/profile-sheet';
