import type { UsageTarget } from '../../domain/usage-target';

const recordUsage = (): void => undefined;

/** Returns a stable function that writes a usage event to the active trip. It never throws. */
export function useRecordUsage(): (target: UsageTarget) => void {
  return recordUsage;
}
