export { FirstAidListScreen as default } from '../../features/first-aid/first-aid-list-screen';
