import { useNow } from '../../common/use-now';
import { formatEventTime } from '../../domain/care/event-time';
import { formatAge } from '../../domain/time-format';
import { useServices } from '../../services/services-context';

const CLOCK_INTERVAL_MS = 5_000;

/** `time` has a date unless it is from today. */
export function useEventTime(epochMs: number): { time: string; age: string } {
  const { locale } = useServices();
  const now = useNow(CLOCK_INTERVAL_MS);
  return {
    time: formatEventTime(epochMs, now, locale.uses24HourClock()),
    age: formatAge(now - epochMs),
  };
}
