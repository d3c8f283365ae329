import type { GeomagneticField } from './geomagnetic-model';
import type { HeadingReading } from './heading-filter';

/** The Earth's 22 to 67 µT, rounded outward. */
const MIN_STRENGTH_MICROTESLA = 20;
const MAX_STRENGTH_MICROTESLA = 70;
/** Beyond this, either the field or the heading is wrong. */
const MAX_FIELD_OFFSET_DEGREES = 20;
/** Deviations from the model. The message clears at a smaller one than it appears. */
const SHOW_TOLERANCE = { strengthRatio: 0.3, dipDegrees: 12 };
const CLEAR_TOLERANCE = { strengthRatio: 0.2, dipDegrees: 7 };
const SHOW_DELAY_MS = 500;
const CLEAR_DELAY_MS = 2000;
const SMOOTHING_MS = 500;

interface InterferenceDetector {
  /** Returns whether to show the figure-8 message. `expectedField` is `null` without a position. */
  update(reading: HeadingReading, expectedField: GeomagneticField | null): boolean;
}

function isStrengthImplausible({ fieldStrengthMicrotesla: strength }: HeadingReading): boolean {
  return strength < MIN_STRENGTH_MICROTESLA || strength > MAX_STRENGTH_MICROTESLA;
}

function isAnomalous(
  reading: HeadingReading,
  expectedField: GeomagneticField | null,
  tolerance: typeof SHOW_TOLERANCE,
): boolean {
  if (reading.headingDegrees === null || isStrengthImplausible(reading)) return true;
  if (reading.fieldOffsetDegrees > MAX_FIELD_OFFSET_DEGREES) return true;
  if (!expectedField) return false;
  const strengthRatio = reading.fieldStrengthMicrotesla / expectedField.strengthMicrotesla;
  return (
    Math.abs(strengthRatio - 1) > tolerance.strengthRatio ||
    Math.abs(reading.dipDegrees - expectedField.dipDegrees) > tolerance.dipDegrees
  );
}

function smoothReading(mean: HeadingReading, next: HeadingReading, gain: number): HeadingReading {
  const interpolateValue = (from: number, to: number): number => from + (to - from) * gain;
  return {
    ...next,
    fieldStrengthMicrotesla: interpolateValue(
      mean.fieldStrengthMicrotesla,
      next.fieldStrengthMicrotesla,
    ),
    dipDegrees: interpolateValue(mean.dipDegrees, next.dipDegrees),
    fieldOffsetDegrees: interpolateValue(
      mean.fieldOffsetDegrees,
      Math.abs(next.fieldOffsetDegrees),
    ),
  };
}

export function createInterferenceDetector(): InterferenceDetector {
  let mean: HeadingReading | null = null;
  let isShown = false;
  let pendingMs = 0;
  return {
    update(reading, expectedField) {
      if (!Number.isFinite(reading.timestampMs)) return isShown;
      if (!mean) isShown = isStrengthImplausible(reading);
      mean ??= reading;
      // A gap counts as one smoothing period: nothing was observed during the rest of it.
      const elapsedMs = Math.min(Math.abs(reading.timestampMs - mean.timestampMs), SMOOTHING_MS);
      mean = smoothReading(mean, reading, 1 - Math.exp(-elapsedMs / SMOOTHING_MS));

      const shouldShow = isAnomalous(
        mean,
        expectedField,
        isShown ? CLEAR_TOLERANCE : SHOW_TOLERANCE,
      );
      pendingMs = shouldShow === isShown ? 0 : pendingMs + elapsedMs;
      if (pendingMs > (isShown ? CLEAR_DELAY_MS : SHOW_DELAY_MS)) {
        isShown = shouldShow;
        pendingMs = 0;
      }
      return isShown;
    },
  };
}
