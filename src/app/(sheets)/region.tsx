export { RegionSheet as default } from '../../features/contacts/region-sheet';
