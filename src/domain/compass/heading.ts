const CARDINAL_LABELS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;
const SECTOR_DEGREES = 360 / CARDINAL_LABELS.length;

type CardinalLabel = (typeof CARDINAL_LABELS)[number];

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the equivalent angle in [0, 360). */
export function normalizeHeading(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** Returns an integer from 0 to 359. */
export function roundHeading(headingDegrees: number): number {
  return normalizeHeading(Math.round(headingDegrees));
}

/** Labels the rounded heading, so that one displayed number always has one label. */
export function getCardinalLabel(headingDegrees: number): CardinalLabel {
  const index = Math.round(roundHeading(headingDegrees) / SECTOR_DEGREES);
  return CARDINAL_LABELS[index] ?? 'N';
}

/** For example, "47° NE". */
export function formatHeading(headingDegrees: number): string {
  return `${roundHeading(headingDegrees)}° ${getCardinalLabel(headingDegrees)}`;
}

/** Returns the shortest turn in (-180, 180]; positive is to the right. */
export function getTurnDegrees(fromDegrees: number, targetDegrees: number): number {
  const clockwiseDegrees = normalizeHeading(targetDegrees - fromDegrees);
  return clockwiseDegrees > 180 ? clockwiseDegrees - 360 : clockwiseDegrees;
}

/**
 * Returns the angle equivalent to `headingDegrees` that is nearest to `previousUnwrappedDegrees`,
 * so that an animation between the two never takes the long way across north.
 */
export function unwrapHeading(previousUnwrappedDegrees: number, headingDegrees: number): number {
  return previousUnwrappedDegrees + getTurnDegrees(previousUnwrappedDegrees, headingDegrees);
}

/** `declinationDegrees` is positive when magnetic north lies east of true north. */
export function toTrueHeading(magneticHeadingDegrees: number, declinationDegrees: number): number {
  return normalizeHeading(magneticHeadingDegrees + declinationDegrees);
}
