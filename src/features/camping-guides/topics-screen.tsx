import type { ReactElement } from 'react';

import { TabScreen } from '../../common/screen/tab-screen';
import { GuideSearch } from '../../common/search/guide-search';
import { TopicGrid } from './topic-grid';

export function TopicsScreen(): ReactElement {
  return (
    <TabScreen title="Guides" isScrollable={false}>
      <GuideSearch corpus="camping" label="Search guides">
        <TopicGrid />
      </GuideSearch>
    </TabScreen>
  );
}
