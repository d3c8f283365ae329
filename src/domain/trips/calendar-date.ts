import { padTwoDigits } from '../time-format';

/** The local day of `instant`, as `YYYY-MM-DD`. These strings sort chronologically. */
export function toCalendarDate(instant: Date | number): string {
  const date = new Date(instant);
  return `${date.getFullYear()}-${padTwoDigits(date.getMonth() + 1)}-${padTwoDigits(date.getDate())}`;
}

/** The local time of `date`, as `HH:MM`. */
export function toTimeOfDay(date: Date): string {
  return `${padTwoDigits(date.getHours())}:${padTwoDigits(date.getMinutes())}`;
}

/** Local time. `new Date('2027-06-01')` would be UTC, and so 31 May west of Greenwich. */
export function parseCalendarDate(calendarDate: string, timeOfDay = '12:00'): Date {
  const [year = 0, month = 1, day = 1] = calendarDate.split('-').map(Number);
  const [hours = 0, minutes = 0] = timeOfDay.split(':').map(Number);
  return new Date(year, month - 1, day, hours, minutes);
}

/** Positive east of Greenwich. */
export function getUtcOffsetMinutes(instant: number): number {
  return -new Date(instant).getTimezoneOffset();
}
