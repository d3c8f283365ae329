export { FirstAidGuideScreen as default } from '../../../features/first-aid/guide/first-aid-guide-screen';
