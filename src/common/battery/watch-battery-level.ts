import type { BatteryService } from '../../services/battery';
import type { Unsubscribe } from '../../services/subscription';

// Android reports level changes only at its "low" and "okay" thresholds, so the level is polled.
const POLL_INTERVAL_MS = 30_000;

/** Reports the battery level in percent now and at every poll. */
export function watchBatteryLevel(
  battery: BatteryService,
  listener: (levelPercent: number | null) => void,
): Unsubscribe {
  let isWatching = true;

  async function reportLevel(): Promise<void> {
    const levelPercent = await battery.getLevelPercent();
    if (isWatching) listener(levelPercent);
  }

  void reportLevel();
  const timer = setInterval(reportLevel, POLL_INTERVAL_MS);
  return () => {
    isWatching = false;
    clearInterval(timer);
  };
}
