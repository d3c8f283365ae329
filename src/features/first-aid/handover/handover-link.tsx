import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { hasCareEvents } from '../../../common/care/care-log';
import { useStores } from '../../../common/stores-context';
import { IconTile } from '../../../ui/icon';
import { ListGroup, ListRow } from '../../../ui/list';

/** Renders nothing while the care log is empty. */
export function HandoverLink(): ReactElement | null {
  const hasEvents = useStore(useStores().care.log.state, hasCareEvents);
  if (!hasEvents) return null;
  return (
    <ListGroup>
      <ListRow
        title="Show to rescuers"
        subtitle="What was done, and when"
        leading={<IconTile icon={ClipboardList} tone="green" />}
        onPress={() => router.navigate('/handover')}
      />
    </ListGroup>
  );
}
