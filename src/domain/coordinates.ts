import { forward } from 'mgrs';

import type { Coordinates } from './position';
import { padTwoDigits } from './time-format';

type AngleFormat = 'decimal' | 'minutes' | 'seconds';

/** Beyond these latitudes MGRS uses the polar grid, which the `mgrs` package lacks. */
const MGRS_MIN_LATITUDE = -80;
const MGRS_MAX_LATITUDE = 84;

function formatDecimalDegrees(degrees: number): string {
  return `${degrees.toFixed(5)}°`;
}

// Both functions below round once, in the smallest unit, so that a carry reaches the degrees.
function formatDegreesMinutes(degrees: number): string {
  const milliminutes = Math.round(degrees * 60_000);
  const minutes = ((milliminutes % 60_000) / 1000).toFixed(3).padStart(6, '0');
  return `${Math.floor(milliminutes / 60_000)}°${minutes}′`;
}

function formatDegreesMinutesSeconds(degrees: number): string {
  const seconds = Math.round(degrees * 3600);
  const minutes = padTwoDigits(Math.floor(seconds / 60) % 60);
  return `${Math.floor(seconds / 3600)}°${minutes}′${padTwoDigits(seconds % 60)}″`;
}

const ANGLE_FORMATTERS: Record<AngleFormat, (degrees: number) => string> = {
  decimal: formatDecimalDegrees,
  minutes: formatDegreesMinutes,
  seconds: formatDegreesMinutesSeconds,
};

/** `30.13215° N`, `30°07.929′ N` or `30°07′56″ N`. The output does not depend on the locale. */
export function formatLatitude(latitude: number, format: AngleFormat = 'decimal'): string {
  return `${ANGLE_FORMATTERS[format](Math.abs(latitude))} ${latitude < 0 ? 'S' : 'N'}`;
}

export function formatLongitude(longitude: number, format: AngleFormat = 'decimal'): string {
  return `${ANGLE_FORMATTERS[format](Math.abs(longitude))} ${longitude < 0 ? 'W' : 'E'}`;
}

/** `30.13215° N, 118.16648° E`. */
export function formatCoordinates(
  { latitude, longitude }: Coordinates,
  format: AngleFormat = 'decimal',
): string {
  return `${formatLatitude(latitude, format)}, ${formatLongitude(longitude, format)}`;
}

/** `30.13215 N, 118.16648 E`: GSM-7 has no degree sign. */
export function formatSmsCoordinates(coordinates: Coordinates): string {
  return formatCoordinates(coordinates).replaceAll('°', '');
}

/** `50R PU 12345 34567`, or `null` in a polar region. */
export function formatMgrs({ latitude, longitude }: Coordinates): string | null {
  if (latitude < MGRS_MIN_LATITUDE || latitude >= MGRS_MAX_LATITUDE) return null;
  // By convention the 180th meridian belongs to zone 1.
  const reference = forward([longitude === 180 ? -180 : longitude, latitude]);
  const zone = reference.slice(0, -12).padStart(3, '0');
  return [zone, reference.slice(-12, -10), reference.slice(-10, -5), reference.slice(-5)].join(' ');
}

/** `8 m` or `2.1 km`, rounded up so that the text never overstates the accuracy. */
export function formatAccuracy(accuracyMeters: number): string {
  const meters = Math.ceil(accuracyMeters);
  return meters < 1000 ? `${meters} m` : `${Math.ceil(meters / 100) / 10} km`;
}

/** `1,612 m`. */
export function formatAltitude(altitudeMeters: number): string {
  return `${String(Math.round(altitudeMeters)).replace(/(\d)(\d{3})$/, '$1,$2')} m`;
}
