import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../../../common/stores-context';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';

export function UnsavedLogBanner(): ReactElement | null {
  const { log } = useStores().care;
  const hasFailed = useStore(log.storage, (state) => state.hasFailed);
  if (!hasFailed) return null;
  return (
    <Banner
      tone="amber"
      icon={TriangleAlert}
      title="Not saved on this phone"
      message="Times stay here while the app is open, and are saved once storage works again."
      isAlert
    >
      <Button label="Try again" variant="surface" isCompact onPress={log.retryStorage} />
    </Banner>
  );
}
