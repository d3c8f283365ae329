import type { ReactElement } from 'react';

import { TabScreen } from '../../common/screen/tab-screen';

export function ContactsScreen(): ReactElement {
  return <TabScreen title="Contacts">{null}</TabScreen>;
}
