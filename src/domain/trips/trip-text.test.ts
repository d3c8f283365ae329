import { execFileSync } from 'node:child_process';

import { buildTrip } from '../../database/test-support/trip-builders';
import { formatDateRange, formatDayHeading, formatTripDates, formatTripDay } from './trip-text';

/** Jest cannot change its own time zone, so `script` runs in a child process. */
function evaluateInTimeZone(timeZone: string, script: string) {
  return execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', script], {
    cwd: __dirname,
    env: { ...process.env, TZ: timeZone },
    encoding: 'utf8',
  }).trim();
}

test('shows a trip created at 00:30 on 1 June in UTC+1 as 1 June in UTC-7', () => {
  const startDate = evaluateInTimeZone(
    'Europe/London',
    "require('./calendar-date.ts').toCalendarDate(Date.parse('2027-06-01T00:30+01:00'))",
  );

  const text = evaluateInTimeZone(
    'America/Los_Angeles',
    `require('./trip-text.ts').formatDateRange({ startDate: '${startDate}', endDate: null })`,
  );

  expect(text).toBe('From 1 Jun 2027');
});

test.each([
  ['2026-10-03', '2026-10-03', '3 Oct 2026'],
  ['2026-10-03', '2026-10-05', '3–5 Oct 2026'],
  ['2026-09-30', '2026-10-02', '30 Sep – 2 Oct 2026'],
  ['2026-12-30', '2027-01-02', '30 Dec 2026 – 2 Jan 2027'],
])('formats %s to %s as "%s"', (startDate, endDate, expectedText) => {
  expect(formatDateRange({ startDate, endDate })).toBe(expectedText);
});

test.each([
  ['2027-01-09', '10–12 Jan 2027'],
  ['2027-01-11', 'Day 2 · 10–12 Jan 2027'],
  ['2027-01-13', '10–12 Jan 2027'],
])('describes an active trip on %s as "%s"', (today, expectedText) => {
  const trip = buildTrip({ startDate: '2027-01-10', endDate: '2027-01-12' });

  expect(formatTripDates(trip, today)).toBe(expectedText);
});

test.each([
  ['2027-01-11', 'Today'],
  ['2027-01-10', 'Yesterday'],
  ['2027-01-09', 'Sat 9 Jan'],
  ['2026-12-31', 'Thu 31 Dec 2026'],
])('formats the heading of %s as "%s"', (calendarDate, expectedText) => {
  expect(formatDayHeading(calendarDate, '2027-01-11')).toBe(expectedText);
});

test('counts the days of a trip without an end date across a new year', () => {
  expect(formatTripDay(buildTrip({ startDate: '2026-12-30' }), '2027-01-03')).toBe('Day 5');
});
