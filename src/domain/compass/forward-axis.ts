import type { Vector3 } from '../motion-sample';
import { getHorizontalDirection, interpolate, normalize, ZERO_VECTOR } from './vector';

const CAMERA_AXIS: Vector3 = { x: 0, y: 0, z: -1 };
/** Sines of the sideways tilt over which the weight of the camera axis rises, and over which it falls. */
const LANDSCAPE_ENTRY = { start: 0.5, end: 0.8 };
const LANDSCAPE_EXIT = { start: 0.1, end: 0.2 };

function getRampFraction(value: number, { start, end }: { start: number; end: number }): number {
  return Math.min(Math.max((value - start) / (end - start), 0), 1);
}

/** 0 in portrait, 1 in landscape. Hysteresis keeps a landscape sighting while it tilts down. */
export function getLandscapeWeight(up: Vector3, previousWeight: number): number {
  const minWeight = getRampFraction(Math.abs(up.x), LANDSCAPE_ENTRY);
  const maxWeight = getRampFraction(Math.abs(up.x), LANDSCAPE_EXIT);
  return Math.min(Math.max(previousWeight, minWeight), maxWeight);
}

/**
 * The horizontal direction in which the phone points. In portrait it is perpendicular to the x
 * axis, which moves continuously from the top edge when flat to the camera axis when upright.
 */
export function getForwardAxis(up: Vector3, landscapeWeight: number): Vector3 {
  const portraitAxis = normalize({ x: 0, y: up.z, z: -up.y }) ?? ZERO_VECTOR;
  const landscapeAxis = getHorizontalDirection(CAMERA_AXIS, up) ?? ZERO_VECTOR;
  return interpolate(portraitAxis, landscapeAxis, landscapeWeight);
}
