export { TopicsScreen as default } from '../../../features/camping-guides/topics-screen';
