import { getBatteryLevelAsync } from 'expo-battery';

import type { BatteryService } from '../services/battery';
import { logFailure } from './utils/log-failure';

export function createBatteryService(): BatteryService {
  return {
    async getLevelPercent() {
      try {
        // A fraction from 0 to 1, or -1 when the level is unknown.
        const level = await getBatteryLevelAsync();
        return level >= 0 ? Math.round(level * 100) : null;
      } catch (error) {
        logFailure('getBatteryLevelAsync', error);
        return null;
      }
    },
  };
}
