import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';

import { formatClockTime } from '../time-format';

/** `10 Jan`, with the year when it is not the year of `now`. */
function formatEventDate(epochMs: number, now: number): string {
  return format(epochMs, isSameYear(epochMs, now) ? 'd MMM' : 'd MMM yyyy');
}

/** `17:05` on the day of `now`, otherwise `10 Jan, 17:05`. */
export function formatEventTime(epochMs: number, now: number, uses24HourClock: boolean): string {
  const clockTime = formatClockTime(epochMs, uses24HourClock);
  return isSameDay(epochMs, now) ? clockTime : `${formatEventDate(epochMs, now)}, ${clockTime}`;
}
