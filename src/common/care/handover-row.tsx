import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';

import { IconTile } from '../../ui/icon';
import { ListRow } from '../../ui/list';

export function HandoverRow(): ReactElement {
  return (
    <ListRow
      title="Show to rescuers"
      subtitle="First aid given, and when"
      leading={<IconTile icon={ClipboardList} tone="green" />}
      onPress={() => router.navigate('/handover')}
    />
  );
}
