import { format } from 'date-fns/format';

import { padTwoDigits } from '../time-format';

/** `UTC+8`, `UTC-3:30` or `UTC+0`. `offsetMinutes` is positive east of Greenwich. */
export function formatUtcOffset(offsetMinutes: number): string {
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  const sign = offsetMinutes < 0 ? '-' : '+';
  return `UTC${sign}${hours}${minutes === 0 ? '' : `:${padTwoDigits(minutes)}`}`;
}

/** `11 Jan 2027 17:48 (UTC+8)`: local time that a reader in any country and zone can interpret. */
export function formatMessageTime(epochMs: number): string {
  const date = new Date(epochMs);
  return `${format(date, 'd MMM yyyy HH:mm')} (${formatUtcOffset(-date.getTimezoneOffset())})`;
}
