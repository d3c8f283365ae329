export { CampingGuideScreen as default } from '../../../../features/camping-guides/camping-guide-screen';
