export { TopicScreen as default } from '../../../../features/camping-guides/topic-screen';
