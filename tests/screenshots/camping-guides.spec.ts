import { captureState } from './capture-state';

captureState('guides-topics');
captureState('guides-topic', { url: '/topics/navigation' });
captureState('guides-detail', { url: '/guides/camp-campfire' });
captureState('guides-detail-links', { url: '/guides/camp-campfire', scrollTo: 'Related guides' });

for (const [name, query] of Object.entries({
  results: 'fire',
  'other-tab': 'snake bite',
  empty: 'xyzzy',
})) {
  captureState(`guides-search-${name}`, {
    async arrange(preview) {
      await preview.enterText('Search guides', query);
      await preview.getText(/guides? match/).waitFor();
    },
  });
}
