import type { ReactElement } from 'react';

import { TabScreen } from '../../common/screen/tab-screen';

export function TripsScreen(): ReactElement {
  return <TabScreen title="Trips">{null}</TabScreen>;
}
