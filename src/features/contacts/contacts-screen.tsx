import type { ReactElement } from 'react';

import { TabScreen } from '../../common/screen/tab-screen';
import { ContactsList } from './contacts-list';

export function ContactsScreen(): ReactElement {
  return (
    <TabScreen title="Contacts" isScrollable={false}>
      <ContactsList />
    </TabScreen>
  );
}
