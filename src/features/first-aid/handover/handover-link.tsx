import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { hasCareEvents } from '../../../common/care/care-log';
import { HandoverRow } from '../../../common/care/handover-row';
import { useStores } from '../../../common/stores-context';
import { ListGroup } from '../../../ui/list';

/** Renders nothing while the care log is empty. */
export function HandoverLink(): ReactElement | null {
  const hasEvents = useStore(useStores().care.log.state, hasCareEvents);
  if (!hasEvents) return null;
  return (
    <ListGroup>
      <HandoverRow />
    </ListGroup>
  );
}
