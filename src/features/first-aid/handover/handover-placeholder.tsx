import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../../../common/stores-context';
import { Button } from '../../../ui/button';
import { EmptyState, LoadingState } from '../../../ui/empty-state';
import { IconTile } from '../../../ui/icon';

/** The empty, loading and unreadable states of the care log. */
export function HandoverPlaceholder(): ReactElement {
  const { log } = useStores().care;
  const { isLoaded, hasFailed } = useStore(log.storage);
  if (isLoaded) {
    return (
      <EmptyState
        image={<IconTile icon={ClipboardList} tone="green" size={88} isRound />}
        title="Nothing recorded yet"
        message="Times that you record in a first aid step appear here for rescuers."
      >
        <Button label="Open First Aid" onPress={() => router.dismissTo('/first-aid')} />
      </EmptyState>
    );
  }
  if (!hasFailed) return <LoadingState label="Opening the care log" />;
  return (
    <EmptyState
      image={<IconTile icon={TriangleAlert} tone="amber" size={88} isRound />}
      title="Saved times cannot be read"
      message="Times that you record now still appear here."
    >
      <Button label="Try again" onPress={log.retryStorage} />
    </EmptyState>
  );
}
