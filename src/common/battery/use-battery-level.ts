import { useEffect, useState } from 'react';

import { useServices } from '../../services/services-context';
import { watchBatteryLevel } from './watch-battery-level';

/** The battery level in percent, or `null` until it is read and when the device has none. */
export function useBatteryLevel(): number | null {
  const { battery } = useServices();
  const [levelPercent, setLevelPercent] = useState<number | null>(null);
  useEffect(() => watchBatteryLevel(battery, setLevelPercent), [battery]);
  return levelPercent;
}
