import type { ReactElement } from 'react';

import { TabScreen } from '../../common/screen/tab-screen';

export function SosHubScreen(): ReactElement {
  return <TabScreen title="SOS">{null}</TabScreen>;
}
