import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

import { formatClockTime } from '../time-format';
import { parseCalendarDate } from './calendar-date';
import type { Trip, TripInput } from './trip';

function formatDate(calendarDate: string, pattern: string): string {
  return format(parseCalendarDate(calendarDate), pattern);
}

function countDaysBetween(earlierDate: string, laterDate: string): number {
  return differenceInCalendarDays(parseCalendarDate(laterDate), parseCalendarDate(earlierDate));
}

function isSameYear(leftDate: string, rightDate: string): boolean {
  return leftDate.slice(0, 4) === rightDate.slice(0, 4);
}

/** `3–5 Oct 2026`, `30 Sep – 2 Oct 2026`, or `From 3 Oct 2026` without an end date. */
export function formatDateRange({
  startDate,
  endDate,
}: Pick<Trip, 'startDate' | 'endDate'>): string {
  if (endDate === null) return `From ${formatDate(startDate, 'd MMM yyyy')}`;
  const endText = formatDate(endDate, 'd MMM yyyy');
  if (startDate === endDate) return endText;
  const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  if (isSameMonth) return `${formatDate(startDate, 'd')}–${endText}`;
  const startPattern = isSameYear(startDate, endDate) ? 'd MMM' : 'd MMM yyyy';
  return `${formatDate(startDate, startPattern)} – ${endText}`;
}

/** `Day 2`, or `null` when `calendarDate` is outside the trip's dates. */
export function formatTripDay({ startDate, endDate }: Trip, calendarDate: string): string | null {
  if (calendarDate < startDate || (endDate !== null && calendarDate > endDate)) return null;
  return `Day ${countDaysBetween(startDate, calendarDate) + 1}`;
}

/** The dates, after `Day 2` while an active trip is within them. */
export function formatTripDates(trip: Trip, today: string): string {
  const tripDay = trip.status === 'active' ? formatTripDay(trip, today) : null;
  return tripDay ? `${tripDay} · ${formatDateRange(trip)}` : formatDateRange(trip);
}

/** `Today`, `Yesterday` or `Sat 9 Jan`, with the year when it is not the current one. */
export function formatDayHeading(calendarDate: string, today: string): string {
  const dayCount = countDaysBetween(calendarDate, today);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return formatDate(calendarDate, isSameYear(calendarDate, today) ? 'EEE d MMM' : 'EEE d MMM yyyy');
}

export function formatFullDate(calendarDate: string): string {
  return formatDate(calendarDate, 'EEE d MMM yyyy');
}

/** `18:00 on Fri 15 Jan 2027`, or `null` when the trip has no expected return time. */
export function formatExpectedReturn(trip: TripInput, uses24HourClock: boolean): string | null {
  if (trip.endDate === null || trip.expectedReturnTime === null) return null;
  const returnAt = parseCalendarDate(trip.endDate, trip.expectedReturnTime).getTime();
  return `${formatClockTime(returnAt, uses24HourClock)} on ${formatFullDate(trip.endDate)}`;
}
