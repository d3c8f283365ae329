import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';

import { IconTile } from '../../ui/icon';
import { ListRow } from '../../ui/list';

/** A missing flash unit is undetectable, so every flashing tool offers the white screen. */
export function FlashScreenRow({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <ListRow
      title="Flash screen"
      subtitle="If no light comes on"
      leading={<IconTile icon={Smartphone} tone="amber" />}
      onPress={onPress}
    />
  );
}
