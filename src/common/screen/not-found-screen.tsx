import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactElement } from 'react';

import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { IconTile } from '../../ui/icon';
import { DetailScreen } from './detail-screen';

export function NotFoundScreen(): ReactElement {
  return (
    <DetailScreen>
      <EmptyState
        image={<IconTile icon={Signpost} tone="amber" size={88} isRound />}
        title="Page not found"
        message="It may have been deleted, or the link may be wrong."
      >
        <Button label="Open First Aid" onPress={() => router.dismissTo('/first-aid')} />
      </EmptyState>
    </DetailScreen>
  );
}
