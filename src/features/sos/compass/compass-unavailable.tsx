import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';

import { DetailScreen } from '../../../common/screen/detail-screen';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { IconTile } from '../../../ui/icon';
import { useIsLargeText } from '../../../ui/theme';

const FIND_NORTH_GUIDE_ID = 'camp-find-north';

export function CompassUnavailable(): ReactElement {
  const isLargeText = useIsLargeText();
  const footer = (
    <Button
      label="How to find north"
      onPress={() => router.navigate(`/guides/${FIND_NORTH_GUIDE_ID}`)}
    />
  );
  return (
    <DetailScreen footer={footer}>
      <EmptyState
        image={!isLargeText && <IconTile icon={Compass} tone="amber" size={88} isRound />}
        title="Compass not available on this device"
        message="The sun or stars can show you north."
      />
    </DetailScreen>
  );
}
