import { formatAccuracy } from './coordinates';
import type { PositionFix } from './position';
import { formatAge, formatDuration } from './time-format';

/** A walker covers over 100 m in this time. */
const STALE_AGE_MS = 2 * 60_000;
const DAY_MS = 24 * 60 * 60_000;

export function isFixStale(fix: PositionFix, now: number): boolean {
  return now - fix.measuredAt >= STALE_AGE_MS;
}

/** `12 min`, `3 h 5 min`, or `2 days` from 48 hours. */
export function formatFixAge(fix: PositionFix, now: number): string {
  const ageMs = now - fix.measuredAt;
  return ageMs < 2 * DAY_MS ? formatDuration(ageMs) : `${Math.floor(ageMs / DAY_MS)} days`;
}

/** `Within 8 m · just now`. */
export function formatFixQuality(fix: PositionFix, now: number): string {
  const { accuracyMeters } = fix;
  const accuracy =
    accuracyMeters === null ? 'Accuracy unknown' : `Within ${formatAccuracy(accuracyMeters)}`;
  const age = isFixStale(fix, now)
    ? `${formatFixAge(fix, now)} ago`
    : formatAge(now - fix.measuredAt);
  return `${accuracy} · ${age}`;
}
