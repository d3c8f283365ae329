export interface BatteryService {
  /** An integer from 0 to 100, or `null` when the device does not report it. Never rejects. */
  getLevelPercent(): Promise<number | null>;
}
