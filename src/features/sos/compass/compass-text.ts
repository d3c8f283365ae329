import { formatHeading, getTurnDegrees, toTrueHeading } from '../../../domain/compass/heading';

/** The heading of a hand-held phone varies by about this much while walking. */
const ON_COURSE_TOLERANCE_DEGREES = 2;

/** The north that the dial shows. Headings are stored as magnetic, and offset for display. */
export interface NorthReference {
  name: 'Magnetic north' | 'True north';
  offsetDegrees: number;
}

export function formatBearing(magneticDegrees: number, north: NorthReference): string {
  return formatHeading(toTrueHeading(magneticDegrees, north.offsetDegrees));
}

/** `Turn 12° left`, `Turn 5° right` or `On course`. */
export function formatTurn(headingDegrees: number, bearingDegrees: number): string {
  const turnDegrees = Math.round(getTurnDegrees(headingDegrees, bearingDegrees));
  if (Math.abs(turnDegrees) <= ON_COURSE_TOLERANCE_DEGREES) return 'On course';
  return `Turn ${Math.abs(turnDegrees)}° ${turnDegrees < 0 ? 'left' : 'right'}`;
}

/** `Declination 5.8° west`. */
export function formatDeclination(declinationDegrees: number): string {
  const direction = declinationDegrees < 0 ? 'west' : 'east';
  return `Declination ${Math.abs(declinationDegrees).toFixed(1)}° ${direction}`;
}

/** What a screen reader says on request. Both angles are magnetic. */
export function formatAnnouncement(
  headingDegrees: number | null,
  bearingDegrees: number | null,
  north: NorthReference,
): string {
  if (headingDegrees === null) return 'No heading yet';
  const heading = `${formatBearing(headingDegrees, north)}. ${north.name}.`;
  if (bearingDegrees === null) return heading;
  return `${heading} ${formatTurn(headingDegrees, bearingDegrees)}.`;
}
