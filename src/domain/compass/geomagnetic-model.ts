import { calculateMagneticField, MODEL_EPOCH, MODEL_VALID_UNTIL } from 'magvar';
import { dateToDecimalYear } from 'magvar/utils';

import type { Coordinates } from '../position';

/** magvar logs a warning from `MODEL_VALID_UNTIL` on, inclusive. */
const LAST_VALID_YEAR = MODEL_VALID_UNTIL - 1e-6;

export interface GeomagneticField {
  /** Positive when magnetic north lies east of true north. */
  declinationDegrees: number;
  /** Angle below the horizontal; negative in the southern magnetic hemisphere. */
  dipDegrees: number;
  strengthMicrotesla: number;
}

/**
 * Evaluates the World Magnetic Model 2025. A `date` outside 2025 to 2030 is clamped to that
 * range, which also bounds the error from a wrong device clock.
 */
export function getGeomagneticField(
  { latitude, longitude }: Coordinates,
  date: Date,
  altitudeMeters = 0,
): GeomagneticField {
  const year = Math.min(Math.max(dateToDecimalYear(date), MODEL_EPOCH), LAST_VALID_YEAR);
  const field = calculateMagneticField(year, latitude, longitude, altitudeMeters / 1000);
  return {
    declinationDegrees: field.declination,
    dipDegrees: field.inclination,
    strengthMicrotesla: field.f / 1000,
  };
}
