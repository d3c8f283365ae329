import type { ReactElement } from 'react';

import { TabScreen } from '../../common/screen/tab-screen';

export function FirstAidListScreen(): ReactElement {
  return <TabScreen title="First Aid">{null}</TabScreen>;
}
