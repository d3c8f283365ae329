import { formatAccuracy, formatSmsCoordinates } from '../coordinates';
import { formatFixAge, isFixStale } from '../fix-quality';
import type { PositionFix } from '../position';
import { formatClockTime } from '../time-format';

/** Matches every result of `formatLocationSentence`, with the space before it. */
export const LOCATION_SENTENCE_PATTERN =
  / ?Location: [\d.]+ [NS], [\d.]+ [EW] \(WGS84, (?:within [\d.]+ k?m|accuracy unknown), at \d\d:\d\d(?:, \d+ (?:min|h|h \d+ min|days) ago)?\)\./g;

/** `Location: 30.13215 N, 118.16648 E (WGS84, within 8 m, at 17:47).` A stale fix adds its age. */
export function formatLocationSentence(fix: PositionFix, now: number): string {
  const { accuracyMeters } = fix;
  const details = [
    'WGS84',
    accuracyMeters === null ? 'accuracy unknown' : `within ${formatAccuracy(accuracyMeters)}`,
    `at ${formatClockTime(fix.measuredAt, true)}`,
  ];
  if (isFixStale(fix, now)) details.push(`${formatFixAge(fix, now)} ago`);
  return `Location: ${formatSmsCoordinates(fix)} (${details.join(', ')}).`;
}
