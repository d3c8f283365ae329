import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import type { CurrentLocation } from '../../../common/location/use-location';
import { formatFixAge, isFixStale } from '../../../domain/fix-quality';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';

/** The most serious reason not to trust the fix on screen, if any. */
export function FixWarning({ location }: { location: CurrentLocation }): ReactElement | null {
  const { fix, now, status, notice } = location;
  if (status === 'locationOff') {
    return <Banner tone="amber" icon={notice.icon} title={notice.title} message={notice.message} />;
  }
  if (fix && isFixStale(fix, now)) {
    return (
      <Banner
        tone="amber"
        icon={Clock}
        title={`This position is ${formatFixAge(fix, now)} old`}
        message="Looking for a new one. Tell rescuers if you have moved since."
      />
    );
  }
  if (location.isApproximate && status === 'searching') {
    return (
      <Banner
        tone="amber"
        icon={CircleDashed}
        title="Approximate location only"
        message="Rescuers need your precise location."
      >
        <Button
          label="Use precise location"
          variant="surface"
          isCompact
          onPress={location.runAction}
        />
      </Banner>
    );
  }
  return null;
}
