import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import type { CurrentLocation } from '../../../common/location/use-location';
import { formatFixAge, isFixStale } from '../../../domain/fix-quality';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';

/** Warns that the displayed fix is unreliable. A cause that the user can remove has priority. */
export function FixWarning({ location }: { location: CurrentLocation }): ReactElement | null {
  const { fix, now, status, notice } = location;
  if (status === 'locationOff' || status === 'approximate') {
    return (
      <Banner tone="amber" icon={notice.icon} title={notice.title} message={notice.message}>
        {notice.actionLabel && (
          <Button
            label={notice.actionLabel}
            variant="surface"
            isCompact
            onPress={location.runAction}
          />
        )}
      </Banner>
    );
  }
  if (!fix || !isFixStale(fix, now)) return null;
  return (
    <Banner
      tone="amber"
      icon={Clock}
      title={`This position is ${formatFixAge(fix, now)} old`}
      message="Looking for a new one. Tell rescuers if you have moved since."
    />
  );
}
