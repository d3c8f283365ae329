import type { GeomagneticField } from './geomagnetic-model';
import type { HeadingReading } from './heading-filter';

const CLEAR_DELAY_MS = 2000;

export interface InterferenceDetector {
  /** Returns whether to show the figure-8 message. `expectedField` is `null` without a position. */
  update(reading: HeadingReading, expectedField: GeomagneticField | null): boolean;
}

export function createInterferenceDetector(): InterferenceDetector {
  let lastAnomalyMs = -Infinity;
  return {
    update({ timestampMs, fieldStrengthMicrotesla: strength, dipDegrees }, expectedField) {
      const isAnomalous = expectedField
        ? Math.abs(strength / expectedField.strengthMicrotesla - 1) > 0.25 ||
          Math.abs(dipDegrees - expectedField.dipDegrees) > 10
        : strength < 20 || strength > 70;
      if (isAnomalous) lastAnomalyMs = timestampMs;
      return timestampMs - lastAnomalyMs < CLEAR_DELAY_MS;
    },
  };
}
