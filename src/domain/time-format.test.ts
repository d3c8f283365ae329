import { formatAge, formatClockTime, formatDuration, formatStopwatch } from './time-format';

test.each([
  [0, true, '00:05'],
  [17, true, '17:05'],
  [0, false, '12:05 am'],
  [12, false, '12:05 pm'],
  [17, false, '5:05 pm'],
])('formats hour %i with uses24HourClock %s as %s', (hours, uses24HourClock, expected) => {
  expect(formatClockTime(new Date(2027, 0, 11, hours, 5).getTime(), uses24HourClock)).toBe(
    expected,
  );
});

test.each([
  [-500, '0:00'],
  [59_999, '0:59'],
  [3_847_000, '1:04:07'],
])('formats %i ms as the stopwatch text %s', (durationMs, expected) => {
  expect(formatStopwatch(durationMs)).toBe(expected);
});

test.each([
  [45, '45 min'],
  [120, '2 h'],
  [80, '1 h 20 min'],
])('formats %i minutes as %s', (minutes, expected) => {
  expect(formatDuration(minutes * 60_000)).toBe(expected);
});

test.each([
  [59_000, 'just now'],
  [60_000, '1 min ago'],
])('formats an age of %i ms as %s', (ageMs, expected) => {
  expect(formatAge(ageMs)).toBe(expected);
});
