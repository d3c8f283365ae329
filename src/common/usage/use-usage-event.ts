import { useEffect } from 'react';

import type { UsageTarget } from '../../domain/usage-target';
import { useRecordUsage } from './use-record-usage';

/** Writes a usage event when the screen opens. */
export function useUsageEvent({ targetType, targetId }: UsageTarget): void {
  const recordUsage = useRecordUsage();
  useEffect(() => {
    recordUsage({ targetType, targetId } as UsageTarget);
  }, [recordUsage, targetType, targetId]);
}
