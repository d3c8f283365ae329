export { FirstAidListScreen as default } from '../../features/first-aid/list/first-aid-list-screen';
