import { useNow } from '../../common/use-now';
import { toCalendarDate } from '../../domain/trips/calendar-date';

const REFRESH_INTERVAL_MS = 60_000;

/** The local date as `YYYY-MM-DD`. It changes at midnight while the screen stays open. */
export function useToday(): string {
  return toCalendarDate(useNow(REFRESH_INTERVAL_MS));
}
