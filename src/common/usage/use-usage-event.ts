import { useEffect, useEffectEvent } from 'react';

import type { UsageTarget } from '../../domain/usage-target';
import { useRecordUsage } from './use-record-usage';

/** Writes a usage event when the screen opens, and when it shows another target. */
export function useUsageEvent(target: UsageTarget): void {
  const recordUsage = useRecordUsage();
  const recordTarget = useEffectEvent(() => recordUsage(target));
  useEffect(() => recordTarget(), [target.targetType, target.targetId]);
}
