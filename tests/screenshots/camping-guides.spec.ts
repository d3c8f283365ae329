import { captureState } from './capture-state';

captureState('guides-topics');
captureState('guides-topic', { url: '/topics/navigation' });
captureState('guides-detail', { url: '/guides/camp-campfire' });
captureState('guides-detail-links', { url: '/guides/camp-campfire', scrollTo: 'Related guides' });
