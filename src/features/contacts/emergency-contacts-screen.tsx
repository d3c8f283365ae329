import type { ReactElement } from 'react';

import { DetailScreen } from '../../common/screen/detail-screen';
import { ContactsList } from './contacts-list';

/** Contacts pushed above a guide, so that Back returns to the same scroll position. */
export function EmergencyContactsScreen(): ReactElement {
  return (
    <DetailScreen isScrollable={false}>
      <ContactsList title="Contacts" isCallScriptExpanded />
    </DetailScreen>
  );
}
