import type { MotionSample, Vector3 } from '../motion-sample';
import * as vector from './vector';

/** m/s². */
export const GRAVITY_METERS_PER_SEC2 = 9.81;
/** Low-pass time constants. */
const GRAVITY_SMOOTHING_SECONDS = 0.3;
const FIELD_SMOOTHING_SECONDS = 0.1;

/** Perpendicular unit vectors in device axes. */
export interface Attitude {
  up: Vector3;
  north: Vector3;
}

/** Rotates by the rotation vector `axis * factor`. */
export function rotateAttitude({ up, north }: Attitude, axis: Vector3, factor: number): Attitude {
  const rotation = vector.scale(axis, factor);
  return { up: vector.rotate(up, rotation), north: vector.rotate(north, rotation) };
}

/** Returns `null` when either vector is zero or non-finite, or when they are parallel. */
export function measureAttitude(gravity: Vector3, field: Vector3): Attitude | null {
  const up = vector.normalize(gravity);
  const north = up && vector.getHorizontalDirection(field, up);
  return up && north && { up, north };
}

/** The tilt-compensated compass that serves without a gyroscope. */
export function smoothAttitude(
  attitude: Attitude,
  sample: MotionSample,
  seconds: number,
): Attitude {
  const gravityGain = 1 - Math.exp(-seconds / GRAVITY_SMOOTHING_SECONDS);
  const fieldGain = 1 - Math.exp(-seconds / FIELD_SMOOTHING_SECONDS);
  const measuredUp = vector.scale(sample.acceleration, 1 / GRAVITY_METERS_PER_SEC2);
  const gravity = vector.interpolate(attitude.up, measuredUp, gravityGain);
  const measured = measureAttitude(gravity, sample.magneticField) ?? attitude;
  const north = vector.interpolate(attitude.north, measured.north, fieldGain);
  return measureAttitude(gravity, north) ?? attitude;
}
